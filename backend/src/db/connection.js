import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { DatabaseError, Pool } from 'pg';

/** Shorter than the app's 10 s request timeout. */
const DATABASE_TIMEOUT_MS = 8000;

/** The SQLSTATE classes of connection exceptions, insufficient resources and operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;

/**
 * Returns a Drizzle client on a pool that replaces lost connections.
 * Make a write atomic with a single statement: `db.transaction` leaks its pool slot if the connection fails at BEGIN.
 */
export const connectDatabase = ({ databaseUrl, logger }) => {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
  });
  // Without a listener, the error event of an idle connection terminates the process.
  pool.on('error', (error) => logger.warn({ error }, 'idle database connection lost'));
  return drizzle(pool);
};

/** Returns true if `error` is from a query that failed because PostgreSQL was unreachable, overloaded or shutting down. */
export const isDatabaseUnavailable = (error) => {
  if (!(error instanceof DrizzleQueryError)) return false;
  const hasServerResponded = error.cause instanceof DatabaseError;
  return !hasServerResponded || UNAVAILABLE_SQLSTATE_PATTERN.test(error.cause.code);
};
