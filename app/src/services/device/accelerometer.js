import { Accelerometer } from 'expo-sensors';

const UPDATE_INTERVAL_MS = 20;

export const accelerometer = {
  isAvailable: () => Accelerometer.isAvailableAsync(),

  /** Calls `onSample` with `{ timestampMs, x, y, z }`, in g with gravity included. Returns the unsubscribe function. */
  subscribe(onSample) {
    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ timestamp, x, y, z }) => onSample({ timestampMs: timestamp * 1000, x, y, z }));
    return () => subscription.remove();
  },
};
