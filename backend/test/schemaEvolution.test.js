import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { buildSession, RELEASE_1_UPLOADS } from './support/fixtures.js';
import { startTestApi } from './support/testApi.js';

describe('uploads of other releases', () => {
  let api;
  before(async () => {
    api = await startTestApi();
  });
  after(() => api?.stop());

  let user;
  beforeEach(async () => {
    user = await api.signIn();
  });

  for (const [name, upload] of Object.entries(RELEASE_1_UPLOADS)) {
    it(`stores the ${name} upload of release 1.0.0 without syncState and with no added field`, async () => {
      const { syncState, ...expectedSession } = upload;

      await user.putSession(upload);

      assert.deepEqual(await user.getSessions(), [expectedSession]);
    });
  }

  for (const [description, overrides] of [
    ['unknown record fields', { drill: 'holdPace', estimatedCycles: 2 }],
    ['an unknown nested field', { team: { roles: ['leader', null], isComplete: false } }],
    ['a NUL and a lone surrogate in an unknown field', { label: '\0\ud83d' }],
    ['an unknown event type', { eventOverrides: { type: 'rhythm_check' } }],
    ['unknown event fields', { eventOverrides: { type: 'paced', endAt: 16_364, isCycle: true, stretchAt: 0 } }],
  ]) {
    it(`returns ${description} intact`, async () => {
      const session = buildSession(overrides);

      await user.putSession(session);

      assert.deepEqual(await user.getSessions(), [session]);
    });
  }

  it('reports a retry as applied, whatever the order of its unknown keys', async () => {
    const session = buildSession();
    await user.putSession({ ...session, team: { size: 2, isComplete: true } });

    await user.putSession({ ...session, team: { isComplete: true, size: 2 } }).expect(200, { applied: true });
  });

  it('returns the stored version to an upload that differs only in an unknown field', async () => {
    const session = buildSession({ drill: 'free' });
    await user.putSession(session);

    await user.putSession({ ...session, drill: 'holdPace' }).expect(200, { applied: false, session });
  });
});
