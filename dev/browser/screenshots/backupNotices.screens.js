import { createSessionEntries, createStorageEntry } from '../support/storageSeed.js';
import { test } from './fixtures.js';

const OWNER = { userId: 'user-1', email: 'name@example.com' };
const SYNCED = { owner: OWNER, syncState: 'synced' };
const LONG_NOTE = 'Collapsed at the bus stop, and a passer-by fetched the AED from the pharmacy. '.repeat(7);

/** Opens History on a phone that is signed in, has not finished its restore, and cannot reach the server. */
const openHistoryOffline = async (app, sessionEntries) => {
  const accountEntry = createStorageEntry('account', { signedIn: true, ...OWNER, hasPendingDownloads: true });
  const tokenEntry = ['preview-token', JSON.stringify({ userId: OWNER.userId, token: 'token' })];
  await app.page.route(/\/sessions/, (route) => route.abort());
  await app.launch({ storageEntries: [accountEntry, tokenEntry, ...sessionEntries] });
  await app.press('History');
};

test('failed restore', async ({ app }) => {
  await openHistoryOffline(app, []);
  await app.getText('Could not restore your sessions').waitFor();
  await app.capture('backup-restore-failed');
});

const UNSAVED_NOTES = {
  replaced: { note: 'Crew took over at 10:04.', unsavedNotes: [{ reason: 'replaced', text: 'Collapsed at the bus stop. One shock.' }] },
  overlong: { note: LONG_NOTE.slice(0, 500), unsavedNotes: [{ reason: 'tooLong', text: LONG_NOTE }] },
};

for (const [name, noteFields] of Object.entries(UNSAVED_NOTES)) {
  test(`${name} note`, async ({ app }) => {
    await openHistoryOffline(app, createSessionEntries({}, { ...SYNCED, ...noteFields }));
    await app.getText(/may not be restored yet/).waitFor();
    await app.capture('backup-restore-partial');
    await app.press(/Adult/);
    await app.captureScrolledTo('Discard this text', `backup-note-${name}`);
  });
}

test('unreadable settings', async ({ app }) => {
  await app.launch({ storageEntries: [['settings', '{']] });
  await app.capture('backup-settings-unreadable');
});
