/* Android stops JavaScript timers while the app is in the background, and runs the overdue ones on its return. Native code continues. */
const nativeCallbacks = new WeakSet();
const overdueCallbacks = new Map();
let areTimersSuspended = false;

const markAsNative = (callback) => {
  nativeCallbacks.add(callback);
  return callback;
};

/** The timers of the fakes, which are never suspended. */
export const setNativeTimeout = (callback, delayMs) => setTimeout(markAsNative(callback), delayMs);
export const setNativeInterval = (callback, intervalMs) => setInterval(markAsNative(callback), intervalMs);

const wrapSetTimer =
  (setTimer) =>
  (callback, delayMs, ...callbackArguments) => {
    const runCallback = () => callback(...callbackArguments);
    const timer = setTimer(() => {
      if (areTimersSuspended && !nativeCallbacks.has(callback)) overdueCallbacks.set(timer, runCallback);
      else runCallback();
    }, delayMs);
    return timer;
  };

const wrapClearTimer = (clearTimer) => (timer) => {
  overdueCallbacks.delete(timer);
  clearTimer(timer);
};

const WRAPPERS = { setTimeout: wrapSetTimer, setInterval: wrapSetTimer, clearTimeout: wrapClearTimer, clearInterval: wrapClearTimer };

/** Drops the overdue timers and ends the suspension, as the end of the process does. */
export const resetTimerSuspension = () => {
  areTimersSuspended = false;
  overdueCallbacks.clear();
};

/** Call after `jest.useFakeTimers`. */
export const installTimerSuspension = () => {
  resetTimerSuspension();
  for (const [functionName, wrapFunction] of Object.entries(WRAPPERS)) {
    const fakeFunction = globalThis[functionName];
    // Jest and Testing Library recognize a fake timer function by its properties.
    globalThis[functionName] = Object.assign(wrapFunction(fakeFunction), fakeFunction);
  }
};

export const suspendTimers = () => {
  areTimersSuspended = true;
};

export const resumeTimers = () => {
  overdueCallbacks.forEach((runCallback) => runCallback());
  resetTimerSuspension();
};
