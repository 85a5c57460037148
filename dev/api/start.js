import { DatabaseConnectionError, DEFAULT_DATABASE_URL } from './database.js';
import { DEMO_EMAIL, seedDemoAccount } from './seedDemoAccount.js';
import { startDevApi } from './startDevApi.js';

const DEFAULT_PORT = 3000;

const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
const port = Number(process.env.API_PORT || DEFAULT_PORT);

const printSignInCode = ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`);

const serveUntilSignal = async () => {
  const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const api = await startDevApi({ databaseUrl, port, onSignInCode: printSignInCode });
  await seedDemoAccount(databaseUrl);
  console.log(`API listening at ${api.url}. Sign in as ${DEMO_EMAIL} for sample sessions; sign-in codes are printed here.`);

  await stopSignal;
  await api.stop();
};

try {
  await serveUntilSignal();
} catch (error) {
  if (!(error instanceof DatabaseConnectionError)) throw error;
  // The exit code stays 0, so that `npm run dev` keeps the app running.
  console.log(`${error.message} Until then the app runs without backup.`);
}
