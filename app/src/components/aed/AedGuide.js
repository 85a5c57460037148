import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AED_STEP_INDEXES } from '../../config/aedSteps';
import { CONTENT_COLUMN, SPACING } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompact } from '../../hooks/useLayout';
import { liveActions } from '../../store/live/liveSlice';
import AppText from '../common/AppText';
import Illustration from '../common/Illustration';
import ScreenFrame from '../common/ScreenFrame';
import SwipeArea from '../common/SwipeArea';
import AedGuideActions from './AedGuideActions';
import AedGuideHeader from './AedGuideHeader';

const AedGuide = ({ step }) => {
  const dispatch = useDispatch();
  const isCompact = useIsCompact();
  const stepIndex = AED_STEP_INDEXES[step.id];

  const moveStep = (direction) => dispatch(liveActions.showAedStep(stepIndex + direction));
  const closeGuide = () => dispatch(liveActions.closeAedGuide());

  useAnnouncement(step.text);

  return (
    <View
      role="dialog"
      accessibilityViewIsModal
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={closeGuide}
      onTouchStart={() => dispatch(liveActions.registerAedGuideTouch())}
    >
      <ScreenFrame>
        <AedGuideHeader stepIndex={stepIndex} onClose={closeGuide} />
        <ScrollView bounces={false} contentContainerStyle={styles.container}>
          <SwipeArea gestureId="aed-step" style={styles.step} onSwipe={moveStep}>
            <Illustration name={step.image} style={isCompact ? styles.compactIllustration : styles.illustration} />
            <AppText role="heading" variant={isCompact ? 'figure' : 'title'}>
              {step.text}
            </AppText>
            <AppText variant={isCompact ? 'body' : 'lead'}>{step.detail}</AppText>
          </SwipeArea>
        </ScrollView>
        <AedGuideActions stepId={step.id} onMoveStep={moveStep} onClose={closeGuide} />
      </ScreenFrame>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  step: { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACING.sm },
  illustration: { marginBottom: SPACING.sm },
  compactIllustration: { width: 250 },
});

export default AedGuide;
