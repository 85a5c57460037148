import { createSelector, createSlice } from '@reduxjs/toolkit';
import { resolveCountry } from '../domain/countryResolution';
import { findCountry, getPrimaryNumber } from '../domain/emergencyNumbers';
import { hydrateStore } from './lifecycleSlice';
import { selectSettings } from './settingsSlice';

const countrySlice = createSlice({
  name: 'country',
  initialState: { regionCode: null, locatedCountry: null, locationPermission: null },
  reducers: {
    updateDetection(state, { payload: changes }) {
      Object.assign(state, changes);
    },
  },
  extraReducers: (builder) => builder.addCase(hydrateStore, (state, { payload }) => ({ ...state, regionCode: payload.regionCode })),
});

export const countryReducer = countrySlice.reducer;
export const { updateDetection } = countrySlice.actions;

export const selectLocationPermission = (state) => state.country.locationPermission;

const selectCountrySources = createSelector([(state) => state.country, selectSettings], (detection, settings) => ({
  countryOverride: settings.countryOverride,
  locatedCountry: detection.locatedCountry,
  detectedCountry: settings.detectedCountry,
  regionCode: detection.regionCode,
}));

/** Returns the `{ country, source }` that every call button uses. */
export const selectResolvedCountry = createSelector([selectCountrySources], resolveCountry);

/** Returns the `{ country, source }` that would apply without the override. */
export const selectAutomaticCountry = createSelector([selectCountrySources], (sources) =>
  resolveCountry({ ...sources, countryOverride: null })
);

export const selectPrimaryNumber = (state) => getPrimaryNumber(selectResolvedCountry(state).country);

export const selectPrimaryServiceLabel = (state) => (selectResolvedCountry(state).country?.ambulance ? 'Ambulance' : 'Emergency');

/** Returns the located country if an override hides it, otherwise null. */
export const selectConflictingCountry = (state) => {
  const { countryOverride, locatedCountry } = selectCountrySources(state);
  return countryOverride !== null && countryOverride !== locatedCountry ? findCountry(locatedCountry) : null;
};
