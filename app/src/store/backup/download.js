import { isMissingOnPhone, isMissingOnServer } from '../../domain/sync';
import { addUnreadableIds, selectStoredRecord, selectUnreadableIds } from '../historySlice';
import { flushChangedRecords } from '../historyWriteThunks';
import { selectAccount, setDownloadCursor } from './accountSlice';
import { finishComparison, selectBackup, setMissingIds } from './backupSlice';
import { mergeRemoteSession } from './mergeThunks';
import { queueMatchingRecords } from './queueThunks';

/** Resolves with the server's index, as a map from session id to entry. */
const fetchIndex =
  (run) =>
  async (_dispatch, _getState, { backupApi }) => {
    const index = new Map();
    let after = null;
    do {
      const page = await backupApi.listIndex(run.token, after);
      run.throwIfCanceled();
      page.entries.forEach((entry) => index.set(entry.id, entry));
      after = page.nextAfter;
    } while (after !== null);
    return index;
  };

/** Queues what the server has lost, and notes what the phone lacks, so that the totals are true before the restore ends. */
const compareWithIndex = (index, owner) => async (dispatch, getState) => {
  const isLost = (record) => isMissingOnServer(record, index.get(record.id), owner);
  await dispatch(queueMatchingRecords(isLost, owner));

  const state = getState();
  const isAbsent = (id) => selectStoredRecord(state, id) === null && !selectUnreadableIds(state).includes(id);
  const missingEntries = [...index.values()].filter((entry) => !entry.deleted && isAbsent(entry.id));
  dispatch(setMissingIds(missingEntries.map((entry) => entry.id)));
};

/** Merges the changes after the cursor, which advances only after a whole page is stored. */
const downloadPages =
  (run) =>
  async (dispatch, getState, { backupApi }) => {
    let page;
    do {
      const { nextSince } = selectAccount(getState());
      page = await backupApi.listSessions(run.token, nextSince);
      run.throwIfCanceled();
      for (const remoteSession of page.sessions) {
        await dispatch(mergeRemoteSession(remoteSession, run.owner));
        run.throwIfCanceled();
      }
      dispatch(addUnreadableIds(page.unsupportedIds));
      dispatch(setDownloadCursor({ nextSince: page.nextSince, hasMore: page.hasMore }));
    } while (page.hasMore);
  };

/** Fetches the sessions before the cursor that the phone lacks or cannot read. */
const downloadMissingSessions =
  (run, index) =>
  async (dispatch, getState, { backupApi }) => {
    dispatch(flushChangedRecords());
    const state = getState();
    const isNeeded = (entry) =>
      isMissingOnPhone(selectStoredRecord(state, entry.id), entry, run.owner) || selectUnreadableIds(state).includes(entry.id);

    for (const { id } of [...index.values()].filter(isNeeded)) {
      const remoteSession = await backupApi.getSession(run.token, id);
      run.throwIfCanceled();
      if (remoteSession === null) dispatch(addUnreadableIds([id]));
      else await dispatch(mergeRemoteSession(remoteSession, run.owner));
    }
  };

/** Merges the server's sessions into the phone's. It may queue sessions for upload. */
export const downloadSessions = (run) => async (dispatch, getState) => {
  run.throwIfCanceled();
  if (!selectBackup(getState()).isComparisonDue) {
    await dispatch(downloadPages(run));
    return;
  }

  const index = await dispatch(fetchIndex(run));
  await dispatch(compareWithIndex(index, run.owner));
  await dispatch(downloadPages(run));
  await dispatch(downloadMissingSessions(run, index));
  run.throwIfCanceled();
  dispatch(finishComparison());
};
