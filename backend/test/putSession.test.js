import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { buildSession } from './support/fixtures.js';
import { sendConcurrently } from './support/responses.js';
import { startTestApi } from './support/testApi.js';

const EARLIER_TIME = '2025-03-01T11:00:00.000Z';
const LATER_TIME = '2025-03-01T11:00:00.001Z';

describe('PUT /sessions/{id}', () => {
  let api;
  before(async () => {
    api = await startTestApi();
  });
  after(() => api?.stop());

  let user;
  beforeEach(async () => {
    user = await api.signIn();
  });

  const session = buildSession({ updatedAt: EARLIER_TIME });
  const laterEdit = { ...session, note: 'Edited', updatedAt: LATER_TIME };
  const tombstone = { ...session, deleted: true, note: '', events: [] };

  it('reports a new session as applied', async () => {
    await user.putSession(session).expect(200, { applied: true });
  });

  it('stores every field and event', async () => {
    await user.putSession(session);

    assert.deepEqual(await user.getSessions(), [session]);
  });

  it('defaults estimatedCompressions to 0', async () => {
    await user.putSession({ ...session, estimatedCompressions: undefined });

    const [storedSession] = await user.getSessions();
    assert.equal(storedSession.estimatedCompressions, 0);
  });

  it('reports a retry as applied, whatever its key order', async () => {
    await user.putSession(session);

    await user.putSession(Object.fromEntries(Object.entries(session).reverse())).expect(200, { applied: true });
  });

  it('does not list a retry as a change', async () => {
    await user.putSession(session);
    const { nextSince } = await user.getPage();

    await user.putSession(session);

    assert.deepEqual((await user.getPage(nextSince)).sessions, []);
  });

  it('replaces a version with an earlier updatedAt', async () => {
    await user.putSession(session);

    await user.putSession(laterEdit);

    assert.deepEqual(await user.getSessions(), [laterEdit]);
  });

  it('returns the stored version to a client with an earlier updatedAt', async () => {
    await user.putSession(laterEdit);

    await user.putSession(session).expect(200, { applied: false, session: laterEdit });
  });

  it('returns the stored version to a client with the same updatedAt and different content', async () => {
    await user.putSession(session);

    await user.putSession({ ...session, note: 'From the second phone' }).expect(200, { applied: false, session });
  });

  it('compares updatedAt across time zones', async () => {
    await user.putSession(session);

    await user.putSession({ ...session, updatedAt: '2025-03-02T09:00:00.000+23:00' }).expect(200, { applied: false, session });
  });

  it('keeps the latest of 30 concurrent versions', async () => {
    const buildVersion = (index) => ({ ...session, updatedAt: `2025-03-01T12:00:${59 - index}.000Z` });

    await sendConcurrently(30, (index) => user.putSession(buildVersion(index)).expect(200));

    assert.deepEqual(await user.getSessions(), [{ ...session, updatedAt: '2025-03-01T12:00:59.000Z' }]);
  });

  it('erases the note and the events of a deleted session', async () => {
    await user.putSession(session);

    await user.putSession({ ...laterEdit, deleted: true });

    assert.deepEqual(await user.getSessions(), [{ ...tombstone, updatedAt: LATER_TIME }]);
  });

  it('does not restore a deleted session from an earlier version', async () => {
    await user.putSession({ ...tombstone, updatedAt: LATER_TIME });

    await user.putSession(session);

    assert.deepEqual(await user.getSessions(), [{ ...tombstone, updatedAt: LATER_TIME }]);
  });

  it('restores a deleted session from a later version', async () => {
    await user.putSession(tombstone);

    await user.putSession(laterEdit);

    assert.deepEqual(await user.getSessions(), [laterEdit]);
  });

  it("does not overwrite another user's session with the same id", async () => {
    const otherUser = await api.signIn();
    await otherUser.putSession(session);

    await user.putSession(laterEdit).expect(200);

    assert.deepEqual(await otherUser.getSessions(), [session]);
  });

  it("does not return another user's later session with the same id", async () => {
    const otherUser = await api.signIn();
    await otherUser.putSession(laterEdit);
    await user.putSession(session);

    await user.putSession(session).expect(200, { applied: true });
  });
});
