import { createAudioPlayer } from 'expo-audio';
import { createClipPlayer } from '../../src/services/device/clipPlayer';
import { createFakeNativePlayer } from '../fakes/fakeNativePlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));

const onStatus = jest.fn();

let nativePlayer;
let clipPlayer;

beforeEach(() => {
  nativePlayer = createFakeNativePlayer();
  createAudioPlayer.mockReturnValue(nativePlayer);
  clipPlayer = createClipPlayer();
  clipPlayer.play({ audioFile: 'step-check', rate: 1.3, onStatus });
});

it('plays every clip on one native player', () => {
  clipPlayer.play({ audioFile: 'step-call', rate: 1 });

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});

it('pauses before it replaces a clip, and sets the rate afterwards', () => {
  clipPlayer.play({ audioFile: 'step-call', rate: 1 });

  expect(nativePlayer.commandLog.slice(-4)).toEqual(['pause', 'replace', 'setPlaybackRate', 'play']);
});

it('keeps the pitch at another rate', () => {
  expect(nativePlayer.setPlaybackRate).toHaveBeenCalledWith(1.3, 'medium');
});

it.each([
  ['end', { didJustFinish: true, error: null }, { hasFinished: true, hasFailed: false }],
  ['failure', { didJustFinish: false, error: 'Source error' }, { hasFinished: false, hasFailed: true }],
])('reports the %s of a clip', (_description, nativeStatus, expectedStatus) => {
  nativePlayer.emitStatus({ currentTime: 2.9, playing: false, ...nativeStatus });

  expect(onStatus).toHaveBeenCalledWith({ positionSec: 2.9, isPlaying: false, ...expectedStatus });
});

it('reports nothing after it is stopped', () => {
  clipPlayer.stop();

  nativePlayer.emitStatus({ playing: false, didJustFinish: true });

  expect(onStatus).not.toHaveBeenCalled();
});
