import { createAudioPlayer } from 'expo-audio';

/**
 * Returns an expo-audio player as `nativePlayer`, with the `play` and `pause` to use in place of its own.
 * After this `pause` it stays paused, although iOS resumes it when a phone call ends, and Android on a headset's play button.
 */
export const createPlayerController = ({ source = null, statusIntervalMs, onStatus }) => {
  // Without keepAudioSessionActive, iOS deactivates the audio session on pause, which cuts off speech.
  const nativePlayer = createAudioPlayer(source, { keepAudioSessionActive: true, updateInterval: statusIntervalMs });
  let isPlaybackExpected = false;

  nativePlayer.addListener('playbackStatusUpdate', (status) => {
    if (status.playing && !isPlaybackExpected) nativePlayer.pause();
    else onStatus(status);
  });

  return {
    nativePlayer,
    play() {
      isPlaybackExpected = true;
      nativePlayer.play();
    },
    pause() {
      isPlaybackExpected = false;
      nativePlayer.pause();
    },
  };
};
