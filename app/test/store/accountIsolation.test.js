import { endSession } from '../../src/domain/session/lifecycle';
import { clearAccount, setLocalSessionPolicy } from '../../src/store/backup/accountSlice';
import { signOut } from '../../src/store/backup/accountThunks';
import { requestBackup } from '../../src/store/backup/backupSlice';
import { deleteCloudData } from '../../src/store/backup/cloudDeletionThunks';
import { selectRecord } from '../../src/store/historySlice';
import { addToHistory, deleteSession, saveNote } from '../../src/store/historyThunks';
import { selectInterruptedSession } from '../../src/store/live/liveSlice';
import { saveSessionInBackground } from '../../src/store/live/saveThunks';
import { EMAIL, OTHER_EMAIL } from '../fakes/fakeBackupApi';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { installFakeClock } from '../support/clock';
import { addCompressions, buildSession } from '../support/liveSession';
import { createPhone, restartPhone } from '../support/phone';
import { buildSavedSession, createStorageEntries } from '../support/savedSession';
import { launchSecondPhone, launchSignedInStore, launchStore } from '../support/store';

const NEW_SESSION = buildSession([addCompressions(3)]);

installFakeClock();

describe('a session saved after a 401', () => {
  let phone;

  beforeEach(async () => {
    allowLoggedErrors('backup_failed');
    const expiredPhone = await launchSignedInStore();
    expiredPhone.backupApi.expireAllTokens();
    await expiredPhone.dispatch(requestBackup());
    phone = await launchStore(restartPhone(expiredPhone));
  });

  it('does not reach another account, even one that adds local sessions', async () => {
    await phone.dispatch(addToHistory(NEW_SESSION));

    await phone.signInAs(OTHER_EMAIL);
    await phone.dispatch(setLocalSessionPolicy('add'));

    expect(phone.backupApi.listStoredSessions(OTHER_EMAIL)).toEqual([]);
  });

  it('is uploaded when its account signs in again', async () => {
    await phone.dispatch(addToHistory(NEW_SESSION));

    await phone.signInAs(EMAIL);

    expect(phone.backupApi.listStoredSessions(EMAIL)).toHaveLength(1);
  });

  it('is local only if the user chose to stay signed out', async () => {
    await phone.dispatch(clearAccount());

    await phone.dispatch(addToHistory(NEW_SESSION));

    expect(phone.listRecords()).toMatchObject([{ syncState: 'local' }]);
  });
});

it('keeps a delayed save in its account if another signs in first', async () => {
  allowLoggedErrors('session_write_failed');
  const phone = await launchSignedInStore();
  phone.device.keyValueStorage.isWriteFailing = true;
  await phone.dispatch(saveSessionInBackground(NEW_SESSION));
  phone.device.keyValueStorage.isWriteFailing = false;
  await phone.dispatch(signOut());
  await phone.signInAs(OTHER_EMAIL);

  await jest.advanceTimersByTimeAsync(30000);

  expect(await phone.services.sessionRepository.readRecord(NEW_SESSION.id)).toMatchObject({ owner: { email: EMAIL } });
});

describe('while another account is signed in, a session', () => {
  const session = buildSavedSession({ note: 'Private' });
  let phone;

  beforeEach(async () => {
    phone = await launchSignedInStore({ sessions: [session] });
    await phone.dispatch(signOut());
    await phone.signInAs(OTHER_EMAIL);
  });

  it('is neither listed nor selectable', () => {
    expect(phone.listRecords()).toEqual([]);
    expect(selectRecord(phone.getState(), session.record.id)).toBeNull();
  });

  it.each([
    ['edited', saveNote(session.record.id, 'Changed')],
    ['deleted', deleteSession(session.record.id)],
  ])('cannot be %s', async (_description, thunk) => {
    await phone.dispatch(thunk);

    await phone.dispatch(signOut());

    expect(phone.listRecords()).toMatchObject([{ note: 'Private' }]);
  });
});

describe('after the first account deleted its cloud data', () => {
  let phone;
  let secondPhone;

  beforeEach(async () => {
    allowLoggedErrors('backup_failed');
    phone = await launchSignedInStore({ sessions: [buildSavedSession()] });
    secondPhone = await launchSecondPhone(phone);
    await phone.dispatch(deleteCloudData());
    await secondPhone.dispatch(requestBackup());
    await phone.signInAs(OTHER_EMAIL);
  });

  it('the next account gets no session unasked, also at its second sign-in', async () => {
    await phone.dispatch(signOut());
    await phone.signInAs(OTHER_EMAIL);

    expect(phone.backupApi.listStoredSessions(OTHER_EMAIL)).toEqual([]);
  });

  describe('and moved its sessions to a new email', () => {
    beforeEach(() => phone.dispatch(setLocalSessionPolicy('add')));

    it('the second phone gives them to the new account', async () => {
      await secondPhone.signInAs(OTHER_EMAIL);

      expect(secondPhone.listRecords()).toMatchObject([{ owner: { email: OTHER_EMAIL }, syncState: 'synced' }]);
    });

    it('the second phone uploads its unsent edit', async () => {
      await secondPhone.dispatch(saveNote(secondPhone.listRecords()[0].id, 'Edited'));

      await secondPhone.signInAs(OTHER_EMAIL);

      expect(phone.backupApi.listStoredSessions(OTHER_EMAIL)).toMatchObject([{ note: 'Edited' }]);
    });
  });
});

it.each([
  ['was signed out in format 1', '{"formatVersion":1,"data":{"signedIn":false,"userId":null,"email":null}}'],
  ['is unreadable', '{'],
])('adds no local session unasked if the earlier account %s', async (_description, json) => {
  const storageEntries = [['account', json], ...createStorageEntries({ sessions: [buildSavedSession()] })];
  const phone = await launchStore(createPhone({ storageEntries }));

  await phone.signInAs(EMAIL);

  expect(phone.backupApi.listStoredSessions(EMAIL)).toEqual([]);
});

describe.each([
  ['an ended', endSession(NEW_SESSION)],
  ['an unfinished', NEW_SESSION],
])('the checkpoint of %s session that is recovered after another account has signed in', (_description, session) => {
  let phone;

  beforeEach(async () => {
    const killedPhone = await launchSignedInStore();
    await killedPhone.services.checkpointRepository.writeCheckpoint(session);
    await killedPhone.dispatch(signOut());
    await killedPhone.signInAs(OTHER_EMAIL);
    phone = await launchStore(restartPhone(killedPhone));
  });

  it('is neither listed nor offered', () => {
    expect(phone.listRecords()).toEqual([]);
    expect(selectInterruptedSession(phone.getState())).toBeNull();
  });

  it('is uploaded when its account signs in again', async () => {
    await phone.dispatch(signOut());

    await phone.signInAs(EMAIL);

    expect(phone.backupApi.listStoredSessions(EMAIL)).toHaveLength(1);
  });
});
