import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { connectDatabase } from '../src/db/connection.js';
import { createLogger } from '../src/logger.js';
import { purgeExpiredRows, schedulePurge } from '../src/purge.js';
import { startTestApi } from './support/testApi.js';

const CASES = [
  { table: 'sign_in_codes', column: 'expires_at', retainedAge: '9 minutes', purgedAge: '11 minutes' },
  { table: 'rate_limits', column: 'expire', retainedAge: '14 minutes', purgedAge: '16 minutes' },
  { table: 'diagnostics', column: 'received_on', retainedAge: '28 days', purgedAge: '30 days' },
  { table: 'tokens', column: 'expires_at', retainedAge: '364 days', purgedAge: '366 days' },
];

describe('purgeExpiredRows', () => {
  let api;
  let db;
  before(async () => {
    api = await startTestApi();
    db = connectDatabase({ databaseUrl: api.environment.DATABASE_URL, logger: createLogger({ level: 'silent' }) });
  });
  after(async () => {
    await db?.$client.end();
    await api?.stop();
  });

  beforeEach(async () => {
    await api.signIn();
    await api.obtainCredentials();
    await api.http.post('/diagnostics').send({ code: 'backup_failed', appVersion: '1.0.0', platform: 'ios' }).expect(204);
  });

  for (const { table, column, retainedAge, purgedAge } of CASES) {
    const backdateRows = (interval) => api.runQuery(`update ${table} set ${column} = ${column} - $1::interval`, [interval]);
    const hasRows = async () => (await api.runQuery(`select 1 from ${table}`)).length > 0;

    it(`keeps ${table} after ${retainedAge}`, async () => {
      await backdateRows(retainedAge);

      await purgeExpiredRows(db);

      assert.equal(await hasRows(), true);
    });

    it(`deletes ${table} after ${purgedAge}`, async () => {
      await backdateRows(purgedAge);

      await purgeExpiredRows(db);

      assert.equal(await hasRows(), false);
    });
  }
});

describe('schedulePurge', () => {
  it('starts a purge every 10 minutes, also after a failure', (testContext) => {
    testContext.mock.timers.enable({ apis: ['setInterval'] });
    const deleteRows = testContext.mock.fn(() => {
      throw new Error('Connection refused');
    });
    schedulePurge({ db: { delete: deleteRows }, logger: createLogger({ level: 'silent' }) });

    testContext.mock.timers.tick(20 * 60 * 1000);

    assert.equal(deleteRows.mock.callCount(), 2);
  });
});
