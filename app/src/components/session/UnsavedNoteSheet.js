import Button from '../common/Button';
import Columns from '../common/Columns';
import Sheet from '../common/Sheet';

const UnsavedNoteSheet = ({ canSave, onSave, onDiscard, onCancel }) => (
  <Sheet
    title="Save your note?"
    message={canSave ? 'You changed the note and have not saved it.' : 'The note is too long to save. Shorten it first.'}
    onClose={onCancel}
  >
    <Button label="Save and leave" isDisabled={!canSave} onPress={onSave} />
    <Columns>
      <Button label="Discard" variant="dangerSecondary" onPress={onDiscard} />
      <Button label="Keep editing" variant="secondary" onPress={onCancel} />
    </Columns>
  </Sheet>
);

export default UnsavedNoteSheet;
