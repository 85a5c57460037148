import { usePrimaryNumber } from '../../hooks/usePrimaryNumber';
import Button from '../common/Button';

/** Dials the primary emergency number, or calls `onRequestConfirmation` instead if it is given. */
const CallButton = ({ labelPrefix = 'Call', onRequestConfirmation, ...buttonProps }) => {
  const { number, dialNumber } = usePrimaryNumber();
  return (
    <Button
      label={`${labelPrefix} ${number}`}
      icon="phone"
      variant="danger"
      onPress={onRequestConfirmation ?? dialNumber}
      {...buttonProps}
    />
  );
};

export default CallButton;
