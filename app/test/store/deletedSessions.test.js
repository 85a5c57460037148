import { TOASTS } from '../../src/config/toasts';
import { endSession } from '../../src/domain/session/lifecycle';
import { deleteSession } from '../../src/store/historyThunks';
import { selectInterruptedSession } from '../../src/store/live/liveSlice';
import { discardSession, saveSession } from '../../src/store/live/saveThunks';
import { selectToast } from '../../src/store/toastSlice';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { failCheckpointRemoval } from '../fakes/fakeStorage';
import { installFakeClock } from '../support/clock';
import { addCompressions, buildSession } from '../support/liveSession';
import { createPhone, restartPhone } from '../support/phone';
import { launchSignedInStore, launchStore } from '../support/store';

const ACTIVE_SESSION = { ...buildSession([addCompressions(3)]), note: 'Private' };
const ENDED_SESSION = endSession(ACTIVE_SESSION);

const listStorageKeys = (phone) => [...phone.device.keyValueStorage.entries.keys()];

installFakeClock();

describe.each([
  ['signed out', () => launchStore(createPhone())],
  ['signed in', () => launchSignedInStore()],
])('if removing the checkpoint fails while %s', (_description, launchPhone) => {
  it.each([
    ['on its Summary', ENDED_SESSION, [discardSession(ENDED_SESSION)]],
    ['from History', ENDED_SESSION, [saveSession(ENDED_SESSION), deleteSession(ENDED_SESSION.id)]],
    ['with a checkpoint from before its end', ACTIVE_SESSION, [discardSession(ENDED_SESSION)]],
  ])('a session deleted %s does not return at the next launch', async (_origin, checkpointedSession, thunks) => {
    allowLoggedErrors('checkpoint_write_failed');
    const phone = await launchPhone();
    await phone.services.checkpointRepository.writeCheckpoint(checkpointedSession);
    failCheckpointRemoval(phone.device.keyValueStorage);
    for (const thunk of thunks) await phone.dispatch(thunk);

    const restartedPhone = await launchStore(restartPhone(phone));

    expect(restartedPhone.listRecords()).toEqual([]);
    expect(selectInterruptedSession(restartedPhone.getState())).toBeNull();
    expect([...restartedPhone.device.keyValueStorage.entries.values()].join()).not.toContain('Private');
  });
});

describe('a deletion on the Summary while every write fails', () => {
  let phone;

  beforeEach(async () => {
    allowLoggedErrors('checkpoint_write_failed', 'session_write_failed');
    phone = await launchStore(createPhone());
    await phone.services.checkpointRepository.writeCheckpoint(ENDED_SESSION);
    phone.device.keyValueStorage.isWriteFailing = true;
    await phone.dispatch(discardSession(ENDED_SESSION));
  });

  it('is reported', () => {
    expect(selectToast(phone.getState())).toEqual(TOASTS.deleteDelayed);
  });

  it('is retried after storage recovers', async () => {
    phone.device.keyValueStorage.isWriteFailing = false;

    await jest.advanceTimersByTimeAsync(30000);

    expect(listStorageKeys(phone)).toEqual(['settings']);
  });
});

it('leaves nothing in storage of a deleted local session', async () => {
  const phone = await launchStore(createPhone());
  await phone.dispatch(saveSession(ENDED_SESSION));

  await phone.dispatch(deleteSession(ENDED_SESSION.id));

  expect(listStorageKeys(phone)).toEqual(['settings']);
});
