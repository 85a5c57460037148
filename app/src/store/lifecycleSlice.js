import { createSlice } from '@reduxjs/toolkit';

const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState: { isHydrated: false, hasReadFailed: false, isLaunchComplete: false, isForeground: true },
  reducers: {
    /** The payload is `{ settings, account, hasReadFailed, regionCode }`. Each slice takes its own part. */
    hydrateStore(state, { payload }) {
      state.hasReadFailed = payload.hasReadFailed;
      state.isHydrated = true;
    },
    completeLaunch(state) {
      state.isLaunchComplete = true;
    },
    setForeground(state, { payload: isForeground }) {
      state.isForeground = isForeground;
    },
  },
  selectors: {
    selectHasReadFailed: (state) => state.hasReadFailed,
    selectIsHydrated: (state) => state.isHydrated,
    selectIsLaunchComplete: (state) => state.isLaunchComplete,
    selectIsForeground: (state) => state.isForeground,
  },
});

export const lifecycleReducer = lifecycleSlice.reducer;
export const { hydrateStore, completeLaunch, setForeground } = lifecycleSlice.actions;
export const { selectHasReadFailed, selectIsHydrated, selectIsLaunchComplete, selectIsForeground } = lifecycleSlice.selectors;
