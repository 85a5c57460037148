import { networkInterfaces } from 'node:os';
import { concurrently } from 'concurrently';
import getPort, { portNumbers } from 'get-port';
import qrCode from 'qrcode-terminal';
import { EXPO_ENVIRONMENT } from './expoCli.js';
import { APP_DIRECTORY, DEV_DIRECTORY } from './paths.js';

const findFreePort = (preferredPort) => getPort({ port: portNumbers(preferredPort, preferredPort + 100) });

const findLanAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

const previewPort = await findFreePort(8081);
const phonePort = await findFreePort(8082);
const apiPort = await findFreePort(3000);
const lanAddress = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress() ?? 'localhost';
const phoneUrl = `exp://${lanAddress}:${phonePort}`;

qrCode.generate(phoneUrl, { small: true });
console.log(`Browser preview:  http://localhost:${previewPort}`);
console.log(`Phone (Expo Go):  ${phoneUrl}\n`);

const { result } = concurrently(
  [
    {
      name: 'preview',
      command: `expo start --port ${previewPort}`,
      cwd: DEV_DIRECTORY,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: `http://localhost:${apiPort}` },
    },
    {
      name: 'phone',
      command: `expo start --port ${phonePort}`,
      cwd: APP_DIRECTORY,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: `http://${lanAddress}:${apiPort}`, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
    },
    { name: 'api', command: 'node api/start.js', cwd: DEV_DIRECTORY, env: { API_PORT: apiPort } },
  ],
  { killOthersOn: ['failure'] }
);

// Each failed command has already printed its own error.
await result.catch(() => (process.exitCode = 1));
