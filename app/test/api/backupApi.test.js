import { once } from 'node:events';
import { createServer } from 'node:http';
import { createBackupApi, isApiUrlAllowed } from '../../src/api/backupApi';

it.each([
  ['https://api.example.com', false, true],
  ['http://api.example.com', false, false],
  ['http://localhost:3000', true, true],
  [undefined, true, false],
])('for the address %s with isDevelopment %s, allows backup: %s', (url, isDevelopment, expected) => {
  expect(isApiUrlAllowed(url, { isDevelopment })).toBe(expected);
});

describe('a failed request', () => {
  let server;

  const requestCodeFrom = async (handleRequest, timeoutMs) => {
    server = createServer((_request, response) => handleRequest(response)).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return createBackupApi({ baseUrl: `http://127.0.0.1:${server.address().port}`, timeoutMs }).requestCode('ada@example.com');
  };

  afterEach(() => server.close().closeAllConnections());

  it.each([
    ['never answers', () => {}],
    ['never finishes its answer', (response) => response.write('{')],
    ['closes the connection', (response) => response.destroy()],
  ])('is unreachable if the server %s', async (_description, handleRequest) => {
    await expect(requestCodeFrom(handleRequest, 100)).rejects.toMatchObject({ isUnreachable: true });
  });

  it('carries Retry-After', async () => {
    await expect(requestCodeFrom((response) => response.writeHead(429, { 'Retry-After': '90' }).end())).rejects.toMatchObject({
      retryAfterSec: 90,
    });
  });

  it('is not a validation error if a proxy answers with HTML', async () => {
    await expect(requestCodeFrom((response) => response.writeHead(502).end('<html>'))).rejects.toMatchObject({
      status: 502,
      isValidationError: false,
    });
  });
});
