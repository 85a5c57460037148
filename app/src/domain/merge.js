/* Turns the server's responses into storage changes. A `remoteSession` is the server's `{ record, events }`. */
import { MAX_BACKUP_EVENT_COUNT, SYNC_STATES, UNSAVED_NOTE_REASONS } from '../config/syncModel';
import { assignOwner } from './sessionRecord';
import { createWrite, NO_CHANGE, REMOVAL } from './storageChange';
import { isLaterVersion, isOwnedBy, isSynced } from './sync';

const markSynced = (record, owner) => ({ ...assignOwner(record, owner), syncState: SYNC_STATES.synced });

/** A note that was written on this phone becomes an unsaved note, unless the remote note contains it. */
const mergeNoteFields = (localRecord, remoteRecord) => {
  if (localRecord === null || remoteRecord.deleted) return { isNoteDownloaded: true, unsavedNotes: [] };

  const { note, isNoteDownloaded, unsavedNotes } = localRecord;
  if (remoteRecord.note === note) return { isNoteDownloaded, unsavedNotes };
  if (isNoteDownloaded || remoteRecord.note.includes(note)) return { isNoteDownloaded: true, unsavedNotes };
  return { isNoteDownloaded: true, unsavedNotes: [...unsavedNotes, { reason: UNSAVED_NOTE_REASONS.replaced, text: note }] };
};

const createReplacement = (localRecord, remoteSession, owner) => {
  const noteFields = mergeNoteFields(localRecord, remoteSession.record);
  const record = markSynced({ ...remoteSession.record, ...noteFields }, owner);

  // A list at the API's limit may be truncated, and the phone that recorded the session has all of it.
  const hasLocalEvents = localRecord !== null && !localRecord.deleted;
  const keepsLocalEvents = hasLocalEvents && remoteSession.events.length >= MAX_BACKUP_EVENT_COUNT;
  return keepsLocalEvents ? createWrite(record) : createWrite(record, remoteSession.events);
};

/** The later `updatedAt` wins, and a session that the server holds for `owner` becomes that account's. `localRecord` may be null. */
export const getDownloadChange = (localRecord, remoteSession, owner) => {
  const remoteRecord = remoteSession.record;
  if (localRecord === null && remoteRecord.deleted) return REMOVAL;
  if (localRecord === null || isLaterVersion(remoteRecord, localRecord)) return createReplacement(localRecord, remoteSession, owner);

  const isOwned = isOwnedBy(localRecord, owner);
  const hasSameContent = localRecord.note === remoteRecord.note && localRecord.deleted === remoteRecord.deleted;
  if (hasSameContent && !isLaterVersion(localRecord, remoteRecord)) {
    return isOwned ? NO_CHANGE : createWrite(markSynced(localRecord, owner));
  }

  // The local version is later, or its upload has to decide a tie.
  const isQueued = isOwned && !isSynced(localRecord);
  return isQueued ? NO_CHANGE : createWrite(assignOwner(localRecord, owner));
};

const isUnchangedSinceUpload = (record, uploadedRecord) =>
  record?.updatedAt === uploadedRecord.updatedAt && isOwnedBy(record, uploadedRecord.owner);

/** `conflictingSession` is the version that the server kept instead of `uploadedRecord`, or null. An edit during the upload stays pending. */
export const getUploadChange = (record, uploadedRecord, conflictingSession) => {
  if (!isUnchangedSinceUpload(record, uploadedRecord)) return NO_CHANGE;
  if (conflictingSession) return createReplacement(record, conflictingSession, record.owner);
  return createWrite(markSynced(record, record.owner));
};

/** `rejection` is `{ code, field }` if `uploadedRecord` cannot be uploaded as it is, or null if the upload will be retried. */
export const getUploadFailureChange = (record, uploadedRecord, rejection) => {
  if (!isUnchangedSinceUpload(record, uploadedRecord)) return NO_CHANGE;
  return createWrite({ ...record, syncState: SYNC_STATES.failed, rejection, failedUploadCount: record.failedUploadCount + 1 });
};

/** Returns true if a deletion from another phone replaced a note that was never uploaded. Both records may be null. */
export const isUnsentNoteDeleted = (previousRecord, record) => {
  if (previousRecord === null || !record?.deleted) return false;
  return previousRecord.note !== '' && !previousRecord.isNoteDownloaded && !isSynced(previousRecord);
};
