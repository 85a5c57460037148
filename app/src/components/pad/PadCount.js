import { OPENING_BREATHS } from '../../config/protocols';
import { getCounters } from '../../domain/session/counters';
import { hasAdvancedAirway, hasBreathCycles } from '../../domain/session/protocol';
import { getOpeningBreathNumber, isGivingOpeningBreaths } from '../../domain/session/steps';
import { useHasCompactText } from '../../hooks/useLayout';
import { useSessionValue } from '../../hooks/useSessionValue';
import AppText from '../common/AppText';
import AirwayCue from './AirwayCue';

const getDisplayedCount = (session) => {
  if (isGivingOpeningBreaths(session)) return { count: getOpeningBreathNumber(session), target: OPENING_BREATHS.count };
  const { count, target } = getCounters(session);
  return { count, target: hasBreathCycles(session) ? target : null };
};

const PadCount = () => {
  const hasCompactText = useHasCompactText();
  const hasAirway = useSessionValue(hasAdvancedAirway);
  const { count, target } = useSessionValue(getDisplayedCount);

  if (hasAirway) return <AirwayCue />;
  return (
    <AppText variant={hasCompactText ? 'compactCounter' : 'counter'} isTabular numberOfLines={1}>
      {count}
      {target !== null && (
        // A nested text's own line height would apply to the whole line.
        <AppText variant={hasCompactText ? 'figure' : 'title'} color="textMuted" style={{ lineHeight: undefined }}>
          {` / ${target}`}
        </AppText>
      )}
    </AppText>
  );
};

export default PadCount;
