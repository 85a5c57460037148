import { lte, sql } from 'drizzle-orm';
import { diagnostics, rateLimits, signInCodes, tokens } from './db/tables.js';

const PURGE_INTERVAL_MS = 10 * 60 * 1000;
const DIAGNOSTICS_RETENTION_DAYS = 30;

export const purgeExpiredRows = async (db) => {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, sql`now()`));
  await db.delete(tokens).where(lte(tokens.expiresAt, sql`now()`));
  await db.delete(rateLimits).where(lte(rateLimits.expire, sql`now()`));
  await db.delete(diagnostics).where(lte(diagnostics.receivedOn, sql`current_date - ${DIAGNOSTICS_RETENTION_DAYS}::integer`));
};

/** Purges periodically until the returned function is called. The purge is idempotent, so every instance runs it. */
export const schedulePurge = ({ db, logger }) => {
  const runPurge = () => purgeExpiredRows(db).catch((error) => logger.error({ error }, 'purge failed'));
  const timer = setInterval(runPurge, PURGE_INTERVAL_MS);
  return () => clearInterval(timer);
};
