import { StyleSheet, View } from 'react-native';
import { PACES } from '../../config/sessionModel';
import { SPACING } from '../../config/theme';
import { classifyRate, TARGET_RATE } from '../../domain/rate';
import { getRate, getSteadyPace } from '../../domain/session/pace';
import { formatOptional } from '../../helpers/format';
import { useIsNarrow, useHasCompactText } from '../../hooks/useLayout';
import { useSessionValue } from '../../hooks/useSessionValue';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import { PACE_STYLES } from '../live/paceStyles';

const RateFeedback = () => {
  const hasCompactText = useHasCompactText();
  const isNarrow = useIsNarrow();
  const adviceVariant = isNarrow ? 'button' : 'heading';
  const rate = useSessionValue(getRate);
  const steadyPace = useSessionValue(getSteadyPace);
  const pace = classifyRate(rate);
  const color = PACE_STYLES[pace]?.color ?? 'textMuted';

  // One missed or doubled tap moves the rate off target, so a correction waits for a steady pace.
  const advice = PACE_STYLES[pace === PACES.good ? pace : steadyPace];

  return (
    <View style={styles.container}>
      <View style={styles.rate}>
        <AppText variant={hasCompactText ? 'title' : 'display'} color={color} isTabular>
          {formatOptional(rate)}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          per min
        </AppText>
      </View>
      <View style={styles.advice}>
        {advice && <Icon name={advice.icon} size={20} color={color} />}
        <AppText variant={advice ? adviceVariant : 'caption'} weight={advice && 'extraBold'} color={color}>
          {advice?.label ?? `Target ${TARGET_RATE.min}–${TARGET_RATE.max}`}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { alignItems: 'flex-end' },
  rate: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  advice: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: 27 },
});

export default RateFeedback;
