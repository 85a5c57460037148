import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { createUniqueEmail } from './support/fixtures.js';
import { assertError } from './support/responses.js';
import { startTestApi } from './support/testApi.js';

describe('POST /auth/request-code', () => {
  let api;
  before(async () => {
    api = await startTestApi();
  });
  after(() => api?.stop());

  it('emails a 6-digit code', async () => {
    await api.requestCode('ada@example.com').expect(204);

    assert.match(api.smtpServer.messages.at(-1).source, /Your Steady CPR sign-in code is \d{6}\./);
  });

  it('sends from MAIL_FROM', async () => {
    await api.requestCode(createUniqueEmail());

    assert.equal(api.smtpServer.messages.at(-1).from, 'no-reply@example.com');
  });

  for (const [email, expectedRecipient] of [
    ['  Grace.Hopper@Example.COM ', 'grace.hopper@example.com'],
    ["o'neil+cpr@example.com", "o'neil+cpr@example.com"],
    ['r&d@example.com', 'r&d@example.com'],
  ]) {
    it(`sends the code for "${email}" to ${expectedRecipient}`, async () => {
      await api.requestCode(email).expect(204);

      assert.equal(api.smtpServer.messages.at(-1).to, expectedRecipient);
    });
  }

  it('responds identically for a known and an unknown email', async () => {
    const user = await api.signIn();

    const knownResponse = await api.requestCode(user.email);
    const unknownResponse = await api.requestCode(createUniqueEmail());

    assert.deepEqual([knownResponse.status, knownResponse.text], [204, '']);
    assert.deepEqual([unknownResponse.status, unknownResponse.text], [204, '']);
  });

  it('stores the code as an HMAC keyed by AUTH_SECRET', async () => {
    const { email, code } = await api.obtainCredentials();
    const expectedHmac = createHmac('sha256', api.environment.AUTH_SECRET).update(`${email}:${code}`).digest('hex');

    const rows = await api.runQuery('select 1 from sign_in_codes where code_hmac = $1', [expectedHmac]);

    assert.equal(rows.length, 1);
  });

  it('creates no user', async () => {
    const { email } = await api.obtainCredentials();

    assert.deepEqual(await api.runQuery('select 1 from users where email = $1', [email]), []);
  });

  for (const [description, email] of [
    ['a missing email', undefined],
    ['a number', 42],
    ['an email without @', 'ada.example.com'],
    ['an email without a top-level domain', 'ada@example'],
    ['two emails', 'ada@example.com,grace@example.com'],
    ['an email with a line break', 'ada\r\n@example.com'],
    ['an email with a NUL', 'ada\0@example.com'],
    ['an email of 255 characters', `${'a'.repeat(243)}@example.com`],
  ]) {
    it(`rejects ${description}`, async () => {
      assertError(await api.requestCode(email), { status: 400, code: 'invalid_request', field: 'email' });
    });
  }
});
