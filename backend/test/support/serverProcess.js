import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const START_SCRIPT_PATH = fileURLToPath(new URL('../../bin/start.js', import.meta.url));

/** Runs bin/start.js with `environment` on a free port until the test of `testContext` ends. */
export const startServerProcess = async (testContext, environment) => {
  const child = spawn(process.execPath, [START_SCRIPT_PATH], { env: { ...environment, PORT: '0' }, stdio: ['ignore', 'pipe', 'inherit'] });
  testContext.after(() => child.kill('SIGKILL'));

  const logLines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();
  const readLogEntry = async () => {
    const { value: logLine } = await logLines.next();
    return JSON.parse(logLine);
  };

  const { port } = await readLogEntry();
  return { child, readLogEntry, url: `http://127.0.0.1:${port}` };
};
