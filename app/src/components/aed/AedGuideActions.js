import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { PROMPTS } from '../../config/prompts';
import { SIZES, SPACING } from '../../config/theme';
import { getRestartPromptCount } from '../../domain/session/aedGuide';
import { isStandingClear } from '../../domain/session/phase';
import { isAnalysisDue } from '../../domain/session/rounds';
import { useSessionValue } from '../../hooks/useSessionValue';
import { liveActions } from '../../store/live/liveSlice';
import Button from '../common/Button';
import Columns from '../common/Columns';
import Notice from '../common/Notice';
import ScreenFooter from '../common/ScreenFooter';
import TouchGuard from '../common/TouchGuard';
import MiniPad from './MiniPad';
import StandClearButton from './StandClearButton';

const describeDecision = ({ aedGuide, totals }) =>
  aedGuide?.isShockLogged ? `Shock ${totals.shockCount} logged.` : 'No shock. They still need CPR.';

const getWarningText = (session) => (getRestartPromptCount(session) > 0 ? PROMPTS.restartAfterAed.speech : 'Nobody touches the person');

const AedGuideActions = ({ stepId, onMoveStep, onClose }) => {
  const dispatch = useDispatch();
  const isClearRequired = useSessionValue(isStandingClear);
  const isReminderShown = useSessionValue((session) => isAnalysisDue(session) && !isStandingClear(session));
  const warningText = useSessionValue(getWarningText);
  const decisionText = useSessionValue(describeDecision);

  const recordDecision = (isShockDelivered) => dispatch(liveActions.recordShockDecision({ isShockDelivered }));

  // The notice takes the position of "Shock delivered", so that the second tap of a double tap hits no control.
  if (stepId === 'resume') {
    return (
      <ScreenFooter>
        <MiniPad />
        <Notice tone="success" message={decisionText} textVariant="label" style={styles.notice} />
        <Button label="Back to CPR" onPress={onClose} />
      </ScreenFooter>
    );
  }

  return (
    <ScreenFooter>
      {isReminderShown && <StandClearButton trailingIcon="arrow-right" />}
      {isClearRequired ? <Notice tone="danger" message={warningText} textVariant="label" style={styles.notice} /> : <MiniPad />}
      {stepId === 'shock' && <Button label="Shock delivered" icon="zap" variant="aed" onPress={() => recordDecision(true)} />}
      <Columns weights={[1, 2]}>
        <Button label="Back" variant="secondary" isDisabled={stepId === 'power'} onPress={() => onMoveStep(-1)} />
        {stepId === 'shock' ? (
          <TouchGuard>
            <Button label="No shock advised" variant="secondary" onPress={() => recordDecision(false)} />
          </TouchGuard>
        ) : (
          <Button label="Next" trailingIcon="arrow-right" onPress={() => onMoveStep(1)} />
        )}
      </Columns>
    </ScreenFooter>
  );
};

const styles = StyleSheet.create({
  notice: { minHeight: SIZES.button, paddingHorizontal: SPACING.lg },
});

export default AedGuideActions;
