import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { createUniqueEmail } from './support/fixtures.js';
import { assertError, sendConcurrently, startRequest } from './support/responses.js';
import { startSmtpServer } from './support/smtpServer.js';
import { startTestApi } from './support/testApi.js';
import { waitUntil } from './support/waitUntil.js';

const MAIL_UNAVAILABLE = { status: 503, code: 'mail_unavailable' };

describe('a code request', () => {
  let api;
  before(async () => {
    api = await startTestApi();
  });
  after(() => api?.stop());

  let email;
  beforeEach(async () => {
    email = createUniqueEmail();
    await api.runQuery('truncate rate_limits, sign_in_codes');
  });

  describe('while the SMTP server is unreachable', () => {
    let instance;
    before(async () => {
      const smtpServer = await startSmtpServer();
      instance = await api.startInstance({ SMTP_URL: smtpServer.url });
      await smtpServer.stop();
    });

    it('responds 503', async () => {
      assertError(await instance.requestCode(email), MAIL_UNAVAILABLE);
    });

    it("does not count towards the email's limit", async () => {
      await sendConcurrently(5, () => instance.requestCode(email).expect(503));

      await sendConcurrently(5, () => api.requestCode(email).expect(204));
    });

    it('stores no code', async () => {
      await instance.requestCode(email);

      assert.deepEqual(await api.runQuery('select 1 from sign_in_codes'), []);
    });

    it('keeps the previous code valid', async () => {
      const credentials = await api.obtainCredentials(email);

      await instance.requestCode(email).expect(503);

      await api.verifyCode(credentials).expect(200);
    });
  });

  describe('that the SMTP server rejects', () => {
    beforeEach(() => api.smtpServer.rejectedRecipients.add(email));

    it('responds 503', async () => {
      assertError(await api.requestCode(email), MAIL_UNAVAILABLE);
    });

    it("does not count towards the email's limit", async () => {
      await sendConcurrently(5, () => api.requestCode(email).expect(503));
      api.smtpServer.rejectedRecipients.delete(email);

      await api.requestCode(email).expect(204);
    });

    it("counts towards the IP address's limit", async () => {
      const instance = await api.startInstance({ AUTH_REQUESTS_PER_IP: '1' });
      await instance.requestCode(email).expect(503);

      assertError(await instance.requestCode(email), { status: 429, code: 'rate_limited' });
    });
  });

  describe('whose email arrives without a confirmation from the SMTP server', () => {
    /** Resolves when the email has arrived. `failSend` then breaks the SMTP connection and resolves with the API's response. */
    const startUnconfirmedSend = async () => {
      const messageCount = api.smtpServer.messages.length;
      api.smtpServer.unconfirmedRecipients.add(email);
      const responsePromise = startRequest(api.requestCode(email));
      await waitUntil('the email has arrived', () => api.smtpServer.messages.length > messageCount);

      const failSend = () => {
        api.smtpServer.dropConnections();
        return responsePromise;
      };
      return { code: api.smtpServer.getLastCode(email), failSend };
    };

    it('responds 503', async () => {
      const { failSend } = await startUnconfirmedSend();

      assertError(await failSend(), MAIL_UNAVAILABLE);
    });

    it('has a valid code while the send is pending', async (testContext) => {
      const { code, failSend } = await startUnconfirmedSend();
      testContext.after(failSend);

      await api.verifyCode({ email, code }).expect(200);
    });

    it('has a valid code after the send has failed', async () => {
      const { code, failSend } = await startUnconfirmedSend();

      await failSend();

      await api.verifyCode({ email, code }).expect(200);
    });

    it("counts towards the email's limit", async () => {
      await sendConcurrently(4, () => api.requestCode(email).expect(204));
      const { failSend } = await startUnconfirmedSend();

      await failSend();

      assertError(await api.requestCode(email), { status: 429, code: 'rate_limited' });
    });
  });
});
