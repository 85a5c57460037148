import { setTimeout } from 'node:timers/promises';

/** Returns a `waitForTap` for AppPage.tapPad. It waits for fixed deadlines, so that the time a tap takes does not slow the rate. */
export const createTapPacer = (ratePerMinute) => {
  const startMs = performance.now();
  return (tapIndex) => setTimeout(Math.max(0, startMs + ((tapIndex + 1) * 60000) / ratePerMinute - performance.now()));
};
