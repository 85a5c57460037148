import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { computeHmac } from '../../src/auth/hmac.js';
import { runQuery } from '../../tooling/database.js';
import { BASE_ENVIRONMENT, RELEASE_1_UPLOADS } from './fixtures.js';

const omitSyncState = ({ syncState, ...session }) => session;

export const RELEASE_1_ACCOUNT = { email: 'ada@example.com', code: '123456', token: 'release-1-token' };
export const RELEASE_1_SESSION = omitSyncState(RELEASE_1_UPLOADS.countForMe);
export const RELEASE_1_TOMBSTONE = { ...omitSyncState(RELEASE_1_UPLOADS.mixed), note: '', deleted: true, events: [] };

/** Drizzle cannot stop at a given migration, so this runs a copy whose journal lists only the first. */
const applyFirstMigration = async (databaseUrl) => {
  const directory = await mkdtemp(path.join(tmpdir(), 'steady-cpr-'));
  await cp(new URL('../../migrations', import.meta.url), directory, { recursive: true });
  const journalPath = path.join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath));
  await writeFile(journalPath, JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }));

  const db = drizzle(databaseUrl);
  await migrate(db, { migrationsFolder: directory });
  await db.$client.end();
  await rm(directory, { recursive: true });
};

/** Gives the empty database at `databaseUrl` the schema of release 1.0.0, and rows in the form that it wrote. */
export const seedRelease1Database = async (databaseUrl) => {
  const { email, code, token } = RELEASE_1_ACCOUNT;
  const { AUTH_SECRET } = BASE_ENVIRONMENT;
  const insertRow = (statement, parameters) => runQuery(databaseUrl, statement, parameters);
  await applyFirstMigration(databaseUrl);

  const [user] = await insertRow('insert into users (email) values ($1) returning id', [email]);
  await insertRow("insert into tokens values (encode(sha256($1), 'hex'), $2, now() + interval '1 year')", [token, user.id]);
  await insertRow("insert into sign_in_codes values ($1, $2, 0, now() + interval '10 minutes')", [
    computeHmac(AUTH_SECRET, email),
    computeHmac(AUTH_SECRET, `${email}:${code}`),
  ]);

  for (const [index, session] of [RELEASE_1_SESSION, RELEASE_1_TOMBSTONE].entries()) {
    const parameters = [user.id, session.id, session.updatedAt, index + 1, JSON.stringify(session)];
    await insertRow('insert into sessions values ($1, $2, $3, to_timestamp($4), $5)', parameters);
  }
};
