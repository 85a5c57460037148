import { getDrillRemainingMs, isTimedDrill } from '../../domain/session/drills';
import { getDurationSec } from '../../domain/session/lifecycle';
import { formatDuration } from '../../helpers/format';
import { useSessionValue } from '../../hooks/useSessionValue';
import Stat from '../common/Stat';

const getTime = (session) =>
  isTimedDrill(session)
    ? { label: 'Time left', totalSec: Math.max(0, Math.ceil(getDrillRemainingMs(session) / 1000)) }
    : { label: 'Time', totalSec: getDurationSec(session) };

const TimeCounter = () => {
  const { label, totalSec } = useSessionValue(getTime);
  return <Stat label={label} value={formatDuration(totalSec)} />;
};

export default TimeCounter;
