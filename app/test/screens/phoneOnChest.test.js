import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, runAndSettle, selectOption, setForeground } from '../support/app';
import { generateCompressionTrace } from '../support/compressionTrace';
import { changeOption, launchSession, touchPad } from '../support/liveScreen';
import { listSpokenLines } from '../support/phone';

const SAMPLES_PER_BATCH = 5;

const replayTrace = async (device, options) => {
  const sampleRateHz = options.sampleRateHz ?? 50;
  const samples = generateCompressionTrace({ spacingVariation: 0, ...options });
  const startMs = performance.now();
  while (samples.length > 0) {
    const batch = samples.splice(0, SAMPLES_PER_BATCH);
    await runAndSettle(() =>
      batch.forEach((sample) => device.accelerometer.emit({ ...sample, timestampMs: startMs + sample.timestampMs }))
    );
    await advanceTime((1000 * batch.length) / sampleRateHz);
  }
};

describe('Phone on chest', () => {
  const launchSensorSession = (setup) => launchSession({ settings: { defaultInput: 'sensor' }, ...setup });

  it('says where the phone goes', async () => {
    await launchSensorSession();

    expect(screen.getByText('Lay the phone flat, beside your hands.')).toBeOnTheScreen();
  });

  it('counts the compressions of a trace', async () => {
    const { device } = await launchSensorSession();

    await replayTrace(device, { compressionCount: 12 });

    expect(screen.getByText('12 / 30')).toBeOnTheScreen();
  });

  it.each([
    [29, 'Push hard and fast'],
    [30, 'Give 2 breaths'],
  ])('shows, after %i strokes, "%s"', async (compressionCount, expectedText) => {
    const { device } = await launchSensorSession();

    await replayTrace(device, { compressionCount });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('does not vibrate', async () => {
    const { device } = await launchSensorSession();

    await replayTrace(device, { compressionCount: 5 });

    expect(device.haptics.playPulse).not.toHaveBeenCalled();
  });

  it('releases the sensor after the session', async () => {
    const { device } = await launchSensorSession();

    await pressButton('End');

    expect(device.accelerometer.listeners.size).toBe(0);
  });

  describe('after 4 s without a peak', () => {
    let device;

    beforeEach(async () => {
      ({ device } = await launchSensorSession());
      await replayTrace(device, { compressionCount: 5, restAfterMs: 4200 });
    });

    it('offers tap', () => {
      expect(screen.getByText('Switch to tap?')).toBeOnTheScreen();
    });

    it.each([
      ['peaks return', () => replayTrace(device, { compressionCount: 5 })],
      ['"Keep sensing" is pressed', () => pressButton('Keep sensing')],
      ['the app returns from the background', () => setForeground(device, false).then(() => setForeground(device, true))],
    ])('withdraws the offer when %s', async (_description, runAction) => {
      await runAction();

      expect(screen.queryByText('Switch to tap?')).not.toBeOnTheScreen();
    });

    it('keeps the count after "Use tap"', async () => {
      await pressButton('Use tap');

      await touchPad();

      expect(screen.getByText('6 / 30')).toBeOnTheScreen();
    });
  });

  it('does not offer tap while timers run in the background', async () => {
    const { device } = await launchSensorSession();
    await replayTrace(device, { compressionCount: 5 });

    await setForeground(device, false);
    await advanceTime(9000);

    expect(screen.queryByText('Switch to tap?')).not.toBeOnTheScreen();
  });

  it('offers tap at once if the sensor is missing', async () => {
    const { device } = await launchSession();
    device.accelerometer.isAvailable = async () => false;

    await changeOption('Phone on chest');

    expect(screen.getByText(/The motion sensor is not available/)).toBeOnTheScreen();
  });

  it('offers tap instead of pace prompts if the sensor delivers under 12 Hz', async () => {
    const { device } = await launchSensorSession();

    await replayTrace(device, { sampleRateHz: 10, ratePerMinute: 80, compressionCount: 12 });

    expect(screen.getByText(/The motion sensor is too slow/)).toBeOnTheScreen();
    expect(listSpokenLines(device)).not.toContain('Faster');
  });

  it('starts in tap mode for an infant', async () => {
    await launchSensorSession({ ageGroup: 'Infant' });
    await pressButton('Options');

    expect(screen.getByRole('radio', { name: 'Tap' })).toBeChecked();
  });

  it('gives the reason why it is unavailable for an infant', async () => {
    await launchSession({ ageGroup: 'Infant' });
    await pressButton('Options');

    await selectOption('Phone on chest');

    expect(screen.getByText(/Never put the phone on a baby/)).toBeOnTheScreen();
  });
});
