import { DatabaseSetupError } from '../../backend/tooling/database.js';
import { getDevDatabaseUrl } from './database.js';
import { DEMO_EMAIL, seedDemoAccount } from './seedDemoAccount.js';
import { startDevApi } from './startDevApi.js';

const DEFAULT_PORT = 3000;

const printSignInCode = ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`);

const serveUntilSignal = async () => {
  const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const databaseUrl = getDevDatabaseUrl(process.env);
  const port = Number(process.env.API_PORT || DEFAULT_PORT);
  const api = await startDevApi({ databaseUrl, port, onSignInCode: printSignInCode });

  try {
    await seedDemoAccount(databaseUrl);
    console.log(`API listening at ${api.url}. Sign in as ${DEMO_EMAIL} for sample sessions; sign-in codes are printed here.`);
    await stopSignal;
  } finally {
    await api.stop();
  }
};

try {
  await serveUntilSignal();
} catch (error) {
  console.error(error instanceof DatabaseSetupError ? error.message : error);
  console.error('The API could not start. The app runs without backup.');
  process.exitCode = 1;
}
