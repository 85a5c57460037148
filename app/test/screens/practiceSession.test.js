import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp, pressButton, relaunchApp, selectOption, selectTab, toggleSwitch } from '../support/app';
import { tapPad } from '../support/liveScreen';
import { isBeatAudible } from '../support/phone';

const openPracticeSetup = async (ageGroup = 'Adult') => {
  const phone = await launchApp();
  await pressButton('Training');
  await selectTab(ageGroup);
  await pressButton('Practise now');
  return phone;
};

const startPractice = async (optionName = 'Free practice') => {
  const phone = await openPracticeSetup();
  await selectOption(optionName);
  await pressButton('Continue');
  return phone;
};

describe('the setup', () => {
  it('keeps the age group of the lesson', async () => {
    await openPracticeSetup('Child');

    expect(screen.getByRole('radio', { name: 'Child' })).toBeChecked();
  });

  it('offers no cushion for an infant', async () => {
    await openPracticeSetup('Infant');

    expect(screen.queryByRole('radio', { name: 'Push a cushion' })).not.toBeOnTheScreen();
  });

  it('needs an age group with the Practice switch off', async () => {
    await openPracticeSetup();

    await toggleSwitch('Practice');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('starts the sensor for a cushion', async () => {
    const { device } = await startPractice('Push a cushion');

    expect(device.accelerometer.listeners.size).toBe(1);
  });
});

describe.each(['Two minutes', 'Hold the pace'])('the drill "%s"', (drillName) => {
  beforeEach(() => startPractice(drillName));

  it('has no opening', () => {
    expect(screen.getByText('Push hard and fast')).toBeOnTheScreen();
  });

  it('never paces', async () => {
    await advanceTime(30000);

    expect(screen.getByLabelText('Total: 0')).toBeOnTheScreen();
  });

  it('ends by itself', async () => {
    await advanceTime(125000);

    expect(screen.getByLabelText('Duration: 02:00')).toBeOnTheScreen();
  });
});

it.each([
  [19900, true],
  [20000, false],
])('has, %i ms into "Hold the pace", an audible beat: %s', async (elapsedMs, expected) => {
  const { device } = await startPractice('Hold the pace');

  await advanceTime(elapsedMs);

  expect(isBeatAudible(device)).toBe(expected);
});

it('ends without the emergency warning', async () => {
  await startPractice();
  await tapPad({ tapCount: 3 });

  await pressButton('End');

  expect(screen.getByText('End practice?')).toBeOnTheScreen();
});

it('returns to Training if it is discarded', async () => {
  await startPractice();

  await pressButton('End');

  expect(screen.getByRole('button', { name: 'Practise now' })).toBeOnTheScreen();
});

it('does not dial unasked from "Resume or end?"', async () => {
  const { device } = await relaunchApp(await startPractice());

  await pressButton('Call 15');

  expect(device.linking.openDialer).not.toHaveBeenCalled();
});
