import { createBackend } from '../../src/backend.js';
import { parseConfig } from '../../src/config.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { startHttpServer } from '../../src/http/server.js';
import { createLogger } from '../../src/logger.js';
import { createTemporaryDatabase, runQuery } from '../../tooling/database.js';
import { createApiClient } from './apiClient.js';
import { BASE_ENVIRONMENT } from './fixtures.js';
import { startSmtpServer } from './smtpServer.js';
import { waitUntil } from './waitUntil.js';

/**
 * Starts the real backend on loopback with its own database and SMTP server, and returns a client for it.
 * The optional `seedDatabase(databaseUrl)` runs before the migrations.
 */
export const startTestApi = async ({ seedDatabase } = {}) => {
  const database = await createTemporaryDatabase();
  await seedDatabase?.(database.url);
  await migrateDatabase(database.url);
  const smtpServer = await startSmtpServer();
  const environment = { ...BASE_ENVIRONMENT, DATABASE_URL: database.url, SMTP_URL: smtpServer.url };
  const instances = [];

  /** Starts a backend instance on the shared database and SMTP server. */
  const startInstance = async (environmentOverrides) => {
    const logLines = [];
    const logger = createLogger({ level: 'debug', destination: { write: (line) => logLines.push(line) } });
    const backend = createBackend({ config: parseConfig({ ...environment, ...environmentOverrides }), logger });
    const httpServer = await startHttpServer(backend.app, { port: 0, host: '127.0.0.1' });
    instances.push({ backend, httpServer });

    const findLogEntry = (message) => logLines.map((line) => JSON.parse(line)).find((entry) => entry.msg === message);
    const waitForLogEntry = (message) => waitUntil(`the log has "${message}"`, () => findLogEntry(message));
    return { ...createApiClient(`http://127.0.0.1:${httpServer.port}`, smtpServer), logLines, waitForLogEntry };
  };

  const stop = async () => {
    for (const { backend, httpServer } of instances) {
      await httpServer.stop();
      await backend.close();
    }
    await smtpServer.stop();
    await database.drop();
  };

  return {
    ...(await startInstance()),
    environment,
    smtpServer,
    runQuery: (statement, parameters) => runQuery(database.url, statement, parameters),
    startInstance,
    stop,
  };
};
