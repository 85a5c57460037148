import { SYNC_STATES, SYNC_STATUSES } from '../config/syncModel';

export const isOwnedBy = (record, owner) => Boolean(owner) && record.owner?.userId === owner.userId;

/** Compares emails, because an account that is deleted and created again has a new `userId`. */
export const isOwnedByOtherEmail = (record, owner) => Boolean(owner && record.owner) && record.owner.email !== owner.email;

export const isLaterVersion = (record, otherRecord) => Date.parse(record.updatedAt) > Date.parse(otherRecord.updatedAt);

/** Returns true if the next backup run moves `record` to `owner`. A tombstone has no meaning outside its account. */
export const shouldAddToAccount = (record, owner, { includesLocalSessions }) => {
  if (record.deleted || isOwnedBy(record, owner)) return false;
  return record.owner ? record.owner.email === owner.email : includesLocalSessions;
};

/** Returns a value of SYNC_STATUSES. A failed upload that will be retried is pending. */
export const getSyncStatus = (record) => {
  if (record.syncState !== SYNC_STATES.failed) return SYNC_STATUSES[record.syncState];
  return record.rejection ? SYNC_STATUSES.rejected : SYNC_STATUSES.pending;
};

export const isSynced = (record) => record.syncState === SYNC_STATES.synced;

/** Like `getSyncStatus`, but a record is not shown as synced if the phone cannot know that its account still exists. */
export const getDisplayedSyncStatus = (record, account) => {
  if (!isSynced(record)) return getSyncStatus(record);
  if (!account.signedIn) return SYNC_STATUSES.signedOut;
  return isOwnedBy(record, account) && !account.isDeletionUnconfirmed ? SYNC_STATUSES.synced : SYNC_STATUSES.pending;
};

/** Returns the records to upload for `owner`. The fewest failures come first, so that one failing record blocks no other. */
export const listUploadQueue = (records, owner) =>
  records
    .filter((record) => isOwnedBy(record, owner) && getSyncStatus(record) === SYNC_STATUSES.pending)
    .sort((first, second) => first.failedUploadCount - second.failedUploadCount);

/** Returns true if the server lost the synced version of `record`. `indexEntry` is its entry in the server's index, if there is one. */
export const isMissingOnServer = (record, indexEntry, owner) => {
  if (!isOwnedBy(record, owner) || !isSynced(record)) return false;
  return indexEntry ? isLaterVersion(record, indexEntry) : !record.deleted;
};

/** Returns true if the phone lacks the version in `indexEntry`. `record` is the readable record with that id, or null. */
export const isMissingOnPhone = (record, indexEntry, owner) => {
  if (record === null) return !indexEntry.deleted;
  return !isOwnedBy(record, owner) || isLaterVersion(indexEntry, record);
};
