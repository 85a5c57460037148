import { after, before, describe, it } from 'node:test';
import { createUniqueEmail } from './support/fixtures.js';
import { startTestApi } from './support/testApi.js';

describe('the Steady-CPR-API header', () => {
  let api;
  before(async () => {
    api = await startTestApi();
  });
  after(() => api?.stop());

  for (const [status, sendRequest] of [
    [200, () => api.http.get('/health')],
    [204, () => api.requestCode(createUniqueEmail())],
    [400, () => api.http.put('/sessions/%E0')],
    [401, () => api.http.delete('/account')],
    [404, () => api.http.get('/users')],
  ]) {
    it(`is on a ${status} response`, async () => {
      await sendRequest().expect(status).expect('Steady-CPR-API', '1');
    });
  }
});
