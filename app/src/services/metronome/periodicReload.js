/*
 * A call mutes the tracks that Android has already loaded, and the app can detect neither the call nor the muting.
 * The track is therefore replaced at intervals, in the silence between two clicks.
 */
import { BEAT_INTERVAL_MS, getBeatPhaseMs } from '../../domain/beat';
import { clamp } from '../../helpers/math';

/** This interval limits the silence after an incoming call, which can leave the app in the foreground. */
const RELOAD_INTERVAL_MS = 10000;

/** A call is most likely to start soon after the app has left the foreground, because the dialer may be open. */
const DIALING_DURATION_MS = 30000;
const DIALING_RELOAD_INTERVAL_MS = 2000;

/** A click ends 90 ms after its beat. A reload between these phases, plus the longest load time, ends before the next beat. */
const MIN_RELOAD_PHASE_MS = 100;
const MAX_RELOAD_PHASE_MS = 290;
const MAX_LOAD_TIME_MS = 250;

const INITIAL_LOAD_TIME_MS = 100;
const RETRY_DELAY_MS = 100;

/** Reloads `track` at intervals, and whenever the app leaves or enters the foreground. Returns the stop function. */
export const startPeriodicReload = ({ clock, lifecycle, scheduler, track }) => {
  let dialingEndMs = -Infinity;
  let loadTimeMs = INITIAL_LOAD_TIME_MS;
  let previousBeatMs = null;

  /** The shift of the beats since the previous reload is the error of `loadTimeMs`. `beatMs` is the time of any current beat. */
  const correctLoadTime = (beatMs) => {
    const shiftMs = previousBeatMs === null ? 0 : getBeatPhaseMs(beatMs - previousBeatMs);
    loadTimeMs = clamp(loadTimeMs + shiftMs, 0, MAX_LOAD_TIME_MS);
    previousBeatMs = beatMs;
  };

  const scheduleReload = (delayMs) => {
    cancelReload();
    cancelReload = scheduler.scheduleTimeout(reloadBetweenClicks, delayMs);
  };

  const reloadBetweenClicks = () => {
    const { positionMs } = track.readPlayback();
    const phaseMs = positionMs % BEAT_INTERVAL_MS;
    if (positionMs === null || phaseMs < MIN_RELOAD_PHASE_MS || phaseMs > MAX_RELOAD_PHASE_MS) {
      scheduleReload(RETRY_DELAY_MS);
      return;
    }

    const nowMs = clock.getMonotonicMs();
    correctLoadTime(nowMs - phaseMs);
    track.reload(phaseMs + loadTimeMs);
    scheduleReload(nowMs < dialingEndMs ? DIALING_RELOAD_INTERVAL_MS : RELOAD_INTERVAL_MS);
  };

  let cancelReload = scheduler.scheduleTimeout(reloadBetweenClicks, RELOAD_INTERVAL_MS);
  const unsubscribe = lifecycle.subscribe((isForeground) => {
    dialingEndMs = isForeground ? -Infinity : clock.getMonotonicMs() + DIALING_DURATION_MS;
    scheduleReload(RETRY_DELAY_MS);
  });

  return () => {
    cancelReload();
    unsubscribe();
  };
};
