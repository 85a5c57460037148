import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { CONTENT_COLUMN, SIZES, SPACING } from '../../config/theme';
import { HANDS_OFF_LIMIT_MS } from '../../domain/session/aedGuide';
import { canDecide } from '../../domain/session/decisions';
import { getDurationSec } from '../../domain/session/lifecycle';
import { PROMPT_IDS } from '../../domain/session/prompts';
import { formatCount, formatDuration } from '../../helpers/format';
import { useIsCompact } from '../../hooks/useLayout';
import { useIsPromptActive, useSessionValue } from '../../hooks/useSessionValue';
import { liveActions } from '../../store/live/liveSlice';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Columns from '../common/Columns';
import ProgressBar from '../common/ProgressBar';

const HANDS_OFF_LIMIT_SEC = HANDS_OFF_LIMIT_MS / 1000;
const NORMAL_TONE = { color: 'onAed', advice: `Back on the chest within ${HANDS_OFF_LIMIT_SEC} s` };
const ALARM_TONE = { color: 'onDanger', advice: `Over ${HANDS_OFF_LIMIT_SEC} s. Back on the chest` };

const getFigures = (session) => ({
  checkNumber: session.totals.analysisCount,
  durationSec: getDurationSec(session),
  shockCount: session.totals.shockCount,
  handsOffSec: Math.floor(session.phaseMs / 1000),
});

const RhythmCheckView = () => {
  const dispatch = useDispatch();
  const isCompact = useIsCompact();
  const { checkNumber, durationSec, shockCount, handsOffSec } = useSessionValue(getFigures);
  const isDecisionEnabled = useSessionValue(canDecide);
  const isAlarmOn = useIsPromptActive(PROMPT_IDS.handsOffAlarm);
  const { color, advice } = isAlarmOn ? ALARM_TONE : NORMAL_TONE;
  const decisionProps = { isDisabled: !isDecisionEnabled, style: !isCompact && styles.decision };

  return (
    <View style={styles.layout} onTouchStart={() => dispatch(liveActions.registerTouch())}>
      <View style={styles.header}>
        <AppText role="heading" variant={isCompact ? 'button' : 'heading'} weight="extraBold" color={color}>
          {`Rhythm check ${checkNumber}`}
        </AppText>
        <AppText variant={isCompact ? 'secondary' : 'label'} weight="semiBold" color={color} isTabular>
          {`${formatDuration(durationSec)} · ${formatCount(shockCount, 'shock')}`}
        </AppText>
      </View>
      <View style={styles.timer}>
        <AppText variant="figure" weight="semiBold" color={color} isCentered>
          Hands off
        </AppText>
        <View accessible aria-label={`${handsOffSec} s`} style={styles.seconds}>
          <AppText variant={isCompact ? 'compactStopwatch' : 'stopwatch'} color={color} isTabular>
            {handsOffSec}
          </AppText>
          <AppText variant="compactCounter" color={color}>
            s
          </AppText>
        </View>
        <ProgressBar label="Hands-off time" progress={handsOffSec / HANDS_OFF_LIMIT_SEC} color={color} trackColor="aedSoft" height={14} />
        <AppText variant="label" color={color} isCentered>
          {advice}
        </AppText>
      </View>
      <Button label="Shock delivered" icon="zap" variant="onAed" {...decisionProps} onPress={() => dispatch(liveActions.recordShock())} />
      <Columns>
        <Button label="No shock" variant="light" {...decisionProps} onPress={() => dispatch(liveActions.recordNoShock())} />
        <Button
          label="Pulse back"
          icon="heart"
          variant="light"
          {...decisionProps}
          onPress={() => dispatch(liveActions.recordCirculation())}
        />
      </Columns>
      <Button label="Push while charging" variant="aedSoft" onPress={() => dispatch(liveActions.pushWhileCharging())} />
    </View>
  );
};

const styles = StyleSheet.create({
  layout: { ...CONTENT_COLUMN, flex: 1, gap: SPACING.sm + 2 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', minHeight: SIZES.touchTarget },
  timer: { flex: 1, justifyContent: 'center', gap: SPACING.sm },
  seconds: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', gap: SPACING.md },
  decision: { minHeight: 76 },
});

export default RhythmCheckView;
