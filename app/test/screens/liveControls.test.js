import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, pressButtons } from '../support/app';
import { endSession, launchSession, startSession, tapPad, touchPad } from '../support/liveScreen';
import { isAudioPlaying, isBeatAudible } from '../support/phone';

describe.each([
  ['Pause', 'Resume'],
  ['Mute', 'Unmute'],
])('%s', (buttonName, undoButtonName) => {
  it('silences the voice and the metronome', async () => {
    const { device } = await launchSession();

    await pressButton(buttonName);

    expect(isAudioPlaying(device)).toBe(false);
  });

  it(`is undone by ${undoButtonName}`, async () => {
    const { device } = await launchSession();

    await pressButtons(buttonName, undoButtonName);

    expect(isBeatAudible(device)).toBe(true);
  });
});

it('resumes at the same count when the paused pad is tapped', async () => {
  await launchSession();
  await tapPad({ tapCount: 4 });

  await pressButtons('Pause', 'Paused. Tap to resume');

  expect(screen.getByText('4 / 30')).toBeOnTheScreen();
});

it('does not carry Mute into the next session', async () => {
  const { device } = await launchSession();
  await pressButtons('Mute', 'End');

  await startSession();

  expect(isBeatAudible(device)).toBe(true);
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

    expect(screen.getByText(/Keep going unless they wake up/)).toBeOnTheScreen();
    expect(isBeatAudible(device)).toBe(true);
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

    expect(isAudioPlaying(device)).toBe(false);
  });
});

it.each(['End', 'Options'])('closes the sheet of a stray touch on %s after 20 s', async (buttonName) => {
  await launchSession();
  await touchPad();
  await pressButton(buttonName);

  await advanceTime(20000);

  expect(screen.getByText('Push hard and fast')).toBeOnTheScreen();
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
