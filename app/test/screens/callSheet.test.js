import { fireEvent, screen } from '@testing-library/react-native';
import { DARK_COLORS } from '../../src/config/theme';
import { advanceTime, launchApp, pressButton, pressButtons, runAndSettle, selectOption, setForeground } from '../support/app';
import { completeSetup, launchSession, tapPad } from '../support/liveScreen';

const BERN = { latitude: 46.948, longitude: 7.4474 };
const TOKYO = { latitude: 35.6895, longitude: 139.6917 };

const querySheetTitle = () => screen.queryByRole('heading', { name: 'What to say' });

const openFromOptions = () => pressButtons('Options', 'What to say on the call');

describe('the call sheet from Home', () => {
  const openSheet = async (options) => {
    const phone = await launchApp(options);
    await pressButton('What to say on the call');
    return phone;
  };

  it('says what to tell the call handler', async () => {
    await openSheet();

    expect(screen.getByText('“Someone is not breathing. I am doing CPR.”')).toBeOnTheScreen();
  });

  it('names the country', async () => {
    await openSheet({ regionCode: 'IN' });

    expect(screen.getByText('🇮🇳 India, from your phone’s region')).toBeOnTheScreen();
  });

  it.each([
    ['alternate', 'IN', '108'],
    ['general', 'FR', '112'],
  ])('dials the %s number of %s after "No answer?"', async (_kind, regionCode, expectedNumber) => {
    const { device } = await openSheet({ regionCode });

    await pressButton(`No answer? Try ${expectedNumber}`);

    expect(device.linking.openDialer.mock.calls).toEqual([[expectedNumber]]);
  });

  it('has no "No answer?" where there is one number', async () => {
    await openSheet({ regionCode: 'US' });

    expect(screen.queryByText(/No answer/)).not.toBeOnTheScreen();
  });

  it('offers the second number of the country that was called', async () => {
    await openSheet({ regionCode: 'IN', timeZone: 'Europe/Paris' });

    await pressButtons(/^Call 112, India/, 'What to say on the call');

    expect(screen.getByText('No answer? Try 108 (India)')).toBeOnTheScreen();
  });

  it('shows and dials the number of a fix that arrives while it is open', async () => {
    const { device } = await openSheet({ coordinates: TOKYO });
    device.location.coordinates = BERN;
    await setForeground(device, true);

    await pressButton('Call 144, Switzerland, from your location');

    expect(device.linking.openDialer.mock.calls).toEqual([['144']]);
  });

  it('closes when it dials', async () => {
    await openSheet();

    await pressButton(/^Call 15,/);

    expect(querySheetTitle()).not.toBeOnTheScreen();
  });

  it('has no timeout', async () => {
    await openSheet();

    await advanceTime(60000);

    expect(querySheetTitle()).toBeOnTheScreen();
  });
});

describe('the call sheet in a session', () => {
  it('opens on the second press of Call, instead of the dialler', async () => {
    const { device } = await launchSession();

    await pressButtons('Call 15', 'Call 15');

    expect(querySheetTitle()).toBeOnTheScreen();
    expect(device.linking.openDialer).toHaveBeenCalledTimes(1);
  });

  it('does not open on the first press after a call from Setup', async () => {
    const { device } = await launchApp();
    await pressButtons('Start CPR', 'Call emergency now');
    await advanceTime(1000);
    await completeSetup();

    await pressButton('Call 15');

    expect(device.linking.openDialer).toHaveBeenCalledTimes(2);
  });

  it('replaces Options, so that "Back to CPR" shows the guidance', async () => {
    await launchSession();
    await openFromOptions();

    await pressButton('Back to CPR');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('is dark on a phone in light mode', async () => {
    await launchSession();

    await openFromOptions();

    expect(querySheetTitle()).toHaveStyle({ color: DARK_COLORS.text });
  });

  it('closes by itself after 20 s', async () => {
    await launchSession();
    await openFromOptions();

    await advanceTime(20000);

    expect(querySheetTitle()).not.toBeOnTheScreen();
  });
});

describe('the call sheet closes', () => {
  /** Presses the button `name` after `openSheet` has covered it, as a second finger can. */
  const pressCoveredButton = async (name, openSheet) => {
    const button = screen.getByRole('button', { name });
    await openSheet();
    expect(querySheetTitle()).toBeOnTheScreen();
    await runAndSettle(() => fireEvent.press(button));
  };

  it('when its screen is removed', async () => {
    await launchApp({ timeZone: 'Asia/Tokyo' });
    await pressButton('Start CPR');

    await pressCoveredButton('Back', () => pressButton('Call emergency now'));

    expect(querySheetTitle()).not.toBeOnTheScreen();
  });

  it('when another screen covers its screen', async () => {
    await launchApp();

    await pressCoveredButton('Settings', () => pressButton('What to say on the call'));

    expect(querySheetTitle()).not.toBeOnTheScreen();
  });

  it('when the AED Guide reaches "Stand clear"', async () => {
    await launchSession();
    await pressButtons('AED arrived', 'Next', 'Next');

    await pressCoveredButton('Next', openFromOptions);

    expect(querySheetTitle()).not.toBeOnTheScreen();
  });

  it('when a drill ends by itself', async () => {
    await launchApp();
    await pressButtons('Training', 'Practise now');
    await selectOption('Two minutes');
    await completeSetup();
    await tapPad({ tapCount: 5 });
    await advanceTime(110000);
    await openFromOptions();

    await advanceTime(15000);

    expect(querySheetTitle()).not.toBeOnTheScreen();
  });
});
