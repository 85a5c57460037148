import { signOut } from '../../src/store/backup/accountThunks';
import { selectIsRestoreIncomplete } from '../../src/store/backup/backupSelectors';
import { addToHistory } from '../../src/store/historyThunks';
import { EMAIL, OTHER_EMAIL } from '../fakes/fakeBackupApi';
import { installFakeClock } from '../support/clock';
import { addCompressions, buildSession } from '../support/liveSession';
import { createPhone } from '../support/phone';
import { buildSavedSession } from '../support/savedSession';
import { launchSignedInStore, launchStore } from '../support/store';

const SESSION = buildSavedSession();
const RECORD_KEY = `session:${SESSION.record.id}`;
const EVENTS_KEY = `events:${SESSION.record.id}`;

let backupApi;
let syncedRecord;

/** Launches on a phone that release 1.0.0 left signed in as EMAIL, with `dataByKey` in its storage. */
const launchAfterUpgrade = (dataByKey) => {
  const { owner } = syncedRecord;
  const account = { signedIn: true, ...owner, nextSince: null, isTokenRejected: false };
  const storageEntries = Object.entries({ account, ...dataByKey }).map(([key, data]) => [key, JSON.stringify({ formatVersion: 1, data })]);
  const token = `${owner.userId} ${backupApi.getLastIssuedToken()}`;
  return launchStore(createPhone({ backupApi, storageEntries, token }));
};

installFakeClock();

beforeEach(async () => {
  const firstPhone = await launchSignedInStore({ sessions: [SESSION] });
  backupApi = firstPhone.backupApi;
  [syncedRecord] = firstPhone.listRecords();
});

it('repairs the events that release 1.0.0 downloaded without knowing their type', async () => {
  const phone = await launchAfterUpgrade({ [RECORD_KEY]: syncedRecord, [EVENTS_KEY]: [[0, -1, null]] });

  expect(await phone.services.sessionRepository.readEvents(SESSION.record.id)).toEqual(SESSION.events);
});

it('uploads an edit that release 1.0.0 stopped retrying after a 400 from a proxy', async () => {
  const edit = { note: 'Edited', updatedAt: '2026-07-01T00:00:00.000Z', syncState: 'failed', rejection: { code: null, field: null } };

  await launchAfterUpgrade({ [RECORD_KEY]: { ...syncedRecord, ...edit }, [EVENTS_KEY]: [[0, 0, null]] });

  expect(backupApi.listStoredSessions(EMAIL)).toMatchObject([{ note: 'Edited' }]);
});

it('does not assume that release 1.0.0 finished its restore', async () => {
  backupApi.failure = {};

  const phone = await launchAfterUpgrade({});

  expect(selectIsRestoreIncomplete(phone.getState())).toBe(true);
});

it('adds no local session unasked if another account used the phone in release 1.0.0', async () => {
  const { record } = buildSavedSession({ owner: { userId: 'other-user-id', email: OTHER_EMAIL }, syncState: 'synced' });
  const phone = await launchAfterUpgrade({ [`session:${record.id}`]: record });
  await phone.dispatch(signOut());
  await phone.dispatch(addToHistory(buildSession([addCompressions(3)])));

  await phone.signInAs(EMAIL);

  expect(backupApi.listStoredSessions(EMAIL)).toMatchObject([{ id: SESSION.record.id }]);
});
