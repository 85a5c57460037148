import { createSerialQueue } from '../../helpers/async';
import { selectIsHydrated } from '../lifecycleSlice';
import { createChangeListener } from '../listenerOptions';
import { selectIsSessionInProgress } from '../live/liveSlice';
import { selectIsSignedIn } from './accountSlice';
import { requestBackup } from './backupSlice';
import { runBackup } from './backupThunks';

const RETRY_DELAYS_MS = [30000, 120000, 600000];

const selectIsBackupAllowed = (state) => selectIsSignedIn(state) && !selectIsSessionInProgress(state);

export const addBackupListeners = (startListening, { diagnostics, tokenStore }) => {
  const runExclusive = createSerialQueue();

  // Each trigger cancels the previous run and its retries. The cancelled run finishes its current request before the next run starts.
  startListening({
    predicate: (action, state, previousState) =>
      requestBackup.match(action) ||
      (selectIsHydrated(previousState) && selectIsBackupAllowed(state) !== selectIsBackupAllowed(previousState)),
    effect: async (_action, { cancelActiveListeners, delay, dispatch, getState, signal }) => {
      cancelActiveListeners();
      if (!selectIsBackupAllowed(getState())) return;

      const isCancelled = () => signal.aborted;
      const attemptBackup = () => runExclusive(() => isCancelled() || dispatch(runBackup(isCancelled)));

      if (await attemptBackup()) return;
      for (const delayMs of RETRY_DELAYS_MS) {
        await delay(delayMs);
        if (await attemptBackup()) return;
      }
    },
  });

  startListening(
    createChangeListener(selectIsSignedIn, (isSignedIn) => {
      if (!isSignedIn) diagnostics.captureErrors('token_store_failed', tokenStore.removeToken);
    })
  );
};
