import { createSlice } from '@reduxjs/toolkit';

const lifecycleSlice = createSlice({
  name: 'lifecycle',
  // The two read flags describe the read of the settings and the account at launch.
  initialState: { isHydrated: false, hasReadFailed: false, hasReadTimedOut: false, isLaunchComplete: false, isForeground: true },
  reducers: {
    /** The payload is `{ settings, account, regionCode, timeZone }`, and each slice takes its own part. A late or repeated read dispatches it again. */
    hydrateStore(state) {
      state.isHydrated = true;
    },
    setReadFailed(state, { payload: hasReadFailed }) {
      state.hasReadFailed = hasReadFailed;
    },
    markReadTimedOut(state) {
      state.hasReadTimedOut = true;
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
    selectHasReadTimedOut: (state) => state.hasReadTimedOut,
    selectIsHydrated: (state) => state.isHydrated,
    selectIsLaunchComplete: (state) => state.isLaunchComplete,
    selectIsForeground: (state) => state.isForeground,
  },
});

export const lifecycleReducer = lifecycleSlice.reducer;
export const { hydrateStore, setReadFailed, markReadTimedOut, completeLaunch, setForeground } = lifecycleSlice.actions;
export const { selectHasReadFailed, selectHasReadTimedOut, selectIsHydrated, selectIsLaunchComplete, selectIsForeground } =
  lifecycleSlice.selectors;
