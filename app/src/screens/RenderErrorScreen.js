import { useSelector } from 'react-redux';
import CallButton from '../components/call/CallButton';
import EmptyState from '../components/common/EmptyState';
import ScreenFooter from '../components/common/ScreenFooter';
import ScreenFrame from '../components/common/ScreenFrame';
import { selectIsSessionRunning } from '../store/live/liveSlice';

/** Replaces the navigator after a render error. A running session continues, because the store drives it. */
const RenderErrorScreen = ({ resetErrorBoundary }) => {
  const isSessionRunning = useSelector(selectIsSessionRunning);

  return (
    <ScreenFrame>
      <EmptyState
        icon="alert-triangle"
        isWarning
        title="Something went wrong"
        message={isSessionRunning ? 'Carry on with CPR. Your session is still running.' : 'Your saved sessions are safe.'}
        actionLabel={isSessionRunning ? 'Back to CPR' : 'Try again'}
        onAction={() => resetErrorBoundary()}
      />
      <ScreenFooter>
        <CallButton />
      </ScreenFooter>
    </ScreenFrame>
  );
};

export default RenderErrorScreen;
