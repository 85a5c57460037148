import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { listEvents } from '../../domain/session/eventLog';
import { useSessionValue } from '../../hooks/useSessionValue';
import { liveActions } from '../../store/live/liveSlice';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import Timeline from '../session/Timeline';

const LogSheet = ({ onClose }) => {
  const dispatch = useDispatch();
  const eventLog = useSessionValue((session) => session.eventLog);
  const events = useMemo(() => listEvents({ eventLog }), [eventLog]);

  return (
    <Sheet title="Log" headerAction={<Button label="Done" size="pill" onPress={onClose} />} onClose={onClose}>
      <Timeline events={events} />
      <Button label="Log a shock" icon="zap" variant="secondary" onPress={() => dispatch(liveActions.recordMissedShock())} />
    </Sheet>
  );
};

export default LogSheet;
