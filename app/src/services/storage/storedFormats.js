import { z } from 'zod';
import { settingsSchema } from '../../config/settings';
import { SYNC_STATES, UNKNOWN_USER_ID } from '../../config/syncModel';
import { accountSchema } from '../../domain/accountSchema';
import { recordSchema } from '../../domain/recordSchema';
import { liveSessionSchema } from '../../domain/session/schema';
import { encodedEventsSchema } from './eventCodec';
import { migrateCheckpointToFormat2 } from './migrations/checkpointFormat2';

export const FORMAT_VERSION = 2;

const phoneFieldsSchema = z.looseObject({
  syncState: z.enum(SYNC_STATES),
  isNoteDownloaded: z.boolean().default(false),
  unsavedNotes: z.array(z.looseObject({ reason: z.string(), text: z.string() })).default([]),
});

const checkpointHeadSchema = z.looseObject({
  state: liveSessionSchema,
  owner: z.object({ userId: z.string().nullable(), email: z.string() }).nullable().default(null),
  chunkCount: z.int(),
  openChunk: encodedEventsSchema,
});

/** The current schema of each kind of value. The kind is the part of a key before its first colon. */
const SCHEMAS = {
  settings: settingsSchema,
  account: accountSchema,
  session: recordSchema.pipe(phoneFieldsSchema),
  events: encodedEventsSchema,
  checkpoint: checkpointHeadSchema,
  'checkpoint-events': encodedEventsSchema,
};

/** By format version and kind: the function that converts a value of the version before. A kind without an entry did not change. */
const MIGRATIONS = {
  2: {
    settings: (settings) => (settings.defaultInput === 'metronome' ? { ...settings, defaultInput: 'tap' } : settings),
    // Format 1 stored the account only after a sign-in, dropped its id on sign-out, and did not record the end of a restore.
    account: (account) => ({ ...account, knownUserIds: [account.userId ?? UNKNOWN_USER_ID], hasPendingDownloads: account.signedIn }),
    checkpoint: migrateCheckpointToFormat2,
  },
};

const formatVersionSchema = z.int().min(1).max(FORMAT_VERSION);

/** Returns `data`, which was stored under `key` in `formatVersion`, in the current format. Throws if it is invalid. */
export const parseStoredData = (key, formatVersion, data) => {
  const [kind] = key.split(':');
  const storedVersion = formatVersionSchema.parse(formatVersion);

  let migratedData = data;
  for (let version = storedVersion + 1; version <= FORMAT_VERSION; version += 1) {
    const migrateValue = MIGRATIONS[version][kind];
    if (migrateValue) migratedData = migrateValue(migratedData);
  }
  return SCHEMAS[kind].parse(migratedData);
};
