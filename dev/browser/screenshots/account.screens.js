import { createSessionEntries } from '../support/storageSeed.js';
import { test } from './fixtures.js';

const EMAIL = 'name@example.com';
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

const holdRequest = () => {};
const abortRequest = (route) => route.abort();
const respondWithError = (status, code) => (route) => route.fulfill({ status, headers: CORS_HEADERS, json: { error: { code } } });

/** Answers all API requests with `handleRoute`, presses `buttonName` and captures the screen once `expectedText` shows. */
const captureApiState = async (app, { name, handleRoute, buttonName, expectedText }) => {
  await app.page.route(/\/(auth|sessions)/, handleRoute);
  await app.press(buttonName);
  await app.getText(expectedText).waitFor();
  await app.capture(`account-${name}`);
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
    await app.requestCode(EMAIL);
    await app.submitCode(EMAIL);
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
      { name: 'expired', handleRoute: respondWithError(401), expectedText: /signed out/ },
    ];
    for (const state of states) await captureApiState(app, { ...state, buttonName: 'Back up now' });
  });
});
