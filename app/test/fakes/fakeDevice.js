import { randomUUID } from 'node:crypto';
import { createEmitter } from './emitter';
import { createFakeAudio } from './fakeAudio';
import { createFakeLocale, createFakeLocation } from './fakeLocation';
import { fakeLogger } from './fakeLogger';
import { createFakeStorage } from './fakeStorage';
import { resumeTimers, suspendTimers } from './fakeTimers';

/** `emit(isForeground)` moves the app. On Android, its timers stop in the background. */
const createFakeLifecycle = (platform) => {
  const emitter = createEmitter();
  return {
    ...emitter,
    emit(isForeground) {
      if (isForeground) resumeTimers();
      else if (platform === 'android') suspendTimers();
      emitter.emit(isForeground);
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

/** Returns a fake of `createDevice()` that behaves like `platform`, 'ios' or 'android'. */
export const createFakeDevice = ({ appVersion = '1.0.0', platform = 'ios', storageEntries, token = null, ...countryOptions } = {}) => {
  const reconnectEmitter = createEmitter();

  return {
    ...createFakeAudio(platform),
    accelerometer: { ...createEmitter(), isAvailable: async () => true },
    appInfo: { appVersion, platform },
    createUuid: randomUUID,
    haptics: { playPulse: jest.fn() },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    keyValueStorage: createFakeStorage(storageEntries),
    lifecycle: createFakeLifecycle(platform),
    linking: { openDialer: jest.fn(), openSystemSettings: jest.fn() },
    locale: createFakeLocale(countryOptions),
    location: createFakeLocation(countryOptions),
    logger: fakeLogger,
    network: { subscribeToReconnect: reconnectEmitter.subscribe, emitReconnect: reconnectEmitter.emit },
    shareSheet: { shareText: jest.fn() },
    tokenStore: createFakeTokenStore(token),
  };
};
