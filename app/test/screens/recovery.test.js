import { screen } from '@testing-library/react-native';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { advanceTime, enterText, launchApp, pressButton, pressButtons, relaunchApp, selectOption, setForeground } from '../support/app';
import { DAY_MS } from '../support/clock';
import { endSession, launchProSession, launchSession, pressDecision, tapPad, touchPad } from '../support/liveScreen';
import { isBeatAudible } from '../support/phone';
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
    expect(isBeatAudible(device)).toBe(true);
  });

  it('leaves a gap of days out of the duration', async () => {
    await interruptSession({ delayMs: 3 * DAY_MS });
    await pressButton('Resume');
    await endSession();

    await pressButtons('Save', 'Adult');

    expect(screen.getByLabelText('Duration: 00:04')).toBeOnTheScreen();
  });

  it('opens the summary with End', async () => {
    await interruptSession();

    await pressButton('End');

    expect(screen.getByText('Session summary')).toBeOnTheScreen();
  });

  it('has the call button', async () => {
    const { device } = await interruptSession();

    await pressButton('Call 15');

    expect(device.linking.openDialer).toHaveBeenCalledWith('15');
  });

  it('opens Setup with "Start new CPR"', async () => {
    await interruptSession();

    await pressButton('Start new CPR');

    expect(screen.getByText('Who needs help?')).toBeOnTheScreen();
  });

  it('saves the old session with "Start new CPR"', async () => {
    await interruptSession();

    await pressButtons('Start new CPR', 'Back', 'History');

    expect(screen.getByText('7 compressions')).toBeOnTheScreen();
  });
});

describe('a resumed Pro session', () => {
  beforeEach(async () => {
    const phone = await launchProSession();
    await selectOption('Airway in');
    await pressButtons('AED arrived', 'Rhythm check');
    await pressDecision('Shock delivered');
    await advanceTime(30000);
    await relaunchApp(phone, { delayMs: 20000 });
    await pressButton('Resume');
  });

  it('has its ratio', () => {
    expect(screen.getByRole('radio', { name: 'Airway in' })).toBeChecked();
  });

  it('has its shock', () => {
    expect(screen.getByLabelText('Shocks: 1')).toBeOnTheScreen();
  });

  it('counts the interruption towards the next rhythm check', () => {
    expect(screen.getByText('1:10')).toBeOnTheScreen();
  });
});

describe('the main action of "Resume or end?"', () => {
  const getMainActionLabel = () => screen.getAllByRole('button', { name: /^(Resume|Start new CPR)$/ })[0].props.accessibilityLabel;

  it.each([
    [29, 'Resume'],
    [31, 'Start new CPR'],
  ])('is, %i minutes after a force-quit, "%s"', async (minutes, expectedLabel) => {
    await interruptSession({ delayMs: minutes * 60000 });

    expect(getMainActionLabel()).toBe(expectedLabel);
  });

  describe('for an infant practice', () => {
    let phone;

    beforeEach(async () => {
      phone = await launchApp();
      await pressButtons('Training', 'Practise now');
      await selectOption('Infant');
      await pressButton('Continue');
      await advanceTime(4000);
    });

    it('is "Start new CPR" at once', async () => {
      await relaunchApp(phone);

      expect(getMainActionLabel()).toBe('Start new CPR');
    });

    it('is "Start new CPR" after the phone was locked for 3 days', async () => {
      await setForeground(phone.device, false);
      jest.setSystemTime(Date.now() + 3 * DAY_MS);

      await setForeground(phone.device, true);

      expect(getMainActionLabel()).toBe('Start new CPR');
    });
  });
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
