import { z } from 'zod';
import { AGE_GROUPS } from '../config/sessionModel';

/**
 * @typedef {object} SessionRecord The summary of one CPR session, as History and the API hold it.
 * @property {string} id
 * @property {string} startedAt ISO time.
 * @property {?string} endedAt ISO time, or null if the app did not observe the end.
 * @property {string} ageGroup The last value in the session, as is `rescuers`.
 * @property {number} rescuers
 * @property {boolean} isPractice
 * @property {?string} drill A value of DRILLS in a practice.
 * @property {string} inputMode The mode that counted the most compressions. Release 1.0.0 also wrote 'metronome'.
 * @property {number} durationSec Excludes pauses.
 * @property {number} totalCompressions Includes `estimatedCompressions`.
 * @property {number} estimatedCompressions Paced beats.
 * @property {number} cyclesCompleted Includes `estimatedCycles`.
 * @property {number} estimatedCycles Paced cycles.
 * @property {?number} avgRate Null if no rate was measured, as is `inTargetPct`.
 * @property {?number} inTargetPct
 * @property {number} shocks
 * @property {string} note
 * @property {string} status A value of STATUSES.
 * @property {string} updatedAt ISO time.
 * @property {boolean} deleted
 */

const countSchema = z.int().min(0);
const timeSchema = z.iso.datetime({ offset: true });

/** Release 1.0.0 did not count estimated cycles apart, so they get the share of the estimated compressions. */
const deriveEstimatedCycles = ({ cyclesCompleted, estimatedCompressions, totalCompressions }) =>
  estimatedCompressions === 0 ? 0 : Math.round((cyclesCompleted * estimatedCompressions) / totalCompressions);

/** Parses a record from storage or from the server. It checks the fields that the screens depend on, and keeps all others. */
export const recordSchema = z
  .looseObject({
    id: z.string(),
    startedAt: timeSchema,
    ageGroup: z.enum(AGE_GROUPS),
    drill: z.string().nullable().default(null),
    durationSec: countSchema,
    totalCompressions: countSchema,
    estimatedCompressions: countSchema,
    cyclesCompleted: countSchema,
    estimatedCycles: countSchema.optional(),
    shocks: countSchema,
    note: z.string(),
    updatedAt: timeSchema,
  })
  .transform((record) => ({ ...record, estimatedCycles: record.estimatedCycles ?? deriveEstimatedCycles(record) }));
