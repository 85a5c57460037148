import { Platform } from 'react-native';
import { PLAYBACK_NOTIFICATION, PLAYBACK_STATES } from '../../config/playback';
import { createPlayerController } from './playerController';

const TRACK = require('../../../assets/audio/metronome.wav');

const IS_ANDROID = Platform.OS === 'android';
const STATUS_INTERVAL_MS = 100;

const NOTIFICATION_METADATA = { title: PLAYBACK_NOTIFICATION.title, artist: PLAYBACK_NOTIFICATION.text };

// A live stream has no seek bar. The pause button cannot be removed.
const NOTIFICATION_OPTIONS = { isLiveStream: true, showSeekBackward: false, showSeekForward: false };

/** Returns the player of the looping metronome track. */
export const createBeatPlayer = () => {
  const statusListeners = new Set();
  let controller = null;
  let currentVolume = 0;

  const forwardStatus = ({ playing }) => statusListeners.forEach((listener) => listener({ isPlaying: playing }));

  const getController = () => {
    controller ??= createPlayerController({ source: TRACK, statusIntervalMs: STATUS_INTERVAL_MS, onStatus: forwardStatus });
    return controller;
  };

  return {
    /** When a call rings or starts, Android mutes every track that is already loaded, and still reports it as playing. */
    isMutedByCalls: IS_ANDROID,

    preload() {
      getController();
    },

    /** Replaces the track with a new one, which is paused at position 0. */
    reload() {
      const { nativePlayer, pause } = getController();
      pause();
      nativePlayer.replace(TRACK);
      nativePlayer.loop = true;
      nativePlayer.volume = currentVolume;
    },

    play: () => getController().play(),
    pause: () => getController().pause(),
    seekTo: (positionMs) => getController().nativePlayer.seekTo(positionMs / 1000),
    getPositionMs: () => getController().nativePlayer.currentTime * 1000,

    setVolume(volume) {
      currentVolume = volume;
      getController().nativePlayer.volume = volume;
    },

    getPlaybackState() {
      const { nativePlayer } = getController();
      if (nativePlayer.isBuffering) return PLAYBACK_STATES.loading;
      if (nativePlayer.playing) return PLAYBACK_STATES.playing;
      // Android's player is idle after an error, and after a headset's stop command.
      return nativePlayer.currentStatus.playbackState === 'idle' ? PLAYBACK_STATES.failed : PLAYBACK_STATES.paused;
    },

    /** Calls `onStatus({ isPlaying })` every 100 ms while the track plays, and once when it stops. Returns the unsubscribe function. */
    subscribe(onStatus) {
      statusListeners.add(onStatus);
      return () => statusListeners.delete(onStatus);
    },

    /** Runs Android's foreground service, whose notification opens the app. iOS needs only its background audio mode. */
    setPlaybackServiceActive(isActive) {
      if (IS_ANDROID) getController().nativePlayer.setActiveForLockScreen(isActive, NOTIFICATION_METADATA, NOTIFICATION_OPTIONS);
    },
  };
};
