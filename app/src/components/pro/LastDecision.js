import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { describeCirculation } from '../../config/review/entries';
import { EVENT_TYPES } from '../../config/sessionModel';
import { getCardStyle, RADII, SIZES, SPACING } from '../../config/theme';
import { PROMPT_IDS } from '../../domain/session/prompts';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useIsPromptActive, useSessionValue } from '../../hooks/useSessionValue';
import { createStylesHook } from '../../hooks/useTheme';
import { liveActions } from '../../store/live/liveSlice';
import AppText from '../common/AppText';
import Button from '../common/Button';

const describeDecision = (decision, shockCount) => {
  if (decision.type === EVENT_TYPES.rosc) return describeCirculation(decision);
  return decision.type === EVENT_TYPES.shock ? `Shock ${shockCount}` : 'No shock';
};

const describeLastDecision = ({ decisions, startedAt, totals }) => {
  const decision = decisions.at(-1);
  if (!decision) return { timeMs: Date.parse(startedAt), label: 'CPR started' };
  return { decision, timeMs: Date.parse(startedAt) + decision.at, label: describeDecision(decision, totals.shockCount) };
};

/** The row is always there, so that the first decision does not move the pad. */
const LastDecision = () => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const dateFormatter = useDateFormatter();
  const { decision, timeMs, label } = useSessionValue(describeLastDecision);
  const isOutcomeMissing = useIsPromptActive(PROMPT_IDS.analysisTimeout);

  if (isOutcomeMissing) {
    return (
      <View style={styles.row}>
        <AppText variant="secondary" weight="semiBold" color="warning" style={styles.label}>
          No outcome
        </AppText>
        <Button label="Log a shock" icon="zap" variant="link" size="inline" onPress={() => dispatch(liveActions.recordMissedShock())} />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <AppText variant="secondary" color="textMuted" isTabular>
        {dateFormatter.formatPreciseTime(timeMs)}
      </AppText>
      <AppText variant="secondary" weight="semiBold" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {decision && (
        <Button
          key={decision.at}
          label="Undo"
          icon="rotate-ccw"
          variant="link"
          size="inline"
          onPress={() => dispatch(liveActions.undoDecision(decision))}
        />
      )}
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  row: {
    ...getCardStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    height: SIZES.touchTarget,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderRadius: RADII.button,
  },
  label: { flex: 1 },
}));

export default LastDecision;
