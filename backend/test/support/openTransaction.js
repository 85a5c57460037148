import { Client } from 'pg';
import { runQuery } from '../../tooling/database.js';
import { waitUntil } from './waitUntil.js';

const BLOCKED_QUERIES_STATEMENT = "select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";

/** Runs `statement` in a transaction that holds its locks until `commit`, so that a test can force an order on concurrent requests. */
export const openTransaction = async (databaseUrl, statement, parameters) => {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  await client.query('begin');
  await client.query(statement, parameters);

  const waitForBlockedQueries = async (expectedCount) => {
    try {
      await waitUntil(`${expectedCount} queries are blocked`, async () => {
        const rows = await runQuery(databaseUrl, BLOCKED_QUERIES_STATEMENT);
        return rows.length === expectedCount;
      });
    } catch (error) {
      await client.end();
      throw error;
    }
  };

  const commit = async () => {
    await client.query('commit');
    await client.end();
  };

  return { waitForBlockedQueries, commit };
};
