import { createReducer, createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../config/settings';
import { hydrateStore } from './lifecycleSlice';

const assignChanges = (state, { payload: changes }) => {
  Object.assign(state, changes);
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: { updateSettings: assignChanges },
  extraReducers: (builder) => builder.addCase(hydrateStore, (_state, { payload }) => payload.settings),
});

export const settingsReducer = settingsSlice.reducer;
export const { updateSettings } = settingsSlice.actions;
export const selectSettings = (state) => state.settings;

/** The fields that were set since launch. Only these are written, so a fallback value never replaces a stored one. */
export const settingsChangesReducer = createReducer({}, (builder) => builder.addCase(updateSettings, assignChanges));
export const selectSettingsChanges = (state) => state.settingsChanges;
