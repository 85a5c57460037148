import { createFakeBackupApi } from '../fakes/fakeBackupApi';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createStorageEntries } from './savedSession';

/** Returns the fake `{ device, backupApi }` of a phone that has `settings` and `sessions` stored. */
export const createPhone = ({ settings, sessions, backupApi = createFakeBackupApi(), ...deviceOptions } = {}) => ({
  device: createFakeDevice({ storageEntries: createStorageEntries({ settings, sessions }), ...deviceOptions }),
  backupApi,
});

/** Returns `phone` as a new process finds it: only storage and the token remain. */
export const restartPhone = ({ device, backupApi }, options) =>
  createPhone({ storageEntries: device.keyValueStorage.entries, token: device.tokenStore.token, backupApi, ...options });

export const listSpokenLines = (device) => device.voiceLog.map((entry) => entry.text);

export const isBeatAudible = ({ beatPlayer }) => beatPlayer.isPlaying && !beatPlayer.isMuted && beatPlayer.volume > 0;

export const isAudioPlaying = (device) => isBeatAudible(device) || device.clipPlayer.isPlaying || device.speech.isPlaying;

export const throwSimulatedError = () => {
  throw new Error('Simulated failure');
};

export const waitForever = () => new Promise(() => {});
