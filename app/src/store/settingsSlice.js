import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../config/settings';
import { hydrateStore } from './lifecycleSlice';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings(state, { payload: changes }) {
      Object.assign(state, changes);
    },
  },
  extraReducers: (builder) => builder.addCase(hydrateStore, (state, { payload }) => ({ ...state, ...payload.settings })),
});

export const settingsReducer = settingsSlice.reducer;
export const { updateSettings } = settingsSlice.actions;
export const selectSettings = (state) => state.settings;
