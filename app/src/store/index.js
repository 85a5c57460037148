import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { accountReducer } from './backup/accountSlice';
import { addBackupListeners } from './backup/backupListeners';
import { backupReducer } from './backup/backupSlice';
import { signInReducer } from './backup/signInSlice';
import { callReducer } from './callSlice';
import { countryReducer } from './countrySlice';
import { historyReducer } from './historySlice';
import { lifecycleReducer } from './lifecycleSlice';
import { addCheckpointListener } from './live/checkpointListener';
import { addInputListeners } from './live/inputListeners';
import { liveReducer } from './live/liveSlice';
import { addMetronomeListeners } from './live/metronomeListeners';
import { addUnattendedSessionListeners } from './live/unattendedSessionListeners';
import { addVoiceListeners } from './live/voiceListeners';
import { addSettingsListeners } from './settingsListeners';
import { settingsChangesReducer, settingsReducer } from './settingsSlice';
import { toastReducer } from './toastSlice';

const LISTENER_GROUPS = [
  addVoiceListeners,
  addMetronomeListeners,
  addInputListeners,
  addCheckpointListener,
  addUnattendedSessionListeners,
  addSettingsListeners,
  addBackupListeners,
];

/** Adds `meta.monotonicMs` to every action, so that reducers have the time and stay pure. */
const createTimestampMiddleware = (clock) => () => (next) => (action) =>
  next({ ...action, meta: { ...action.meta, monotonicMs: clock.getMonotonicMs() } });

export const createAppStore = (services) => {
  const listenerMiddleware = createListenerMiddleware({ onError: (error) => services.diagnostics.reportError('listener_failed', error) });
  LISTENER_GROUPS.forEach((addListeners) => addListeners(listenerMiddleware.startListening, services));

  return configureStore({
    reducer: {
      account: accountReducer,
      backup: backupReducer,
      call: callReducer,
      country: countryReducer,
      history: historyReducer,
      lifecycle: lifecycleReducer,
      live: liveReducer,
      settings: settingsReducer,
      settingsChanges: settingsChangesReducer,
      signIn: signInReducer,
      toast: toastReducer,
    },
    // The two development checks traverse the whole state on every action, which is too slow for a live session.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }).concat(
        createTimestampMiddleware(services.clock),
        listenerMiddleware.middleware
      ),
  });
};
