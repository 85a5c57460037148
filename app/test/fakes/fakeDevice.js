import { randomUUID } from 'node:crypto';
import { createFakeBeatPlayer, createFakeClipPlayer, createFakeSpeech } from './fakeAudio';
import { createFakeLocale, createFakeLocation } from './fakeLocation';
import { fakeLogger } from './fakeLogger';
import { createFakeStorage } from './fakeStorage';

const createEmitter = () => {
  const listeners = new Set();
  return {
    listeners,
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

const createFakeTokenStore = (token) => {
  const tokenStore = {
    token,
    readToken: async () => tokenStore.token,
    async writeToken(newToken) {
      tokenStore.token = newToken;
    },
    removeToken: () => tokenStore.writeToken(null),
  };
  return tokenStore;
};

/** Returns a fake of `createDevice()`. `voiceLog` lists what the speech engine and the clip player have played. */
export const createFakeDevice = ({ appVersion = '1.0.0', storageEntries, token = null, ...countryOptions } = {}) => {
  const voiceLog = [];
  const reconnectEmitter = createEmitter();

  return {
    voiceLog,
    accelerometer: { ...createEmitter(), isAvailable: async () => true },
    appInfo: { appVersion, platform: 'ios' },
    audioSession: { configure: jest.fn() },
    beatPlayer: createFakeBeatPlayer(),
    clipPlayer: createFakeClipPlayer(voiceLog),
    createUuid: randomUUID,
    haptics: { playPulse: jest.fn() },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    keyValueStorage: createFakeStorage(storageEntries),
    lifecycle: createEmitter(),
    linking: { openDialer: jest.fn(), openSystemSettings: jest.fn() },
    locale: createFakeLocale(countryOptions),
    location: createFakeLocation(countryOptions),
    logger: fakeLogger,
    network: { subscribeToReconnect: reconnectEmitter.subscribe, emitReconnect: reconnectEmitter.emit },
    shareSheet: { shareText: jest.fn() },
    speech: createFakeSpeech(voiceLog),
    tokenStore: createFakeTokenStore(token),
  };
};
