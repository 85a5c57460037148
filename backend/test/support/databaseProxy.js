import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { TLSSocket } from 'node:tls';

const DEFAULT_POSTGRES_PORT = 5432;

/** A client asks for TLS with this first message, and the server agrees with one byte. */
const SSL_REQUEST = Buffer.from('0000000804d2162f', 'hex');
const SSL_ACCEPTED = 'S';

/**
 * Starts a TCP proxy on loopback for `databaseUrl`. To a client, `stop` and then `start` look like a restart of PostgreSQL.
 * With `certificate`, it acts as a PostgreSQL server that accepts only TLS, so the real server needs no TLS configuration.
 */
export const startDatabaseProxy = async (databaseUrl, { certificate } = {}) => {
  const target = new URL(databaseUrl);
  const clientSockets = new Set();

  const forwardConnection = (socket) => {
    const databaseSocket = connect(target.port || DEFAULT_POSTGRES_PORT, target.hostname);
    // Socket errors are expected here: `stop` destroys open connections.
    pipeline(socket, databaseSocket, socket, () => {});
  };

  const forwardTlsConnection = (socket) =>
    socket.once('data', (firstMessage) => {
      if (!firstMessage.equals(SSL_REQUEST)) {
        socket.destroy();
        return;
      }
      socket.write(SSL_ACCEPTED);
      forwardConnection(new TLSSocket(socket, { isServer: true, key: certificate.key, cert: certificate.cert }));
    });

  const server = createServer(certificate ? forwardTlsConnection : forwardConnection);
  server.on('connection', (socket) => clientSockets.add(socket));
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
