/* Reads and writes the two small values that the first screen needs: the settings and the account. */
import { DEFAULT_SETTINGS, FALLBACK_SETTINGS } from '../config/settings';
import { UNKNOWN_USER_ID } from '../config/syncModel';
import { TOASTS } from '../config/toasts';
import { SIGNED_OUT_ACCOUNT } from '../domain/accountSchema';
import { mergeSettings } from '../domain/settingsMerge';
import { awaitWithTimeout } from '../helpers/async';
import { READ_STATUSES } from '../services/storage/versionedStorage';
import { selectIsSignedIn } from './backup/accountSlice';
import {
  hydrateStore,
  markReadTimedOut,
  selectHasReadFailed,
  selectHasReadTimedOut,
  selectIsHydrated,
  setReadFailed,
} from './lifecycleSlice';
import { selectSettingsChanges } from './settingsSlice';
import { showToast } from './toastSlice';

/** The longest time that the first screen waits for storage or fonts. */
export const LAUNCH_TIMEOUT_MS = 1000;

const FALLBACK_ACCOUNT = { ...SIGNED_OUT_ACCOUNT, knownUserIds: [UNKNOWN_USER_ID] };

const TOASTS_BY_READ_STATUS = {
  [READ_STATUSES.unreadable]: TOASTS.settingsUnreadable,
  [READ_STATUSES.newer]: TOASTS.settingsNewerFormat,
};

const getStoredSettings = ({ status, data }) => (status === READ_STATUSES.missing ? DEFAULT_SETTINGS : (data ?? FALLBACK_SETTINGS));

const getStoredAccount = ({ status, data }) => (status === READ_STATUSES.missing ? SIGNED_OUT_ACCOUNT : (data ?? FALLBACK_ACCOUNT));

const applyStoredState =
  (storedSettings, account) =>
  (dispatch, getState, { locale }) => {
    const settings = mergeSettings(storedSettings, selectSettingsChanges(getState()));
    // After a timeout, the disclaimer waits for the next launch, so that it neither delays nor interrupts CPR.
    if (selectHasReadTimedOut(getState())) settings.isDisclaimerAcknowledged = true;
    dispatch(hydrateStore({ settings, account, regionCode: locale.getRegionCode(), timeZone: locale.getTimeZone() }));
  };

const readStoredState =
  () =>
  async (dispatch, getState, { diagnostics, storage, tokenStore }) => {
    const entries = await diagnostics.captureErrors('settings_read_failed', () => storage.readEntries(['settings', 'account']));
    dispatch(setReadFailed(entries === null));
    if (entries === null) return;

    const [settingsEntry, accountEntry] = entries;
    const settings = getStoredSettings(settingsEntry);
    const account = getStoredAccount(accountEntry);
    dispatch(applyStoredState(settings, account));

    const toast = TOASTS_BY_READ_STATUS[settingsEntry.status];
    if (toast) dispatch(showToast(toast));

    // The iOS keychain survives a reinstall, so a token can outlive its account record.
    const isSignedOut = !selectIsSignedIn(getState()) && accountEntry.status !== READ_STATUSES.newer;
    if (isSignedOut) diagnostics.captureErrors('token_store_failed', tokenStore.removeToken);
  };

/** Hydrates the store within LAUNCH_TIMEOUT_MS, with fallback values if it has to. A read that settles later is still applied. */
export const loadStoredState = () => async (dispatch, getState) => {
  if (selectIsHydrated(getState())) return;
  const readPromise = dispatch(readStoredState());
  await awaitWithTimeout(readPromise, LAUNCH_TIMEOUT_MS);
  if (selectIsHydrated(getState())) return;

  if (selectHasReadFailed(getState())) dispatch(showToast(TOASTS.settingsUnreadable));
  else dispatch(markReadTimedOut());
  dispatch(applyStoredState(FALLBACK_SETTINGS, FALLBACK_ACCOUNT));
};

export const retryFailedRead = () => (dispatch, getState) => {
  if (selectHasReadFailed(getState())) dispatch(readStoredState());
};

/** Adds the changes since launch to the stored settings. Rejects if storage fails. */
export const writeSettingsChanges =
  () =>
  async (dispatch, getState, { storage }) => {
    const entry = await storage.readEntry('settings');
    if (entry.status === READ_STATUSES.newer) {
      dispatch(showToast(TOASTS.settingsNewerFormat));
      return;
    }
    const settings = mergeSettings(getStoredSettings(entry), selectSettingsChanges(getState()));
    await storage.writeValue('settings', settings);
  };
