import { selectIsSignedIn } from '../../src/store/backup/accountSlice';
import { selectSettings, updateSettings } from '../../src/store/settingsSlice';
import { loadStoredState } from '../../src/store/storedStateThunks';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { installFakeClock } from '../support/clock';
import { createPhone, restartPhone } from '../support/phone';
import { createTestStore, launchSignedInStore, launchStore } from '../support/store';

const STORED_SETTINGS = { countryOverride: 'CH', diagnosticsOn: true, openedLessonIds: ['first'] };

const readSettingsAfterRestart = async (phone) => {
  const restartedPhone = await launchStore(restartPhone(phone));
  return selectSettings(restartedPhone.getState());
};

installFakeClock();

it('falls back per field, and keeps diagnostics off if their value is invalid', async () => {
  const phone = await launchStore(createPhone({ settings: { countryOverride: 'CH', voiceRate: 'fast', diagnosticsOn: 'no' } }));

  await phone.dispatch(updateSettings({ voiceOn: false }));

  expect(await readSettingsAfterRestart(phone)).toMatchObject({ countryOverride: 'CH', voiceRate: 1, diagnosticsOn: false });
});

it('keeps diagnostics off after replacing settings that are not JSON', async () => {
  const phone = await launchStore(createPhone({ storageEntries: [['settings', '{']] }));

  await phone.dispatch(updateSettings({ voiceOn: false }));

  expect(await readSettingsAfterRestart(phone)).toMatchObject({ voiceOn: false, diagnosticsOn: false });
});

it('stores a change whose write failed on the return to the foreground', async () => {
  allowLoggedErrors('settings_write_failed');
  const phone = await launchStore(createPhone());
  phone.device.keyValueStorage.isWriteFailing = true;
  await phone.dispatch(updateSettings({ countryOverride: 'JP' }));
  phone.device.keyValueStorage.isWriteFailing = false;

  phone.device.lifecycle.emit(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(await readSettingsAfterRestart(phone)).toMatchObject({ countryOverride: 'JP' });
});

describe('after a failed read', () => {
  let phone;

  beforeEach(async () => {
    allowLoggedErrors('settings_read_failed', 'checkpoint_read_failed', 'history_read_failed');
    const failingPhone = createPhone({ settings: STORED_SETTINGS });
    failingPhone.device.keyValueStorage.isReadFailing = true;
    phone = await launchStore(failingPhone);
    phone.device.keyValueStorage.isReadFailing = false;
  });

  it('stores a change without replacing the other fields', async () => {
    await phone.dispatch(updateSettings({ voiceOn: false }));

    expect(await readSettingsAfterRestart(phone)).toMatchObject({ ...STORED_SETTINGS, voiceOn: false });
  });

  it('reads again on the return to the foreground', async () => {
    phone.device.lifecycle.emit(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(selectSettings(phone.getState())).toMatchObject(STORED_SETTINGS);
  });
});

describe('a read that settles after the timeout', () => {
  const MERGED_SETTINGS = { ...STORED_SETTINGS, voiceOn: false, openedLessonIds: ['first', 'second'] };
  let phone;

  beforeEach(async () => {
    const earlierLaunch = await launchSignedInStore({ settings: STORED_SETTINGS });
    phone = createTestStore(restartPhone(earlierLaunch));
    phone.device.keyValueStorage.readDelayMs = 5000;
    await Promise.all([phone.dispatch(loadStoredState()), jest.advanceTimersByTimeAsync(1000)]);
    await phone.dispatch(updateSettings({ voiceOn: false, openedLessonIds: ['second'] }));
    await jest.advanceTimersByTimeAsync(10000);
  });

  it('is merged with the changes made meanwhile', () => {
    expect(selectSettings(phone.getState())).toMatchObject(MERGED_SETTINGS);
  });

  it('is stored with those changes', async () => {
    expect(await readSettingsAfterRestart(phone)).toMatchObject(MERGED_SETTINGS);
  });

  it('restores the sign-in', () => {
    expect(selectIsSignedIn(phone.getState())).toBe(true);
  });
});
