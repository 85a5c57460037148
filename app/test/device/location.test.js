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

beforeEach(() => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: BERN, timestamp: START_TIME_MS });
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps the permission %j to %s', async (response, expectedPermission) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await location.getPermission()).toBe(expectedPermission);
});

it('accepts a last known position of at most 2 minutes', async () => {
  await location.getCoordinates();

  expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 120000 });
});

it('rejects a fix that is over 30 minutes old', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: BERN, timestamp: START_TIME_MS - 1800001 });

  expect(await location.getCoordinates()).toBeNull();
});

it('requests a coarse fix without a system dialog', async () => {
  await location.getCoordinates();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: 2, mayShowUserSettingsDialog: false });
});

it.each([
  ['getLastKnownPositionAsync', BERN],
  ['getCurrentPositionAsync', null],
])('resolves although %s hangs', async (methodName, expectedCoordinates) => {
  jest.mocked(Location)[methodName].mockImplementation(waitForever);

  const coordinatesPromise = location.getCoordinates();
  await jest.advanceTimersByTimeAsync(15000);

  expect(await coordinatesPromise).toEqual(expectedCoordinates);
});
