import { listPractices, MEASURED_EMERGENCY, PACED_EMERGENCY, TEAM_EMERGENCY } from '../../api/demoSessions.js';
import { elapseTime, endAtLastObservation, performCycles } from '../../api/sessionSteps.js';
import { createSessionEntries } from '../support/storageSeed.js';
import { test } from './fixtures.js';

const LEARNER_EMAIL = 'learner@example.com';
const OWNER = { userId: 'user-1', email: 'name@example.com' };
const PENDING = { owner: OWNER, syncState: 'pending' };
const REJECTED = { owner: OWNER, syncState: 'failed', rejection: { code: 'invalid_request', field: 'updatedAt' } };

const PRACTICES = listPractices('2027-01-07T08:12:00Z');
const PARTLY_MEASURED_STEPS = [performCycles(3, 110), elapseTime(90000), endAtLastObservation];

const createPracticeEntries = (practices) => practices.flatMap((options) => createSessionEntries(options));

const createEmergencyEntries = () => [
  ...createSessionEntries({ ...PACED_EMERGENCY, startedAt: '2027-01-06T09:31:00Z' }, PENDING),
  ...createSessionEntries({ ...TEAM_EMERGENCY, startedAt: '2027-01-02T14:32:00Z' }, REJECTED),
  ...createSessionEntries({ startedAt: '2026-12-28T10:15:00Z', steps: PARTLY_MEASURED_STEPS }),
  ...createSessionEntries({ startedAt: '2026-12-19T21:04:00Z', ageGroup: 'infant', steps: [elapseTime(3900000)] }),
  ...createSessionEntries({ ...MEASURED_EMERGENCY, startedAt: '2026-12-12T16:48:00Z' }),
];

test('emergencies and practices', async ({ app }) => {
  await app.launch({ storageEntries: [...createEmergencyEntries(), ...createPracticeEntries(PRACTICES)] });
  await app.press('History');
  await app.capture('history');
  await app.press('Emergencies', 'radio');
  await app.capture('history-emergencies');
  await app.press('Practice', 'radio');
  await app.capture('history-practice');
});

test('first practices, backed up', async ({ app }) => {
  await app.launch({ storageEntries: createPracticeEntries(PRACTICES.slice(0, 3)) });
  await app.openAccount();
  await app.requestCode(LEARNER_EMAIL);
  await app.submitCode(LEARNER_EMAIL);
  await app.press('Back');
  await app.press('Back');
  await app.press('History');
  await app.capture('history-first-practices');
});

test('empty', async ({ app }) => {
  await app.launch();
  await app.press('History');
  await app.capture('history-empty');
});

test('unreadable record', async ({ app }) => {
  await app.launch({ storageEntries: [...createEmergencyEntries(), ['session:corrupt', '{']] });
  await app.press('History');
  await app.capture('history-unreadable');
});

for (const [stateName, behavior] of Object.entries({ loading: 'hang', error: 'throw' })) {
  test(stateName, async ({ app }) => {
    await app.launch();
    await app.simulateServiceFailure('keyValueStorage', 'getAllKeys', behavior);
    await app.press('History');
    await app.capture(`history-${stateName}`);
  });
}

test('render error', async ({ app }) => {
  await app.launch({ storageEntries: createEmergencyEntries() });
  await app.simulateServiceFailure('dateFormatter', 'formatMonth');
  await app.press('History');
  await app.capture('start-render-error');
});
