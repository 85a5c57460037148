import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme';
import { getNoteLength, isNoteTooLong, MAX_NOTE_LENGTH } from '../../domain/note';
import { formatCount } from '../../helpers/format';
import AppText from '../common/AppText';
import TextField from '../common/TextField';

/** The input has no `maxLength`, which would truncate pasted text silently and count an emoji as two characters. */
const NoteField = ({ note, isLabelHidden = false, onChange }) => {
  const noteLength = getNoteLength(note);
  const error = isNoteTooLong(note) ? `Remove ${formatCount(noteLength - MAX_NOTE_LENGTH, 'character')} to save this note.` : null;

  const counter = noteLength > 0 && (
    <AppText variant="caption" color={error ? 'dangerText' : 'textMuted'} isTabular style={styles.counter}>
      {noteLength} / {MAX_NOTE_LENGTH}
    </AppText>
  );

  return (
    <TextField
      label="Note (optional)"
      isLabelHidden={isLabelHidden}
      placeholder={isLabelHidden ? 'Add a note (optional). Leave out names.' : 'What happened? Leave out names.'}
      multiline
      value={note}
      error={error}
      footer={counter}
      style={styles.input}
      onChangeText={onChange}
    />
  );
};

const styles = StyleSheet.create({
  input: { minHeight: 88, maxHeight: 150, textAlignVertical: 'top' },
  counter: { alignSelf: 'flex-end', paddingBottom: SPACING.md },
});

export default NoteField;
