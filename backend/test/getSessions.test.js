import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { buildSession } from './support/fixtures.js';
import { openTransaction } from './support/openTransaction.js';
import { assertError, sendConcurrently, startRequest } from './support/responses.js';
import { startTestApi } from './support/testApi.js';

const summarizePage = ({ sessions, hasMore }) => ({ sessionCount: sessions.length, hasMore });

describe('GET /sessions', () => {
  let api;
  before(async () => {
    api = await startTestApi();
  });
  after(() => api?.stop());

  let user;
  beforeEach(async () => {
    user = await api.signIn();
  });

  const uploadSessions = (sessionCount, overrides) =>
    sendConcurrently(sessionCount, () => user.putSession(buildSession(overrides)).expect(200));

  for (const path of ['/sessions', '/sessions?since=']) {
    it(`starts at the epoch for ${path}`, async () => {
      await user.http.get(path).expect(200, { sessions: [], nextSince: '1970-01-01T00:00:00.000Z', hasMore: false });
    });
  }

  it("omits other users' sessions", async () => {
    const otherUser = await api.signIn();
    await otherUser.putSession(buildSession()).expect(200);

    assert.deepEqual(await user.getSessions(), []);
  });

  it('returns an empty page with the same nextSince if nothing has changed', async () => {
    await uploadSessions(2);
    const { nextSince } = await user.getPage();

    assert.deepEqual(await user.getPage(nextSince), { sessions: [], nextSince, hasMore: false });
  });

  it('returns an edit that was made before the last sync and uploaded after it', async () => {
    const session = buildSession({ updatedAt: '2025-03-01T10:00:00.000Z' });
    const offlineEdit = { ...session, note: 'Edited offline', updatedAt: '2025-03-02T10:00:00.000Z' };
    await user.putSession(session);
    const { nextSince } = await user.getPage();

    await user.putSession(offlineEdit);

    assert.deepEqual((await user.getPage(nextSince)).sessions, [offlineEdit]);
  });

  it('returns exactly 100 sessions as a single page', async () => {
    await uploadSessions(100);

    assert.deepEqual(summarizePage(await user.getPage()), { sessionCount: 100, hasMore: false });
  });

  it('limits a page to 100 sessions', async () => {
    await uploadSessions(101);

    assert.deepEqual(summarizePage(await user.getPage()), { sessionCount: 100, hasMore: true });
  });

  it('limits a page to 2 sessions of about 80 KB', async () => {
    await uploadSessions(3, { eventCount: 560 });

    assert.deepEqual(summarizePage(await user.getPage()), { sessionCount: 2, hasMore: true });
  });

  it('returns a session over 192 KB alone on its page', async () => {
    await uploadSessions(2, { eventCount: 1500 });

    assert.deepEqual(summarizePage(await user.getPage()), { sessionCount: 1, hasMore: true });
  });

  it('returns each of 150 concurrent uploads across two pages', async () => {
    await uploadSessions(150);

    const firstPage = await user.getPage();
    const secondPage = await user.getPage(firstPage.nextSince);

    const sessionIds = new Set([...firstPage.sessions, ...secondPage.sessions].map((session) => session.id));
    assert.equal(sessionIds.size, 150);
  });

  it("returns a change that was stored after the server's clock went back", async () => {
    const session = buildSession();
    await api.runQuery("update users set sync_clock = now() + interval '1 hour' where id = $1", [user.userId]);
    await uploadSessions(1);
    const { nextSince } = await user.getPage();

    await user.putSession(session);

    assert.deepEqual((await user.getPage(nextSince)).sessions, [session]);
  });

  it('does not advance nextSince past an uncommitted write', async () => {
    const session = buildSession();
    const blockedEdit = { ...session, updatedAt: '2025-04-01T10:00:00.000Z' };
    const laterSession = buildSession();
    await user.putSession(session);
    const transaction = await openTransaction(api.environment.DATABASE_URL, 'select 1 from sessions where id = $1 for update', [
      session.id,
    ]);
    const blockedUpload = startRequest(user.putSession(blockedEdit));
    await transaction.waitForBlockedQueries(1);
    const laterUpload = startRequest(user.putSession(laterSession));
    await transaction.waitForBlockedQueries(2);

    const { nextSince } = await user.getPage();
    await Promise.all([transaction.commit(), blockedUpload, laterUpload]);

    assert.deepEqual((await user.getPage(nextSince)).sessions, [blockedEdit, laterSession]);
  });

  it('forbids caching of a page', async () => {
    await user.http.get('/sessions').expect('Cache-Control', 'no-store');
  });

  for (const query of ['since=yesterday', 'since=0000-01-01T00:00:00Z', 'since=9999-12-31T23:59:59-10:00', 'since=1&since=2']) {
    it(`rejects ?${query}`, async () => {
      assertError(await user.http.get(`/sessions?${query}`), { status: 400, code: 'invalid_request', field: 'since' });
    });
  }
});
