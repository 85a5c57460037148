import { selectIsSignedIn } from '../../src/store/backup/accountSlice';
import { requestManualBackup } from '../../src/store/backup/backupSlice';
import { saveNote } from '../../src/store/historyThunks';
import { liveActions } from '../../src/store/live/liveSlice';
import { startSession } from '../../src/store/live/liveThunks';
import { EMAIL } from '../fakes/fakeBackupApi';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { DAY_MS, installFakeClock } from '../support/clock';
import { restartPhone } from '../support/phone';
import { buildSavedSession } from '../support/savedSession';
import { ADULT_SETUP, launchSignedInStore, launchStore } from '../support/store';

let phone;
let backupApi;
let sessionId;

const editNote = (note) => phone.dispatch(saveNote(sessionId, note));
const countUploads = () => backupApi.listCalls('putSession').length;

installFakeClock();

beforeEach(async () => {
  const session = buildSavedSession();
  phone = await launchSignedInStore({ sessions: [session] });
  sessionId = session.record.id;
  backupApi = phone.backupApi;
  backupApi.calls.length = 0;
});

it('uploads an edit', async () => {
  await editNote('Edited');

  expect(backupApi.listStoredSessions(EMAIL)).toMatchObject([{ note: 'Edited' }]);
});

describe.each([
  ['an unreachable server', {}],
  ['a 503', { status: 503 }],
])('after %s', (_description, failure) => {
  beforeEach(async () => {
    backupApi.failure = failure;
    await editNote('Edited');
  });

  it('marks the session failed', () => {
    allowLoggedErrors('backup_failed');
    expect(phone.listRecords()).toMatchObject([{ syncState: 'failed', rejection: null }]);
  });

  it.each([
    [29, 1],
    [30, 2],
    [149, 2],
    [150, 3],
    [749, 3],
    [750, 4],
    [1349, 4],
    [1350, 5],
    [7350, 15],
  ])('has, after %i s, tried %i times', async (elapsedSec, expectedCount) => {
    allowLoggedErrors('backup_failed');
    await jest.advanceTimersByTimeAsync(elapsedSec * 1000);

    expect(countUploads()).toBe(expectedCount);
  });

  it.each([
    ['on foreground', () => phone.device.lifecycle.emit(true)],
    ['on reconnect', () => phone.device.network.emitReconnect()],
    ['after a restart', () => launchStore(restartPhone(phone))],
  ])('retries %s', async (_trigger, runTrigger) => {
    allowLoggedErrors('backup_failed', 'backup_rejected');
    backupApi.failure = null;

    await runTrigger();
    await jest.advanceTimersByTimeAsync(0);

    expect(backupApi.listStoredSessions(EMAIL)).toMatchObject([{ note: 'Edited' }]);
  });
});

it('does not retry in the background', async () => {
  backupApi.failure = {};
  await editNote('Edited');

  phone.device.lifecycle.emit(false);
  await jest.advanceTimersByTimeAsync(DAY_MS);

  expect(countUploads()).toBe(1);
});

describe('after a response with Retry-After: 90', () => {
  beforeEach(async () => {
    allowLoggedErrors('backup_failed');
    backupApi.failure = { status: 429, code: 'rate_limited', retryAfterSec: 90 };
    await editNote('Edited');
    backupApi.failure = null;
  });

  it('downloads nothing in the same run', () => {
    expect(backupApi.listCalls('listSessions')).toEqual([]);
  });

  it.each([
    [89, 1],
    [90, 2],
  ])('has, after %i s, tried %i times, also if the app came to the foreground', async (elapsedSec, expectedCount) => {
    phone.device.lifecycle.emit(true);

    await jest.advanceTimersByTimeAsync(elapsedSec * 1000);

    expect(countUploads()).toBe(expectedCount);
  });

  it('runs at once for "Back up now"', async () => {
    await phone.dispatch(requestManualBackup());

    expect(phone.listRecords()).toMatchObject([{ syncState: 'synced' }]);
  });
});

describe('after a validation error', () => {
  beforeEach(async () => {
    Object.assign(backupApi, { failure: { status: 400, code: 'invalid_request', field: 'note' }, failingMethod: 'putSession' });
    await editNote('Edited');
    backupApi.failure = null;
  });

  it('stores the reason', () => {
    allowLoggedErrors('backup_rejected');
    expect(phone.listRecords()).toMatchObject([{ syncState: 'failed', rejection: { code: 'invalid_request', field: 'note' } }]);
  });

  it('does not retry by itself', async () => {
    allowLoggedErrors('backup_rejected');
    phone.device.lifecycle.emit(true);
    await jest.advanceTimersByTimeAsync(DAY_MS);

    expect(countUploads()).toBe(1);
  });

  it.each([
    ['another edit', () => editNote('Edited again')],
    ['"Back up now"', () => phone.dispatch(requestManualBackup())],
  ])('retries after %s', async (_trigger, runTrigger) => {
    allowLoggedErrors('backup_rejected');
    await runTrigger();

    expect(phone.listRecords()).toMatchObject([{ syncState: 'synced' }]);
  });
});

describe('after a 401', () => {
  beforeEach(async () => {
    backupApi.failure = { status: 401 };
    await editNote('Edited');
  });

  it('signs out and removes the token', () => {
    allowLoggedErrors('backup_failed');
    expect(selectIsSignedIn(phone.getState())).toBe(false);
    expect(phone.device.tokenStore.token).toBeNull();
  });

  it('leaves the session pending', () => {
    allowLoggedErrors('backup_failed');
    expect(phone.listRecords()).toMatchObject([{ syncState: 'pending' }]);
  });
});

describe('an edit during its own upload', () => {
  beforeEach(async () => {
    backupApi.delayMs = 1000;
    await editNote('First');
    await editNote('Second');
  });

  it('starts no second request', () => {
    expect(backupApi.calls).toHaveLength(1);
  });

  it.each([
    [1000, 'pending'],
    [2000, 'synced'],
  ])('is, after %i ms, %s', async (elapsedMs, expectedState) => {
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(phone.listRecords()).toMatchObject([{ note: 'Second', syncState: expectedState }]);
  });
});

describe('a retry that falls due in a live session', () => {
  beforeEach(async () => {
    backupApi.failure = {};
    await editNote('Edited');
    await phone.dispatch(startSession(ADULT_SETUP));
    Object.assign(backupApi, { failure: null, calls: [] });
    phone.device.network.emitReconnect();
    await jest.advanceTimersByTimeAsync(40000);
  });

  it('sends nothing', () => {
    expect(backupApi.calls).toEqual([]);
  });

  it('runs when the session ends', async () => {
    await phone.dispatch(liveActions.endSession());

    expect(phone.listRecords()).toMatchObject([{ syncState: 'synced' }]);
  });
});

it('keeps an edit made with the clock behind when a rejected upload is retried', async () => {
  allowLoggedErrors('backup_failed', 'backup_rejected');
  jest.setSystemTime(Date.parse('2020-01-01T00:00:00Z'));
  backupApi.failure = { status: 413 };
  await editNote('Edited');
  backupApi.failure = null;

  await phone.dispatch(requestManualBackup());

  expect(backupApi.listStoredSessions(EMAIL)).toMatchObject([{ note: 'Edited' }]);
});
