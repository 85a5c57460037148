import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp, pressButton, pressButtons, selectOption } from '../support/app';
import { endSession, launchSession, startSession, tapPad, touchPad } from '../support/liveScreen';
import { isMakingSound, listSpokenLines } from '../support/phone';

it('ignores the second tap of a double tap on Continue', async () => {
  const { device } = await launchApp();
  await pressButton('Start CPR');
  await selectOption('Adult');

  await pressButtons('Continue', 'Mute');

  expect(device.beatPlayer.isPlaying).toBe(true);
});

describe.each([
  ['Pause', 'Resume'],
  ['Mute', 'Unmute'],
])('%s', (buttonName, undoButtonName) => {
  it('silences the voice and the metronome', async () => {
    const { device } = await launchSession();

    await pressButton(buttonName);

    expect(isMakingSound(device)).toBe(false);
  });

  it(`is undone by ${undoButtonName}`, async () => {
    const { device } = await launchSession();

    await pressButtons(buttonName, undoButtonName);

    expect(device.beatPlayer.isPlaying).toBe(true);
  });
});

it('resumes at the same count when the paused pad is tapped', async () => {
  await launchSession();
  await tapPad({ tapCount: 4 });

  await pressButtons('Pause', 'Paused. Continue at 4 / 30');

  expect(screen.getByText('4 / 30')).toBeOnTheScreen();
});

it('does not carry Mute into the next session', async () => {
  const { device } = await launchSession();
  await pressButtons('Mute', 'End');

  await startSession();

  expect(device.beatPlayer.isPlaying).toBe(true);
});

describe('End', () => {
  it('returns to Home without a prompt from a session under 10 s with no compressions', async () => {
    await launchSession();

    await pressButton('End');

    expect(screen.getByText('Start CPR')).toBeOnTheScreen();
  });

  it('says when to stop CPR while the beat continues', async () => {
    const { device } = await launchSession();
    await touchPad();

    await pressButton('End');

    expect(screen.getByText(/Stop only if a professional tells you to/)).toBeOnTheScreen();
    expect(device.beatPlayer.isPlaying).toBe(true);
  });

  it('returns to the session with "Keep going"', async () => {
    await launchSession();
    await touchPad();

    await pressButtons('End', 'Keep going');

    expect(screen.getByText('1 / 30')).toBeOnTheScreen();
  });

  it('stops the metronome and the voice', async () => {
    const { device } = await launchSession();
    await touchPad();

    await endSession();

    expect(isMakingSound(device)).toBe(false);
  });
});

describe('keep-awake', () => {
  it('is held through the AED Guide', async () => {
    const { device } = await launchSession();

    await pressButtons('AED arrived', 'Close AED guide');

    expect(device.keepAwake.activate).toHaveBeenCalledTimes(1);
    expect(device.keepAwake.deactivate).not.toHaveBeenCalled();
  });

  it('is released after the session', async () => {
    const { device } = await launchSession();

    await pressButton('End');

    expect(device.keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });
});

describe('the Pro view', () => {
  const launchProSession = (setup) => launchSession({ settings: { defaultView: 'pro' }, ...setup });

  it('replaces the step card with one tap', async () => {
    await launchSession();

    await pressButton('Pro view');

    expect(screen.queryByRole('adjustable')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Shocks: 0')).toBeOnTheScreen();
  });

  it('speaks only short prompts', async () => {
    const { device } = await launchProSession();

    await tapPad({ tapCount: 30 });
    await advanceTime(45000);

    expect(listSpokenLines(device)).toEqual(['Breaths', 'Push again']);
  });

  it('counts down to the next swap', async () => {
    await launchProSession({ rescuers: 'Two' });

    await advanceTime(20000);

    expect(screen.getByLabelText('Next swap: 1:40')).toBeOnTheScreen();
  });

  it('counts down to the next analysis', async () => {
    await launchProSession();
    await pressButtons('AED arrived', 'Close AED guide');

    await advanceTime(100000);

    expect(screen.getByLabelText('Next analysis: 0:20')).toBeOnTheScreen();
  });

  it('shows the hands-on time', async () => {
    await launchProSession();
    await tapPad({ tapCount: 11, ratePerMinute: 120 });

    await advanceTime(5000);

    expect(screen.getByLabelText('Hands-on time: 50%')).toBeOnTheScreen();
  });
});
