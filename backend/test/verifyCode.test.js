import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { createUniqueEmail, createWrongCode } from './support/fixtures.js';
import { assertError, countStatuses, sendConcurrently } from './support/responses.js';
import { startTestApi } from './support/testApi.js';

const INVALID_CODE = { status: 400, code: 'invalid_code', field: 'code' };

describe('POST /auth/verify', () => {
  let api;
  before(async () => {
    api = await startTestApi();
  });
  after(() => api?.stop());

  const sendWrongCodes = ({ email, code }, attemptCount) =>
    sendConcurrently(attemptCount, () => api.verifyCode({ email, code: createWrongCode(code) }));
  const backdateCodes = (interval) => api.runQuery('update sign_in_codes set expires_at = expires_at - $1::interval', [interval]);

  it('returns a token and a user id for the emailed code', async () => {
    const { body } = await api.verifyCode(await api.obtainCredentials()).expect(200);

    assert.match(body.token, /^[\w-]{43}$/);
    assert.match(body.userId, /^[\da-f-]{36}$/);
  });

  it('returns the same user id on a second sign-in', async () => {
    const firstSignIn = await api.signIn();

    const secondSignIn = await api.signIn(firstSignIn.email);

    assert.equal(secondSignIn.userId, firstSignIn.userId);
  });

  it('ignores case and outer spaces in the email', async () => {
    const { code } = await api.obtainCredentials('ada@example.com');

    await api.verifyCode({ email: ' Ada@Example.com ', code }).expect(200);
  });

  it('ignores whitespace in the code', async () => {
    const { email, code } = await api.obtainCredentials();

    await api.verifyCode({ email, code: ` ${code.slice(0, 3)}\u00a0${code.slice(3)}\n` }).expect(200);
  });

  it('accepts a code that another instance issued', async () => {
    const otherInstance = await api.startInstance();

    await api.verifyCode(await otherInstance.obtainCredentials()).expect(200);
  });

  it('rejects a wrong code', async () => {
    const { email, code } = await api.obtainCredentials();

    assertError(await api.verifyCode({ email, code: createWrongCode(code) }), INVALID_CODE);
  });

  it('rejects the code of another email', async () => {
    const { code } = await api.obtainCredentials();

    assertError(await api.verifyCode({ email: createUniqueEmail(), code }), INVALID_CODE);
  });

  it('accepts an earlier code after a second request', async () => {
    const earlierCredentials = await api.obtainCredentials();
    await api.requestCode(earlierCredentials.email).expect(204);

    await api.verifyCode(earlierCredentials).expect(200);
  });

  it('does not extend the lifetime of an earlier code for a second request', async () => {
    const earlierCredentials = await api.obtainCredentials();
    await backdateCodes('9 minutes');
    await api.requestCode(earlierCredentials.email).expect(204);
    await backdateCodes('1 minute');

    assertError(await api.verifyCode(earlierCredentials), INVALID_CODE);
  });

  it('does not reset the attempt count of an earlier code for a second request', async () => {
    const earlierCredentials = await api.obtainCredentials();
    await sendWrongCodes(earlierCredentials, 5);
    await api.requestCode(earlierCredentials.email).expect(204);

    assertError(await api.verifyCode(earlierCredentials), INVALID_CODE);
  });

  it('rejects a used code', async () => {
    const { email, code } = await api.signIn();

    assertError(await api.verifyCode({ email, code }), INVALID_CODE);
  });

  it('accepts a code once among concurrent requests', async () => {
    const credentials = await api.obtainCredentials();

    const responses = await sendConcurrently(5, () => api.verifyCode(credentials));

    assert.deepEqual(countStatuses(responses), { 200: 1, 400: 4 });
  });

  it('accepts a code after 9 minutes', async () => {
    const credentials = await api.obtainCredentials();
    await backdateCodes('9 minutes');

    await api.verifyCode(credentials).expect(200);
  });

  it('rejects a code after 10 minutes', async () => {
    const credentials = await api.obtainCredentials();
    await backdateCodes('10 minutes');

    assertError(await api.verifyCode(credentials), INVALID_CODE);
  });

  it('accepts the correct code on the fifth attempt', async () => {
    const credentials = await api.obtainCredentials();
    await sendWrongCodes(credentials, 4);

    await api.verifyCode(credentials).expect(200);
  });

  it('rejects the correct code on the sixth attempt', async () => {
    const credentials = await api.obtainCredentials();
    await sendWrongCodes(credentials, 5);

    assertError(await api.verifyCode(credentials), { status: 429, code: 'too_many_attempts', field: 'code' });
  });

  it('compares only 5 of 12 concurrent attempts', async () => {
    const responses = await sendWrongCodes(await api.obtainCredentials(), 12);

    assert.deepEqual(countStatuses(responses), { 400: 5, 429: 7 });
  });

  it('gives a new code its own attempts', async () => {
    const credentials = await api.obtainCredentials();
    await sendWrongCodes(credentials, 6);

    await api.verifyCode(await api.obtainCredentials(credentials.email)).expect(200);
  });

  for (const code of ['12345', '1234567', '12345a', 123456, null]) {
    it(`rejects the malformed code ${JSON.stringify(code)}`, async () => {
      assertError(await api.verifyCode({ email: createUniqueEmail(), code }), { status: 400, code: 'invalid_request', field: 'code' });
    });
  }
});
