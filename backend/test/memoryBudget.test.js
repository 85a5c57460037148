import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { createMemoryBudget } from '../src/sessions/upload/memoryBudget.js';
import { buildSession } from './support/fixtures.js';
import { openTransaction } from './support/openTransaction.js';
import { assertError, sendConcurrently } from './support/responses.js';
import { startTestApi } from './support/testApi.js';

const BYTES_PER_MB = 1024 * 1024;

describe('createMemoryBudget', () => {
  const reserve16Mb = (budget, userId) => {
    const reservation = budget.createReservation(userId);
    reservation.reserveBytes(16 * BYTES_PER_MB);
    return reservation;
  };

  it('limits one account to 16 MB', () => {
    const budget = createMemoryBudget();
    reserve16Mb(budget, 'a');

    assert.throws(() => budget.createReservation('a').reserveBytes(1), { status: 429, code: 'rate_limited' });
  });

  it('limits all accounts to 64 MB', () => {
    const budget = createMemoryBudget();
    ['a', 'b', 'c', 'd'].forEach((userId) => reserve16Mb(budget, userId));

    assert.throws(() => budget.createReservation('e').reserveBytes(1), { status: 503, code: 'server_busy', headers: { 'Retry-After': 5 } });
  });

  it('gives released bytes to another account', () => {
    const budget = createMemoryBudget();
    const [reservation] = ['a', 'b', 'c', 'd'].map((userId) => reserve16Mb(budget, userId));

    reservation.releaseBytes();

    assert.doesNotThrow(() => reserve16Mb(budget, 'e'));
  });
});

describe("the memory of an account's uploads", () => {
  let api;
  before(async () => {
    api = await startTestApi();
  });
  after(() => api?.stop());

  let user;
  beforeEach(async () => {
    user = await api.signIn();
  });

  const buildLargeSession = (sizeMb, overrides) => buildSession({ remarks: Array(sizeMb * 1024).fill('a'.repeat(1024)), ...overrides });

  for (const [description, overrides, status] of [
    ['stored', {}, 200],
    ['rejected', { ageGroup: 'teenager' }, 400],
  ]) {
    it(`is released when an upload is ${description}`, async () => {
      await user.putSession(buildLargeSession(6, overrides)).expect(status);
      await user.putSession(buildLargeSession(6, overrides)).expect(status);

      await user.putSession(buildLargeSession(6)).expect(200);
    });
  }

  it('counts the inflated size of uploads that wait for the database', async () => {
    const transaction = await openTransaction(api.environment.DATABASE_URL, 'lock table sessions');
    const blockedUploads = sendConcurrently(2, () => user.putGzippedSession(buildLargeSession(6)));
    await transaction.waitForBlockedQueries(2);

    const response = await user.putGzippedSession(buildLargeSession(6));
    await Promise.all([transaction.commit(), blockedUploads]);

    assertError(response, { status: 429, code: 'rate_limited' });
  });

  for (const encoding of ['identity', 'gzip']) {
    it(`is released when the client aborts an upload in ${encoding} encoding`, async () => {
      await user.sendAbortedUpload(buildLargeSession(7), encoding);
      await user.sendAbortedUpload(buildLargeSession(7), encoding);

      await user.putSession(buildLargeSession(7)).expect(200);
    });
  }
});
