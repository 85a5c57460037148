import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { SIZES } from '../../config/theme';
import { canConfirmBreaths, isGivingBreaths } from '../../domain/session/cycles';
import { isAnalysisDue } from '../../domain/session/rounds';
import { useIsCompact } from '../../hooks/useLayout';
import { useSessionValue } from '../../hooks/useSessionValue';
import { liveActions } from '../../store/live/liveSlice';
import StandClearButton from '../aed/StandClearButton';
import Button from '../common/Button';
import Columns from '../common/Columns';

/** The AED button shows the analysis reminder whenever the card above the pad cannot. */
const shouldShowReminder = (session) => isAnalysisDue(session) && (session.viewMode === 'pro' || isGivingBreaths(session));

const ActionButtons = () => {
  const dispatch = useDispatch();
  const buttonStyle = useIsCompact() ? styles.compactButton : styles.button;
  const hasAed = useSessionValue((session) => session.hasAed);
  const isReminderShown = useSessionValue(shouldShowReminder);
  const areBreathsDue = useSessionValue(canConfirmBreaths);

  return (
    <Columns>
      {isReminderShown ? (
        <StandClearButton style={buttonStyle} />
      ) : (
        <Button
          label={hasAed ? 'AED guide' : 'AED arrived'}
          icon="zap"
          variant="inverse"
          style={buttonStyle}
          onPress={() => dispatch(liveActions.openAedGuide())}
        />
      )}
      <Button
        label="Breaths done"
        icon="wind"
        variant="info"
        isDisabled={!areBreathsDue}
        style={buttonStyle}
        onPress={() => dispatch(liveActions.confirmBreaths())}
      />
    </Columns>
  );
};

// Fixed heights keep the pad in position if a label wraps.
const styles = StyleSheet.create({
  button: { height: SIZES.button },
  compactButton: { height: 50, minHeight: 50 },
});

export default ActionButtons;
