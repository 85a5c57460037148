import { useDispatch } from 'react-redux';
import { getStep, getStepIndex } from '../../domain/session/narration';
import { useSessionValue } from '../../hooks/useSessionValue';
import { liveActions } from '../../store/live/liveSlice';
import SwipeArea from '../common/SwipeArea';
import PromptCard from './PromptCard';

const ACCESSIBILITY_ACTIONS = [
  { name: 'increment', label: 'Next step' },
  { name: 'decrement', label: 'Previous step' },
];

const StepCard = () => {
  const dispatch = useDispatch();
  const step = useSessionValue(getStep);
  const stepIndex = useSessionValue(getStepIndex);

  const moveStep = (direction) => dispatch(liveActions.showStep(stepIndex + direction));

  return (
    <SwipeArea
      gestureId="step-card"
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      aria-label={`Step ${stepIndex + 1}. ${step.text}. ${step.detail}`}
      onAccessibilityAction={({ nativeEvent }) => moveStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
      onSwipe={moveStep}
    >
      <PromptCard image={step.image} title={step.text} detail={step.detail} />
    </SwipeArea>
  );
};

export default StepCard;
