// Database administration for the tests, the benchmarks and the development launcher. The server does not use it.
import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';

const DEFAULT_SERVER_URL = 'postgres://postgres:postgres@localhost:5432';
const SERVER_URL_FORM = 'postgres://user:password@host:5432';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

/** An error in the developer's PostgreSQL set-up. Its message says what to do. */
export class DatabaseSetupError extends Error {}

const createConnectionError = (databaseUrl, cause) => {
  const { host } = new URL(databaseUrl);
  const remedy = `Start it, or set DATABASE_URL=${SERVER_URL_FORM}.`;
  return new DatabaseSetupError(`Cannot connect to PostgreSQL at ${host} (${cause.message || cause.code}). ${remedy}`, { cause });
};

/** Returns DATABASE_URL from `environment`, or the default. Its error omits the value, which may contain a password. */
export const getServerUrl = (environment) => {
  const url = environment.DATABASE_URL || DEFAULT_SERVER_URL;
  const isValid = /^postgres(ql)?:\/\//.test(url) && URL.canParse(url);
  if (!isValid) throw new DatabaseSetupError(`DATABASE_URL must have the form ${SERVER_URL_FORM}.`);
  return url;
};

export const getDatabaseName = (databaseUrl) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

export const replaceDatabaseName = (databaseUrl, name) => {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
};

/** Runs one statement on its own connection and returns the rows. */
export const runQuery = async (databaseUrl, statement, parameters) => {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect().catch((error) => {
    throw createConnectionError(databaseUrl, error);
  });
  try {
    const { rows } = await client.query(statement, parameters);
    return rows;
  } finally {
    await client.end();
  }
};

/** Runs one statement on the server of `databaseUrl`, whose database need not exist. */
export const runMaintenanceQuery = (databaseUrl, statement, parameters) =>
  runQuery(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), statement, parameters);

/** Creates an empty database with a unique name on the server of DATABASE_URL. */
export const createTemporaryDatabase = async () => {
  const name = `steady_cpr_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getServerUrl(process.env), name);
  await runMaintenanceQuery(url, `create database ${escapeIdentifier(name)}`);

  return { url, drop: () => runMaintenanceQuery(url, `drop database ${escapeIdentifier(name)} with (force)`) };
};
