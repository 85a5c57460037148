import { PLAYBACK_STATES } from '../../src/config/playback';
import { BEAT_INTERVAL_MS } from '../../src/domain/beat';
import { createEmitter } from './emitter';
import { setNativeInterval, setNativeTimeout } from './fakeTimers';

const STATUS_INTERVAL_MS = 100;

/**
 * Like the native player, this one sends status events only while it plays and once when it stops, and ignores `play` after an error.
 * Tests set `loadTimeMs`, the delay between a reload and its sound. `isMuted` is the effect of an Android call on the current track.
 */
export const createFakeBeatPlayer = (platform) => {
  const statusEmitter = createEmitter();
  const pastClickTimesMs = [];
  let state = PLAYBACK_STATES.paused;
  let isLoaded = true;
  let startMs = 0;
  let startPositionMs = 0;
  let timer = null;

  const getPositionMs = () => startPositionMs + (player.isPlaying ? performance.now() - startMs : 0);

  const listClickTimesSinceStart = () => {
    const firstBeatIndex = Math.ceil(startPositionMs / BEAT_INTERVAL_MS);
    const length = Math.ceil(getPositionMs() / BEAT_INTERVAL_MS) - firstBeatIndex;
    return Array.from({ length }, (_, index) => startMs - startPositionMs + (firstBeatIndex + index) * BEAT_INTERVAL_MS);
  };

  const startPlayback = () => {
    state = PLAYBACK_STATES.playing;
    isLoaded = true;
    startMs = performance.now();
    timer = setNativeInterval(() => statusEmitter.emit({ isPlaying: true }), STATUS_INTERVAL_MS);
  };

  const stopPlayback = (stoppedState) => {
    pastClickTimesMs.push(...listClickTimesSinceStart());
    startPositionMs = getPositionMs();
    state = stoppedState;
    clearInterval(timer);
    setNativeTimeout(() => statusEmitter.emit({ isPlaying: false }), 0);
  };

  const player = {
    isMutedByCalls: platform === 'android',
    isMuted: false,
    isPlaybackServiceActive: false,
    loadTimeMs: 0,
    volume: 0,

    get isPlaying() {
      return state === PLAYBACK_STATES.playing;
    },

    preload() {},
    reload() {
      stopPlayback(PLAYBACK_STATES.paused);
      startPositionMs = 0;
      isLoaded = player.loadTimeMs === 0;
      player.isMuted = false;
    },
    play() {
      if (state !== PLAYBACK_STATES.paused) return;
      state = PLAYBACK_STATES.loading;
      if (isLoaded) startPlayback();
      else timer = setNativeTimeout(startPlayback, player.loadTimeMs);
    },
    /** Tests call this for a pause by the system, a headset or the notification. */
    pause() {
      if (state !== PLAYBACK_STATES.failed) stopPlayback(PLAYBACK_STATES.paused);
    },
    async seekTo(positionMs) {
      startPositionMs = positionMs;
    },
    setVolume(volume) {
      player.volume = volume;
    },
    setPlaybackServiceActive(isActive) {
      player.isPlaybackServiceActive = isActive;
    },
    getPlaybackState: () => state,
    getPositionMs,
    subscribe: statusEmitter.subscribe,

    simulateError: () => stopPlayback(PLAYBACK_STATES.failed),

    /** Returns the time of each click that the track has played, at any volume. */
    listClickTimesMs: () => [...pastClickTimesMs, ...listClickTimesSinceStart()],
  };
  return player;
};
