import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { createApiClient } from './support/apiClient.js';
import { createCertificate } from './support/certificate.js';
import { createUniqueEmail } from './support/fixtures.js';
import { assertError } from './support/responses.js';
import { startServerProcess } from './support/serverProcess.js';
import { startSmtpServer } from './support/smtpServer.js';
import { startTestApi } from './support/testApi.js';

const USERNAME = 'mailer@example.com';
const PASSWORD = 'p@ss/w:rd';
const MAIL_UNAVAILABLE = { status: 503, code: 'mail_unavailable' };

const authenticateClient = ({ username, password }, smtpSession, callback) => {
  if (username === USERNAME && password === PASSWORD) callback(null, { user: username });
  else callback(new Error('Invalid username or password'));
};

const formatSmtpUrl = ({ port, protocol = 'smtp', password = PASSWORD }) =>
  `${protocol}://${encodeURIComponent(USERNAME)}:${encodeURIComponent(password)}@127.0.0.1:${port}?requireTLS=true`;

describe('SMTP with TLS and authentication', () => {
  let api;
  let certificate;
  before(async () => {
    api = await startTestApi();
    certificate = await createCertificate();
  });
  after(async () => {
    await certificate?.deleteFile();
    await api?.stop();
  });

  const startTlsSmtpServer = async (testContext, serverOptions) => {
    const { key, cert } = certificate;
    const smtpServer = await startSmtpServer({ key, cert, disabledCommands: [], onAuth: authenticateClient, ...serverOptions });
    testContext.after(smtpServer.stop);
    return smtpServer;
  };

  /** Uses a new process, because Node reads NODE_EXTRA_CA_CERTS only at start. */
  const requestCode = async (testContext, environmentOverrides) => {
    const environment = { ...api.environment, NODE_EXTRA_CA_CERTS: certificate.filePath, ...environmentOverrides };
    const { url } = await startServerProcess(testContext, environment);
    return createApiClient(url).requestCode(createUniqueEmail());
  };

  for (const [description, protocol, serverOptions] of [
    ['STARTTLS', 'smtp', {}],
    ['implicit TLS', 'smtps', { secure: true }],
  ]) {
    it(`sends the code as the authenticated user over ${description}`, async (testContext) => {
      const { port, messages } = await startTlsSmtpServer(testContext, serverOptions);

      await requestCode(testContext, { SMTP_URL: formatSmtpUrl({ port, protocol }) });

      const [{ isEncrypted, username }] = messages;
      assert.deepEqual({ isEncrypted, username }, { isEncrypted: true, username: 'mailer@example.com' });
    });
  }

  it('responds 503 for a wrong password', async (testContext) => {
    const { port } = await startTlsSmtpServer(testContext);

    assertError(await requestCode(testContext, { SMTP_URL: formatSmtpUrl({ port, password: 'wrong' }) }), MAIL_UNAVAILABLE);
  });

  it('responds 503 for an untrusted certificate', async (testContext) => {
    const { port } = await startTlsSmtpServer(testContext);

    assertError(await requestCode(testContext, { SMTP_URL: formatSmtpUrl({ port }), NODE_EXTRA_CA_CERTS: undefined }), MAIL_UNAVAILABLE);
  });

  it('responds 503 instead of sending in plain text if the server lacks STARTTLS', async (testContext) => {
    const { port } = await startTlsSmtpServer(testContext, { disabledCommands: ['STARTTLS'], allowInsecureAuth: true });

    assertError(await requestCode(testContext, { SMTP_URL: formatSmtpUrl({ port }) }), MAIL_UNAVAILABLE);
  });
});
