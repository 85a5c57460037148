import { createAudioPlayer } from 'expo-audio';

/**
 * Returns the expo-audio player as `native`, with the `play` and `pause` to use on it.
 * When a phone call ends, iOS resumes every player that the call interrupted, even one that the app has paused since.
 */
export const createGuardedPlayer = ({ source, onStatus }) => {
  // Without keepAudioSessionActive, iOS deactivates the audio session on pause, which cuts off speech.
  const native = createAudioPlayer(source, { keepAudioSessionActive: true });
  let isPlaybackExpected = false;

  native.addListener('playbackStatusUpdate', (status) => {
    if (status.playing && !isPlaybackExpected) native.pause();
    else onStatus?.(status);
  });

  return {
    native,
    play() {
      isPlaybackExpected = true;
      native.play();
    },
    pause() {
      isPlaybackExpected = false;
      native.pause();
    },
  };
};
