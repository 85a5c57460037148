import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { audioSession } from '../../src/services/device/audioSession';
import { createBeatPlayer } from '../../src/services/device/beatPlayer';
import { createClipPlayer } from '../../src/services/device/clipPlayer';
import { speech } from '../../src/services/device/speech';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn() }));

let nativePlayer;
let calledMethods;

beforeEach(() => {
  calledMethods = [];
  const createMethod = (methodName) => [methodName, jest.fn(() => calledMethods.push(methodName))];
  nativePlayer = Object.fromEntries(['play', 'pause', 'replace', 'seekTo', 'setPlaybackRate'].map(createMethod));
  nativePlayer.addListener = jest.fn(() => ({ remove: jest.fn() }));
  createAudioPlayer.mockReturnValue(nativePlayer);
});

it('plays on silent, in the background and beside a call', () => {
  audioSession.configure();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: true,
  });
});

it.each([
  ['beat', createBeatPlayer],
  ['clip', createClipPlayer],
])('creates one native %s player, which keeps the audio session active', (_playerName, createPlayer) => {
  const player = createPlayer();

  player.play({ audioFile: 'step-call' });
  player.play({ audioFile: 'step-check' });

  expect(createAudioPlayer.mock.calls.map(([, options]) => options.keepAudioSessionActive)).toEqual([true]);
});

it.each([
  ['beat', createBeatPlayer],
  ['clip', createClipPlayer],
])('pauses a stopped %s player that the system resumes after a call', (_playerName, createPlayer) => {
  const player = createPlayer();
  player.play({ audioFile: 'step-call' });
  player.stop();

  nativePlayer.addListener.mock.lastCall[1]({ playing: true });

  expect(nativePlayer.pause).toHaveBeenCalledTimes(2);
});

describe('the beat player', () => {
  it('loops', () => {
    createBeatPlayer().play();

    expect(nativePlayer.loop).toBe(true);
  });

  it('rewinds with no tolerance when it stops', async () => {
    await createBeatPlayer().stop();

    expect(nativePlayer.seekTo).toHaveBeenCalledWith(0, 0, 0);
  });

  it.each([
    [true, 1500],
    [false, null],
  ])('reports, with playing %s, the position %s', (playing, expectedPositionMs) => {
    Object.assign(nativePlayer, { playing, currentTime: 1.5 });

    expect(createBeatPlayer().getPositionMs()).toBe(expectedPositionMs);
  });
});

describe('the clip player', () => {
  it('pauses before it replaces a clip, and sets the rate afterwards', () => {
    const player = createClipPlayer();
    player.play({ audioFile: 'step-check', rate: 1 });

    player.play({ audioFile: 'step-call', rate: 1 });

    expect(calledMethods.slice(-4)).toEqual(['pause', 'replace', 'setPlaybackRate', 'play']);
  });

  it('keeps the pitch at another rate', () => {
    createClipPlayer().play({ audioFile: 'step-call', rate: 1.3 });

    expect(nativePlayer.setPlaybackRate).toHaveBeenCalledWith(1.3, 'medium');
  });

  it('reports the end of a clip', () => {
    const onStatus = jest.fn();
    createClipPlayer().play({ audioFile: 'step-call', rate: 1, onStatus });

    nativePlayer.addListener.mock.lastCall[1]({ currentTime: 2.9, playing: false, didJustFinish: true, error: null });

    expect(onStatus).toHaveBeenCalledWith({ positionSec: 2.9, isPlaying: false, hasFinished: true, hasFailed: false });
  });
});

it('speaks English at the given rate, in the audio session of the app', () => {
  const expectedLanguage = { ios: 'en-US', android: 'en' }[Platform.OS];

  speech.speak('Faster', { rate: 0.8 });

  expect(Speech.speak).toHaveBeenCalledWith('Faster', { language: expectedLanguage, rate: 0.8, useApplicationAudioSession: true });
});
