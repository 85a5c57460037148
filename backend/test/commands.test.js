import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, before, describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { createTemporaryDatabase, runQuery } from '../tooling/database.js';
import { START_SCRIPT_PATH, startServerProcess } from './support/serverProcess.js';
import { startTestApi } from './support/testApi.js';

const MIGRATE_SCRIPT_PATH = fileURLToPath(new URL('../bin/migrate.js', import.meta.url));

const runScript = (scriptPath, env) => promisify(execFile)(process.execPath, [scriptPath], { env });

describe('bin/start.js', () => {
  let api;
  before(async () => {
    api = await startTestApi();
  });
  after(() => api?.stop());

  it('passes the health check', async (testContext) => {
    const { url } = await startServerProcess(testContext, api.environment);

    await supertest(url).get('/health').expect(200, { status: 'ok' });
  });

  it('exits with code 1 and names a missing variable', async () => {
    await assert.rejects(runScript(START_SCRIPT_PATH, { ...api.environment, AUTH_SECRET: '' }), {
      code: 1,
      stderr: /AUTH_SECRET: is not set/,
    });
  });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    it(`exits with code 0 on ${signal}`, async (testContext) => {
      const { child } = await startServerProcess(testContext, api.environment);

      child.kill(signal);

      assert.deepEqual(await once(child, 'exit'), [0, null]);
    });
  }

  it('completes a request in progress after SIGTERM', async (testContext) => {
    const { child, readLogEntry, url } = await startServerProcess(testContext, api.environment);
    const upload = request(`${url}/diagnostics`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    });
    await once(upload, 'continue');

    child.kill('SIGTERM');
    await readLogEntry();
    upload.end(JSON.stringify({ code: 'backup_failed', appVersion: '1.0.0', platform: 'ios' }));

    const [response] = await once(upload, 'response');
    assert.equal(response.statusCode, 204);
  });
});

describe('bin/migrate.js', () => {
  it('creates the schema when several processes run at once', async (testContext) => {
    const database = await createTemporaryDatabase();
    testContext.after(database.drop);
    const runMigration = () => runScript(MIGRATE_SCRIPT_PATH, { DATABASE_URL: database.url });

    await Promise.all([runMigration(), runMigration(), runMigration()]);

    assert.deepEqual(await runQuery(database.url, 'select 1 from sessions'), []);
  });
});
