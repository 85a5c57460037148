import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { migrateDatabase } from '../src/db/migrate.js';
import { createCertificate } from './support/certificate.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { buildSession } from './support/fixtures.js';
import { assertError } from './support/responses.js';
import { startTestApi } from './support/testApi.js';

const DATABASE_UNAVAILABLE = { status: 503, code: 'database_unavailable' };

describe('a PostgreSQL server that requires TLS', () => {
  let api;
  let certificate;
  let proxy;
  before(async () => {
    api = await startTestApi();
    certificate = await createCertificate();
    proxy = await startDatabaseProxy(api.environment.DATABASE_URL, { certificate });
  });
  after(async () => {
    await api?.stop();
    await proxy?.stop();
    await certificate?.deleteFile();
  });

  const formatDatabaseUrl = (parameters) => {
    const url = new URL(proxy.url);
    url.search = new URLSearchParams(parameters);
    return url.href;
  };
  const getVerifiedUrl = () => formatDatabaseUrl({ sslmode: 'verify-full', sslrootcert: certificate.filePath });

  it('stores and returns a session with sslmode=verify-full', async () => {
    const instance = await api.startInstance({ DATABASE_URL: getVerifiedUrl() });
    const user = await instance.signIn();
    const session = buildSession();

    await user.putSession(session);

    assert.deepEqual(await user.getSessions(), [session]);
  });

  it('is migrated with sslmode=verify-full', async () => {
    await assert.doesNotReject(migrateDatabase(getVerifiedUrl()));
  });

  it('is unavailable if its certificate is not trusted', async () => {
    const instance = await api.startInstance({ DATABASE_URL: formatDatabaseUrl({ sslmode: 'verify-full' }) });

    assertError(await instance.http.get('/health'), DATABASE_UNAVAILABLE);
  });

  it('is unavailable without sslmode', async () => {
    const instance = await api.startInstance({ DATABASE_URL: formatDatabaseUrl({}) });

    assertError(await instance.http.get('/health'), DATABASE_UNAVAILABLE);
  });
});
