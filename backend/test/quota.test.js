import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { buildSession } from './support/fixtures.js';
import { assertError, countStatuses, sendConcurrently } from './support/responses.js';
import { startTestApi } from './support/testApi.js';

const QUOTA_BYTES = 1024 * 1024;
const QUOTA_EXCEEDED = { status: 413, code: 'quota_exceeded' };
const LATER_TIME = '2025-04-01T10:00:00.000Z';

const build400KbSession = () => buildSession({ eventCount: 2800 });

describe('a storage quota of 1 MB', () => {
  let api;
  let instance;
  before(async () => {
    api = await startTestApi();
    instance = await api.startInstance({ ACCOUNT_QUOTA_MB: '1' });
  });
  after(() => api?.stop());

  const session = buildSession({ note: 'First' });
  let user;
  beforeEach(async () => {
    user = await instance.signIn();
    await user.putSession(session).expect(200);
  });

  const setStoredBytes = (byteCount) => api.runQuery('update users set stored_bytes = $1 where id = $2', [byteCount, user.userId]);

  it('admits 2 of 6 concurrent uploads of 400 KB', async () => {
    const responses = await sendConcurrently(6, () => user.putSession(build400KbSession()));

    assert.deepEqual(countStatuses(responses), { 200: 2, 413: 4 });
  });

  it('rejects a new session when it is full', async () => {
    await setStoredBytes(QUOTA_BYTES);

    assertError(await user.putSession(buildSession()), QUOTA_EXCEEDED);
  });

  it('rejects an edit that enlarges a session when it is full', async () => {
    await setStoredBytes(QUOTA_BYTES);

    assertError(await user.putSession({ ...session, note: 'Second', updatedAt: LATER_TIME }), QUOTA_EXCEEDED);
  });

  for (const [description, overrides] of [
    ['a retry', {}],
    ['an edit of the same size', { note: 'Other', updatedAt: LATER_TIME }],
    ['a deletion', { deleted: true, updatedAt: LATER_TIME }],
  ]) {
    it(`applies ${description} when it is exceeded`, async () => {
      await setStoredBytes(2 * QUOTA_BYTES);

      await user.putSession({ ...session, ...overrides }).expect(200, { applied: true });
    });
  }

  it('returns the stored version to a larger, outdated upload when it is full', async () => {
    await setStoredBytes(QUOTA_BYTES);

    await user.putSession({ ...session, note: 'Second' }).expect(200, { applied: false, session });
  });

  it('applies the deletion of a session that was never stored when it is full', async () => {
    await setStoredBytes(QUOTA_BYTES);

    await user.putSession(buildSession({ deleted: true })).expect(200, { applied: true });
  });

  it('rejects a new tombstone when it is exceeded by 10%', async () => {
    await setStoredBytes(Math.round(1.1 * QUOTA_BYTES));

    assertError(await user.putSession(buildSession({ deleted: true })), QUOTA_EXCEEDED);
  });

  it('regains the space of a deleted session', async () => {
    const largeSession = build400KbSession();
    await user.putSession(largeSession).expect(200);
    await user.putSession(build400KbSession()).expect(200);

    await user.putSession({ ...largeSession, deleted: true, updatedAt: LATER_TIME });

    await user.putSession(build400KbSession()).expect(200);
  });

  it('applies to each account separately', async () => {
    const otherUser = await instance.signIn();
    await sendConcurrently(2, () => user.putSession(build400KbSession()).expect(200));

    await otherUser.putSession(build400KbSession()).expect(200);
  });
});
