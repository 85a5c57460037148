import { screen } from '@testing-library/react-native';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { advanceTime, enterText, launchApp, pressButton, pressButtons, relaunchApp, selectOption, setForeground } from '../support/app';
import { DAY_MS } from '../support/clock';
import { endSession, launchSession, tapPad, touchPad, waitForControls } from '../support/liveScreen';
import { createStorageEntries } from '../support/savedSession';

const interruptSession = async ({ delayMs } = {}) => {
  const phone = await launchSession();
  await tapPad({ tapCount: 7, ratePerMinute: 120 });
  await advanceTime(1100);
  return relaunchApp(phone, { delayMs });
};

describe('"Resume or end?"', () => {
  it('resumes the cycle with the beat', async () => {
    const { device } = await interruptSession();

    await pressButton('Resume');

    expect(screen.getByText('7 / 30')).toBeOnTheScreen();
    expect(device.beatPlayer.isPlaying).toBe(true);
  });

  it('logs a gap of days as a pause, outside the duration', async () => {
    await interruptSession({ delayMs: 3 * DAY_MS });
    await pressButton('Resume');
    await waitForControls();
    await endSession();

    await pressButtons('Save', 'Adult');

    expect(screen.getByText('Paused for 3 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('Duration: 00:05')).toBeOnTheScreen();
  });

  it('opens the summary with End', async () => {
    await interruptSession();

    await pressButton('End');

    expect(screen.getByText('Session summary')).toBeOnTheScreen();
  });

  it('has the call button', async () => {
    const { device } = await interruptSession();

    await pressButton('Call 15');

    expect(device.linking.openDialler).toHaveBeenCalledWith('15');
  });

  it('opens Setup with "Start new CPR"', async () => {
    await interruptSession();

    await pressButton('Start new CPR');

    expect(screen.getByText('Who needs help?')).toBeOnTheScreen();
  });

  it('saves the old session with "Start new CPR"', async () => {
    await interruptSession();

    await pressButtons('Start new CPR', 'Back', 'History');

    expect(screen.getByText('7 compressions · 0 cycles')).toBeOnTheScreen();
  });
});

it('restores the modes, the shocks and the AED timer', async () => {
  const phone = await launchSession();
  await selectOption('Count for me');
  await pressButtons('Pro view', 'AED arrived', 'Next', 'Next', 'Next', 'Next', 'Next', 'Shock delivered');
  await advanceTime(30700);
  await relaunchApp(phone, { delayMs: 600000 });

  await pressButton('Resume');

  expect(screen.getByRole('radio', { name: 'Count for me' })).toBeChecked();
  expect(screen.getByLabelText('Shocks: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Next analysis: 1:30')).toBeOnTheScreen();
});

it('loses nothing if the app is killed in the background', async () => {
  const phone = await launchSession();
  await touchPad();
  await setForeground(phone.device, false);

  await relaunchApp(phone);

  expect(screen.getByLabelText('Compression: 1')).toBeOnTheScreen();
});

it('keeps a session killed on its Summary in History, with its note', async () => {
  const phone = await launchSession();
  await touchPad();
  await endSession();
  await enterText('Note (optional)', 'Crew arrived');
  await relaunchApp(phone);

  await pressButtons('History', 'Adult');

  expect(screen.getByDisplayValue('Crew arrived')).toBeOnTheScreen();
});

it.each(['{', 'null', '{"formatVersion":1,"data":{"state":{"id":"a","status":"active"},"chunkCount":0,"openChunk":[]}}'])(
  'launches to Home with the corrupt checkpoint %s',
  async (checkpointJson) => {
    allowLoggedErrors('checkpoint_corrupt');
    await launchApp({ storageEntries: [...createStorageEntries(), ['checkpoint:a', checkpointJson]] });

    expect(screen.getByRole('button', { name: 'Start CPR' })).toBeOnTheScreen();
  }
);

it('shows the right elapsed time after the phone slept in the dialler', async () => {
  const { device } = await launchSession();
  await setForeground(device, false);
  jest.setSystemTime(Date.now() + 90000);

  await setForeground(device, true);
  await advanceTime(100);

  expect(screen.getByLabelText('Time: 01:30')).toBeOnTheScreen();
});
