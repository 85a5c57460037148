import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

const DEFAULT_POSTGRES_PORT = 5432;

/** Starts a TCP proxy on loopback for `databaseUrl`. To a client, `stop` and then `start` look like a restart of PostgreSQL. */
export const startDatabaseProxy = async (databaseUrl) => {
  const target = new URL(databaseUrl);
  const clientSockets = new Set();

  const server = createServer((clientSocket) => {
    clientSockets.add(clientSocket);
    const databaseSocket = connect(target.port || DEFAULT_POSTGRES_PORT, target.hostname);
    // Socket errors are expected here: `stop` destroys open connections.
    pipeline(clientSocket, databaseSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();

  const stop = async () => {
    server.close();
    clientSockets.forEach((socket) => socket.destroy());
    await once(server, 'close');
  };

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href,
    start: () => once(server.listen(port, '127.0.0.1'), 'listening'),
    stop,
  };
};
