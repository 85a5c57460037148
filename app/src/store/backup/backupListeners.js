import { isAnyOf } from '@reduxjs/toolkit';
import { createSerialQueue } from '../../helpers/async';
import { selectIsForeground, selectIsHydrated } from '../lifecycleSlice';
import { createChangeListener } from '../listenerOptions';
import { selectIsSessionInProgress } from '../live/liveSlice';
import { selectCurrentOwner, selectIsSignedIn, setLocalSessionPolicy } from './accountSlice';
import { requestBackup, requestManualBackup, selectIsDeletingCloudData } from './backupSlice';
import { runBackup } from './backupThunks';

/** The last delay repeats. */
const RETRY_DELAYS_MS = [30000, 120000, 600000];

const isBackupRequest = isAnyOf(requestBackup, requestManualBackup, setLocalSessionPolicy);

const selectIsBackupAllowed = (state) => selectIsSignedIn(state) && !selectIsSessionInProgress(state) && !selectIsDeletingCloudData(state);

export const addBackupListeners = (startListening, { checkpointRepository, clock, diagnostics, tokenStore }) => {
  const runExclusive = createSerialQueue();
  // The reading of the monotonic clock at which the server's last Retry-After expires.
  let earliestRunMs = -Infinity;

  /** Resolves with true if the run should be retried. */
  const attemptBackup = ({ delay, dispatch, signal }) =>
    runExclusive(async () => {
      const waitMs = earliestRunMs - clock.getMonotonicMs();
      if (waitMs > 0) await delay(waitMs);
      if (signal.aborted) return false;

      const { shouldRetry, retryAfterSec } = await dispatch(runBackup(signal));
      earliestRunMs = clock.getMonotonicMs() + retryAfterSec * 1000;
      return shouldRetry;
    });

  // Each trigger cancels the previous run and its retries. The canceled run finishes its current request before the next run starts.
  startListening({
    predicate: (action, state, previousState) =>
      isBackupRequest(action) || (selectIsHydrated(previousState) && selectIsBackupAllowed(state) !== selectIsBackupAllowed(previousState)),
    effect: async (action, listenerApi) => {
      const { cancelActiveListeners, delay, getState } = listenerApi;
      cancelActiveListeners();
      if (!selectIsBackupAllowed(getState())) return;
      if (requestManualBackup.match(action)) earliestRunMs = -Infinity;

      let shouldRetry = await attemptBackup(listenerApi);
      for (let retryIndex = 0; shouldRetry; retryIndex += 1) {
        await delay(RETRY_DELAYS_MS[retryIndex] ?? RETRY_DELAYS_MS.at(-1));
        // The return to the foreground starts a new run.
        if (!selectIsForeground(getState())) return;
        shouldRetry = await attemptBackup(listenerApi);
      }
    },
  });

  startListening(
    createChangeListener(selectIsSignedIn, (isSignedIn) => {
      if (!isSignedIn) diagnostics.captureErrors('token_store_failed', tokenStore.removeToken);
    })
  );

  startListening(createChangeListener(selectCurrentOwner, checkpointRepository.setOwner));
};
