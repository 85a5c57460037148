import { createSlice } from '@reduxjs/toolkit';

const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    // The copy restarts the timer of a toast that is shown again.
    showToast: (_state, { payload: toast }) => ({ ...toast }),
    hideToast: () => null,
  },
});

export const toastReducer = toastSlice.reducer;
export const { showToast, hideToast } = toastSlice.actions;
export const selectToast = (state) => state.toast;
