import { screen } from '@testing-library/react-native';
import { advanceTime, enterText, launchApp, pressButton, pressButtons, selectOption } from '../support/app';
import { endSession, tapPad } from '../support/liveScreen';
import { buildSavedSession } from '../support/savedSession';

const completePractice = async ({ sessions, tapCount = 15, ratePerMinute = 120 } = {}) => {
  const phone = await launchApp({ sessions });
  await pressButtons('Training', 'Practise now');
  await selectOption('Two minutes');
  await pressButton('Continue');
  await advanceTime(10000);
  await tapPad({ tapCount, ratePerMinute });
  await endSession();
  return phone;
};

it.each([
  [63, 120, 'Up from 63% last time'],
  [63, 150, 'Down from 63% last time'],
  [100, 120, 'The same as last time'],
])('says, after %i%% in target and then a rate of %i, "%s"', async (inTargetPct, ratePerMinute, expectedText) => {
  const lastPractice = buildSavedSession({ isPractice: true, startedAt: '2027-01-06T18:00:00.000Z', inTargetPct });

  await completePractice({ sessions: [lastPractice], ratePerMinute });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('gives the target for a first practice', async () => {
  await completePractice();

  expect(screen.getByText('100 to 120 a minute')).toBeOnTheScreen();
});

it('shows a finding with its figures and advice', async () => {
  await completePractice({ ratePerMinute: 150 });

  expect(screen.getByText('About 150 a minute for 100% of pushes. Let the chest rise fully each time.')).toBeOnTheScreen();
});

it('says that depth is not measured', async () => {
  await completePractice();

  expect(screen.getByText(/Depth is not measured/)).toBeOnTheScreen();
});

it.each([
  [0, 'Tap the pad or push a cushion to get feedback.'],
  [3, 'Push for longer to get feedback.'],
])('says, after %i taps, "%s"', async (tapCount, expectedText) => {
  await completePractice({ tapCount });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('Save and try again', () => {
  beforeEach(() => completePractice());

  it('starts the same drill', async () => {
    await pressButton('Save and try again');

    expect(screen.getByLabelText('Time left: 02:00')).toBeOnTheScreen();
  });

  it('saves the practice, which the next one is compared with', async () => {
    await pressButton('Save and try again');
    await tapPad({ tapCount: 15, ratePerMinute: 150 });
    await endSession();

    expect(screen.getByText('Down from 100% last time')).toBeOnTheScreen();
  });

  it('waits until a note of 518 characters is shortened', async () => {
    await enterText('Note (optional)', 'a'.repeat(518));

    expect(screen.getByRole('button', { name: 'Shorten the note first' })).toBeDisabled();
  });
});
