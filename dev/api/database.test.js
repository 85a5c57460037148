import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getDevDatabaseUrl } from './database.js';

describe('getDevDatabaseUrl', () => {
  for (const [databaseUrl, expectedUrl] of [
    [undefined, 'postgres://postgres:postgres@localhost:5432/steady_cpr_dev'],
    ['postgres://ada:secret@localhost:5433', 'postgres://ada:secret@localhost:5433/steady_cpr_dev'],
    ['postgres://localhost/production', 'postgres://localhost/steady_cpr_dev'],
    ['postgresql://localhost/production?sslmode=verify-full', 'postgresql://localhost/steady_cpr_dev?sslmode=verify-full'],
  ]) {
    it(`returns the development database for DATABASE_URL=${databaseUrl}`, () => {
      assert.equal(getDevDatabaseUrl({ DATABASE_URL: databaseUrl }), expectedUrl);
    });
  }

  for (const databaseUrl of ['localhost:5432', 'postgres://localhost:port']) {
    it(`states the expected form for DATABASE_URL=${databaseUrl}`, () => {
      assert.throws(() => getDevDatabaseUrl({ DATABASE_URL: databaseUrl }), /DATABASE_URL must have the form postgres:/);
    });
  }
});
