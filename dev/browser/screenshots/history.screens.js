import { createSessionEntries } from '../support/storageSeed.js';
import { test } from './fixtures.js';

const OWNER = { userId: 'user-1', email: 'name@example.com' };
const SYNCED = { owner: OWNER, syncState: 'synced' };
const REJECTED = { owner: OWNER, syncState: 'failed', rejection: { code: 'invalid_request', field: 'updatedAt' } };
const WITHOUT_RATE = { cyclesCompleted: 0, avgRate: null, inTargetPct: null, durationSec: 20 };
const END_EVENT = { at: 20000, type: 'end', value: null };

const STORAGE_ENTRIES = [
  ...createSessionEntries(
    { startedAt: '2027-01-07T08:12:00Z', cycleCount: 12, shockAfterCycle: 5, pauseAfterCycle: 9 },
    { ...SYNCED, syncState: 'pending' }
  ),
  ...createSessionEntries({ startedAt: '2027-01-06T18:20:00Z', ageGroup: 'infant', rescuers: 2, isPractice: true, cycleCount: 10 }, SYNCED),
  ...createSessionEntries(
    { startedAt: '2027-01-04T19:02:00Z', ageGroup: 'child', isPractice: true, cycleCount: 220, shockAfterCycle: 90 },
    REJECTED
  ),
  ...createSessionEntries({ startedAt: '2026-12-29T10:15:00Z' }, { ...WITHOUT_RATE, totalCompressions: 0, events: [END_EVENT] }),
  ...createSessionEntries(
    { startedAt: '2026-12-12T16:48:00Z' },
    { ...WITHOUT_RATE, totalCompressions: 1, events: [{ at: 900, type: 'compression', value: null }, END_EVENT] }
  ),
];

test('saved sessions', async ({ app }) => {
  await app.launch({ storageEntries: STORAGE_ENTRIES });
  await app.press('History');
  await app.capture('history');
});

test('empty', async ({ app }) => {
  await app.launch();
  await app.press('History');
  await app.capture('history-empty');
});

test('unreadable record', async ({ app }) => {
  await app.launch({ storageEntries: [...STORAGE_ENTRIES, ['session:corrupt', '{']] });
  await app.press('History');
  await app.capture('history-unreadable');
});

for (const [stateName, behaviour] of Object.entries({ loading: 'hang', error: 'throw' })) {
  test(stateName, async ({ app }) => {
    await app.launch();
    await app.simulateServiceFailure('keyValueStorage', 'getAllKeys', behaviour);
    await app.press('History');
    await app.capture(`history-${stateName}`);
  });
}

test('render error', async ({ app }) => {
  await app.launch({ storageEntries: STORAGE_ENTRIES });
  await app.simulateServiceFailure('dateFormatter', 'formatMonth');
  await app.press('History');
  await app.capture('start-render-error');
});
