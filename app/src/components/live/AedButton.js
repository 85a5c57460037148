import { useDispatch } from 'react-redux';
import { PROMPT_IDS } from '../../domain/session/prompts';
import { useIsPromptActive, usePromptCard, useSessionValue } from '../../hooks/useSessionValue';
import { liveActions } from '../../store/live/liveSlice';
import ActionButton from './ActionButton';

const AedButton = () => {
  const dispatch = useDispatch();
  const hasAed = useSessionValue((session) => session.hasAed);
  const isAnalysisDue = useIsPromptActive(PROMPT_IDS.analysisDue);
  const { promptId } = usePromptCard();

  const openGuide = () => dispatch(liveActions.openAedGuide());
  const startAnalysis = () => dispatch(liveActions.startAnalysis());

  if (promptId === PROMPT_IDS.analysisReminder)
    return <ActionButton label="Stand clear" icon="zap" variant="aed" onPress={startAnalysis} />;
  if (isAnalysisDue) return <ActionButton label="Let AED analyse" variant="aed" onPress={startAnalysis} />;
  return <ActionButton label={hasAed ? 'AED guide' : 'AED arrived'} icon="zap" variant="inverse" onPress={openGuide} />;
};

export default AedButton;
