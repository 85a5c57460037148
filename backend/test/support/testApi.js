import { createBackend } from '../../src/backend.js';
import { parseConfig } from '../../src/config.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { startHttpServer } from '../../src/http/server.js';
import { createLogger } from '../../src/logger.js';
import { createApiClient } from './apiClient.js';
import { createTemporaryDatabase, runQuery } from './database.js';
import { BASE_ENVIRONMENT } from './fixtures.js';
import { startSmtpServer } from './smtpServer.js';

/** Starts the real backend on loopback with its own database and SMTP server, and returns a client for it. */
export const startTestApi = async () => {
  const database = await createTemporaryDatabase();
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
    return { ...createApiClient(`http://127.0.0.1:${httpServer.port}`, smtpServer), logLines };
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
