import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { assertError } from './support/responses.js';
import { startTestApi } from './support/testApi.js';

const REPORT = { code: 'backup_failed', appVersion: '1.2.3', platform: 'android' };

describe('POST /diagnostics', () => {
  let api;
  before(async () => {
    api = await startTestApi();
  });
  after(() => api?.stop());
  beforeEach(() => api.runQuery('truncate diagnostics, rate_limits'));

  const sendReport = (overrides) => api.http.post('/diagnostics').send({ ...REPORT, ...overrides });

  it('stores only the code, app version and platform of a report', async () => {
    await sendReport({ userId: 'user-1', country: 'DE', message: 'Free text' }).expect(204);

    const rows = await api.runQuery("select to_jsonb(diagnostics) - 'id' - 'received_on' as report from diagnostics");
    assert.deepEqual(rows, [{ report: { code: 'backup_failed', app_version: '1.2.3', platform: 'android' } }]);
  });

  it('derives no rate limit key from the IP address', async () => {
    await sendReport().expect(204);

    assert.deepEqual(await api.runQuery('select key from rate_limits'), [{ key: 'diagnostics:all' }]);
  });

  it('rejects report 1,001 of a rate limit window', async () => {
    await sendReport().expect(204);
    await api.runQuery('update rate_limits set points = 1000');

    assertError(await sendReport(), { status: 429, code: 'rate_limited' });
  });

  for (const [field, value] of [
    ['code', 'failed for ada@example.com'],
    ['appVersion', 'latest'],
    ['platform', 'windows'],
  ]) {
    it(`rejects the ${field} "${value}"`, async () => {
      assertError(await sendReport({ [field]: value }), { status: 400, code: 'invalid_request', field });
    });
  }
});
