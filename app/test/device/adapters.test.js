import { setAudioModeAsync } from 'expo-audio';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openURL } from 'expo-linking';
import { addNetworkStateListener } from 'expo-network';
import { setItemAsync } from 'expo-secure-store';
import { Accelerometer } from 'expo-sensors';
import { AppState, Share } from 'react-native';
import { createDevice } from '../../src/services/device';
import { createFakeDevice } from '../fakes/fakeDevice';

jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest/async-storage-mock'));
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: { Medium: 'medium' } }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'CH' }, { regionCode: 'US' }] }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn(), AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only' }));
jest.mock('expo-sensors', () => ({ Accelerometer: { addListener: jest.fn(), setUpdateInterval: jest.fn() } }));

const device = createDevice();

// `createUuid` is a function with no members, and the app uses only a part of AsyncStorage.
// Whole-app tests use the real `backButton` and `textSize`, on the preset's mock of React Native.
const EXEMPT_NAMES = ['backButton', 'createUuid', 'keyValueStorage', 'textSize'];
const ADAPTER_NAMES = Object.keys(device).filter((adapterName) => !EXEMPT_NAMES.includes(adapterName));

it.each(ADAPTER_NAMES)('has a fake of every member of %s', (adapterName) => {
  const memberNames = Object.keys(device[adapterName]);
  const fakeAdapter = createFakeDevice()[adapterName];

  expect(Object.keys(fakeAdapter)).toEqual(expect.arrayContaining(memberNames));
});

it('requests an accelerometer sample every 20 ms', () => {
  device.accelerometer.subscribe(jest.fn());

  expect(Accelerometer.setUpdateInterval).toHaveBeenCalledWith(20);
});

it('converts accelerometer timestamps to milliseconds', () => {
  const onSample = jest.fn();
  device.accelerometer.subscribe(onSample);

  Accelerometer.addListener.mock.lastCall[0]({ timestamp: 1.5, x: 0, y: 0, z: -1 });

  expect(onSample).toHaveBeenCalledWith({ timestampMs: 1500, x: 0, y: 0, z: -1 });
});

it('plays sound on silent, in the background and beside a call', () => {
  device.audioSession.configure();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: true,
  });
});

it('opens the dialler with the exact digits', () => {
  device.linking.openDialer('000');

  expect(openURL).toHaveBeenCalledWith('tel:000');
});

it('reads the region of the preferred locale', () => {
  expect(device.locale.getRegionCode()).toBe('CH');
});

it('reports each reconnection once', () => {
  const onReconnect = jest.fn();
  device.network.subscribeToReconnect(onReconnect);

  [false, true, true, false, true].forEach((isInternetReachable) => addNetworkStateListener.mock.lastCall[0]({ isInternetReachable }));

  expect(onReconnect).toHaveBeenCalledTimes(2);
});

it('reports the background and the foreground, but not the inactive state', () => {
  const onChange = jest.fn();
  device.lifecycle.subscribe(onChange);

  ['inactive', 'background', 'active'].forEach((state) => AppState.addEventListener.mock.lastCall[1](state));

  expect(onChange.mock.calls).toEqual([[false], [true]]);
});

it('keeps the token on this device only', () => {
  device.tokenStore.writeToken('secret');

  expect(setItemAsync).toHaveBeenCalledWith('token', 'secret', { keychainAccessible: 'this-device-only' });
});

it('releases the keep-awake tag that it holds', () => {
  device.keepAwake.activate();
  device.keepAwake.deactivate();

  expect([activateKeepAwakeAsync.mock.lastCall, deactivateKeepAwake.mock.lastCall]).toEqual([['live-session'], ['live-session']]);
});

it('plays a haptic impact', () => {
  device.haptics.playPulse();

  expect(impactAsync).toHaveBeenCalledWith('medium');
});

it('shares text as a message', () => {
  jest.spyOn(Share, 'share').mockResolvedValue({});

  device.shareSheet.shareText('Summary');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Summary' });
});
