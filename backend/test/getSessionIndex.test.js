import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { buildSession } from './support/fixtures.js';
import { assertError } from './support/responses.js';
import { startTestApi } from './support/testApi.js';

const INSERT_ROWS_STATEMENT = `
  insert into sessions (user_id, id, updated_at, stored_at, record_json)
  select $1, gen_random_uuid(), now(), to_timestamp(row_number), '{}' from generate_series(1, $2) as row_number`;

describe('GET /sessions/index', () => {
  let api;
  before(async () => {
    api = await startTestApi();
  });
  after(() => api?.stop());

  let user;
  beforeEach(async () => {
    user = await api.signIn();
  });

  const getIndexPage = async (afterId) => {
    const response = await user.http.get('/sessions/index').query({ after: afterId }).expect(200);
    return response.body;
  };

  for (const [description, overrides, expectedDeleted] of [
    ['a session', {}, false],
    ['a tombstone', { deleted: true }, true],
    ['a tombstone with an unknown field', { deleted: true, drill: 'free' }, true],
    ['a session whose unknown field resembles a tombstone', { eventCount: 0, copy: { id: 1, deleted: true, events: [] } }, false],
  ]) {
    it(`lists ${description}`, async () => {
      const session = buildSession({ updatedAt: '2025-03-01T11:00:00.123+01:00', ...overrides });
      await user.putSession(session);

      const { entries } = await getIndexPage();

      assert.deepEqual(entries, [{ id: session.id, updatedAt: '2025-03-01T10:00:00.123Z', deleted: expectedDeleted }]);
    });
  }

  it("omits other users' sessions", async () => {
    const otherUser = await api.signIn();
    await otherUser.putSession(buildSession()).expect(200);

    assert.deepEqual(await getIndexPage(), { entries: [], nextAfter: null });
  });

  it('returns exactly 2,000 entries as a single page', async () => {
    await api.runQuery(INSERT_ROWS_STATEMENT, [user.userId, 2000]);

    const { entries, nextAfter } = await getIndexPage();

    assert.deepEqual([entries.length, nextAfter], [2000, null]);
  });

  it('returns each of 2,001 entries once across two pages', async () => {
    await api.runQuery(INSERT_ROWS_STATEMENT, [user.userId, 2001]);

    const firstPage = await getIndexPage();
    const secondPage = await getIndexPage(firstPage.nextAfter);

    const ids = new Set([...firstPage.entries, ...secondPage.entries].map((entry) => entry.id));
    assert.deepEqual([firstPage.entries.length, secondPage.entries.length, ids.size], [2000, 1, 2001]);
  });

  it('rejects an after that is not a UUID', async () => {
    assertError(await user.http.get('/sessions/index?after=1'), { status: 400, code: 'invalid_request', field: 'after' });
  });

  it('requires a token', async () => {
    assertError(await api.http.get('/sessions/index'), { status: 401, code: 'invalid_token' });
  });
});
