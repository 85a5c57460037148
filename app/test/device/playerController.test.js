import { createAudioPlayer } from 'expo-audio';
import { createPlayerController } from '../../src/services/device/playerController';
import { createFakeNativePlayer } from '../fakes/fakeNativePlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));

let nativePlayer;
let controller;

beforeEach(() => {
  nativePlayer = createFakeNativePlayer();
  createAudioPlayer.mockReturnValue(nativePlayer);
  controller = createPlayerController({ statusIntervalMs: 100, onStatus: () => {} });
  controller.play();
});

it('keeps the audio session active, so that a pause does not cut off speech', () => {
  expect(createAudioPlayer).toHaveBeenCalledWith(null, { keepAudioSessionActive: true, updateInterval: 100 });
});

it('leaves a player alone that the app has started', () => {
  nativePlayer.emitStatus({ playing: true });

  expect(nativePlayer.commandLog).toEqual(['play']);
});

it('pauses again when the system resumes a paused player', () => {
  controller.pause();

  nativePlayer.emitStatus({ playing: true });

  expect(nativePlayer.commandLog).toEqual(['play', 'pause', 'pause']);
});
