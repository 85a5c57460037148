import { createSelector, createSlice } from '@reduxjs/toolkit';
import { LOCATION_PERMISSIONS, LOCATION_STATUSES } from '../config/countryModel';
import { getCallOptions, resolveCountry, suggestCountry } from '../domain/countryResolution';
import { hydrateStore } from './lifecycleSlice';
import { selectSettings } from './settingsSlice';

const countrySlice = createSlice({
  name: 'country',
  // `fix` is `{ countryCode, receivedAtMs }` while it is fresh. `pendingRequestId` identifies the latest unanswered position request.
  initialState: { regionCode: null, timeZone: null, locationPermission: null, fix: null, pendingRequestId: null },
  reducers: {
    updateDetection(state, { payload: changes }) {
      Object.assign(state, changes);
    },
    endPositionRequest(state, { payload: requestId }) {
      if (state.pendingRequestId === requestId) state.pendingRequestId = null;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(hydrateStore, (state, { payload }) => ({ ...state, regionCode: payload.regionCode, timeZone: payload.timeZone })),
});

export const countryReducer = countrySlice.reducer;
export const { updateDetection, endPositionRequest } = countrySlice.actions;

export const selectLocationPermission = (state) => state.country.locationPermission;
export const selectFix = (state) => state.country.fix;

export const selectLocationStatus = ({ country: { locationPermission, fix, pendingRequestId } }) => {
  if (locationPermission === LOCATION_PERMISSIONS.blocked) return LOCATION_STATUSES.blocked;
  if (locationPermission !== LOCATION_PERMISSIONS.granted) return LOCATION_STATUSES.needsPermission;
  if (fix !== null) return LOCATION_STATUSES.located;
  return pendingRequestId === null ? LOCATION_STATUSES.failed : LOCATION_STATUSES.pending;
};

const selectCountrySources = createSelector([(state) => state.country, selectSettings], (detection, settings) => ({
  countryOverride: settings.countryOverride,
  locatedCountry: detection.fix?.countryCode ?? null,
  detectedCountry: settings.detectedCountry,
  regionCode: detection.regionCode,
  timeZone: detection.timeZone,
  dismissedSuggestions: settings.dismissedSuggestions,
}));

/** Returns the `{ country, source }` whose numbers Home shows. */
export const selectResolvedCountry = createSelector([selectCountrySources], resolveCountry);

/** Returns the `{ country, source }` that would apply without the override. */
export const selectAutomaticCountry = createSelector([selectCountrySources], (sources) =>
  resolveCountry({ ...sources, countryOverride: null })
);

/** Returns the suggested `{ country, source }`, or null. */
export const selectSuggestion = createSelector([selectResolvedCountry, selectCountrySources], ({ country }, sources) =>
  suggestCountry(country, sources)
);

/** Takes `(state, service)`. */
export const selectCallOptions = createSelector([selectResolvedCountry, selectSuggestion, (_state, service) => service], getCallOptions);
