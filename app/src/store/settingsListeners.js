import { TOASTS } from '../config/toasts';
import { createSerialQueue } from '../helpers/async';
import { selectAccount } from './backup/accountSlice';
import { hydrateStore, selectHasReadTimedOut } from './lifecycleSlice';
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

  const addWriteListener = (selectValue, writeValue) =>
    startListening({
      predicate: (action, state, previousState) => selectValue(state) !== selectValue(previousState) && !hydrateStore.match(action),
      effect: async (_action, listenerApi) => {
        try {
          await runExclusive(() => writeValue(listenerApi));
        } catch (error) {
          diagnostics.reportError('settings_write_failed', error);
          listenerApi.dispatch(showToast(TOASTS.settingsWriteFailed));
        }
      },
    });

  addWriteListener(selectSettings, ({ dispatch }) => dispatch(writeSettingsChanges()));
  addWriteListener(selectAccount, ({ getState }) => storage.writeValue('account', selectAccount(getState())));

  startListening(createChangeListener(selectCanSendDiagnostics, diagnostics.setEnabled));
};
