import { StyleSheet } from 'react-native';
import { PROTOCOLS } from '../../config/protocols';
import { SIZES, SPACING } from '../../config/theme';
import { isGivingBreaths } from '../../domain/session/cycles';
import { isInBreathBreak } from '../../domain/session/phase';
import { isAnalysisDue, isSwapDue } from '../../domain/session/rounds';
import { useIsCompact } from '../../hooks/useLayout';
import { useSessionValue } from '../../hooks/useSessionValue';
import StandClearButton from '../aed/StandClearButton';
import PromptCard from './PromptCard';
import StepCard from './StepCard';

/** Breaths come before the analysis reminder, which moves to the AED button for that time. */
const getCardType = (session) => {
  if (isGivingBreaths(session)) return 'breaths';
  if (isAnalysisDue(session)) return 'analysis';
  if (isInBreathBreak(session)) return 'pushAgain';
  return isSwapDue(session) ? 'swap' : 'step';
};

const GuidedPanel = () => {
  const isCompact = useIsCompact();
  const cardType = useSessionValue(getCardType);
  const { breaths, breathCard, image, steps } = useSessionValue((session) => PROTOCOLS[session.ageGroup]);
  const pushStep = steps.at(-1);

  switch (cardType) {
    case 'breaths':
      return <PromptCard image={breathCard.image} title={`Give ${breaths} breaths`} detail={breathCard.detail} />;
    case 'analysis':
      return (
        <PromptCard image="aed-analyse" title="Let AED analyse" detail={isCompact ? null : '2 minutes of CPR done.'} backgroundColor="aed">
          <StandClearButton label="Stand clear" trailingIcon="arrow-right" variant="inverse" style={styles.cardButton} />
        </PromptCard>
      );
    case 'pushAgain':
      return <PromptCard image={pushStep.image} title="Push again" detail={pushStep.detail} />;
    case 'swap':
      return (
        <PromptCard
          image={image}
          title="Swap if you can"
          detail="Let the other rescuer push. Change over quickly."
          backgroundColor="infoSoft"
        />
      );
    default:
      return <StepCard />;
  }
};

const styles = StyleSheet.create({
  cardButton: { minHeight: SIZES.touchTarget, marginTop: SPACING.xs, marginRight: SPACING.xs },
});

export default GuidedPanel;
