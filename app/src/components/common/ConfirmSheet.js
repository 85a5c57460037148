import Button from './Button';
import Sheet from './Sheet';

const ConfirmSheet = ({ title, message, confirmLabel, cancelLabel = 'Cancel', isBusy = false, onConfirm, onCancel }) => (
  <Sheet title={title} message={message} onClose={onCancel}>
    <Button label={confirmLabel} variant="danger" isBusy={isBusy} onPress={onConfirm} />
    <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
  </Sheet>
);

export default ConfirmSheet;
