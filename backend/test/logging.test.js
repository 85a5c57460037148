import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { buildSession } from './support/fixtures.js';
import { startTestApi } from './support/testApi.js';

describe('logging', () => {
  let api;
  before(async () => {
    api = await startTestApi();
    await api.runQuery("alter table sessions add constraint simulated_defect check (record_json not like '%confidential%')");
  });
  after(() => api?.stop());

  const getLastErrorLine = () => api.logLines.findLast((line) => line.includes('request failed'));

  const sendFailingUpload = async () => {
    const user = await api.signIn();
    return user.putSession(buildSession({ note: 'confidential' })).expect(500);
  };

  it('logs only the method, route pattern, status and duration of a request', async () => {
    const user = await api.signIn();

    await user.putSession(buildSession());

    const { level, time, pid, hostname, durationMs, ...fields } = JSON.parse(api.logLines.at(-1));
    assert.deepEqual(fields, { method: 'PUT', route: '/sessions/:id', status: 200, msg: 'request completed' });
  });

  for (const encoding of ['identity', 'gzip']) {
    it(`logs an upload in ${encoding} encoding that the client aborts`, async () => {
      const instance = await api.startInstance();
      const user = await instance.signIn();

      await user.sendAbortedUpload(buildSession(), encoding);

      const { method, route } = await instance.waitForLogEntry('request aborted');
      assert.deepEqual({ method, route }, { method: 'PUT', route: '/sessions/:id' });
    });
  }

  it('omits the email, code and token of a sign-in', async () => {
    const { email, code, token } = await api.signIn();

    assert.doesNotMatch(api.logLines.join(''), new RegExp(`${email}|\\b${code}\\b|${token}`));
  });

  it('omits the recipient from an SMTP error', async () => {
    api.smtpServer.rejectedRecipients.add('ada@example.com');

    await api.requestCode('ada@example.com').expect(503);

    assert.doesNotMatch(getLastErrorLine(), /ada@example\.com/);
  });

  it('omits the query parameters from a database error', async () => {
    await sendFailingUpload();

    assert.doesNotMatch(getLastErrorLine(), /confidential/);
  });

  it('includes the SQLSTATE of a database error', async () => {
    await sendFailingUpload();

    assert.match(getLastErrorLine(), /"code":"23514"/);
  });

  it('includes the stack frames of an error', async () => {
    await sendFailingUpload();

    assert.match(getLastErrorLine(), /sessionWriter\.js:\d+/);
  });

  it('keeps the details of an error out of the response', async () => {
    const response = await sendFailingUpload();

    assert.deepEqual(response.body, { error: { code: 'internal_error', message: 'Internal server error' } });
  });
});
