import { screen } from '@testing-library/react-native';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { advanceTime, enterText, pressButton, pressButtons, relaunchApp } from '../support/app';
import { endSession, launchSession, openStandClearStep, pressDecision, startSession, tapPad } from '../support/liveScreen';

let phone;

beforeEach(async () => {
  phone = await launchSession();
  await tapPad({ tapCount: 11, ratePerMinute: 120 });
  await endSession();
});

it.each(['Duration: 00:05', 'Compressions: 11', 'Cycles: 0', 'Average rate: 120', 'In target: 100%', 'Shocks: 0'])(
  'shows "%s"',
  (label) => {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
);

it('says when CPR started', () => {
  expect(screen.getByText('CPR started at 09:36')).toBeOnTheScreen();
});

it('saves a note with emoji, line breaks and any script', async () => {
  await enterText('Note (optional)', '🙏 Danke\nشكرا <b>ありがとう</b>');
  await pressButton('Save');

  await relaunchApp(phone);
  await pressButtons('History', 'Adult');

  expect(screen.getByLabelText('Note (optional)')).toHaveProp('value', '🙏 Danke\nشكرا <b>ありがとう</b>');
});

it('counts an emoji as one character', async () => {
  await enterText('Note (optional)', '🙏'.repeat(500));

  expect(screen.getByText('500 / 500')).toBeOnTheScreen();
});

it('refuses to save a note over 500 characters', async () => {
  await enterText('Note (optional)', 'a'.repeat(502));

  expect(screen.getByText('Remove 2 characters to save this note.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

describe('a note of 518 characters', () => {
  const LONG_NOTE = 'a'.repeat(518);

  beforeEach(() => enterText('Note (optional)', LONG_NOTE));

  it('is shared whole', async () => {
    await pressButton('Share handover summary');

    expect(phone.device.shareSheet.shareText).toHaveBeenCalledWith(expect.stringContaining(LONG_NOTE));
  });

  it('is shown whole in Session Detail after a force-quit', async () => {
    await advanceTime(5000);
    await relaunchApp(phone);

    await pressButtons('History', 'Adult');

    expect(screen.getByText(LONG_NOTE, { exact: false })).toBeOnTheScreen();
  });

  it('is whole after Restart CPR', async () => {
    await pressButton('Restart CPR');
    await endSession();

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue(LONG_NOTE);
  });
});

it('goes back from History to Home after Save', async () => {
  await pressButtons('Save', 'Back');

  expect(screen.getByText('Start CPR')).toBeOnTheScreen();
});

describe('a failed save', () => {
  beforeEach(async () => {
    phone.device.keyValueStorage.isWriteFailing = true;
    await pressButton('Save');
  });

  it('says so and keeps the summary', () => {
    allowLoggedErrors('session_write_failed');
    expect(screen.getByText(/Could not save this session/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Compressions: 11')).toBeOnTheScreen();
  });

  it('offers a way Home', async () => {
    allowLoggedErrors('session_write_failed');

    await pressButton('Go to Home and save later');

    expect(screen.getByText('Start CPR')).toBeOnTheScreen();
  });

  it('completes by itself from Home once there is space', async () => {
    allowLoggedErrors('session_write_failed');
    await pressButton('Go to Home and save later');
    phone.device.keyValueStorage.isWriteFailing = false;

    await advanceTime(30000);
    await pressButton('History');

    expect(screen.getByText(/^11 compressions/)).toBeOnTheScreen();
  });

  it('can be retried', async () => {
    allowLoggedErrors('session_write_failed');
    phone.device.keyValueStorage.isWriteFailing = false;

    await pressButton('Save');

    expect(screen.getByText(/^11 compressions/)).toBeOnTheScreen();
  });
});

it('asks before deleting', async () => {
  await pressButton('Delete');

  expect(screen.getByText('Delete this session?')).toBeOnTheScreen();
});

it('stores nothing of a deleted session', async () => {
  await pressButtons('Delete', 'Delete session');

  expect([...phone.device.keyValueStorage.entries.keys()]).toEqual(['settings']);
});

it('shares the handover summary', async () => {
  await pressButton('Share handover summary');

  expect(phone.device.shareSheet.shareText).toHaveBeenCalledWith(expect.stringContaining('09:36:00 CPR started'));
});

it('shares one shock and the first start after a shock, End, Restart CPR and End', async () => {
  await pressButtons('Delete', 'Delete session');
  await startSession();
  await advanceTime(20000);
  await openStandClearStep();
  await pressDecision('Shock delivered');
  await endSession();
  await advanceTime(60000);
  await pressButton('Restart CPR');
  await advanceTime(20000);
  await endSession();

  await pressButton('Share handover summary');

  const [handover] = phone.device.shareSheet.shareText.mock.lastCall;
  expect(handover).toContain('CPR started: 09:36:05');
  expect(handover).toContain('Shocks: 1, at 09:36:27');
});

describe('the recovery position card', () => {
  beforeEach(() => pressButton('If they breathe normally'));

  it('opens from the summary', () => {
    expect(screen.getByText('Roll them onto their side')).toBeOnTheScreen();
  });

  it('restarts CPR without the opening', async () => {
    await pressButton('Restart CPR');

    expect(screen.getByText('Push again')).toBeOnTheScreen();
  });

  it('continues the same session', async () => {
    await pressButton('Restart CPR');

    expect(screen.getByLabelText('Total: 11')).toBeOnTheScreen();
  });
});
