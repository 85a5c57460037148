import { once } from 'node:events';
import { createServer } from 'node:http';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Serves `app` on `port` (0 for any free port) of `host` (all interfaces by default). */
export const startHttpServer = async (app, { port, host }) => {
  const server = createServer(app).listen({ port, host });
  await once(server, 'listening');

  /** Refuses new connections, and gives requests in progress SHUTDOWN_TIMEOUT_MS to finish. */
  const stop = async () => {
    const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearTimeout(timeout);
  };

  return { port: server.address().port, stop };
};
