/* The names of every state, mode and event of a CPR session. The values are stored, so they never change. */

/** A live session is `active`, `paused` or `ended`. Its record in History is `saved`. */
export const STATUSES = { active: 'active', paused: 'paused', ended: 'ended', saved: 'saved' };

/** What the rescuer should be doing. */
export const PHASES = {
  opening: 'opening',
  compressions: 'compressions',
  breaths: 'breaths',
  analysis: 'analysis',
  circulation: 'circulation',
};

export const AGE_GROUPS = { adult: 'adult', child: 'child', infant: 'infant' };
export const GUIDELINES = { aha: 'aha', erc: 'erc' };
export const INPUT_MODES = { tap: 'tap', sensor: 'sensor' };
export const VIEW_MODES = { guided: 'guided', pro: 'pro' };
export const VENTILATION_MODES = { cycles: 'cycles', handsOnly: 'handsOnly', advancedAirway: 'advancedAirway' };
export const DRILLS = { free: 'free', twoMinutes: 'twoMinutes', holdPace: 'holdPace' };
export const PACES = { slow: 'slow', good: 'good', fast: 'fast' };

/** `slow` is a sample rate that is too low to measure a compression rate. `stopped` means that the app is not sampling. */
export const SENSOR_STATUSES = { ok: 'ok', slow: 'slow', missing: 'missing', stopped: 'stopped' };

/**
 * @typedef {object} SessionEvent
 * @property {number} at The offset from the start of the session in ms, pauses included. For an interval, its start.
 * @property {string} type A value of EVENT_TYPES, or a type of a later release, which every rule ignores.
 * @property {?number} value Null unless EVENT_TYPES describes it.
 */

export const EVENT_TYPES = {
  /** A tap or a sensor peak. `value` is the displayed rate, or null. */
  compression: 'compression',
  /** Measured compressions reached the cycle's target. */
  cycleEnd: 'cycle_end',
  breathsDone: 'breaths_done',
  /**
   * An interval up to `endAt` in which the app paced. `value` is its beat count, and `isCycle` is true if it ended in a breath prompt.
   * Intervals that only paced breath breaks separate form one stretch, and have the same `stretchAt`.
   */
  paced: 'paced',
  /** The `ageGroup`, `rescuers` and resolved `ventilationMode` from here on. The first is logged when compressions begin. */
  protocol: 'protocol',
  pause: 'pause',
  resume: 'resume',
  /** An interval of `value` ms in which the app was killed, suspended or on the Summary. */
  interruption: 'interruption',
  /** `viewMode` tells whether the AED decides when to analyze (guided) or the team does (pro). */
  aedArrived: 'aed_arrived',
  aedAnalysis: 'aed_analyse',
  /** For both decisions, `value` is the hands-off time of their analysis in ms, or null. `isLoggedLate` marks a shock entered afterwards. */
  shock: 'shock',
  noShock: 'no_shock',
  /** Return of spontaneous circulation. `viewMode` tells whether the user reported normal breathing (guided) or a pulse (pro). */
  rosc: 'rosc',
  /** "Restart CPR", after `rosc` or after an end event. */
  rearrest: 'rearrest',
  /** Withdraws the event of type `targetType` whose `at` equals `value`. */
  undo: 'undo',
  end: 'end',
  /** The last moment that the app observed, where the user did not end the session. */
  unrecordedEnd: 'end_unrecorded',
};
