import { screen } from '@testing-library/react-native';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { launchApp, pressButton, pressButtons } from '../support/app';
import { completeSetup, launchSession } from '../support/liveScreen';
import { throwSimulatedError } from '../support/phone';

it.each([
  ['AU', 'Call Ambulance 000', '000'],
  ['IR', 'Call Ambulance 115', '115'],
  ['IR', 'Call Police 110', '110'],
  ['IR', 'Call Fire 125', '125'],
  ['FR', 'Call General 112', '112'],
  [null, 'Call Emergency 112', '112'],
])('in region %s, "%s" on Home dials %s', async (regionCode, buttonName, expectedNumber) => {
  const { device } = await launchApp({ regionCode });

  await pressButton(buttonName);

  expect(device.linking.openDialer).toHaveBeenCalledWith(expectedNumber);
});

it('says where no ambulance number is known', async () => {
  await launchApp({ regionCode: 'AQ' });

  expect(screen.getByText('No ambulance number is known here. 112 is worth trying.')).toBeOnTheScreen();
});

it('dials the ambulance from Setup', async () => {
  const { device } = await launchApp({ regionCode: 'CH' });

  await pressButtons('Start CPR', 'Call emergency now');

  expect(device.linking.openDialer).toHaveBeenCalledWith('144');
});

it('dials the ambulance from Live Session', async () => {
  const { device } = await launchSession({ regionCode: 'CH' });

  await pressButton('Call 144');

  expect(device.linking.openDialer).toHaveBeenCalledWith('144');
});

it('shows the number to dial by hand if the dialler does not open', async () => {
  allowLoggedErrors('dialler_failed');
  const { device } = await launchSession();
  device.linking.openDialer = throwSimulatedError;

  await pressButton('Call 15');

  expect(screen.getByText('The call did not start. Dial 15 by hand.')).toBeOnTheScreen();
});

describe.each([
  ['Setup', () => pressButton('Call emergency now')],
  ['Live Session', () => completeSetup().then(() => pressButton('Call 15'))],
])('a call from %s in practice mode', (_screenName, requestCall) => {
  let device;

  beforeEach(async () => {
    ({ device } = await launchApp());
    await pressButtons('Training', 'Practise now');
    await requestCall();
  });

  it('asks before dialling', () => {
    expect(screen.getByText('Make a real call?')).toBeOnTheScreen();
    expect(device.linking.openDialer).not.toHaveBeenCalled();
  });

  it('dials after confirmation', async () => {
    await pressButton('Call 15');

    expect(device.linking.openDialer).toHaveBeenCalledWith('15');
  });
});
