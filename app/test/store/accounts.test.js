import { getDisplayedSyncStatus } from '../../src/domain/sync';
import { selectAccount, selectIsSignedIn } from '../../src/store/backup/accountSlice';
import { signOut } from '../../src/store/backup/accountThunks';
import { requestBackup } from '../../src/store/backup/backupSlice';
import { saveNote } from '../../src/store/historyThunks';
import { acknowledgeDisclaimer } from '../../src/store/launchThunks';
import { EMAIL, OTHER_EMAIL } from '../fakes/fakeBackupApi';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { installFakeClock } from '../support/clock';
import { createPhone, restartPhone, throwSimulatedError } from '../support/phone';
import { buildSavedSession } from '../support/savedSession';
import { launchSignedInStore, launchStore } from '../support/store';

installFakeClock();

const launchWithBackup = () => launchSignedInStore({ sessions: [buildSavedSession()] });

describe('an edit made while signed out', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWithBackup();
    await phone.dispatch(signOut());
    await phone.dispatch(saveNote(phone.listRecords()[0].id, 'Edited'));
  });

  it('is not uploaded to another account', async () => {
    await phone.signInAs(OTHER_EMAIL);

    expect(phone.backupApi.listStoredSessions(OTHER_EMAIL)).toEqual([]);
  });

  it('is not uploaded with the token of another account whose record could not be stored', async () => {
    allowLoggedErrors('settings_write_failed');
    phone.backupApi.failingMethod = 'putSession';
    phone.backupApi.failure = {};
    await phone.signInAs(EMAIL);
    phone.device.keyValueStorage.isWriteFailing = true;
    await phone.dispatch(signOut());
    await phone.signInAs(OTHER_EMAIL);
    phone.backupApi.failure = null;

    await launchStore(restartPhone(phone));

    expect(phone.backupApi.listStoredSessions(OTHER_EMAIL)).toEqual([]);
  });

  it('is uploaded when its own account signs in again', async () => {
    await phone.signInAs(EMAIL);

    expect(phone.backupApi.listStoredSessions(EMAIL)).toMatchObject([{ note: 'Edited' }]);
  });
});

describe('a session of an account that was deleted on another phone', () => {
  let phone;

  beforeEach(async () => {
    allowLoggedErrors('backup_failed', 'settings_write_failed');
    phone = await launchWithBackup();
    await phone.backupApi.deleteAccount(phone.backupApi.getLastIssuedToken());
    await phone.dispatch(requestBackup());
  });

  it('is backed up again when the same email signs in', async () => {
    await phone.signInAs(EMAIL);

    expect(phone.backupApi.listStoredSessions(EMAIL)).toHaveLength(1);
  });

  it('is not shown as synced before it has joined the new account', async () => {
    phone.device.keyValueStorage.isWriteFailing = true;

    await phone.signInAs(EMAIL);

    const [record] = phone.listRecords();
    expect(getDisplayedSyncStatus(record, selectAccount(phone.getState()))).toBe('pending');
  });
});

it('revokes the token on sign-out', async () => {
  const phone = await launchWithBackup();
  const token = phone.backupApi.getLastIssuedToken();

  await phone.dispatch(signOut());

  await expect(phone.backupApi.listSessions(token, null)).rejects.toMatchObject({ status: 401 });
});

it('removes a token that outlived a reinstall', async () => {
  const { device } = await launchStore(createPhone({ token: 'stale-token' }));

  expect(device.tokenStore.token).toBeNull();
});

it('signs out if the token is missing', async () => {
  const phone = await launchStore(restartPhone(await launchWithBackup(), { token: null }));

  expect(selectIsSignedIn(phone.getState())).toBe(false);
});

it('stays signed in if the token cannot be read', async () => {
  allowLoggedErrors('backup_failed');
  const restartedPhone = restartPhone(await launchWithBackup());
  restartedPhone.device.tokenStore.readToken = throwSimulatedError;

  const phone = await launchStore(restartedPhone);

  expect(selectIsSignedIn(phone.getState())).toBe(true);
});

it('keeps the stored settings and the token after a failed read at launch', async () => {
  allowLoggedErrors('settings_read_failed', 'settings_write_failed', 'checkpoint_read_failed', 'history_read_failed');
  const { device } = await launchWithBackup();
  const restartedPhone = restartPhone({ device });
  restartedPhone.device.keyValueStorage.isReadFailing = true;
  const phone = await launchStore(restartedPhone);

  await phone.dispatch(acknowledgeDisclaimer());

  expect(phone.device.keyValueStorage.entries).toEqual(device.keyValueStorage.entries);
  expect(phone.device.tokenStore.token).toBe(device.tokenStore.token);
});

it('uploads the other sessions if the events of one cannot be read', async () => {
  allowLoggedErrors('history_read_failed');
  const phone = await launchStore(createPhone({ sessions: [buildSavedSession(), buildSavedSession()] }));
  jest.spyOn(phone.services.sessionRepository, 'readEvents').mockImplementationOnce(throwSimulatedError);

  await phone.signInAs(EMAIL);

  expect(phone.backupApi.listStoredSessions(EMAIL)).toHaveLength(1);
});
