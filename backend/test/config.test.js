import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseConfig } from '../src/config.js';
import { BASE_ENVIRONMENT } from './support/fixtures.js';

const ENVIRONMENT = {
  ...BASE_ENVIRONMENT,
  DATABASE_URL: 'postgres://localhost/steady_cpr',
  SMTP_URL: 'smtps://user:password@localhost:465',
};

describe('parseConfig', () => {
  it('applies the defaults of the optional variables', () => {
    assert.deepEqual(parseConfig(ENVIRONMENT), {
      ...ENVIRONMENT,
      PORT: 3000,
      TRUSTED_PROXY_COUNT: 0,
      AUTH_REQUESTS_PER_IP: 100,
      ACCOUNT_QUOTA_MB: 1024,
      LOG_LEVEL: 'info',
    });
  });

  it('treats an empty variable as not set', () => {
    assert.equal(parseConfig({ ...ENVIRONMENT, PORT: '' }).PORT, 3000);
  });

  it('names every missing variable', () => {
    assert.throws(() => parseConfig({}), {
      message: 'Invalid configuration. DATABASE_URL: is not set; SMTP_URL: is not set; MAIL_FROM: is not set; AUTH_SECRET: is not set',
    });
  });

  it('omits an invalid value from the message', () => {
    assert.throws(() => parseConfig({ ...ENVIRONMENT, AUTH_SECRET: 'short-secret' }), {
      message: 'Invalid configuration. AUTH_SECRET: must have at least 32 characters',
    });
  });

  for (const [name, value] of [
    ['DATABASE_URL', 'mysql://localhost/steady_cpr'],
    ['SMTP_URL', 'localhost:25'],
    ['MAIL_FROM', 'Steady CPR'],
    ['PORT', '65536'],
    ['TRUSTED_PROXY_COUNT', 'true'],
    ['AUTH_REQUESTS_PER_IP', '0'],
    ['LOG_LEVEL', 'verbose'],
  ]) {
    it(`rejects ${name}=${value}`, () => {
      assert.throws(() => parseConfig({ ...ENVIRONMENT, [name]: value }), new RegExp(`${name}: `));
    });
  }
});
