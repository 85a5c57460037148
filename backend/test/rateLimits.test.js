import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { createUniqueEmail } from './support/fixtures.js';
import { assertError, countStatuses, sendConcurrently } from './support/responses.js';
import { startTestApi } from './support/testApi.js';

const EMAIL = 'ada@example.com';
const RATE_LIMITED = { status: 429, code: 'rate_limited' };

const requestCodeFrom = (instance, forwardedIp) => instance.requestCode(createUniqueEmail()).set('X-Forwarded-For', forwardedIp);

describe('sign-in rate limits', () => {
  let api;
  before(async () => {
    api = await startTestApi();
  });
  after(() => api?.stop());
  beforeEach(() => api.runQuery('delete from rate_limits'));

  const exhaustEmailLimit = () => sendConcurrently(5, () => api.requestCode(EMAIL).expect(204));

  it('allows 5 code requests per email', async () => {
    const responses = await sendConcurrently(7, () => api.requestCode(EMAIL));

    assert.deepEqual(countStatuses(responses), { 204: 5, 429: 2 });
  });

  it('allows 15 verifications per email', async () => {
    const email = createUniqueEmail();

    const responses = await sendConcurrently(17, () => api.verifyCode({ email, code: '123456' }));

    assert.deepEqual(countStatuses(responses), { 400: 15, 429: 2 });
  });

  it('does not apply the limit of one email to another', async () => {
    await exhaustEmailLimit();

    await api.requestCode(createUniqueEmail()).expect(204);
  });

  it('sends Retry-After in seconds', async () => {
    await exhaustEmailLimit();

    await api
      .requestCode(EMAIL)
      .expect(429)
      .expect('Retry-After', /^[1-9]\d\d$/);
  });

  it('allows requests again after 15 minutes', async () => {
    await exhaustEmailLimit();
    await api.runQuery("update rate_limits set expire = expire - interval '15 minutes'");

    await api.requestCode(EMAIL).expect(204);
  });

  it('shares the counters between instances', async () => {
    const otherInstance = await api.startInstance();
    await exhaustEmailLimit();

    assertError(await otherInstance.requestCode(EMAIL), RATE_LIMITED);
  });

  it('limits code requests per IP address', async () => {
    const instance = await api.startInstance({ AUTH_REQUESTS_PER_IP: '1' });
    await instance.requestCode(createUniqueEmail()).expect(204);

    assertError(await instance.requestCode(createUniqueEmail()), RATE_LIMITED);
  });

  it('limits verifications per IP address', async () => {
    const instance = await api.startInstance({ AUTH_REQUESTS_PER_IP: '1' });
    await instance.verifyCode({ email: createUniqueEmail(), code: '123456' }).expect(400);

    assertError(await instance.verifyCode({ email: createUniqueEmail(), code: '123456' }), RATE_LIMITED);
  });

  it('ignores X-Forwarded-For by default', async () => {
    const instance = await api.startInstance({ AUTH_REQUESTS_PER_IP: '1' });
    await requestCodeFrom(instance, '127.0.0.2').expect(204);

    assertError(await requestCodeFrom(instance, '127.0.0.3'), RATE_LIMITED);
  });

  it('counts by X-Forwarded-For behind a trusted proxy', async () => {
    const instance = await api.startInstance({ AUTH_REQUESTS_PER_IP: '1', TRUSTED_PROXY_COUNT: '1' });
    await requestCodeFrom(instance, '127.0.0.2').expect(204);

    await requestCodeFrom(instance, '127.0.0.3').expect(204);
  });

  it('stores neither the email nor the IP address in a key', async () => {
    await api.requestCode(EMAIL);

    const [emailRow, ipRow] = await api.runQuery('select key from rate_limits order by key');

    assert.match(emailRow.key, /^request-code:email:[\da-f]{64}$/);
    assert.match(ipRow.key, /^request-code:ip:[\da-f]{64}$/);
  });
});
