import { TOASTS } from '../config/toasts';
import { hydrateStore, selectHasReadFailed } from './lifecycleSlice';
import { createChangeListener } from './listenerOptions';
import { showToast } from './toastSlice';

const PERSISTED_SLICES = ['settings', 'account'];

const selectCanSendDiagnostics = (state) =>
  state.settings.isDisclaimerAcknowledged && state.settings.diagnosticsOn && !selectHasReadFailed(state);

export const addSettingsListeners = (startListening, { diagnostics, storage }) => {
  PERSISTED_SLICES.forEach((sliceName) =>
    startListening({
      predicate: (action, state, previousState) => state[sliceName] !== previousState[sliceName] && !hydrateStore.match(action),
      effect: async (_action, { dispatch, getState }) => {
        // After a failed read, the slice holds defaults, which must not replace the stored settings.
        if (sliceName === 'settings' && selectHasReadFailed(getState())) return;
        try {
          await storage.writeValue(sliceName, getState()[sliceName]);
        } catch (error) {
          diagnostics.reportError('settings_write_failed', error);
          dispatch(showToast(TOASTS.settingsWriteFailed));
        }
      },
    })
  );

  startListening(createChangeListener(selectCanSendDiagnostics, diagnostics.setEnabled));
};
