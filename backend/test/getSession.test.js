import { after, before, beforeEach, describe, it } from 'node:test';
import { buildSession } from './support/fixtures.js';
import { assertError } from './support/responses.js';
import { startTestApi } from './support/testApi.js';

describe('GET /sessions/{id}', () => {
  let api;
  before(async () => {
    api = await startTestApi();
  });
  after(() => api?.stop());

  let user;
  beforeEach(async () => {
    user = await api.signIn();
  });

  const session = buildSession();
  const path = `/sessions/${session.id}`;

  it('returns the record with its events', async () => {
    await user.putSession(session);

    await user.http.get(path).expect(200, session);
  });

  it('returns the tombstone of a deleted session', async () => {
    await user.putSession({ ...session, deleted: true });

    await user.http.get(path).expect(200, { ...session, deleted: true, note: '', events: [] });
  });

  it("does not find another user's session", async () => {
    const otherUser = await api.signIn();
    await otherUser.putSession(session);

    assertError(await user.http.get(path), { status: 404, code: 'session_not_found' });
  });

  it('rejects an id that is not a UUID', async () => {
    assertError(await user.http.get('/sessions/latest'), { status: 400, code: 'invalid_request', field: 'id' });
  });

  it('requires a token', async () => {
    assertError(await api.http.get(path), { status: 401, code: 'invalid_token' });
  });
});
