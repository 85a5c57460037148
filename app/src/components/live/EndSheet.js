import { useDispatch } from 'react-redux';
import { PHASES } from '../../config/sessionModel';
import { isGuidedView } from '../../domain/session/protocol';
import { useSessionValue } from '../../hooks/useSessionValue';
import { liveActions } from '../../store/live/liveSlice';
import { endLiveSession } from '../../store/live/liveThunks';
import Button from '../common/Button';
import Sheet from '../common/Sheet';

const getContent = (session) => {
  if (session.isPractice) return { title: 'End practice?', cancelLabel: 'Keep going' };
  if (session.phase === PHASES.circulation) {
    return { title: 'End session?', message: 'Keep watching their breathing until help takes over.', cancelLabel: 'Keep watching' };
  }
  return {
    title: 'Stop CPR?',
    message: 'Keep going unless they wake up and breathe normally, help takes over, or you cannot go on.',
    circulationLabel: isGuidedView(session) ? 'They are breathing normally' : 'Pulse back',
    cancelLabel: 'Keep going',
  };
};

/** The safe choice is the largest, and lies over the buttons of Live Session, where a hurried second touch lands. */
const EndSheet = ({ onClose }) => {
  const dispatch = useDispatch();
  const { title, message, circulationLabel, cancelLabel } = useSessionValue(getContent);

  const recordCirculation = () => {
    onClose();
    dispatch(liveActions.recordCirculation());
  };

  return (
    <Sheet title={title} message={message} onClose={onClose}>
      {circulationLabel && <Button label={circulationLabel} icon="heart" variant="secondary" onPress={recordCirculation} />}
      <Button label="End session" icon="square" variant="dangerSecondary" onPress={() => dispatch(endLiveSession())} />
      <Button label={cancelLabel} size="large" onPress={onClose} />
    </Sheet>
  );
};

export default EndSheet;
