import { OPENING_BREATHS } from '../../config/protocols';
import { getAirwayBreath, getBreakDurationMs, isInBreathBreak } from '../../domain/session/breaths';
import { getCounters } from '../../domain/session/counters';
import { hasAdvancedAirway } from '../../domain/session/protocol';
import { getOpeningBreathNumber, isGivingOpeningBreaths } from '../../domain/session/steps';
import { useSessionValue } from '../../hooks/useSessionValue';
import ProgressBar from '../common/ProgressBar';
import SegmentedBar from '../common/SegmentedBar';

const BAR_HEIGHT = 14;

/** Returns `{ label, progress }` for a time, or `{ count, target }` for a count. */
const getProgress = (session) => {
  if (isInBreathBreak(session)) return { label: 'Time left for breaths', progress: 1 - session.phaseMs / getBreakDurationMs(session) };
  if (hasAdvancedAirway(session)) return { label: 'Time since the last breath', progress: getAirwayBreath(session).progress };
  if (isGivingOpeningBreaths(session)) return { count: getOpeningBreathNumber(session), target: OPENING_BREATHS.count };
  const { count, target } = getCounters(session);
  return { count, target };
};

const PadProgress = ({ color }) => {
  const { label, progress, count, target } = useSessionValue(getProgress);
  if (label) return <ProgressBar label={label} progress={progress} color="info" height={BAR_HEIGHT} />;
  return <SegmentedBar segmentCount={target} filledCount={count} color={color} trackColor="track" height={BAR_HEIGHT} />;
};

export default PadProgress;
