import { createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';
import { createBeatPlayer } from '../../src/services/device/beatPlayer';
import { createFakeNativePlayer } from '../fakes/fakeNativePlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));

let nativePlayer;
let beatPlayer;

beforeEach(() => {
  nativePlayer = createFakeNativePlayer();
  createAudioPlayer.mockReturnValue(nativePlayer);
  beatPlayer = createBeatPlayer();
});

it('keeps one native player across reloads', () => {
  beatPlayer.preload();
  beatPlayer.reload();
  beatPlayer.reload();

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});

it('pauses before it replaces the track, so that the new one does not start by itself', () => {
  beatPlayer.reload();

  expect(nativePlayer.commandLog).toEqual(['pause', 'replace']);
});

it('loops in silence until a volume is set', () => {
  beatPlayer.reload();

  expect(nativePlayer).toMatchObject({ loop: true, volume: 0 });
});

it('keeps its volume across a reload', () => {
  beatPlayer.setVolume(0.25);

  beatPlayer.reload();

  expect(nativePlayer.volume).toBe(0.25);
});

it('seeks in seconds', () => {
  beatPlayer.seekTo(250);

  expect(nativePlayer.seekTo).toHaveBeenCalledWith(0.25);
});

it('reports the position in milliseconds', () => {
  nativePlayer.currentTime = 1.5;

  expect(beatPlayer.getPositionMs()).toBe(1500);
});

it.each([
  ['playing', { playing: true }],
  ['loading', { isBuffering: true }],
  ['paused', { currentStatus: { playbackState: 'ready' } }],
  ['failed', { currentStatus: { playbackState: 'idle' } }],
])('is %s with the native properties %j', (expectedState, nativeProperties) => {
  Object.assign(nativePlayer, nativeProperties);

  expect(beatPlayer.getPlaybackState()).toBe(expectedState);
});

it('forwards status events until the listener unsubscribes', () => {
  const onStatus = jest.fn();
  const unsubscribe = beatPlayer.subscribe(onStatus);
  beatPlayer.play();

  nativePlayer.emitStatus({ playing: true });
  unsubscribe();
  nativePlayer.emitStatus({ playing: false });

  expect(onStatus.mock.calls).toEqual([[{ isPlaying: true }]]);
});

it('runs the playback service on Android only, with no control that seeks', () => {
  const metadata = { title: 'CPR guidance is on', artist: 'Tap to go back to Steady CPR' };
  const options = { isLiveStream: true, showSeekBackward: false, showSeekForward: false };
  const expectedCalls = { android: [[true, metadata, options]], ios: [] }[Platform.OS];

  beatPlayer.setPlaybackServiceActive(true);

  expect(nativePlayer.setActiveForLockScreen.mock.calls).toEqual(expectedCalls);
});
