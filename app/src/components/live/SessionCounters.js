import { getCounters } from '../../domain/session/counters';
import { isGuidedView } from '../../domain/session/protocol';
import { formatEstimate, formatInteger, formatOptional } from '../../helpers/format';
import { useSessionValue } from '../../hooks/useSessionValue';
import Columns from '../common/Columns';
import Stat from '../common/Stat';
import HandsOnCounter from './HandsOnCounter';
import TimeCounter from './TimeCounter';

const PRO_WEIGHTS = [7, 7, 9, 6];

const SessionCounters = () => {
  const { cycleNumber, total, isEstimate } = useSessionValue(getCounters);
  const isGuided = useSessionValue(isGuidedView);
  const shockCount = useSessionValue((session) => session.totals.shockCount);
  const showsHandsOn = !isGuided && cycleNumber === null;

  return (
    <Columns weights={isGuided ? [] : PRO_WEIGHTS}>
      <TimeCounter />
      {showsHandsOn ? <HandsOnCounter /> : <Stat label="Cycle" value={formatOptional(cycleNumber)} />}
      <Stat label="Total" value={formatEstimate(formatInteger(total), isEstimate)} />
      {!isGuided && <Stat label="Shocks" value={shockCount} />}
    </Columns>
  );
};

export default SessionCounters;
