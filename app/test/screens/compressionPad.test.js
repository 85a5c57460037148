import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from '../support/app';
import { launchSession, tapPad, touchPad } from '../support/liveScreen';

it.each([
  { contact: 'the rest of a palm', delayMs: 40, numberOfTouches: 2, expectedTotal: 1 },
  { contact: 'a quick separate tap', delayMs: 40, numberOfTouches: 1, expectedTotal: 2 },
  { contact: 'a tap beside a resting finger', delayMs: 500, numberOfTouches: 2, expectedTotal: 2 },
])('has a total of $expectedTotal after $contact', async ({ delayMs, numberOfTouches, expectedTotal }) => {
  await launchSession();
  await touchPad();
  await advanceTime(delayMs);

  await touchPad({ numberOfTouches });

  expect(screen.getByLabelText(`Total: ${expectedTotal}`)).toBeOnTheScreen();
});

it('counts the activation of a screen reader', async () => {
  await launchSession();

  fireEvent(screen.getByLabelText('Compression pad'), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });

  expect(screen.getByLabelText('Total: 1')).toBeOnTheScreen();
});

it('vibrates once per tap', async () => {
  const { device } = await launchSession();

  await tapPad({ tapCount: 3 });

  expect(device.haptics.playPulse).toHaveBeenCalledTimes(3);
});

it.each([
  [99, 'Faster', '#FFB224'],
  [100, 'Good pace', '#5BDB8E'],
  [120, 'Good pace', '#5BDB8E'],
  [121, 'Slower', '#FFB224'],
])('shows a rate of %i as "%s" in %s', async (ratePerMinute, expectedAdvice, expectedColor) => {
  await launchSession();

  await tapPad({ tapCount: 5, ratePerMinute });

  expect(screen.getByText(expectedAdvice)).toHaveStyle({ color: expectedColor });
});

it.each([
  ['a missed tap', 1090],
  ['a bounced tap', 60],
])('shows no correction after %s', async (_description, intervalMs) => {
  await launchSession();
  await tapPad({ tapCount: 8 });
  await advanceTime(intervalMs);

  await touchPad();

  expect(screen.queryByText(/^(Faster|Slower)$/)).not.toBeOnTheScreen();
});

it('says to follow the beat after the taps stop', async () => {
  await launchSession();
  await tapPad({ tapCount: 5 });

  await advanceTime(4600);

  expect(screen.getByText('No taps. Follow the beat')).toBeOnTheScreen();
});
