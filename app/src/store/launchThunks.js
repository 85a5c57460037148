import { selectIsSignedIn } from './backup/accountSlice';
import { requestBackup } from './backup/backupSlice';
import { detectCountry, requestLocationPermission } from './countryThunks';
import {
  completeLaunch,
  hydrateStore,
  selectHasReadFailed,
  selectIsHydrated,
  selectIsLaunchComplete,
  setForeground,
} from './lifecycleSlice';
import { recoverSessions } from './live/recoveryThunks';
import { updateSettings } from './settingsSlice';

const prepareAudio = ({ audioSession, beatPlayer, diagnostics, speech }) => {
  diagnostics.captureErrors('audio_session_failed', audioSession.configure);
  diagnostics.captureErrors('metronome_failed', beatPlayer.preload);
  diagnostics.captureErrors('speech_failed', speech.startEngine);
};

const handleLifecycleChange = (isForeground) => (dispatch) => {
  dispatch(setForeground(isForeground));
  if (!isForeground) return;
  dispatch(detectCountry());
  dispatch(requestBackup());
};

/** Loads the two small values that the first screen needs. */
export const loadStoredState =
  () =>
  async (dispatch, getState, { diagnostics, locale, storage }) => {
    if (selectIsHydrated(getState())) return;
    const entries = await diagnostics.captureErrors('settings_read_failed', () => storage.readEntries(['settings', 'account']));
    const [settings, account] = entries?.map((entry) => entry.data) ?? [];
    const hasReadFailed = entries === null;
    dispatch(hydrateStore({ settings, account, hasReadFailed, regionCode: locale.getRegionCode() }));
  };

/** Starts the work that no screen waits for. Dispatch it after the first screen has rendered. */
export const startBackgroundTasks = () => (dispatch, getState, services) => {
  if (selectIsLaunchComplete(getState())) return;
  dispatch(completeLaunch());

  const { diagnostics, lifecycle, network, tokenStore } = services;
  prepareAudio(services);
  lifecycle.subscribe((isForeground) => dispatch(handleLifecycleChange(isForeground)));
  network.subscribeToReconnect(() => dispatch(requestBackup()));

  // The iOS keychain survives a reinstall, so a token can outlive its account record.
  const isSignedOut = !selectIsSignedIn(getState()) && !selectHasReadFailed(getState());
  if (isSignedOut) diagnostics.captureErrors('token_store_failed', tokenStore.removeToken);

  dispatch(recoverSessions());
  dispatch(handleLifecycleChange(true));
};

export const acknowledgeDisclaimer = () => (dispatch) => {
  dispatch(updateSettings({ isDisclaimerAcknowledged: true }));
  dispatch(requestLocationPermission());
};
