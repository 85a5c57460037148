import { createAudioPlayer } from 'expo-audio';
import { VOICE_CLIPS } from '../../../assets/audio/voice';

const STATUS_INTERVAL_MS = 250;

/** Returns the player of the bundled voice clips. All clips share one native player, because Android supports only a few dozen. */
export const createClipPlayer = () => {
  let player = null;
  let subscription = null;

  const stop = () => {
    subscription?.remove();
    subscription = null;
    player?.pause();
  };

  return {
    /** Replaces the current clip. `onStatus` receives `{ positionSec, hasFinished }` until the next `play` or `stop`. */
    play({ audioFile, rate, onStatus }) {
      stop();
      player ??= createAudioPlayer(null, { keepAudioSessionActive: true, updateInterval: STATUS_INTERVAL_MS });
      player.replace(VOICE_CLIPS[audioFile]);
      player.setPlaybackRate(rate, 'medium');
      subscription = player.addListener('playbackStatusUpdate', (status) =>
        onStatus({ positionSec: status.currentTime, hasFinished: status.didJustFinish })
      );
      player.play();
    },
    pause: () => player.pause(),
    resume: () => player.play(),
    stop,
  };
};
