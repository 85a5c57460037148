import { escapeIdentifier } from 'pg';
import { getDatabaseName, getServerUrl, replaceDatabaseName, runMaintenanceQuery } from '../../backend/tooling/database.js';

const DEV_DATABASE_NAME = 'steady_cpr_dev';

/** Ignores the database name in DATABASE_URL, so that the demo account never reaches a real database. */
export const getDevDatabaseUrl = (environment) => replaceDatabaseName(getServerUrl(environment), DEV_DATABASE_NAME);

export const createDatabaseIfMissing = async (databaseUrl) => {
  const name = getDatabaseName(databaseUrl);
  const rows = await runMaintenanceQuery(databaseUrl, 'select 1 from pg_database where datname = $1', [name]);
  if (rows.length === 0) await runMaintenanceQuery(databaseUrl, `create database ${escapeIdentifier(name)}`);
};
