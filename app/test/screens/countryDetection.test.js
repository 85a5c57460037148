import { screen } from '@testing-library/react-native';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { advanceTime, launchApp, renderApp, setForeground } from '../support/app';
import { startSession } from '../support/liveScreen';
import { createPhone, throwSimulatedError, waitForever } from '../support/phone';

const STUTTGART = { latitude: 48.7758, longitude: 9.1829 };
const BERN = { latitude: 46.948, longitude: 7.4474 };

const expectCountry = (name, sourceText, ambulanceNumber) => {
  expect(screen.getByText(name)).toBeOnTheScreen();
  expect(screen.getByText(sourceText)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: `Call Ambulance ${ambulanceNumber}` })).toBeOnTheScreen();
};

const launchWithCachedGermany = (getCoordinates) => {
  const phone = createPhone({ settings: { detectedCountry: 'DE' } });
  Object.assign(phone.device.location, { permission: 'granted', getCoordinates });
  return renderApp(phone);
};

describe('the source of the country', () => {
  it('is the override before the location', async () => {
    await launchApp({ coordinates: BERN, settings: { countryOverride: 'AU' } });

    expectCountry('Australia', 'Set by you', '000');
  });

  it('is the location before the region', async () => {
    await launchApp({ regionCode: 'CH', coordinates: STUTTGART });

    expectCountry('Germany', 'From your location', '112');
  });

  it.each([
    ['never arrives', waitForever],
    ['fails', throwSimulatedError],
  ])('is the cache if the fix %s', async (_description, getCoordinates) => {
    allowLoggedErrors('location_failed');
    await launchWithCachedGermany(getCoordinates);

    await advanceTime(60000);

    expectCountry('Germany', 'Last known location', '112');
  });

  it('is the cache if the permission check fails', async () => {
    allowLoggedErrors('location_failed');
    const phone = createPhone({ settings: { detectedCountry: 'DE' } });
    phone.device.location.getPermission = throwSimulatedError;

    await renderApp(phone);

    expectCountry('Germany', 'Last known location', '112');
  });

  it.each([null, '419', 'ZZ'])('is unknown for the region %s', async (regionCode) => {
    await launchApp({ regionCode });

    expect(screen.getByText('Country unknown – set in Settings')).toBeOnTheScreen();
  });

  it('is detected again on return to the foreground', async () => {
    const { device } = await launchApp({ coordinates: STUTTGART });
    device.location.coordinates = BERN;

    await setForeground(device, true);

    expectCountry('Switzerland', 'From your location', '144');
  });
});

describe('a fix in Bern that is 45 s late', () => {
  beforeEach(() => launchWithCachedGermany(() => new Promise((resolve) => setTimeout(resolve, 45000, BERN))));

  it('does not delay the session', async () => {
    await startSession();

    expect(screen.getByRole('button', { name: 'Call 112' })).toBeOnTheScreen();
  });

  it('updates Home', async () => {
    await advanceTime(45000);

    expectCountry('Switzerland', 'From your location', '144');
  });

  it('updates the call button of a running session', async () => {
    await startSession();

    await advanceTime(45000);

    expect(screen.getByRole('button', { name: 'Call 144' })).toBeOnTheScreen();
  });
});

describe('on return to the foreground without a new fix', () => {
  it.each([
    [10, 'From your location'],
    [31, 'Last known location'],
  ])('a fix that is %i minutes old reads "%s"', async (ageMinutes, expectedText) => {
    const { device } = await launchApp({ coordinates: BERN });
    device.location.getCoordinates = waitForever;
    jest.setSystemTime(Date.now() + ageMinutes * 60000);

    await setForeground(device, true);

    expectCountry('Switzerland', expectedText, '144');
  });
});

it('stores the country code and no coordinates', async () => {
  const { device } = await launchApp({ coordinates: STUTTGART });

  const storedText = [...device.keyValueStorage.entries.values()].join();
  expect(storedText).toContain('"detectedCountry":"DE"');
  expect(storedText).not.toMatch(/48\.7|9\.18/);
});
