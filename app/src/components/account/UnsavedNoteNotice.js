import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { UNSAVED_NOTE_REASONS } from '../../config/syncModel';
import { SPACING } from '../../config/theme';
import { TOASTS } from '../../config/toasts';
import { isNoteTooLong, MAX_NOTE_LENGTH } from '../../domain/note';
import { dismissUnsavedNote, saveNote } from '../../store/historyThunks';
import { showToast } from '../../store/toastSlice';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Notice from '../common/Notice';

const MESSAGES_BY_REASON = {
  [UNSAVED_NOTE_REASONS.replaced]: 'Another phone changed the note. This is what you had written here:',
  [UNSAVED_NOTE_REASONS.tooLong]: `Your note was cut to ${MAX_NOTE_LENGTH} characters. This is the full text, kept only on this phone:`,
};

const UnsavedNoteNotice = ({ sessionId, unsavedNote: { reason, text } }) => {
  const dispatch = useDispatch();

  const applyChoice = async (thunk) => {
    const isSaved = await dispatch(thunk);
    if (!isSaved) dispatch(showToast(TOASTS.changeNotSaved));
  };

  return (
    <Notice tone="warning" message={MESSAGES_BY_REASON[reason]}>
      <Card>
        <AppText selectable variant="secondary">
          {text}
        </AppText>
      </Card>
      <View style={styles.actions}>
        <Button label="Discard this text" variant="link" size="pill" onPress={() => applyChoice(dismissUnsavedNote(sessionId, text))} />
        {!isNoteTooLong(text) && <Button label="Use as note" size="pill" onPress={() => applyChoice(saveNote(sessionId, text))} />}
      </View>
    </Notice>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
});

export default UnsavedNoteNotice;
