import { screen } from '@testing-library/react-native';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { advanceTime, launchApp, pressButton, pressButtons } from '../support/app';
import { completeSetup, launchSession } from '../support/liveScreen';
import { throwSimulatedError } from '../support/phone';

const CALL_STEP_OFFSET_MS = 5000;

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

  expect(screen.getByText('No ambulance number is known. Try 112.')).toBeOnTheScreen();
});

it('says that the number of Bolivia is unconfirmed', async () => {
  await launchApp({ regionCode: 'BO' });

  expect(screen.getByText(/unconfirmed/)).toBeOnTheScreen();
});

it('does not call the number of France unconfirmed', async () => {
  await launchApp({ regionCode: 'FR' });

  expect(screen.queryByText(/unconfirmed/)).not.toBeOnTheScreen();
});

it.each([
  ['FR', ['Start CPR'], 'France 15 · speaker on, then come back'],
  [null, ['Start CPR'], 'Country unknown, 112 · speaker on, then come back'],
  ['FR', ['Training', 'Practise now'], 'A real emergency? France 15'],
])('in region %s, the Setup behind %j names the country: "%s"', async (regionCode, buttonNames, expectedText) => {
  await launchApp({ regionCode });

  await pressButtons(...buttonNames);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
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
  allowLoggedErrors('dialer_failed');
  const { device } = await launchSession();
  device.linking.openDialer = throwSimulatedError;

  await pressButton('Call 15');

  expect(screen.getByText('The call did not start. Dial 15 by hand.')).toBeOnTheScreen();
});

describe('the call step of a session is kept', () => {
  const expectCallStep = async () => {
    await completeSetup();
    await advanceTime(CALL_STEP_OFFSET_MS);
    expect(screen.getByText('Call on speaker')).toBeOnTheScreen();
  };

  it('if the dialler did not open', async () => {
    allowLoggedErrors('dialer_failed');
    const { device } = await launchApp();
    device.linking.openDialer = throwSimulatedError;

    await pressButtons('Start CPR', 'Call emergency now');

    await expectCallStep();
  });

  it('if only the call sheet opened', async () => {
    await launchApp({ timeZone: 'Asia/Tokyo' });

    await pressButtons('Start CPR', 'Call emergency now', 'Close');

    await expectCallStep();
  });
});

describe.each([
  ['Setup', 'UTC', ['Call emergency now'], '15'],
  ['the notice on Setup', 'Asia/Tokyo', ['Call 119'], '119'],
  ['the call sheet of Setup', 'Asia/Tokyo', ['Call emergency now', /^Call 15,/], '15'],
  ['Live Session', 'UTC', ['Continue', 'Call 15'], '15'],
  ['the call sheet of Live Session', 'Asia/Tokyo', ['Continue', 'Call 119 or 15', /^Call 119,/], '119'],
  ['Options', 'UTC', ['Continue', 'Options', 'What to say on the call', /^Call 15,/], '15'],
  ['"No answer?"', 'UTC', ['Continue', 'Options', 'What to say on the call', 'No answer? Try 112'], '112'],
])('a call from %s in a practice', (_origin, timeZone, buttonNames, expectedNumber) => {
  let device;

  beforeEach(async () => {
    ({ device } = await launchApp({ timeZone }));
    await pressButtons('Training', 'Practise now', ...buttonNames);
  });

  it('asks before dialling', () => {
    expect(screen.getByText('Make a real call?')).toBeOnTheScreen();
    expect(device.linking.openDialer).not.toHaveBeenCalled();
  });

  it(`dials ${expectedNumber} after confirmation`, async () => {
    await pressButton(`Call ${expectedNumber}`);

    expect(device.linking.openDialer.mock.calls).toEqual([[expectedNumber]]);
  });
});
