import { once } from 'node:events';
import { createServer } from 'node:http';
import { createBackupApi, isApiUrlAllowed } from '../../src/api/backupApi';
import { buildSavedSession } from '../support/savedSession';

const API_HEADERS = { 'Steady-CPR-API': '1' };

it.each([
  ['https://api.example.com', false, true],
  ['http://api.example.com', false, false],
  ['http://localhost:3000', true, true],
  [undefined, true, false],
])('for the address %s with isDevelopment %s, allows backup: %s', (url, isDevelopment, expected) => {
  expect(isApiUrlAllowed(url, { isDevelopment })).toBe(expected);
});

it('hands an upload to React Native as a string with the gzip header, the only form that Android compresses', async () => {
  const adapter = jest.fn(async () => ({ status: 200, headers: { 'steady-cpr-api': '1' }, data: '{"applied":true}' }));

  await createBackupApi({ baseUrl: 'https://api.example.com', adapter }).putSession('token', buildSavedSession());

  const [{ data, headers }] = adapter.mock.lastCall;
  expect([typeof data, headers['Content-Encoding'], headers['Content-Type']]).toEqual(['string', 'gzip', 'application/json']);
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

  it('is unreachable if the JSON of the API is cut short', async () => {
    const request = requestCodeFrom((response) => response.writeHead(200, API_HEADERS).end('{"token":'));

    await expect(request).rejects.toMatchObject({ isUnreachable: true });
  });

  it('carries Retry-After', async () => {
    const request = requestCodeFrom((response) => response.writeHead(429, { ...API_HEADERS, 'Retry-After': '90' }).end());

    await expect(request).rejects.toMatchObject({ status: 429, retryAfterSec: 90 });
  });

  it.each([
    [200, '<html>'],
    [200, '{}'],
    [204, ''],
    [400, '<html>'],
    [401, '<html>'],
    [401, '{"error":{"code":"invalid_token"}}'],
    [502, '<html>'],
  ])('is unreachable if something other than the API answers %i with "%s"', async (status, body) => {
    const request = requestCodeFrom((response) => response.writeHead(status).end(body));

    await expect(request).rejects.toMatchObject({ isUnreachable: true, isUnauthorized: false, isValidationError: false });
  });
});
