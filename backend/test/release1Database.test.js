import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { createUserClient } from './support/apiClient.js';
import { RELEASE_1_UPLOADS } from './support/fixtures.js';
import { RELEASE_1_ACCOUNT, RELEASE_1_SESSION, RELEASE_1_TOMBSTONE, seedRelease1Database } from './support/release1Database.js';
import { startTestApi } from './support/testApi.js';

describe('a database of release 1.0.0, after migration', () => {
  let api;
  let user;
  before(async () => {
    api = await startTestApi({ seedDatabase: seedRelease1Database });
    user = createUserClient(api.url, RELEASE_1_ACCOUNT.token);
  });
  after(() => api?.stop());

  it('returns its sessions unchanged', async () => {
    assert.deepEqual(await user.getSessions(), [RELEASE_1_SESSION, RELEASE_1_TOMBSTONE]);
  });

  it('lists only its tombstone as deleted in the index', async () => {
    const response = await user.http.get('/sessions/index');

    const deletedIds = response.body.entries.filter((entry) => entry.deleted).map((entry) => entry.id);
    assert.deepEqual(deletedIds, [RELEASE_1_TOMBSTONE.id]);
  });

  it('reports a repeated upload as applied', async () => {
    await user.putSession(RELEASE_1_UPLOADS.countForMe).expect(200, { applied: true });
  });

  it('counts its sessions towards the quota', async () => {
    assert.deepEqual(await api.runQuery('select stored_bytes::integer from users'), [{ stored_bytes: 7362 }]);
  });

  it('accepts its unused sign-in code', async () => {
    await api.verifyCode(RELEASE_1_ACCOUNT).expect(200);
  });
});
