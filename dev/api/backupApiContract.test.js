// One suite for the app's BackupApi on the real server, and for the in-memory fake that the app's tests use.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe, it } from 'node:test';
import { sendAsReactNative } from './reactNativeAdapter.js';
import { createTemporaryDatabase, startDevApi } from './startDevApi.js';

const { createBackupApi } = await import('../../app/src/api/backupApi.js');
const { pauseSession, resumeSession } = await import('../../app/src/domain/session/pause.js');
const { omitPhoneFields } = await import('../../app/src/domain/sessionRecord.js');
const { createFakeBackupApi } = await import('../../app/test/fakes/fakeBackupApi.js');
const { SIGN_IN_CODE } = await import('../../app/test/fakes/fakeBackupServer.js');
const { addCompressions, skipTime } = await import('../../app/test/support/liveSession.js');
const { buildSavedSession } = await import('../../app/test/support/savedSession.js');

const MONTH_MS = 31 * 86400000;
const EARLIER = '2025-01-01T00:00:00.000Z';
const LATER = '2025-01-02T00:00:00.000Z';

const startRealApi = async () => {
  const codes = new Map();
  const database = await createTemporaryDatabase();
  const server = await startDevApi({ databaseUrl: database.url, onSignInCode: ({ email, code }) => codes.set(email, code) });
  return {
    api: createBackupApi({ baseUrl: server.url, adapter: sendAsReactNative }),
    getCode: (email) => codes.get(email),
    stop: () => server.stop().then(database.drop),
  };
};

const startFakeApi = () => ({ api: createFakeBackupApi(), getCode: () => SIGN_IN_CODE, stop() {} });

const getServerCopy = ({ record, events }) => ({ record: omitPhoneFields(record), events });

