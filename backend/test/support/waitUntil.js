import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const MAX_POLL_COUNT = 500;

/** Polls `getValue` and resolves with its first truthy result. `description` states the condition, for the error on timeout. */
export const waitUntil = async (description, getValue) => {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const value = await getValue();
    if (value) return value;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out while waiting until ${description}`);
};
