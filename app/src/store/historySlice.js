import { createSelector, createSlice, freeze } from '@reduxjs/toolkit';

/** A mirror of the session repository's records, tombstones included. `status` is 'idle', 'loading', 'loaded' or 'failed'. */
const historySlice = createSlice({
  name: 'history',
  initialState: { status: 'idle', recordsById: {}, unreadableCount: 0 },
  reducers: {
    setHistoryStatus(state, { payload: status }) {
      state.status = status;
    },
    setAllRecords: (_state, { payload: { records, unreadableCount } }) => ({
      status: 'loaded',
      // A shallow freeze stops Immer from traversing every record.
      recordsById: freeze(Object.fromEntries(records.map((record) => [record.id, record]))),
      unreadableCount,
    }),
    setRecord(state, { payload: record }) {
      state.recordsById[record.id] = record;
    },
    removeRecord(state, { payload: id }) {
      delete state.recordsById[id];
    },
  },
});

export const historyReducer = historySlice.reducer;
export const { setHistoryStatus, setAllRecords, setRecord, removeRecord } = historySlice.actions;

export const selectHistoryStatus = (state) => state.history.status;

export const selectUnreadableCount = (state) => state.history.unreadableCount;

export const selectRecord = (state, id) => state.history.recordsById[id] ?? null;

export const selectAllRecords = createSelector([(state) => state.history.recordsById], Object.values);

export const selectVisibleRecords = createSelector([selectAllRecords], (records) => records.filter((record) => !record.deleted));
