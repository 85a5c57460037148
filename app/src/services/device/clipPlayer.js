import { VOICE_CLIPS } from '../../../assets/audio/voice';
import { createGuardedPlayer } from './audioPlayer';

/** Returns the player of the bundled voice clips. All clips share one native player, because Android supports only a few dozen. */
export const createClipPlayer = () => {
  let player = null;
  let statusListener = null;

  const forwardStatus = ({ currentTime, playing, didJustFinish, error }) =>
    statusListener?.({ positionSec: currentTime, isPlaying: playing, hasFinished: didJustFinish, hasFailed: Boolean(error) });

  const stop = () => {
    statusListener = null;
    player?.pause();
  };

  return {
    /** Replaces the current clip. `onStatus` receives `{ positionSec, isPlaying, hasFinished, hasFailed }` until the next `play` or `stop`. */
    play({ audioFile, rate, onStatus }) {
      stop();
      player ??= createGuardedPlayer({ source: null, onStatus: forwardStatus });
      player.native.replace(VOICE_CLIPS[audioFile]);
      player.native.setPlaybackRate(rate, 'medium');
      statusListener = onStatus;
      player.play();
    },
    pause: () => player.pause(),
    resume: () => player.play(),
    stop,
  };
};
