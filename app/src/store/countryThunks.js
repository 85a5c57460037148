import { selectLocationPermission, updateDetection } from './countrySlice';
import { updateSettings } from './settingsSlice';

const locateCountry = async (location) => {
  const coordinates = await location.getCoordinates();
  if (coordinates === null) return null;
  // An inline require keeps the border data out of the launch path.
  const { findCountryCode } = require('../domain/countryLookup');
  return findCountryCode(coordinates);
};

/** Refreshes the region and the located country. It never prompts for permission. */
export const detectCountry =
  () =>
  async (dispatch, getState, { diagnostics, locale, location }) => {
    const locationPermission = await diagnostics.captureErrors('location_failed', location.getPermission);
    // Until a new fix arrives, the previous one is only the last known location.
    dispatch(updateDetection({ locationPermission, regionCode: locale.getRegionCode(), locatedCountry: null }));

    // A failed check is not a denial, so the cache stays.
    if (locationPermission === null) return;
    if (locationPermission !== 'granted') {
      dispatch(updateSettings({ detectedCountry: null }));
      return;
    }

    const locatedCountry = await diagnostics.captureErrors('location_failed', () => locateCountry(location));
    if (locatedCountry === null || selectLocationPermission(getState()) !== 'granted') return;
    dispatch(updateDetection({ locatedCountry }));
    dispatch(updateSettings({ detectedCountry: locatedCountry }));
  };

export const requestLocationPermission =
  () =>
  async (dispatch, _getState, { diagnostics, location }) => {
    await diagnostics.captureErrors('location_failed', location.requestPermission);
    await dispatch(detectCountry());
  };

/** Shows the permission prompt, or opens the system settings if the system no longer shows it. */
export const enableLocation =
  () =>
  (dispatch, getState, { diagnostics, linking }) =>
    selectLocationPermission(getState()) === 'blocked'
      ? diagnostics.captureErrors('system_settings_failed', linking.openSystemSettings)
      : dispatch(requestLocationPermission());
