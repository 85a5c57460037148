import { usePrimaryNumber } from '../../hooks/usePrimaryNumber';
import Button from '../common/Button';

/** Dials the primary emergency number. If `isPractice`, it asks first. */
const CallButton = ({ labelPrefix = 'Call', isPractice, ...buttonProps }) => {
  const { number, dialNumber } = usePrimaryNumber({ isPractice });
  return <Button label={`${labelPrefix} ${number}`} icon="phone" variant="danger" onPress={dialNumber} {...buttonProps} />;
};

export default CallButton;
