import { useDispatch } from 'react-redux';
import { PROMPTS } from '../../config/prompts';
import { getAedStep } from '../../domain/session/aedGuide';
import { PROMPT_IDS } from '../../domain/session/prompts';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsPromptActive, useSessionValue } from '../../hooks/useSessionValue';
import { liveActions } from '../../store/live/liveSlice';
import Button from '../common/Button';
import InstructionCard from '../live/InstructionCard';
import AedGuideHeader from './AedGuideHeader';

/** Steps 1 to 3 of the AED Guide, during which CPR continues. */
const AedSetupStep = () => {
  const dispatch = useDispatch();
  const step = useSessionValue(getAedStep);
  const isAwaitingAnalysis = useIsPromptActive(PROMPT_IDS.awaitAnalysis);
  const isAnalysisDue = useIsPromptActive(PROMPT_IDS.analysisDue);

  const startAnalysis = () => dispatch(liveActions.startAnalysis());

  useAnnouncement(step.text);

  return (
    <>
      <AedGuideHeader stepId={step.id} />
      <InstructionCard
        image={step.image}
        text={step.text}
        detail={isAwaitingAnalysis ? `${step.detail} ${PROMPTS.awaitAnalysis.speech}` : step.detail}
        action={isAnalysisDue && <Button label="Let AED analyse" icon="zap" variant="aed" size="pill" onPress={startAnalysis} />}
        onMoveStep={(direction) => dispatch(liveActions.moveAedStep(direction))}
        onTouchStart={() => dispatch(liveActions.registerTouch())}
      />
    </>
  );
};

export default AedSetupStep;
