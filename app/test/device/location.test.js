import * as Location from 'expo-location';
import { location } from '../../src/services/device/location';
import { START_TIME_MS } from '../support/clock';
import { waitForever } from '../support/phone';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const BERN = { latitude: 46.9, longitude: 7.4 };
const TOKYO = { latitude: 35.7, longitude: 139.7 };

/** Like the system, the fake returns the position only if it is within the requested `maxAge`. */
const setLastKnownPosition = (coords, ageMs) =>
  Location.getLastKnownPositionAsync.mockImplementation(async ({ maxAge = Infinity } = {}) =>
    ageMs <= maxAge ? { coords, timestamp: START_TIME_MS - ageMs } : null
  );

beforeEach(() => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: BERN, timestamp: START_TIME_MS });
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps the permission %j to %s', async (response, expectedPermission) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await location.getPermission()).toBe(expectedPermission);
});

it('accepts a last known position that is 2 minutes old', async () => {
  setLastKnownPosition(TOKYO, 120000);

  expect(await location.getCoordinates()).toEqual(TOKYO);
});

it('replaces an older last known position with a new fix', async () => {
  setLastKnownPosition(TOKYO, 120001);

  expect(await location.getCoordinates()).toEqual(BERN);
});

it('rejects a fix that is over 30 minutes old', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: BERN, timestamp: START_TIME_MS - 1800001 });

  expect(await location.getCoordinates()).toBeNull();
});

it('requests a coarse fix without a system dialog', async () => {
  await location.getCoordinates();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: 2, mayShowUserSettingsDialog: false });
});

it('requests a fix if the last known position hangs', async () => {
  Location.getLastKnownPositionAsync.mockImplementation(waitForever);

  const coordinatesPromise = location.getCoordinates();
  await jest.advanceTimersByTimeAsync(2000);

  expect(await coordinatesPromise).toEqual(BERN);
});

it.each([18000, 300000])('accepts a fix that takes %i ms', async (delayMs) => {
  const position = { coords: TOKYO, timestamp: START_TIME_MS + delayMs };
  Location.getCurrentPositionAsync.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, delayMs, position)));

  const coordinatesPromise = location.getCoordinates();
  await jest.advanceTimersByTimeAsync(delayMs);

  expect(await coordinatesPromise).toEqual(TOKYO);
});
