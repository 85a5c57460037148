import { setTimeout } from 'node:timers/promises';
import { Client } from 'pg';
import { runQuery } from './database.js';

const POLL_INTERVAL_MS = 20;
const MAX_POLL_COUNT = 500;
const BLOCKED_QUERIES_STATEMENT = "select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";

/** Runs `statement` in a transaction that holds its locks until `commit`, so that a test can force an order on concurrent requests. */
export const openTransaction = async (databaseUrl, statement, parameters) => {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  await client.query('begin');
  await client.query(statement, parameters);

  const waitForBlockedQueries = async (expectedCount) => {
    for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
      const rows = await runQuery(databaseUrl, BLOCKED_QUERIES_STATEMENT);
      if (rows.length === expectedCount) return;
      await setTimeout(POLL_INTERVAL_MS);
    }
    await client.end();
    throw new Error(`The number of blocked queries did not reach expectedCount ${expectedCount}`);
  };

  const commit = async () => {
    await client.query('commit');
    await client.end();
  };

  return { waitForBlockedQueries, commit };
};
