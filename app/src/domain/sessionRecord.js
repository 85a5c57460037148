import { STATUSES } from '../config/sessionModel';

/** Returns `record` as an unsent change of `owner`, which is `{ userId, email }`, or as local only if `owner` is null. */
export const assignOwner = (record, owner) => ({
  ...record,
  owner,
  syncState: owner ? 'pending' : 'local',
  rejection: null,
  failedUploadCount: 0,
});

/** Returns the `record` of a session report with the fields that History and backup add. */
export const createSavedRecord = (record, { owner, nowMs }) =>
  assignOwner({ ...record, status: STATUSES.saved, updatedAt: new Date(nowMs).toISOString(), deleted: false }, owner);

/** Applies `changes` and queues the upload. `updatedAt` always increases, even if `nowMs` is behind it. */
export const editSessionRecord = (record, changes, nowMs) => {
  const updatedAt = new Date(Math.max(nowMs, Date.parse(record.updatedAt) + 1)).toISOString();
  return assignOwner({ ...record, ...changes, updatedAt }, record.owner);
};
