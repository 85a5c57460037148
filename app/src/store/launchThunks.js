import { requestBackup } from './backup/backupSlice';
import { detectCountry, requestLocationPermission } from './countryThunks';
import { completeLaunch, selectIsLaunchComplete, setForeground } from './lifecycleSlice';
import { recoverSessions } from './live/recoveryThunks';
import { updateSettings } from './settingsSlice';
import { retryFailedRead } from './storedStateThunks';

const prepareAudio = ({ audioSession, beatPlayer, diagnostics, speech }) => {
  diagnostics.captureErrors('audio_session_failed', audioSession.configure);
  diagnostics.captureErrors('metronome_failed', beatPlayer.preload);
  diagnostics.captureErrors('speech_failed', speech.startEngine);
};

const handleLifecycleChange = (isForeground) => (dispatch) => {
  dispatch(setForeground(isForeground));
  if (!isForeground) return;
  dispatch(retryFailedRead());
  dispatch(detectCountry());
  dispatch(requestBackup());
};

/** Starts the work that no screen waits for. Dispatch it after the first screen has rendered. */
export const startBackgroundTasks = () => (dispatch, getState, services) => {
  if (selectIsLaunchComplete(getState())) return;
  dispatch(completeLaunch());

  const { lifecycle, network } = services;
  prepareAudio(services);
  lifecycle.subscribe((isForeground) => dispatch(handleLifecycleChange(isForeground)));
  network.subscribeToReconnect(() => dispatch(requestBackup()));

  dispatch(recoverSessions());
  dispatch(handleLifecycleChange(true));
};

export const acknowledgeDisclaimer = () => (dispatch) => {
  dispatch(updateSettings({ isDisclaimerAcknowledged: true }));
  dispatch(requestLocationPermission());
};
