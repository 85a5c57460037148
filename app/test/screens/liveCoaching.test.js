import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton, selectOption, toggleSwitch } from '../support/app';
import { launchSession, swipeHorizontally, tapPad, touchPad } from '../support/liveScreen';
import { listSpokenLines } from '../support/phone';

describe('the opening steps', () => {
  it.each([
    ['Adult', 'Push hard and fast'],
    ['Child', 'Push hard and fast'],
    ['Infant', 'Push with both thumbs'],
  ])('reach the push step within 15 s for %s', async (ageGroup, expectedText) => {
    await launchSession({ ageGroup });

    await advanceTime(14500);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('are spoken and followed by reminders, with no touch', async () => {
    const { device } = await launchSession();

    await advanceTime(76000);

    expect(listSpokenLines(device)).toEqual([
      'No response? No normal breathing? Act now.',
      'Call for help on speaker. Do as they say.',
      'Put both hands on the centre of the chest.',
      'Push hard and fast, with the beat.',
      'Hands busy? Choose: count for me',
      'Push five to six centimetres deep. At least two inches.',
      'Let the chest come all the way up.',
      'Keep going. Stay with the beat.',
    ]);
  });

  it('advance on a swipe to the left', async () => {
    await launchSession();

    await swipeHorizontally('step-card', -80);

    expect(screen.getByText('Call on speaker')).toBeOnTheScreen();
  });

  it('go back with the accessible action', async () => {
    await launchSession();
    await touchPad();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(screen.getByText('Hands on the centre of the chest')).toBeOnTheScreen();
  });

  it('jump to the push step at the first compression', async () => {
    await launchSession();

    await touchPad();

    expect(screen.getByText('Push hard and fast')).toBeOnTheScreen();
  });
});

describe('the pad', () => {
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
});

describe('the breath break', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await launchSession({ ageGroup: 'Child', rescuers: 'Two' }));
    await tapPad({ tapCount: 15 });
  });

  it('is spoken by the speech engine', () => {
    expect(device.voiceLog.at(-1)).toEqual({ source: 'speech', text: 'Give two breaths', rate: 1 });
  });

  it('lowers the metronome', () => {
    expect(device.beatPlayer).toMatchObject({ isPlaying: true, volume: 0.25 });
  });

  it('says "Push again" at 7 s', async () => {
    await advanceTime(7100);

    expect(listSpokenLines(device).at(-1)).toBe('Push again');
  });

  it('restores the metronome when it ends', async () => {
    await pressButton('Breaths done');

    expect(device.beatPlayer.volume).toBe(1);
  });
});

describe('the ratio sheet', () => {
  it('announces the ratio for a second rescuer from the next cycle', async () => {
    await launchSession({ ageGroup: 'Child' });
    await pressButton('Child · 30:2');

    await selectOption('Two');

    expect(screen.getByText('From the next cycle: 15 pushes, then 2 breaths.')).toBeOnTheScreen();
  });

  it('says that breaths matter for an infant', async () => {
    await launchSession({ ageGroup: 'Infant' });

    await pressButton('Infant · 30:2');

    expect(screen.getByText(/Breaths matter/)).toBeOnTheScreen();
  });

  it('removes the breath prompt with Hands-only', async () => {
    await launchSession();
    await pressButton('Adult · 30:2');
    await toggleSwitch('Hands-only');
    await pressButton('Done');

    await tapPad({ tapCount: 31 });

    expect(screen.getByText('1 / 30')).toBeOnTheScreen();
  });
});

it('prompts two rescuers to swap after 2 minutes', async () => {
  const { device } = await launchSession({ rescuers: 'Two' });

  await advanceTime(120000);

  expect(screen.getByText('Swap if you can')).toBeOnTheScreen();
  expect(listSpokenLines(device).at(-1)).toBe('Swap if you can');
});

it('suggests "Count for me" if nobody taps', async () => {
  await launchSession();

  await advanceTime(24000);

  expect(screen.getByText('Hands busy?')).toBeOnTheScreen();
});
