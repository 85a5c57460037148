import { PROTOCOLS } from '../config/protocols';
import { calculateRateMetrics } from './metrics';
import { sanitizeNote } from './note';
import { getDurationSec } from './session/lifecycle';

const COUNT_FIELDS = ['durationSec', 'totalCompressions', 'estimatedCompressions', 'cyclesCompleted', 'shocks'];
const TIME_FIELDS = ['startedAt', 'updatedAt'];
const SYNC_STATES = ['local', 'pending', 'synced', 'failed'];

/** Returns the input mode that counted the most compressions. The current mode wins a tie. */
const getDominantInputMode = ({ countsByMode, inputMode }) =>
  Object.keys(countsByMode).reduce((dominant, mode) => (countsByMode[mode] > countsByMode[dominant] ? mode : dominant), inputMode);

/** Returns `record` as an unsent change of `owner`, which is `{ userId, email }`, or as local only if `owner` is null. */
export const assignOwner = (record, owner) => ({
  ...record,
  owner,
  syncState: owner ? 'pending' : 'local',
  rejection: null,
  failedUploadCount: 0,
});

/** Returns the fields of a History record that come from the ended live `session`. */
export const summarizeSession = (session) => ({
  id: session.id,
  startedAt: session.startedAt,
  endedAt: new Date(Date.parse(session.startedAt) + session.offsetMs).toISOString(),
  ageGroup: session.ageGroup,
  rescuers: session.rescuers,
  isPractice: session.isPractice,
  inputMode: getDominantInputMode(session),
  durationSec: getDurationSec(session),
  totalCompressions: session.totals.compressionCount,
  estimatedCompressions: session.countsByMode.metronome,
  cyclesCompleted: session.totals.cycleCount,
  ...calculateRateMetrics(session.totals),
  shocks: session.totals.shockCount,
  note: sanitizeNote(session.note),
});

export const createSessionRecord = (session, { owner, nowMs }) =>
  assignOwner({ ...summarizeSession(session), status: 'saved', updatedAt: new Date(nowMs).toISOString(), deleted: false }, owner);

/** Applies `changes` and queues the upload. `updatedAt` always increases, even if `nowMs` is behind it. */
export const editSessionRecord = (record, changes, nowMs) => {
  const updatedAt = new Date(Math.max(nowMs, Date.parse(record.updatedAt) + 1)).toISOString();
  return assignOwner({ ...record, ...changes, updatedAt }, record.owner);
};

/** Returns true if the stored `value` has the fields that History displays. */
export const isSessionRecord = (value) =>
  typeof value?.id === 'string' &&
  typeof value.note === 'string' &&
  Object.hasOwn(PROTOCOLS, value.ageGroup) &&
  SYNC_STATES.includes(value.syncState) &&
  COUNT_FIELDS.every((field) => Number.isInteger(value[field])) &&
  TIME_FIELDS.every((field) => Number.isFinite(Date.parse(value[field])));
