import { STATUSES } from '../config/sessionModel';
import { SYNC_STATES, UNSAVED_NOTE_REASONS } from '../config/syncModel';
import { isNoteTooLong } from './note';

/**
 * @typedef {object} PhoneFields The fields of a saved record that are never uploaded.
 * @property {?{ userId: ?string, email: string }} owner Null for a session that is local only.
 * @property {string} syncState A value of SYNC_STATES.
 * @property {?{ code: string, field: ?string }} rejection Why a failed upload is not retried.
 * @property {number} failedUploadCount
 * @property {boolean} isNoteDownloaded True if another phone wrote the note.
 * @property {{ reason: string, text: string }[]} unsavedNotes Kept until the user dismisses them. `reason` is in UNSAVED_NOTE_REASONS.
 */

export const omitPhoneFields = ({ owner, syncState, rejection, failedUploadCount, isNoteDownloaded, unsavedNotes, ...fields }) => fields;

/** Returns `record` as an unsent change of `owner`, or as local only if `owner` is null. */
export const assignOwner = (record, owner) => ({
  ...record,
  owner,
  syncState: owner ? SYNC_STATES.pending : SYNC_STATES.local,
  rejection: null,
  failedUploadCount: 0,
});

/** Returns the `record` of a session report with the fields that History and backup add. `draftNote` is the note as it was typed. */
export const createSavedRecord = (record, { owner, nowMs, draftNote = record.note }) => {
  const savedRecord = {
    ...record,
    status: STATUSES.saved,
    updatedAt: new Date(nowMs).toISOString(),
    deleted: false,
    isNoteDownloaded: false,
    unsavedNotes: isNoteTooLong(draftNote) ? [{ reason: UNSAVED_NOTE_REASONS.tooLong, text: draftNote }] : [],
  };
  return assignOwner(savedRecord, owner);
};

/** Applies `changes` and queues the upload. `updatedAt` always increases, even if `nowMs` is behind it. */
export const editSessionRecord = (record, changes, nowMs) => {
  const updatedAtMs = Math.max(nowMs, Date.parse(record.updatedAt) + 1);
  return assignOwner({ ...record, ...changes, updatedAt: new Date(updatedAtMs).toISOString() }, record.owner);
};

export const removeUnsavedNote = (record, text) => ({ ...record, unsavedNotes: record.unsavedNotes.filter((note) => note.text !== text) });

export const editNote = (record, note, nowMs) =>
  editSessionRecord(removeUnsavedNote(record, note), { note, isNoteDownloaded: false }, nowMs);

export const createTombstone = (record, nowMs) => editSessionRecord(record, { deleted: true, note: '', unsavedNotes: [] }, nowMs);

/** Queues a rejected record again. An `updatedAt` written by a clock that was ahead is reset to `nowMs`. */
export const requeueRejectedRecord = (record, nowMs) => {
  const updatedAt = record.rejection.field === 'updatedAt' ? new Date(nowMs).toISOString() : record.updatedAt;
  return assignOwner({ ...record, updatedAt }, record.owner);
};
