import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** With these, the Expo CLI needs no internet, account or terminal. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

/** Runs the Expo CLI in `projectDirectory` and resolves with its standard output. */
export const runExpo = async (projectDirectory, args) => {
  const options = { cwd: projectDirectory, env: { ...process.env, ...EXPO_ENVIRONMENT } };
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], options);
  return stdout;
};
