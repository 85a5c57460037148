import { createBackend } from '../src/backend.js';
import { parseConfig } from '../src/config.js';
import { startHttpServer } from '../src/http/server.js';
import { createLogger } from '../src/logger.js';

const config = parseConfig(process.env);
const logger = createLogger({ level: config.LOG_LEVEL });
const backend = createBackend({ config, logger });
const httpServer = await startHttpServer(backend.app, { port: config.PORT, host: config.LISTEN_HOST });

const signal = await new Promise((resolve) => {
  process.on('SIGINT', resolve).on('SIGTERM', resolve);
  logger.info({ port: httpServer.port }, 'server started');
});

logger.info({ signal }, 'server stopping');
await httpServer.stop();
await backend.close();
