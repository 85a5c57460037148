import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { createApiClient } from '../../backend/test/support/apiClient.js';
import { DEMO_EMAIL, seedDemoAccount } from './seedDemoAccount.js';
import { createTemporaryDatabase, startDevApi } from './startDevApi.js';

describe('the development API', () => {
  const codesByEmail = new Map();
  let database;
  let api;
  let client;

  before(async () => {
    // Dropped at once, so that startDevApi has to create it.
    database = await createTemporaryDatabase();
    await database.drop();
    api = await startDevApi({ databaseUrl: database.url, onSignInCode: ({ email, code }) => codesByEmail.set(email, code) });
    client = createApiClient(api.url, { getLastCode: (email) => codesByEmail.get(email) });
  });

  after(async () => {
    await api?.stop();
    await database?.drop();
  });

  it('reports a valid sign-in code', async () => {
    await client.requestCode('ada@example.com');

    await client.verifyCode({ email: 'ada@example.com', code: codesByEmail.get('ada@example.com') }).expect(200);
  });

  it('allows the Authorization header in a preflight response', async () => {
    await client.http
      .options('/sessions')
      .expect(204)
      .expect('Access-Control-Allow-Headers', /Authorization/);
  });

  it('exposes the headers that the app reads on an error response', async () => {
    await client.http.get('/sessions').expect(401).expect('Access-Control-Expose-Headers', 'Retry-After, Steady-CPR-API');
  });

  it('has 13 demo sessions after seeding twice', async () => {
    await seedDemoAccount(database.url);
    await seedDemoAccount(database.url);

    const demoUser = await client.signIn(DEMO_EMAIL);
    const response = await demoUser.http.get('/sessions/index');
    assert.equal(response.body.entries.length, 13);
  });
});
