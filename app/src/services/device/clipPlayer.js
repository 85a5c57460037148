import { VOICE_CLIPS } from '../../../assets/audio/voice';
import { createPlayerController } from './playerController';

const STATUS_INTERVAL_MS = 250;

/** Returns the player of the bundled voice clips. All clips share one native player, because Android supports only a few dozen. */
export const createClipPlayer = () => {
  let controller = null;
  let statusListener = null;

  const forwardStatus = ({ currentTime, playing, didJustFinish, error }) =>
    statusListener?.({ positionSec: currentTime, isPlaying: playing, hasFinished: didJustFinish, hasFailed: Boolean(error) });

  const stop = () => {
    statusListener = null;
    controller?.pause();
  };

  return {
    /** Replaces the current clip. `onStatus` receives `{ positionSec, isPlaying, hasFinished, hasFailed }` until the next `play` or `stop`. */
    play({ audioFile, rate, onStatus }) {
      stop();
      controller ??= createPlayerController({ statusIntervalMs: STATUS_INTERVAL_MS, onStatus: forwardStatus });
      controller.nativePlayer.replace(VOICE_CLIPS[audioFile]);
      controller.nativePlayer.setPlaybackRate(rate, 'medium');
      statusListener = onStatus;
      controller.play();
    },
    pause: () => controller.pause(),
    resume: () => controller.play(),
    stop,
  };
};
