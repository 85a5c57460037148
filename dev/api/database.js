import { escapeIdentifier } from 'pg';
import { DEFAULT_SERVER_URL, getDatabaseName, replaceDatabaseName, runMaintenanceQuery } from '../../backend/test/support/database.js';

export { createTemporaryDatabase, DatabaseConnectionError, runQuery } from '../../backend/test/support/database.js';

export const DEFAULT_DATABASE_URL = replaceDatabaseName(DEFAULT_SERVER_URL, 'steady_cpr_dev');

export const createDatabaseIfMissing = async (databaseUrl) => {
  const name = getDatabaseName(databaseUrl);
  const rows = await runMaintenanceQuery(databaseUrl, 'select 1 from pg_database where datname = $1', [name]);
  if (rows.length === 0) await runMaintenanceQuery(databaseUrl, `create database ${escapeIdentifier(name)}`);
};
