import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { buildSession } from './support/fixtures.js';
import { openTransaction } from './support/openTransaction.js';
import { assertError, startRequest } from './support/responses.js';
import { startTestApi } from './support/testApi.js';

describe('DELETE /account', () => {
  let api;
  before(async () => {
    api = await startTestApi();
  });
  after(() => api?.stop());

  for (const [table, column] of [
    ['users', 'id'],
    ['sessions', 'user_id'],
    ['tokens', 'user_id'],
  ]) {
    it(`erases the user's rows from ${table}`, async () => {
      const user = await api.signIn();
      await user.putSession(buildSession()).expect(200);

      await user.http.delete('/account').expect(204);

      assert.deepEqual(await api.runQuery(`select 1 from ${table} where ${column} = $1`, [user.userId]), []);
    });
  }

  it("signs out the user's other phones", async () => {
    const firstPhone = await api.signIn();
    const secondPhone = await api.signIn(firstPhone.email);

    await firstPhone.http.delete('/account').expect(204);

    assertError(await secondPhone.http.get('/sessions'), { status: 401, code: 'invalid_token' });
  });

  it("keeps other users' sessions", async () => {
    const [user, otherUser] = await Promise.all([api.signIn(), api.signIn()]);
    const session = buildSession();
    await otherUser.putSession(session);

    await user.http.delete('/account').expect(204);

    assert.deepEqual(await otherUser.getSessions(), [session]);
  });

  it('gives the email a new user id on its next sign-in', async () => {
    const deletedUser = await api.signIn();
    await deletedUser.http.delete('/account').expect(204);

    const newUser = await api.signIn(deletedUser.email);

    assert.notEqual(newUser.userId, deletedUser.userId);
  });

  it('rejects an upload that was authenticated before the deletion committed', async () => {
    const user = await api.signIn();
    const deletion = await openTransaction(api.environment.DATABASE_URL, 'delete from users where id = $1', [user.userId]);
    const upload = startRequest(user.putSession(buildSession()));
    await deletion.waitForBlockedQueries(1);

    await deletion.commit();

    assertError(await upload, { status: 401, code: 'invalid_token' });
  });
});
