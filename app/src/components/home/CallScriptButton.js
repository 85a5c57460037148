import { useDispatch } from 'react-redux';
import { showCallScript } from '../../store/callThunks';
import Button from '../common/Button';

const CallScriptButton = () => {
  const dispatch = useDispatch();

  return (
    <Button
      label="What to say"
      aria-label="What to say on the call"
      icon="phone-call"
      variant="link"
      size="inline"
      onPress={() => dispatch(showCallScript())}
    />
  );
};

export default CallScriptButton;
