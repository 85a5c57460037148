import { z } from 'zod';

const MAX_EVENT_COUNT = 50_000;
const MAX_NOTE_CODE_POINTS = 500;
const MAX_EVENT_TYPE_LENGTH = 64;
const MAX_TIME_LENGTH = 40;
const MAX_CLOCK_SKEW_HOURS = 24;
const MS_PER_HOUR = 60 * 60 * 1000;
const MIN_TIME = '1970-01-01T00:00:00.000Z';
const MAX_TIME = '9999-12-31T23:59:59.999Z';

const countSchema = z.int().min(0);
const timeSchema = z.iso.datetime({ offset: true }).max(MAX_TIME_LENGTH);

/** A time that is passed to PostgreSQL, which rejects some valid ISO times, such as those in year 0. */
const boundedTimeSchema = timeSchema.refine(
  (time) => new Date(time) >= new Date(MIN_TIME) && new Date(time) <= new Date(MAX_TIME),
  `must be between ${MIN_TIME} and ${MAX_TIME}`
);

/** A version dated far in the future would win against every later edit. */
const updatedAtSchema = boundedTimeSchema.refine(
  (time) => Date.parse(time) <= Date.now() + MAX_CLOCK_SKEW_HOURS * MS_PER_HOUR,
  `must be at most ${MAX_CLOCK_SKEW_HOURS} hours ahead of the server's clock`
);

const noteSchema = z
  .string()
  .max(MAX_NOTE_CODE_POINTS, `must be at most ${MAX_NOTE_CODE_POINTS} code points`)
  .refine((note) => !note.includes('\0'), 'must not contain NUL')
  .refine((note) => note.isWellFormed(), 'must not contain a lone surrogate');

/** Accepts any type and keeps unknown fields, so that a later release of the app can add both. */
export const eventSchema = z.compile(
  z.looseObject({
    id: z.guid(),
    sessionId: z.string(),
    at: z.int(),
    type: z.string().min(1).max(MAX_EVENT_TYPE_LENGTH),
    value: z.number().nullable(),
  }),
  { strict: true }
);

const sessionFieldsSchema = z.looseObject({
  id: z.guid(),
  startedAt: timeSchema,
  endedAt: timeSchema.nullable(),
  ageGroup: z.enum(['adult', 'child', 'infant']),
  rescuers: z.literal([1, 2]),
  isPractice: z.boolean(),
  inputMode: z.enum(['tap', 'sensor', 'metronome']),
  durationSec: countSchema,
  totalCompressions: countSchema,
  estimatedCompressions: countSchema.default(0),
  cyclesCompleted: countSchema,
  avgRate: z.number().min(0).nullable(),
  inTargetPct: z.number().min(0).max(100).nullable(),
  shocks: countSchema,
  note: noteSchema,
  status: z.enum(['active', 'paused', 'ended', 'saved']),
  updatedAt: updatedAtSchema,
  deleted: z.boolean(),
  events: z.array(z.unknown()).max(MAX_EVENT_COUNT),
});

/** Keeps unknown fields. It does not check the elements of `events`: use `parseSession`. */
export const sessionSchema = z.compile(sessionFieldsSchema, { strict: true });

export const sessionPathSchema = z.object({ id: z.guid() });

export const indexQuerySchema = z.object({
  after: z.preprocess((after) => after || undefined, z.guid().optional()),
});

export const pageQuerySchema = z.object({
  since: z.preprocess((since) => since || MIN_TIME, boundedTimeSchema),
});
