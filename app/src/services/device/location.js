import * as Location from 'expo-location';
import { LOCATION_PERMISSIONS } from '../../config/countryModel';
import { awaitWithTimeout } from '../../helpers/async';

const LAST_KNOWN_MAX_AGE_MS = 120000;
const LAST_KNOWN_TIMEOUT_MS = 2000;

// The system can answer a request from its cache. The limit is wide, because the phone's clock can differ from the fix's.
const MAX_POSITION_AGE_MS = 1800000;

const parsePermission = ({ granted, canAskAgain }) => {
  if (granted) return LOCATION_PERMISSIONS.granted;
  return canAskAgain ? LOCATION_PERMISSIONS.requestable : LOCATION_PERMISSIONS.blocked;
};

const getRecentPosition = () =>
  awaitWithTimeout(Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS }), LAST_KNOWN_TIMEOUT_MS);

const requestPosition = () => Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low, mayShowUserSettingsDialog: false });

export const location = {
  getPermission: async () => parsePermission(await Location.getForegroundPermissionsAsync()),

  requestPermission: async () => parsePermission(await Location.requestForegroundPermissionsAsync()),

  /** Resolves with the current `{ latitude, longitude }`, or with null if the position is outdated. It has no timeout, and may never settle. */
  async getCoordinates() {
    const position = (await getRecentPosition()) ?? (await requestPosition());
    return Date.now() - position.timestamp <= MAX_POSITION_AGE_MS ? position.coords : null;
  },
};
