// Usage: npm run dev [-- --online]
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import getPort, { portNumbers } from 'get-port';
import qrCode from 'qrcode-terminal';
import { EXPO_ENVIRONMENT } from './expoCli.js';
import { runCommands } from './launcher/runCommands.js';
import { APP_DIRECTORY, DEV_DIRECTORY } from './paths.js';

const findFreePort = (preferredPort) => getPort({ port: portNumbers(preferredPort, preferredPort + 100) });

const findLanAddress = () => {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
};

const { values: options } = parseArgs({ options: { online: { type: 'boolean' } } });

const previewPort = await findFreePort(8081);
const phonePort = await findFreePort(8082);
const apiPort = await findFreePort(3000);
const lanAddress = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress() ?? 'localhost';
const phoneUrl = `exp://${lanAddress}:${phonePort}`;

qrCode.generate(phoneUrl, { small: true });
console.log(`Browser preview:  http://localhost:${previewPort}`);
console.log(`Phone (Expo Go):  ${phoneUrl}\n`);

const previewCommand = {
  name: 'preview',
  command: `expo start --port ${previewPort}`,
  cwd: DEV_DIRECTORY,
  env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: `http://localhost:${apiPort}` },
};

const phoneCommand = {
  name: 'phone',
  command: `expo start --port ${phonePort}`,
  cwd: APP_DIRECTORY,
  env: {
    ...EXPO_ENVIRONMENT,
    // Expo Go on an iPhone requires an Expo CLI that is online and signed in to the same account.
    EXPO_OFFLINE: options.online ? '0' : '1',
    EXPO_PUBLIC_API_URL: `http://${lanAddress}:${apiPort}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
  },
};

const apiCommand = { name: 'api', command: 'node --import tsx api/start.js', cwd: DEV_DIRECTORY, env: { API_PORT: apiPort } };

const isSuccessful = await runCommands({ requiredCommands: [previewCommand, phoneCommand], optionalCommands: [apiCommand] });
process.exitCode = isSuccessful ? 0 : 1;
