import { randomBytes } from 'node:crypto';
import express from 'express';
import { createBackend } from '../../backend/src/backend.js';
import { parseConfig } from '../../backend/src/config.js';
import { migrateDatabase } from '../../backend/src/db/migrate.js';
import { startHttpServer } from '../../backend/src/http/server.js';
import { createLogger } from '../../backend/src/logger.js';
import { allowCrossOrigin } from './allowCrossOrigin.js';
import { createDatabaseIfMissing } from './database.js';
import { startSmtpCatcher } from './smtpCatcher.js';

export { createTemporaryDatabase } from '../../backend/tooling/database.js';

const DEV_ENVIRONMENT = {
  MAIL_FROM: 'Steady CPR <no-reply@example.com>',
  // A new secret for each process resets the sign-in rate limits. Tokens do not depend on it.
  AUTH_SECRET: randomBytes(32).toString('hex'),
  // All automated tests share one IP address. The limits per email still apply.
  AUTH_REQUESTS_PER_IP: '100000',
};

/**
 * Serves the real backend, with CORS headers, on `port` (any free port by default) of all interfaces.
 * Creates and migrates the database at `databaseUrl`, and passes each emailed code to `onSignInCode({ email, code })`.
 * Throws DatabaseSetupError if PostgreSQL is unreachable.
 */
export const startDevApi = async ({ databaseUrl, port = 0, onSignInCode }) => {
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);

  const smtpCatcher = await startSmtpCatcher(onSignInCode);
  const config = parseConfig({ ...DEV_ENVIRONMENT, DATABASE_URL: databaseUrl, SMTP_URL: smtpCatcher.url });
  const backend = createBackend({ config, logger: createLogger({ level: 'error' }) });

  const releaseResources = async () => {
    await backend.close();
    await smtpCatcher.stop();
  };

  try {
    const httpServer = await startHttpServer(express().use(allowCrossOrigin, backend.app), { port });
    return { url: `http://localhost:${httpServer.port}`, stop: () => httpServer.stop().then(releaseResources) };
  } catch (error) {
    await releaseResources();
    throw error;
  }
};
