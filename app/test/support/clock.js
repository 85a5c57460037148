import { installTimerSuspension, resetTimerSuspension } from '../fakes/fakeTimers';

/** 8 January 2027, 09:36 local time. */
export const START_TIME_MS = new Date(2027, 0, 8, 9, 36).getTime();

export const DAY_MS = 86400000;

/** Runs each test of the file on fake timers that start at START_TIME_MS. */
export const installFakeClock = () => {
  beforeEach(() => {
    jest.useFakeTimers({ now: START_TIME_MS, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    installTimerSuspension();
  });
};

/** Cancels every timer, as the end of the process does, and keeps the wall-clock time. */
export const cancelAllTimers = () => {
  const nowMs = Date.now();
  jest.clearAllTimers();
  resetTimerSuspension();
  jest.setSystemTime(nowMs);
};
