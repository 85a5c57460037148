import { sql } from 'drizzle-orm';
import { bigint, boolean, date, index, integer, pgTable, primaryKey, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives conversion to a JavaScript Date. */
const createTimeColumn = (name) => timestamp(name, { withTimezone: true, precision: 3 });

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  /** The last value issued for this user's `sessions.storedAt`. */
  syncClock: createTimeColumn('sync_clock').notNull().defaultNow(),
  /** The total size of this user's `sessions.recordJson`. The trigger `count_stored_bytes` maintains it. */
  storedBytes: bigint('stored_bytes', { mode: 'number' }).notNull().default(0),
});

const createUserIdColumn = () =>
  uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    emailHmac: text('email_hmac').notNull(),
    codeHmac: text('code_hmac').notNull(),
    attemptCount: integer('attempt_count').notNull(),
    expiresAt: createTimeColumn('expires_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.emailHmac, table.codeHmac] })]
);

export const tokens = pgTable(
  'tokens',
  {
    tokenHash: text('token_hash').primaryKey(),
    userId: createUserIdColumn(),
    expiresAt: createTimeColumn('expires_at').notNull(),
  },
  (table) => [index('tokens_user_id_index').on(table.userId)]
);

export const sessions = pgTable(
  'sessions',
  {
    userId: createUserIdColumn(),
    id: uuid('id').notNull(),
    /** The phone's time of the change. Decides which version wins. */
    updatedAt: createTimeColumn('updated_at').notNull(),
    /** The server's time of the change. Orders the pages of `GET /sessions`. */
    storedAt: createTimeColumn('stored_at').notNull(),
    /** The validated record with its events. Text, not jsonb, because it is only ever written and read whole. */
    recordJson: text('record_json').notNull(),
    /** `deleted` and `events` are the last keys of `recordJson`, so PostgreSQL can recognize a tombstone without parsing it. */
    deleted: boolean('deleted')
      .notNull()
      .generatedAlwaysAs(sql`record_json like '%,"deleted":true,"events":[]}'`),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    uniqueIndex('sessions_user_id_stored_at_index').on(table.userId, table.storedAt),
  ]
);

/** Has a date but no time of day, so that a row cannot be matched to a user's other requests. */
export const diagnostics = pgTable(
  'diagnostics',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    code: text('code').notNull(),
    appVersion: text('app_version').notNull(),
    platform: text('platform').notNull(),
    receivedOn: date('received_on')
      .notNull()
      .default(sql`current_date`),
  },
  (table) => [index('diagnostics_received_on_index').on(table.receivedOn)]
);

/** rate-limiter-flexible requires these column names. */
export const rateLimits = pgTable('rate_limits', {
  key: text('key').primaryKey(),
  points: integer('points').notNull(),
  expire: createTimeColumn('expire'),
});
