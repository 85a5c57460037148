import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { PROMPTS } from '../../config/prompts';
import { CONTENT_COLUMN, RADII, SPACING } from '../../config/theme';
import { getAedStep } from '../../domain/session/aedGuide';
import { canDecide } from '../../domain/session/decisions';
import { PROMPT_IDS } from '../../domain/session/prompts';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompact } from '../../hooks/useLayout';
import { useIsPromptActive, useSessionValue } from '../../hooks/useSessionValue';
import { liveActions } from '../../store/live/liveSlice';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Columns from '../common/Columns';
import SwipeArea from '../common/SwipeArea';
import CardPicture from '../live/CardPicture';
import AedGuideHeader from './AedGuideHeader';
import RestartCountdown from './RestartCountdown';

/** Steps 4 to 6 of the AED Guide. They advance by themselves, and each offers both decisions. */
const StandClearView = () => {
  const dispatch = useDispatch();
  const isCompact = useIsCompact();
  const step = useSessionValue(getAedStep);
  const isDecisionEnabled = useSessionValue(canDecide);
  const shouldSwap = useIsPromptActive(PROMPT_IDS.swap);

  const moveStep = (direction) => dispatch(liveActions.moveAedStep(direction));
  const recordShock = () => dispatch(liveActions.recordShock());
  const recordNoShock = () => dispatch(liveActions.recordNoShock());

  useAnnouncement(step.detail);

  return (
    <View style={styles.layout} onTouchStart={() => dispatch(liveActions.registerTouch())}>
      <AedGuideHeader stepId={step.id} isOnAedColor />
      <SwipeArea gestureId="stand-clear-step" style={styles.step} onSwipe={moveStep}>
        <CardPicture style={styles.picture} name={step.image} />
        <AppText role="heading" variant={isCompact ? 'title' : 'display'} color="onAed" numberOfLines={1} adjustsFontSizeToFit>
          {step.text}
        </AppText>
        <AppText variant={isCompact ? 'button' : 'figure'} weight="semiBold" color="onAed">
          {shouldSwap ? `${step.detail} ${PROMPTS.swapRescuers.text}.` : step.detail}
        </AppText>
      </SwipeArea>
      <RestartCountdown />
      <Button label="Shock delivered" icon="zap" variant="onAed" isDisabled={!isDecisionEnabled} onPress={recordShock} />
      <Columns weights={[1, 2]}>
        <Button label="Back" variant="aedSoft" onPress={() => moveStep(-1)} />
        <Button label="No shock advised" variant="aedSoft" isDisabled={!isDecisionEnabled} onPress={recordNoShock} />
      </Columns>
    </View>
  );
};

const styles = StyleSheet.create({
  layout: { ...CONTENT_COLUMN, flex: 1, gap: SPACING.sm + 2 },
  step: { flex: 1, justifyContent: 'center', gap: SPACING.sm },
  picture: { marginBottom: SPACING.xs, borderRadius: RADII.card },
});

export default StandClearView;
