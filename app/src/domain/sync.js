import { assignOwner, editSessionRecord } from './sessionRecord';

/*
 * A function named get…Change returns what the session repository should write: `{ record, events }` (events are optional),
 * REMOVAL, or null for no write.
 */

const REMOVAL = { record: null };

export const isOwnedBy = (record, owner) => Boolean(owner) && record.owner?.userId === owner.userId;

/** Returns 'local', 'pending', 'synced' or 'rejected'. A failed upload that will be retried is 'pending'. */
export const getSyncStatus = (record) => {
  if (record.syncState !== 'failed') return record.syncState;
  return record.rejection ? 'rejected' : 'pending';
};

/** Adds 'otherAccount' and 'signedOut' to `getSyncStatus`. In both cases the record's account may no longer exist. */
export const getDisplayedSyncStatus = (record, account) => {
  if (account.signedIn && record.owner && !isOwnedBy(record, account)) return 'otherAccount';
  return account.isTokenRejected && record.syncState === 'synced' ? 'signedOut' : getSyncStatus(record);
};

/** Returns the records to upload for `owner`. The fewest failures come first, so that one failing record blocks no other. */
export const listUploadQueue = (records, owner) =>
  records
    .filter((record) => isOwnedBy(record, owner) && getSyncStatus(record) === 'pending')
    .sort((first, second) => first.failedUploadCount - second.failedUploadCount);

/** Returns true if `record` has no account. The same email with another `userId` means that its account was deleted. */
export const isClaimableBy = (record, owner) => !record.owner || (record.owner.email === owner.email && !isOwnedBy(record, owner));

/** Moves `record` to `owner`, or makes it local only if `owner` is null. A tombstone has no meaning outside its account. */
export const getOwnerChange = (record, owner) => (record.deleted ? REMOVAL : { record: assignOwner(record, owner) });

/** A record that may exist on the server becomes a tombstone until the deletion is uploaded. */
export const getDeletionChange = (record, nowMs) =>
  record.owner ? { record: editSessionRecord(record, { deleted: true, note: '' }, nowMs), events: [] } : REMOVAL;

const getSyncedChange = (record, owner, events) =>
  record.deleted ? REMOVAL : { record: { ...assignOwner(record, owner), syncState: 'synced' }, events };

/** `remote` is `{ record, events }` from the server, and `localRecord` may be null. The later `updatedAt` wins. */
export const getDownloadChange = (localRecord, remote, owner) => {
  const shouldReplace =
    localRecord === null || (isOwnedBy(localRecord, owner) && Date.parse(remote.record.updatedAt) > Date.parse(localRecord.updatedAt));
  return shouldReplace ? getSyncedChange(remote.record, owner, remote.events) : null;
};

const isUnchangedSinceUpload = (record, uploadedRecord) =>
  record.updatedAt === uploadedRecord.updatedAt && isOwnedBy(record, uploadedRecord.owner);

/** `winner` is the server's `{ record, events }` if `uploadedRecord` lost, otherwise null. An edit made during the upload stays pending. */
export const getUploadChange = (record, uploadedRecord, winner) =>
  isUnchangedSinceUpload(record, uploadedRecord) ? getSyncedChange(winner?.record ?? record, record.owner, winner?.events) : null;

/** `rejection` is `{ code, field }` if the server refused `uploadedRecord` as invalid, or null if the upload will be retried. */
export const getUploadFailureChange = (record, uploadedRecord, rejection) =>
  isUnchangedSinceUpload(record, uploadedRecord)
    ? { record: { ...record, syncState: 'failed', rejection, failedUploadCount: record.failedUploadCount + 1 } }
    : null;

/** Queues a rejected record again. An `updatedAt` written by a clock that was ahead is reset to `nowMs`. */
export const getRequeueChange = (record, nowMs) => {
  const updatedAt = record.rejection?.field === 'updatedAt' ? new Date(nowMs).toISOString() : record.updatedAt;
  return { record: assignOwner({ ...record, updatedAt }, record.owner) };
};
