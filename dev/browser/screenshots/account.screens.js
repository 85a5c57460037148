import { randomUUID } from 'node:crypto';
import { createSessionEntries } from '../support/storageSeed.js';
import { test } from './fixtures.js';

const API_HEADERS = { 'Access-Control-Allow-Origin': '*', 'Access-Control-Expose-Headers': 'Steady-CPR-API', 'Steady-CPR-API': '1' };
const API_PATH = /\/(account|auth|sessions)/;
const TOAST_DURATION_MS = 8000;

const holdRequest = () => {};
const abortRequest = (route) => route.abort();
const respondWithError = (status, code) => (route) => route.fulfill({ status, headers: API_HEADERS, json: { error: { code } } });

/** Answers all API requests with `handleRoute`, presses `buttonName` and captures the screen once `expectedText` shows. */
const captureApiState = async (app, { name, handleRoute, buttonName, expectedText }) => {
  await app.page.route(API_PATH, handleRoute);
  await app.press(buttonName);
  await app.getText(expectedText).waitFor();
  await app.capture(`account-${name}`);
};

/** Each test has its own account, because the tests share a server. */
const signInAsNewUser = async (app) => {
  const email = `name.${randomUUID().slice(0, 6)}@example.com`;
  await app.requestCode(email);
  await app.fillField('Sign-in code', app.signInCodes.get(email));
  await app.press('Sign in');
};

const openHistory = async (app) => {
  await app.page.reload();
  await app.press('History');
};

test.beforeEach(async ({ app }) => {
  await app.launch({ storageEntries: [...createSessionEntries(), ...createSessionEntries()] });
  await app.openAccount();
});

test('signing in', async ({ app }) => {
  await app.capture('account-signed-out');
  await app.requestCode('a.very.long.address.that.wraps.over.lines@example.com');
  await app.capture('account-code');
  await app.fillField('Sign-in code', '482913');
  const states = [
    { name: 'code-wrong', handleRoute: respondWithError(400, 'invalid_code'), expectedText: /wrong/ },
    { name: 'code-too-many-tries', handleRoute: respondWithError(429, 'too_many_attempts'), expectedText: /Too many/ },
  ];
  for (const state of states) await captureApiState(app, { ...state, buttonName: 'Sign in' });
  await app.press('Change email');
  await captureApiState(app, { name: 'email-offline', handleRoute: abortRequest, buttonName: 'Email me a code', expectedText: /reach/ });
  await captureApiState(app, { name: 'email-sending', handleRoute: holdRequest, buttonName: 'Email me a code', expectedText: 'Sending…' });
});

test.describe('signed in', () => {
  test.beforeEach(async ({ app }) => {
    await signInAsNewUser(app);
    await app.getText('Everything is backed up').waitFor();
  });

  test('backup', async ({ app }) => {
    await app.capture('account-backed-up');
    await app.press('Delete all cloud data');
    await app.capture('account-delete-sheet');
    await app.press('Cancel');
    await captureApiState(app, { name: 'backing-up', handleRoute: holdRequest, buttonName: 'Back up now', expectedText: 'Backing up…' });
  });

  test('backup failures', async ({ app }) => {
    const states = [
      { name: 'offline', handleRoute: abortRequest, expectedText: 'Waiting for a connection' },
      { name: 'failed', handleRoute: respondWithError(503), expectedText: 'Backup failed' },
      { name: 'expired', handleRoute: respondWithError(401), expectedText: /were signed out/ },
    ];
    for (const state of states) await captureApiState(app, { ...state, buttonName: 'Back up now' });
    await openHistory(app);
    await app.capture('account-history-expired');
  });

  test('another account', async ({ app }) => {
    await app.press('Sign out');
    await signInAsNewUser(app);
    await app.getText('This account is backed up').waitFor();
    await app.capture('account-hidden-sessions');
    await openHistory(app);
    await app.capture('account-history-hidden');
  });

  test('moving to a new email', async ({ app }) => {
    await app.press('Delete all cloud data');
    await app.press('Delete cloud data');
    await app.getText(/is deleted/).waitFor();
    await app.capture('account-deleted');
    await app.page.clock.runFor(TOAST_DURATION_MS);
    await signInAsNewUser(app);
    await app.getText('This account is backed up').waitFor();
    await app.capture('account-add-sessions-sheet');
    await app.press('Keep on this phone only');
    await app.capture('account-local-sessions');

    await app.press('Add to backup');
    await app.page.route(/\/sessions\/[0-9a-f-]{36}/, respondWithError(413, 'quota_exceeded'));
    await app.press('Add to my account');
    await app.getText('Your backup is full').waitFor();
    await app.capture('account-over-quota');
    await app.press('Sign out');
    await app.capture('account-sign-out-sheet');
  });

  const DELETION_STATES = [
    { name: 'deleting', handleRoute: holdRequest, expectedText: 'Deleting…' },
    { name: 'deletion-unconfirmed', handleRoute: abortRequest, expectedText: 'Deletion not confirmed' },
  ];
  for (const state of DELETION_STATES) {
    test(state.name, async ({ app }) => {
      await app.press('Delete all cloud data');
      await captureApiState(app, { ...state, buttonName: 'Delete cloud data' });
    });
  }
});
