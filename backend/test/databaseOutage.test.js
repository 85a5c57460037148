import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, describe, it } from 'node:test';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { buildSession, createUniqueEmail } from './support/fixtures.js';
import { openTransaction } from './support/openTransaction.js';
import { assertError, startRequest } from './support/responses.js';
import { startTestApi } from './support/testApi.js';

const DATABASE_UNAVAILABLE = { status: 503, code: 'database_unavailable' };

describe('a database outage', () => {
  let api;
  before(async () => {
    api = await startTestApi();
  });
  after(() => api?.stop());

  let proxy;
  let instance;
  let user;
  beforeEach(async () => {
    proxy = await startDatabaseProxy(api.environment.DATABASE_URL);
    instance = await api.startInstance({ DATABASE_URL: proxy.url });
    user = await instance.signIn();
  });
  afterEach(() => proxy.stop());

  it('fails the health check', async () => {
    await proxy.stop();

    assertError(await instance.http.get('/health'), DATABASE_UNAVAILABLE);
  });

  it('is not reported as an invalid token', async () => {
    await proxy.stop();

    assertError(await user.http.get('/sessions'), DATABASE_UNAVAILABLE);
  });

  it('is not reported as a rate limit', async () => {
    await proxy.stop();

    assertError(await instance.requestCode(createUniqueEmail()), DATABASE_UNAVAILABLE);
  });

  it('fails a write whose connection PostgreSQL terminates', async () => {
    const transaction = await openTransaction(api.environment.DATABASE_URL, 'lock table sessions');
    const upload = startRequest(user.putSession(buildSession()));
    await transaction.waitForBlockedQueries(1);

    await api.runQuery(
      "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'"
    );
    const response = await upload;
    await transaction.commit();

    assertError(response, DATABASE_UNAVAILABLE);
  });

  it('needs no server restart to recover', async () => {
    const session = buildSession();
    await proxy.stop();
    await user.putSession(session).expect(503);

    await proxy.start();
    await user.putSession(session).expect(200);

    assert.deepEqual(await user.getSessions(), [session]);
  });
});
