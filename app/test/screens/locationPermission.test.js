import { screen } from '@testing-library/react-native';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { advanceTime, launchApp, pressButton, pressButtons, relaunchApp, renderApp, setForeground } from '../support/app';
import { startSession } from '../support/liveScreen';
import { createPhone, throwSimulatedError, waitForever } from '../support/phone';

const TOKYO = { latitude: 35.6895, longitude: 139.6917 };

const launchWithLocation = (locationOverrides, phoneOptions) => {
  const phone = createPhone(phoneOptions);
  Object.assign(phone.device.location, locationOverrides);
  return renderApp(phone);
};

describe('the location permission', () => {
  it('is not requested before the disclaimer is acknowledged', async () => {
    const { device } = await launchApp({ storageEntries: [] });

    expect(device.location.requestPermission).not.toHaveBeenCalled();
  });

  it('is requested once, from the first launch through a session', async () => {
    const { device } = await launchApp({ storageEntries: [] });

    await pressButton('I understand');
    await startSession();
    await setForeground(device, true);

    expect(device.location.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('a blocked permission', () => {
  it('is offered through the system settings', async () => {
    const { device } = await launchWithLocation({ permission: 'blocked' });

    await pressButtons('Settings', 'Use my location');

    expect(device.linking.openSystemSettings).toHaveBeenCalled();
  });

  it('replaces the cached country with the region', async () => {
    await launchWithLocation({ permission: 'blocked' }, { settings: { detectedCountry: 'DE' } });

    expect(screen.getByText('From your phone’s region')).toBeOnTheScreen();
  });
});

describe('a relaunch after "Allow once" in Tokyo', () => {
  let device;

  beforeEach(async () => {
    const phone = await launchApp({ regionCode: 'US', coordinates: TOKYO });
    ({ device } = await relaunchApp(phone, { regionCode: 'US' }));
  });

  it('keeps Japan as the last known location', () => {
    expect(screen.getByRole('button', { name: 'Japan' })).toHaveTextContent(/Last known location/);
  });

  it.each(['Settings', 'Change'])('asks again from the screen behind "%s"', async (buttonName) => {
    await pressButtons(buttonName, 'Use my location');

    expect(device.location.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('erases Japan if the user then refuses', async () => {
    await pressButtons('Settings', 'Use my location');

    expect(screen.getByText('Automatic (United States)')).toBeOnTheScreen();
  });
});

describe.each(['Settings', 'Change'])('with permission but no fix, the screen behind "%s"', (buttonName) => {
  const openScreen = async (getCoordinates) => {
    allowLoggedErrors('location_failed');
    const phone = await launchWithLocation({ permission: 'granted', getCoordinates });
    await pressButton(buttonName);
    return phone;
  };

  it('reports a failure', async () => {
    await openScreen(throwSimulatedError);

    expect(screen.getByText('Location not found')).toBeOnTheScreen();
  });

  it('reports a pending request', async () => {
    await openScreen(waitForever);

    expect(screen.getByText('Finding your location')).toBeOnTheScreen();
  });

  it('reports a request that hangs for 30 s as a failure', async () => {
    await openScreen(waitForever);

    await advanceTime(30000);

    expect(screen.getByText('Location not found')).toBeOnTheScreen();
  });

  it('finds the country on a retry', async () => {
    const { device } = await openScreen(throwSimulatedError);
    device.location.getCoordinates = async () => TOKYO;

    await pressButton('Try again');

    expect(screen.getByText(/Japan/)).toBeOnTheScreen();
    expect(screen.queryByText('Location not found')).not.toBeOnTheScreen();
  });
});