const describeContract = (title, startApi) =>
  describe(title, () => {
    let api, getCode, stop, email;

    const requestCode = (address) => api.requestCode(address).then(() => getCode(address));
    const signIn = async (address) => api.verifyCode(address, await requestCode(address));
    const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

    before(async () => ({ api, getCode, stop } = await startApi()));
    beforeEach(() => (email = `${randomUUID()}@example.com`));
    after(() => stop());

    it('signs one email in to one user', async () => {
      assert.equal((await signIn(email)).userId, (await signIn(email)).userId);
    });

    it('rejects a wrong code', async () => {
      await assert.rejects(api.verifyCode(email, getWrongCode(await requestCode(email))), { code: 'invalid_code' });
    });

    it('rejects a used code', async () => {
      await signIn(email);

      await assert.rejects(api.verifyCode(email, getCode(email)), { code: 'invalid_code' });
    });

    it('rejects the correct code after 5 wrong ones', async () => {
      const code = await requestCode(email);
      await Promise.allSettled(Array.from({ length: 5 }, () => api.verifyCode(email, getWrongCode(code))));

      await assert.rejects(api.verifyCode(email, code), { code: 'too_many_attempts' });
    });

    describe('with a token', () => {
      let token;

      const listFirstPage = async () => (await api.listSessions(token, null)).sessions;

      beforeEach(async () => ({ token } = await signIn(email)));

      const SESSION_CASES = {
        'no compressions': { steps: [] },
        'absurd tap rates': { steps: [addCompressions(10, 1), addCompressions(10, 0)] },
        'a pause of a month': { steps: [pauseSession, skipTime(MONTH_MS), resumeSession, addCompressions(3)] },
        'a note of 500 emoji': { note: '🙏'.repeat(500) },
      };
      for (const [description, options] of Object.entries(SESSION_CASES)) {
        it(`returns a session with ${description} unchanged`, async () => {
          const session = buildSavedSession(options);

          await api.putSession(token, session);

          assert.deepEqual(await listFirstPage(), [getServerCopy(session)]);
        });
      }

      it('stores a session of over 50,000 events with its end event', async () => {
        const compressions = Array.from({ length: 60000 }, () => ({ at: MONTH_MS, type: 'compression', value: 60000 }));

        await api.putSession(token, { ...buildSavedSession(), events: [...compressions, { at: MONTH_MS, type: 'end', value: null }] });

        const [{ events }] = await listFirstPage();
        assert.deepEqual([events.length, events.at(-1).type], [50000, 'end']);
      });

      it('rejects a note of 501 characters', async () => {
        await assert.rejects(api.putSession(token, buildSavedSession({ note: 'a'.repeat(501) })), {
          isValidationError: true,
          field: 'note',
        });
      });

      it('accepts a repeated upload', async () => {
        const session = buildSavedSession();
        await api.putSession(token, session);

        assert.deepEqual(await api.putSession(token, session), { isApplied: true, conflictingSession: null });
      });

      for (const [description, updatedAt] of Object.entries({ 'an earlier': EARLIER, 'an equal': LATER })) {
        it(`returns the stored version to an upload with ${description} updatedAt`, async () => {
          const storedSession = buildSavedSession({ updatedAt: LATER });
          await api.putSession(token, storedSession);

          const result = await api.putSession(token, buildSavedSession({ id: storedSession.record.id, note: 'Loses', updatedAt }));

          assert.deepEqual(result, { isApplied: false, conflictingSession: getServerCopy(storedSession) });
        });
      }

      it('erases the note and events of a deleted session', async () => {
        await api.putSession(token, buildSavedSession({ deleted: true, note: 'Private' }));

        const [{ record, events }] = await listFirstPage();
        assert.deepEqual([record.deleted, record.note, events], [true, '', []]);
      });

      it('lists a late upload of an old edit after the cursor', async () => {
        await api.putSession(token, buildSavedSession({ updatedAt: LATER }));
        const { nextSince } = await api.listSessions(token, null);
        const oldEdit = buildSavedSession({ updatedAt: EARLIER });

        await api.putSession(token, oldEdit);

        assert.deepEqual((await api.listSessions(token, nextSince)).sessions, [getServerCopy(oldEdit)]);
      });

      it('returns unknown fields and event types by id', async () => {
        const session = { ...buildSavedSession({ laterField: [1] }), events: [{ at: 1, type: 'later_type', value: null, depthMm: 52 }] };

        await api.putSession(token, session);

        assert.deepEqual(await api.getSession(token, session.record.id), getServerCopy(session));
      });

      it('returns null for an id that the account does not hold', async () => {
        assert.equal(await api.getSession(token, randomUUID()), null);
      });

      describe('the index', () => {
        const [firstId, secondId] = [randomUUID(), randomUUID()].sort();
        const ENTRIES = [
          { id: firstId, updatedAt: LATER, deleted: false },
          { id: secondId, updatedAt: EARLIER, deleted: true },
        ];

        beforeEach(() => Promise.all(ENTRIES.map((entry) => api.putSession(token, buildSavedSession(entry)))));

        it('lists sessions and tombstones by id', async () => {
          assert.deepEqual(await api.listIndex(token, null), { entries: ENTRIES, nextAfter: null });
        });

        it('continues after an id', async () => {
          assert.deepEqual(await api.listIndex(token, firstId), { entries: [ENTRIES[1]], nextAfter: null });
        });
      });

      it('lists no session of another user', async () => {
        await api.putSession((await signIn(`other-${email}`)).token, buildSavedSession());

        assert.deepEqual(await listFirstPage(), []);
      });

      for (const method of ['revokeToken', 'deleteAccount']) {
        it(`rejects the token after ${method}`, async () => {
          await api[method](token);

          await assert.rejects(listFirstPage(), { isUnauthorized: true });
        });
      }
    });

    it('accepts a diagnostic without a token', async () => {
      await assert.doesNotReject(api.sendDiagnostic({ code: 'render_failed', appVersion: '1.0.0', platform: 'ios' }));
    });
  });

describeContract('BackupApi on the real server', startRealApi);
describeContract('the in-memory BackupApi', startFakeApi);
