import * as Location from 'expo-location';
import { awaitWithTimeout } from '../../helpers/async';

const LAST_KNOWN_MAX_AGE_MS = 120000;
const LAST_KNOWN_TIMEOUT_MS = 2000;
const FIX_TIMEOUT_MS = 15000;

// The system can answer a request from its cache. The limit is wide, because the phone's clock can differ from the fix's.
const MAX_POSITION_AGE_MS = 1800000;

/** Returns 'granted', 'denied' (the app may ask) or 'blocked' (only the system settings can grant it). */
const parsePermission = ({ granted, canAskAgain }) => {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
};

const getRecentPosition = () =>
  awaitWithTimeout(Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS }), LAST_KNOWN_TIMEOUT_MS);

const requestPosition = () =>
  awaitWithTimeout(Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low, mayShowUserSettingsDialog: false }), FIX_TIMEOUT_MS);

export const location = {
  getPermission: async () => parsePermission(await Location.getForegroundPermissionsAsync()),

  requestPermission: () => Location.requestForegroundPermissionsAsync(),

  /** Resolves with the current `{ latitude, longitude }`, or with null if there is no recent position. */
  async getCoordinates() {
    const position = (await getRecentPosition()) ?? (await requestPosition());
    return position && Date.now() - position.timestamp <= MAX_POSITION_AGE_MS ? position.coords : null;
  },
};
