import { createSlice } from '@reduxjs/toolkit';

const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    showToast: (_state, { payload: message }) => ({ message }),
    hideToast: () => null,
  },
});

export const toastReducer = toastSlice.reducer;
export const { showToast, hideToast } = toastSlice.actions;
export const selectToast = (state) => state.toast;
