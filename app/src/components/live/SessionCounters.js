import { getCycleNumber } from '../../domain/session/cycles';
import { getDurationSec } from '../../domain/session/lifecycle';
import { formatDuration } from '../../helpers/format';
import { useSessionValue } from '../../hooks/useSessionValue';
import Columns from '../common/Columns';
import Stat from '../common/Stat';

const SessionCounters = () => {
  const durationSec = useSessionValue(getDurationSec);
  const cycleNumber = useSessionValue(getCycleNumber);
  const compressionCount = useSessionValue((session) => session.totals.compressionCount);

  return (
    <Columns>
      <Stat label="Time" value={formatDuration(durationSec)} />
      <Stat label="Cycle" value={cycleNumber} />
      <Stat label="Total" value={compressionCount} />
    </Columns>
  );
};

export default SessionCounters;
