import { listEvents } from '../../src/domain/session/eventLog';
import { selectAccount } from '../../src/store/backup/accountSlice';
import { selectInterruptedSession } from '../../src/store/live/liveSlice';
import { selectSettings } from '../../src/store/settingsSlice';
import STORAGE_FORMAT_1 from '../fixtures/storageFormat1.json';
import { installFakeClock } from '../support/clock';
import { createPhone } from '../support/phone';
import { launchStore } from '../support/store';

installFakeClock();

// The fixture is the storage of a phone on format version 1. Never edit it: if this test fails, add a migration.
describe('storage in format version 1', () => {
  let phone;

  beforeEach(async () => {
    const offlinePhone = createPhone({
      storageEntries: Object.entries(STORAGE_FORMAT_1),
      token: '22222222-2222-4222-8222-222222222222 token',
    });
    offlinePhone.backupApi.failure = {};
    phone = await launchStore(offlinePhone);
  });

  it('opens the settings', () => {
    expect(selectSettings(phone.getState())).toMatchObject({ countryOverride: 'CH', voiceRate: 1.2 });
  });

  it('opens the account', () => {
    expect(selectAccount(phone.getState())).toMatchObject({ signedIn: true, email: 'ada@example.com' });
  });

  it('sends the stored token', () => {
    expect(phone.backupApi.calls[0].args[0]).toBe('token');
  });

  it('opens a saved session', () => {
    expect(phone.listRecords()).toMatchObject([{ totalCompressions: 30, shocks: 1, note: 'Handed over 🙏', syncState: 'synced' }]);
  });

  it('opens every event type', async () => {
    const events = await phone.services.sessionRepository.readEvents(phone.listRecords()[0].id);

    expect(events.slice(29).map(({ type }) => type)).toEqual([
      'compression',
      'cycle_end',
      'breaths_done',
      'pause',
      'resume',
      'aed_arrived',
      'aed_analyse',
      'shock',
      'end',
    ]);
  });

  it('opens an interrupted session with all its events', () => {
    expect(listEvents(selectInterruptedSession(phone.getState()))).toHaveLength(110);
  });
});
