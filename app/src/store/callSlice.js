import { createSlice } from '@reduxjs/toolkit';

export const CALL_SHEETS = { call: 'call', practiceConfirmation: 'practiceConfirmation' };

const callSlice = createSlice({
  name: 'call',
  // `lastPressMs` is a reading of the monotonic clock. `sheet` is null or `{ name, props }`, with a name from CALL_SHEETS.
  initialState: { lastPressMs: null, lastNumber: null, sheet: null },
  reducers: {
    /** Records that the dialler was opened with `number`. The app cannot know whether a call was then placed. */
    recordCallPress(state, { payload: number, meta }) {
      state.lastPressMs = meta.monotonicMs;
      state.lastNumber = number;
    },
    openCallSheet(state, { payload: sheet }) {
      state.sheet = sheet;
    },
    closeCallSheet(state) {
      state.sheet = null;
    },
  },
  selectors: {
    selectLastCallPressMs: (state) => state.lastPressMs,
    selectLastCalledNumber: (state) => state.lastNumber,
    selectCallSheet: (state) => state.sheet,
  },
});

export const callReducer = callSlice.reducer;
export const { recordCallPress, openCallSheet, closeCallSheet } = callSlice.actions;
export const { selectLastCallPressMs, selectLastCalledNumber, selectCallSheet } = callSlice.selectors;
