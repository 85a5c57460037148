import { TOASTS } from '../../src/config/toasts';
import { endSession } from '../../src/domain/session/lifecycle';
import { requestBackup } from '../../src/store/backup/backupSlice';
import { deleteSession, saveNote } from '../../src/store/historyThunks';
import { selectToast } from '../../src/store/toastSlice';
import { EMAIL } from '../fakes/fakeBackupApi';
import { installFakeClock } from '../support/clock';
import { addCompressions, buildSession } from '../support/liveSession';
import { restartPhone } from '../support/phone';
import { buildSavedSession } from '../support/savedSession';
import { launchSecondPhone, launchSignedInStore, launchStore } from '../support/store';

const SESSION = buildSavedSession();

let firstPhone;
let secondPhone;

const editNote = async (phone, note) => {
  await phone.dispatch(saveNote(SESSION.record.id, note));
  await jest.advanceTimersByTimeAsync(1000);
};

const syncPhone = (phone) => {
  phone.backupApi.failure = null;
  return phone.dispatch(requestBackup());
};

installFakeClock();

beforeEach(async () => {
  firstPhone = await launchSignedInStore({ sessions: [SESSION] });
  secondPhone = await launchSecondPhone(firstPhone);
});

it.each([
  ['was uploaded', null],
  ['was never uploaded', {}],
])('keeps a replaced note that %s', async (_description, failure) => {
  firstPhone.backupApi.failure = failure;
  await editNote(firstPhone, 'Mine');
  await editNote(secondPhone, 'Theirs');

  await syncPhone(firstPhone);

  expect(firstPhone.listRecords()).toMatchObject([{ note: 'Theirs', unsavedNotes: [{ reason: 'replaced', text: 'Mine' }] }]);
});

it('keeps no copy of a note that the other phone only extended', async () => {
  await editNote(firstPhone, 'One shock.');
  await editNote(secondPhone, 'One shock. Crew took over.');

  await syncPhone(firstPhone);

  expect(firstPhone.listRecords()).toMatchObject([{ unsavedNotes: [] }]);
});

it('keeps no copy of a note that the other phone wrote and then replaced', async () => {
  await editNote(secondPhone, 'First');
  await syncPhone(firstPhone);
  await editNote(secondPhone, 'Second');

  await syncPhone(firstPhone);

  expect(firstPhone.listRecords()).toMatchObject([{ note: 'Second', unsavedNotes: [] }]);
});

describe('a replaced note', () => {
  beforeEach(async () => {
    await editNote(firstPhone, 'Mine');
    await editNote(secondPhone, 'Theirs');
    await syncPhone(firstPhone);
  });

  it('is not uploaded with a later edit', async () => {
    await editNote(firstPhone, 'Later');

    expect(JSON.stringify(firstPhone.backupApi.listStoredSessions(EMAIL))).not.toContain('Mine');
  });

  it('is erased with its session', async () => {
    await firstPhone.dispatch(deleteSession(SESSION.record.id));

    expect([...firstPhone.device.keyValueStorage.entries.values()].join()).not.toContain('Mine');
  });
});

it('says when a deletion from the other phone removes an unsent note', async () => {
  firstPhone.backupApi.failure = {};
  await editNote(firstPhone, 'Mine');
  await secondPhone.dispatch(deleteSession(SESSION.record.id));

  await syncPhone(firstPhone);

  expect(selectToast(firstPhone.getState())).toEqual(TOASTS.unsentNoteDeleted);
});

it('keeps the full text of an overlong draft after a force-quit', async () => {
  const session = { ...buildSession([addCompressions(3), endSession]), note: 'a'.repeat(518) };
  await firstPhone.services.checkpointRepository.writeCheckpoint(session);

  const phone = await launchStore(restartPhone(firstPhone));

  expect(phone.listRecords().at(-1)).toMatchObject({ note: 'a'.repeat(500), unsavedNotes: [{ reason: 'tooLong', text: 'a'.repeat(518) }] });
});
