import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { AppPage } from '../support/AppPage.js';
import { test } from '../support/fixtures.js';

const SESSION_ROW = /5 compressions/;

let firstPhone;
let secondPhone;

const launchSignedIn = async (app, email) => {
  await app.launch();
  await app.openAccount();
  await app.requestCode(email);
  await app.submitCode(email);
  await app.page.reload();
  return app;
};

/** Relaunches the app, which starts a backup run, and opens History when the run has finished. */
const syncAndOpenHistory = async (app) => {
  await app.page.reload();
  await app.openAccount();
  await app.getText('Everything is backed up').waitFor();
  await app.page.reload();
  await app.press('History');
};

test.beforeEach(async ({ app, browser, servers }) => {
  const email = `${randomUUID()}@example.com`;
  firstPhone = await launchSignedIn(app, email);
  await firstPhone.startSession();
  await firstPhone.tapPad(5);
  await firstPhone.endSession();
  await firstPhone.press('Save');
  await firstPhone.getControl('Synced', 'img').waitFor();

  secondPhone = await launchSignedIn(new AppPage(await browser.newPage(), servers), email);
  await secondPhone.press('History');
  await secondPhone.press(SESSION_ROW);
});

test.afterEach(() => secondPhone.page.close());

test('restores a saved session on a second phone', async () => {
  await expect(secondPhone.getText('CPR ended')).toBeVisible();
});

test('shows an edit from the second phone on the first', async () => {
  await secondPhone.fillField('Note (optional)', 'Handed over 🙏');
  await secondPhone.press('Save note');
  await syncAndOpenHistory(secondPhone);

  await syncAndOpenHistory(firstPhone);
  await firstPhone.press(SESSION_ROW);

  await expect(firstPhone.getControl('Note (optional)', 'textbox')).toHaveValue('Handed over 🙏');
});

test('removes a session deleted on the second phone from the first', async () => {
  await secondPhone.press('Delete session');
  await secondPhone.press('Delete');
  await syncAndOpenHistory(secondPhone);

  await syncAndOpenHistory(firstPhone);

  await expect(firstPhone.getText('No sessions yet')).toBeVisible();
});
