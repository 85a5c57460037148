import { shouldWriteCheckpoint } from '../../domain/session/checkpoint';
import { setForeground } from '../lifecycleSlice';
import { createChangeListener } from '../listenerOptions';
import { selectIsSessionInProgress, selectLiveSession } from './liveSlice';

export const addCheckpointListener = (startListening, { checkpointRepository, diagnostics }) => {
  let checkpointedSession = null;

  const writeCheckpoint = (session) => {
    checkpointedSession = session;
    diagnostics.captureErrors('checkpoint_write_failed', () => checkpointRepository.writeCheckpoint(session));
  };

  startListening(
    createChangeListener(selectLiveSession, (session) => {
      if (session !== null && shouldWriteCheckpoint(checkpointedSession, session)) writeCheckpoint(session);
    })
  );

  // The system can kill a backgrounded app without notice.
  startListening({
    actionCreator: setForeground,
    effect: ({ payload: isForeground }, { getState }) => {
      if (!isForeground && selectIsSessionInProgress(getState())) writeCheckpoint(selectLiveSession(getState()));
    },
  });
};
