import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';

export const DEFAULT_SERVER_URL = 'postgres://postgres:postgres@localhost:5432/postgres';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

export class DatabaseConnectionError extends Error {
  constructor(databaseUrl, cause) {
    const { host } = new URL(databaseUrl);
    const remedy = 'Start it, or set DATABASE_URL=postgres://user:password@host:5432/database.';
    super(`Cannot connect to PostgreSQL at ${host} (${cause.message || cause.code}). ${remedy}`, { cause });
  }
}

export const getDatabaseName = (databaseUrl) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

export const replaceDatabaseName = (databaseUrl, name) => Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;

/** Runs one statement on its own connection and returns the rows. */
export const runQuery = async (databaseUrl, statement, parameters) => {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect().catch((error) => {
    throw new DatabaseConnectionError(databaseUrl, error);
  });
  try {
    return (await client.query(statement, parameters)).rows;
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
  const url = replaceDatabaseName(process.env.DATABASE_URL || DEFAULT_SERVER_URL, name);
  await runMaintenanceQuery(url, `create database ${escapeIdentifier(name)}`);

  return { url, drop: () => runMaintenanceQuery(url, `drop database ${escapeIdentifier(name)} with (force)`) };
};
