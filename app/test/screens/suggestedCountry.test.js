import { screen } from '@testing-library/react-native';
import { launchApp, pressButton, pressButtons, relaunchApp, setForeground } from '../support/app';
import { launchSession } from '../support/liveScreen';

const US_PHONE_IN_TOKYO = { regionCode: 'US', timeZone: 'Asia/Tokyo' };
const US_PHONE_AT_HOME = { regionCode: 'US', timeZone: 'America/Chicago' };
const BERN = { latitude: 46.948, longitude: 7.4474 };

const launchSetup = async (options) => {
  const phone = await launchApp(options);
  await pressButton('Start CPR');
  return phone;
};

const launchDisclaimer = (options) => launchApp({ storageEntries: [], ...options });

const expectCallButtons = (firstName, secondName) => {
  const [firstButton, secondButton] = screen.getAllByRole('button', { name: /^Call / });
  expect(firstButton).toHaveAccessibleName(firstName);
  expect(secondButton).toHaveAccessibleName(secondName);
};

describe.each([
  ['Disclaimer', launchDisclaimer],
  ['Home', launchApp],
  ['Setup', launchSetup],
])('%s, on a US phone in Tokyo,', (_screenName, launchScreen) => {
  it('suggests Japan with the reason', async () => {
    await launchScreen(US_PHONE_IN_TOKYO);

    expect(screen.getByText('In Japan? Your phone is on Japan’s time.')).toBeOnTheScreen();
  });

  it('dials 119 with one tap', async () => {
    const { device } = await launchScreen(US_PHONE_IN_TOKYO);

    await pressButton('Call 119');

    expect(device.linking.openDialer.mock.calls).toEqual([['119']]);
  });
});

describe('every other call button, on a US phone in Tokyo,', () => {
  it.each([
    ['Emergency right now? Call 119 or 911', launchDisclaimer],
    ['Call Ambulance 911', launchApp],
    ['Call emergency now', launchSetup],
    ['Call 119 or 911', launchSession],
  ])('offers 119 and then 911: "%s"', async (buttonName, launchScreen) => {
    await launchScreen(US_PHONE_IN_TOKYO);

    await pressButton(buttonName);

    expectCallButtons('Call 119, Japan, from your time zone', 'Call 911, United States, from your phone’s region');
  });

  it('offers the numbers of its own service', async () => {
    await launchApp(US_PHONE_IN_TOKYO);

    await pressButton('Call Police 911');

    expectCallButtons('Call 110, Japan, from your time zone', 'Call 911, United States, from your phone’s region');
  });

  it.each(['119', '911'])('dials only the chosen number, %s', async (number) => {
    const { device } = await launchApp(US_PHONE_IN_TOKYO);

    await pressButtons('Call Ambulance 911', new RegExp(`^Call ${number},`));

    expect(device.linking.openDialer.mock.calls).toEqual([[number]]);
  });
});

describe('Home suggests', () => {
  it.each(['countryOverride', 'detectedCountry'])('the home country if the setting %s still holds Japan', async (settingName) => {
    await launchApp({ ...US_PHONE_AT_HOME, settings: { [settingName]: 'JP' } });

    expect(screen.getByText('In the United States?')).toBeOnTheScreen();
  });

  it('the located country if an override hides it', async () => {
    await launchApp({ coordinates: BERN, settings: { countryOverride: 'AU' } });

    expect(screen.getByText('In Switzerland? Your location says so.')).toBeOnTheScreen();
  });

  it('the country of the time zone if the country is unknown', async () => {
    await launchApp({ regionCode: '419', timeZone: 'America/Sao_Paulo' });

    expect(screen.getByRole('button', { name: 'Call 192' })).toBeOnTheScreen();
  });

  it('the country of a time zone that changed in the background', async () => {
    const { device } = await launchApp(US_PHONE_AT_HOME);
    device.locale.getTimeZone = () => 'Asia/Bangkok';

    await setForeground(device, true);

    expect(screen.getByText('In Thailand?')).toBeOnTheScreen();
  });

  it('nothing at home', async () => {
    await launchApp(US_PHONE_AT_HOME);

    expect(screen.queryByText(/^In .*\?/)).not.toBeOnTheScreen();
  });
});

describe('an answer to the suggestion', () => {
  it.each([
    ['Use Japan', '119'],
    ['Dismiss Japan', '911'],
  ])('"%s" makes %s one tap, also after a relaunch', async (buttonName, expectedNumber) => {
    const phone = await launchApp(US_PHONE_IN_TOKYO);
    await pressButton(buttonName);
    const { device } = await relaunchApp(phone, US_PHONE_IN_TOKYO);

    await pressButton(`Call Ambulance ${expectedNumber}`);

    expect(device.linking.openDialer.mock.calls).toEqual([[expectedNumber]]);
  });

  it('returns to automatic detection if that gives the accepted country', async () => {
    await launchApp({ coordinates: BERN, settings: { countryOverride: 'AU' } });

    await pressButton('Use Switzerland');

    expect(screen.getByText('From your location')).toBeOnTheScreen();
  });

  it('is not asked for on Setup', async () => {
    await launchSetup(US_PHONE_IN_TOKYO);

    expect(screen.queryByRole('button', { name: /^(Use|Dismiss) Japan/ })).not.toBeOnTheScreen();
  });
});
