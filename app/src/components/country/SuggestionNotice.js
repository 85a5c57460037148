import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { describeSuggestion } from '../../config/countryLabels';
import { RADII, SIZES, SPACING } from '../../config/theme';
import { getPrimaryNumber } from '../../domain/emergencyNumbers';
import { createStylesHook } from '../../hooks/useTheme';
import { callNumber } from '../../store/callThunks';
import { selectSuggestion } from '../../store/countrySlice';
import { acceptSuggestion, dismissSuggestion } from '../../store/countryThunks';
import AppText from '../common/AppText';
import Button from '../common/Button';
import IconButton from '../common/IconButton';

/** Names the suggested country, if any, with a button that calls its number. `isAnswerable` adds the buttons that accept and dismiss it. */
const SuggestionNotice = ({ isAnswerable = false, isPractice = false }) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const suggestion = useSelector(selectSuggestion);
  if (suggestion === null) return null;

  const { country } = suggestion;
  const { question, reason, acceptLabel } = describeSuggestion(suggestion);
  const number = getPrimaryNumber(country);

  const message = (
    <AppText variant="secondary" style={isAnswerable ? styles.messageBesideDismissButton : styles.inlineMessage}>
      <AppText variant="secondary" weight="extraBold">
        {question}
      </AppText>{' '}
      {reason}
    </AppText>
  );

  const callButton = (
    <Button
      label={`Call ${number}`}
      icon="phone"
      variant="danger"
      size="pill"
      style={styles.button}
      onPress={() => dispatch(callNumber(number, { isPractice }))}
    />
  );

  if (!isAnswerable) {
    return (
      <View style={[styles.notice, styles.row]}>
        {message}
        {callButton}
      </View>
    );
  }

  return (
    <View style={styles.notice}>
      {message}
      <View style={styles.row}>
        {callButton}
        <Button
          label={acceptLabel}
          variant="secondary"
          size="pill"
          style={[styles.button, styles.acceptButton]}
          onPress={() => dispatch(acceptSuggestion(country))}
        />
      </View>
      <IconButton
        icon="x"
        label={`Dismiss ${country.name}`}
        color="text"
        size={20}
        style={styles.dismissButton}
        onPress={() => dispatch(dismissSuggestion(country))}
      />
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  notice: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADII.card, backgroundColor: colors.infoSoft },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  inlineMessage: { flexBasis: '55%', flexGrow: 1 },
  messageBesideDismissButton: { marginRight: SIZES.touchTarget - SPACING.lg },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm, borderRadius: RADII.tile },
  acceptButton: { backgroundColor: colors.infoButton },
  dismissButton: { position: 'absolute', top: 0, right: 0 },
}));

export default SuggestionNotice;
