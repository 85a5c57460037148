import { createSelector, createSlice, freeze, original } from '@reduxjs/toolkit';
import { isOwnedByOtherEmail } from '../domain/sync';
import { selectCurrentOwner } from './backup/accountSlice';

export const HISTORY_STATUSES = { idle: 'idle', loading: 'loading', loaded: 'loaded', failed: 'failed' };

/** A mirror of the session repository's records, tombstones included. A shallow freeze stops Immer from traversing every record. */
const historySlice = createSlice({
  name: 'history',
  initialState: { status: HISTORY_STATUSES.idle, recordsById: {}, unreadableIds: [], unreadableCheckpointCount: 0 },
  reducers: {
    setHistoryStatus(state, { payload: status }) {
      state.status = status;
    },
    setAllRecords(state, { payload: { records, unreadableIds } }) {
      const recordsById = Object.fromEntries(records.map((record) => [record.id, record]));
      state.status = HISTORY_STATUSES.loaded;
      state.recordsById = freeze(recordsById);
      state.unreadableIds = unreadableIds;
    },
    setChangedRecords(state, { payload: changes }) {
      const recordsById = { ...original(state).recordsById };
      const unreadableIds = new Set(state.unreadableIds);
      for (const { id, record } of changes) {
        if (record === null) delete recordsById[id];
        else recordsById[id] = record;
        unreadableIds.delete(id);
      }
      state.recordsById = freeze(recordsById);
      state.unreadableIds = [...unreadableIds];
    },
    /** Adds sessions of the backup that this release cannot read, unless the phone has a readable version. */
    addUnreadableIds(state, { payload: ids }) {
      const newIds = ids.filter((id) => !(id in state.recordsById) && !state.unreadableIds.includes(id));
      state.unreadableIds.push(...newIds);
    },
    setUnreadableCheckpointCount(state, { payload: count }) {
      state.unreadableCheckpointCount = count;
    },
  },
});

export const historyReducer = historySlice.reducer;
export const { setHistoryStatus, setAllRecords, setChangedRecords, addUnreadableIds, setUnreadableCheckpointCount } = historySlice.actions;

export const selectHistoryStatus = (state) => state.history.status;

export const selectUnreadableIds = (state) => state.history.unreadableIds;

export const selectUnreadableCount = ({ history }) => history.unreadableIds.length + history.unreadableCheckpointCount;

/* The next three selectors include the records of every account. Screens use `selectRecord` and `selectVisibleRecords`. */

export const selectRecordsById = (state) => state.history.recordsById;

export const selectStoredRecord = (state, id) => state.history.recordsById[id] ?? null;

export const selectAllRecords = createSelector([selectRecordsById], Object.values);

/** Returns null if there is no record with `id`, or if it is hidden from the current account. */
export const selectRecord = (state, id) => {
  const record = selectStoredRecord(state, id);
  return record && !isOwnedByOtherEmail(record, selectCurrentOwner(state)) ? record : null;
};

const selectUndeletedRecords = createSelector([selectAllRecords], (records) => records.filter((record) => !record.deleted));

export const selectVisibleRecords = createSelector([selectUndeletedRecords, selectCurrentOwner], (records, owner) =>
  records.filter((record) => !isOwnedByOtherEmail(record, owner))
);

export const selectHiddenCount = (state) => selectUndeletedRecords(state).length - selectVisibleRecords(state).length;
