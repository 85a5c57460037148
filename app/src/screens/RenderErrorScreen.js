import { useSelector } from 'react-redux';
import CallButton from '../components/call/CallButton';
import EmptyState from '../components/common/EmptyState';
import ScreenFooter from '../components/common/ScreenFooter';
import ScreenFrame from '../components/common/ScreenFrame';
import { selectIsSessionInProgress } from '../store/live/liveSlice';

/** Replaces the navigator after a render error. A running session continues, because the store drives it. */
const RenderErrorScreen = ({ resetErrorBoundary }) => {
  const isSessionInProgress = useSelector(selectIsSessionInProgress);

  return (
    <ScreenFrame>
      <EmptyState
        icon="alert-triangle"
        isWarning
        title="Something went wrong"
        message={isSessionInProgress ? 'Carry on with CPR. Your session is still running.' : 'Your saved sessions are safe.'}
        actionLabel={isSessionInProgress ? 'Back to CPR' : 'Try again'}
        onAction={() => resetErrorBoundary()}
      />
      <ScreenFooter>
        <CallButton />
      </ScreenFooter>
    </ScreenFrame>
  );
};

export default RenderErrorScreen;
