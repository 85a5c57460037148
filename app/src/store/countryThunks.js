import { nanoid } from '@reduxjs/toolkit';
import { LOCATION_PERMISSIONS } from '../config/countryModel';
import { createCountryPair } from '../domain/countryResolution';
import {
  endPositionRequest,
  selectAutomaticCountry,
  selectFix,
  selectLocationPermission,
  selectResolvedCountry,
  updateDetection,
} from './countrySlice';
import { selectSettings, updateSettings } from './settingsSlice';

// A fix outlasts an emergency call, so that the numbers do not change on return from the dialler.
const FIX_LIFETIME_MS = 1800000;

// After this time a request is shown as failed, so that the user can retry. Its result is still used.
const PENDING_STATUS_TIMEOUT_MS = 30000;

const locateCountry = async (location) => {
  const coordinates = await location.getCoordinates();
  if (coordinates === null) return null;
  // An inline require keeps the border data out of the launch path.
  const { findCountryCode } = require('../domain/countryLookup');
  return findCountryCode(coordinates);
};

const clearLocatedCountry = () => (dispatch) => {
  dispatch(updateDetection({ fix: null }));
  dispatch(updateSettings({ detectedCountry: null }));
};

const requestFix =
  () =>
  async (dispatch, getState, { diagnostics, location }) => {
    const requestId = nanoid();
    dispatch(updateDetection({ pendingRequestId: requestId }));
    const timer = setTimeout(() => dispatch(endPositionRequest(requestId)), PENDING_STATUS_TIMEOUT_MS);
    const countryCode = await diagnostics.captureErrors('location_failed', () => locateCountry(location));
    clearTimeout(timer);

    const isStillPermitted = selectLocationPermission(getState()) === LOCATION_PERMISSIONS.granted;
    if (countryCode !== null && isStillPermitted) {
      dispatch(updateDetection({ fix: { countryCode, receivedAtMs: Date.now() } }));
      dispatch(updateSettings({ detectedCountry: countryCode }));
    }
    dispatch(endPositionRequest(requestId));
  };

/** Refreshes the region, the time zone and the located country. It never prompts for permission. */
export const detectCountry =
  () =>
  async (dispatch, getState, { diagnostics, locale, location }) => {
    const fix = selectFix(getState());
    const isFixFresh = fix !== null && Date.now() - fix.receivedAtMs <= FIX_LIFETIME_MS;
    dispatch(updateDetection({ regionCode: locale.getRegionCode(), timeZone: locale.getTimeZone(), fix: isFixFresh ? fix : null }));

    const locationPermission = await diagnostics.captureErrors('location_failed', location.getPermission);
    dispatch(updateDetection({ locationPermission }));

    // A failed check and an expired one-time permission are not refusals, so both keep the cache.
    if (locationPermission === LOCATION_PERMISSIONS.blocked) dispatch(clearLocatedCountry());
    if (locationPermission === LOCATION_PERMISSIONS.granted) await dispatch(requestFix());
  };

export const requestLocationPermission =
  () =>
  async (dispatch, _getState, { diagnostics, location }) => {
    const permission = await diagnostics.captureErrors('location_failed', location.requestPermission);
    const isRefused = permission !== null && permission !== LOCATION_PERMISSIONS.granted;
    if (isRefused) dispatch(clearLocatedCountry());
    await dispatch(detectCountry());
  };

/** Takes the next step towards a fix: a new position request, the permission prompt, or the system settings. */
export const retryLocation =
  () =>
  (dispatch, getState, { diagnostics, linking }) => {
    const permission = selectLocationPermission(getState());
    if (permission === LOCATION_PERMISSIONS.granted) return dispatch(detectCountry());
    if (permission === LOCATION_PERMISSIONS.blocked) return diagnostics.captureErrors('system_settings_failed', linking.openSystemSettings);
    return dispatch(requestLocationPermission());
  };

/** Makes the row `country` the resolved country. It sets an override only if detection alone would give another country. */
export const acceptSuggestion = (country) => (dispatch, getState) => {
  const isDetected = selectAutomaticCountry(getState()).country === country;
  dispatch(updateSettings({ countryOverride: isDetected ? null : country.countryCode }));
};

/** Stops suggesting the row `country` in place of the currently resolved country. */
export const dismissSuggestion = (country) => (dispatch, getState) => {
  const { dismissedSuggestions } = selectSettings(getState());
  const { country: resolvedCountry } = selectResolvedCountry(getState());
  const pair = createCountryPair(resolvedCountry, country);
  dispatch(updateSettings({ dismissedSuggestions: [...dismissedSuggestions, pair] }));
};
