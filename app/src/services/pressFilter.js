const DOUBLE_TOUCH_INTERVAL_MS = 700;
const DOUBLE_TOUCH_RADIUS = 24;

export const PAD_CONTROL_ID = 'compression-pad';

/**
 * @typedef {object} Press
 * @property {string} controlId
 * @property {number} x In points from the left of the window.
 * @property {number} y In points from the top of the window.
 * @property {number} touchDownMs The monotonic time of first contact. A button reports its press later, on release.
 * @property {number} [minRepeatIntervalMs] The control ignores its own second press within this time.
 */

const isNear = (press, otherPress) => Math.hypot(press.x - otherPress.x, press.y - otherPress.y) <= DOUBLE_TOUCH_RADIUS;

const isEarlyRepeat = ({ controlId, touchDownMs, minRepeatIntervalMs = 0 }, previousPress) =>
  controlId === previousPress.controlId && touchDownMs - previousPress.reportedMs < minRepeatIntervalMs;

/** Rejects the second half of a double touch if a different control has appeared under the finger. All controls share one filter. */
export const createPressFilter = ({ clock }) => {
  // A list, because two people can touch the screen in turn.
  let recentPresses = [];

  const recordPress = (press) => recentPresses.push({ ...press, reportedMs: clock.getMonotonicMs() });

  return {
    /** Returns true if the control is to act on `press`. */
    acceptPress(press) {
      recentPresses = recentPresses.filter(({ reportedMs }) => press.touchDownMs - reportedMs < DOUBLE_TOUCH_INTERVAL_MS);
      const nearbyPress = recentPresses.findLast((recentPress) => isNear(press, recentPress));

      if (nearbyPress && nearbyPress.controlId !== press.controlId) {
        // Someone who taps the pad in rhythm keeps tapping when a sheet covers it, so the whole series is rejected.
        if (nearbyPress.controlId === PAD_CONTROL_ID) recordPress({ ...press, controlId: PAD_CONTROL_ID });
        return false;
      }
      if (recentPresses.some((recentPress) => isEarlyRepeat(press, recentPress))) return false;

      recordPress(press);
      return true;
    },

    getLastPress: () => recentPresses.at(-1),
  };
};
