import { createSlice } from '@reduxjs/toolkit';

export const CALL_SHEETS = { practiceConfirmation: 'practiceConfirmation' };

const callSlice = createSlice({
  name: 'call',
  // `lastPressMs` is a reading of the monotonic clock, and `sheetName` is a value of CALL_SHEETS or null.
  initialState: { lastPressMs: null, sheetName: null },
  reducers: {
    recordCallPress(state, { meta }) {
      state.lastPressMs = meta.monotonicMs;
    },
    openCallSheet(state, { payload: sheetName }) {
      state.sheetName = sheetName;
    },
    closeCallSheet(state) {
      state.sheetName = null;
    },
  },
  selectors: {
    selectLastCallPressMs: (state) => state.lastPressMs,
    selectCallSheetName: (state) => state.sheetName,
  },
});

export const callReducer = callSlice.reducer;
export const { recordCallPress, openCallSheet, closeCallSheet } = callSlice.actions;
export const { selectLastCallPressMs, selectCallSheetName } = callSlice.selectors;
