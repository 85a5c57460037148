import { TOASTS } from '../config/toasts';
import { createSerialQueue } from '../helpers/async';
import { selectAccount } from './backup/accountSlice';
import { hydrateStore, selectHasReadTimedOut, setForeground } from './lifecycleSlice';
import { createChangeListener } from './listenerOptions';
import { selectSettings } from './settingsSlice';
import { writeSettingsChanges } from './storedStateThunks';
import { showToast } from './toastSlice';

/** After a timeout, the acknowledgement of the disclaimer is only assumed. */
const selectCanSendDiagnostics = (state) => {
  const { isDisclaimerAcknowledged, diagnosticsOn } = selectSettings(state);
  return isDisclaimerAcknowledged && diagnosticsOn && !selectHasReadTimedOut(state);
};

export const addSettingsListeners = (startListening, { diagnostics, storage }) => {
  const runExclusive = createSerialQueue();

  const addWriteListeners = (selectValue, writeValue) => {
    let hasWriteFailed = false;

    const attemptWrite = async (listenerApi) => {
      try {
        await runExclusive(() => writeValue(listenerApi));
        hasWriteFailed = false;
      } catch (error) {
        diagnostics.reportError('settings_write_failed', error);
        hasWriteFailed = true;
      }
    };

    startListening({
      predicate: (action, state, previousState) => selectValue(state) !== selectValue(previousState) && !hydrateStore.match(action),
      effect: async (_action, listenerApi) => {
        await attemptWrite(listenerApi);
        if (hasWriteFailed) listenerApi.dispatch(showToast(TOASTS.settingsWriteFailed));
      },
    });

    // The user leaves the app to free space. Repeating the choice afterwards changes no state, and so causes no write.
    startListening({
      predicate: (action) => hasWriteFailed && setForeground.match(action),
      effect: (_action, listenerApi) => attemptWrite(listenerApi),
    });
  };

  addWriteListeners(selectSettings, ({ dispatch }) => dispatch(writeSettingsChanges()));
  addWriteListeners(selectAccount, ({ getState }) => storage.writeValue('account', selectAccount(getState())));

  startListening(createChangeListener(selectCanSendDiagnostics, diagnostics.setEnabled));
};
