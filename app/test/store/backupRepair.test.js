import { selectBackupCounts } from '../../src/store/backup/backupSelectors';
import { requestManualBackup } from '../../src/store/backup/backupSlice';
import { selectUnreadableCount } from '../../src/store/historySlice';
import { deleteSession, saveNote } from '../../src/store/historyThunks';
import { EMAIL } from '../fakes/fakeBackupApi';
import { dumpDatabase } from '../fakes/fakeBackupServer';
import { installFakeClock } from '../support/clock';
import { restartPhone } from '../support/phone';
import { buildSavedSession } from '../support/savedSession';
import { launchSignedInStore, launchStore } from '../support/store';

const SESSIONS = Array.from({ length: 5 }, () => buildSavedSession());
const SESSION_ID = SESSIONS[0].record.id;

let phone;

const clearServer = () => phone.backupApi.database.usersByEmail.get(EMAIL).rows.clear();
const findStoredSession = () => phone.backupApi.listStoredSessions(EMAIL).find(({ id }) => id === SESSION_ID);

installFakeClock();

beforeEach(async () => {
  phone = await launchSignedInStore({ sessions: SESSIONS });
  phone.backupApi.calls.length = 0;
});

it('transfers no session if the phone and the server agree', async () => {
  await phone.dispatch(requestManualBackup());

  expect(phone.backupApi.calls.map(({ method }) => method)).toEqual(['listIndex', 'listIndex', 'listSessions']);
});

describe.each([
  ['"Back up now"', () => phone.dispatch(requestManualBackup())],
  ['a launch', () => launchStore(restartPhone(phone))],
])('after the server is restored from an older dump, %s', (_trigger, runTrigger) => {
  it('resends the missing sessions', async () => {
    clearServer();

    await runTrigger();

    expect(phone.backupApi.listStoredSessions(EMAIL)).toHaveLength(5);
  });

  it.each([
    ['an edit', saveNote(SESSION_ID, 'Edited'), { note: 'Edited' }],
    ['a deletion', deleteSession(SESSION_ID), { deleted: true }],
  ])('resends %s', async (_description, thunk, expectedFields) => {
    const restoreDump = dumpDatabase(phone.backupApi.database);
    await phone.dispatch(thunk);
    restoreDump();

    await runTrigger();

    expect(findStoredSession()).toMatchObject(expectedFields);
  });
});

it('does not count sessions that the server lost as backed up', async () => {
  clearServer();
  Object.assign(phone.backupApi, { failure: {}, failingMethod: 'putSession' });

  await phone.dispatch(requestManualBackup());

  expect(selectBackupCounts(phone.getState())).toMatchObject({ syncedCount: 0, totalCount: 5 });
});

it('repairs an unreadable record from the backup', async () => {
  phone.device.keyValueStorage.entries.set(`session:${SESSION_ID}`, '{');

  const restartedPhone = await launchStore(restartPhone(phone));

  expect(restartedPhone.listRecords()).toHaveLength(5);
  expect(selectUnreadableCount(restartedPhone.getState())).toBe(0);
});

describe('unreadable events', () => {
  beforeEach(() => {
    phone.device.keyValueStorage.entries.set(`events:${SESSION_ID}`, '{');
  });

  it('are repaired by "Back up now"', async () => {
    await phone.dispatch(requestManualBackup());

    expect(await phone.services.sessionRepository.readEvents(SESSION_ID)).toEqual(SESSIONS[0].events);
  });

  it('stay in the backup when the note is edited', async () => {
    await phone.dispatch(saveNote(SESSION_ID, 'Edited'));

    expect(findStoredSession()).toMatchObject({ note: 'Edited', events: SESSIONS[0].events });
  });

  it('are reported if the backup lacks them too', async () => {
    clearServer();

    await phone.dispatch(requestManualBackup());

    expect(phone.listRecords()[0].rejection).toEqual({ code: 'events_unreadable', field: null });
  });
});
