import { screen } from '@testing-library/react-native';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { launchApp, pressButton, pressButtons } from '../support/app';
import { waitForever } from '../support/phone';
import { buildSavedSession, createStorageEntries } from '../support/savedSession';

it('reads no events', async () => {
  const session = buildSavedSession();
  const { device } = await launchApp({ sessions: [session] });

  await pressButton('History');

  expect(device.keyValueStorage.readKeys).toEqual(['settings', 'account', `session:${session.record.id}`]);
});

it('leads to Training while it is empty', async () => {
  await launchApp();

  await pressButtons('History', 'Open Training');

  expect(screen.getByText('Adult CPR')).toBeOnTheScreen();
});

it('shows that it is loading', async () => {
  const { device } = await launchApp();
  device.keyValueStorage.getAllKeys = waitForever;

  await pressButton('History');

  expect(screen.getByLabelText('Loading history')).toBeOnTheScreen();
});

it('loads with "Try again" after a read error', async () => {
  allowLoggedErrors('history_read_failed');
  const { device } = await launchApp({ sessions: [buildSavedSession()] });
  device.keyValueStorage.isReadFailing = true;
  await pressButton('History');
  device.keyValueStorage.isReadFailing = false;

  await pressButton('Try again');

  expect(screen.getByText('30 compressions · 1 cycle')).toBeOnTheScreen();
});

describe.each(['{', '{"formatVersion":1,"data":{"id":"a"}}', '{"formatVersion":99,"data":{}}'])('the unreadable record %s', (json) => {
  let device;

  beforeEach(async () => {
    ({ device } = await launchApp({ storageEntries: [['session:a', json], ...createStorageEntries({ sessions: [buildSavedSession()] })] }));
    await pressButton('History');
  });

  it('is reported beside the readable one', () => {
    expect(screen.getByText(/1 session could not be read/)).toBeOnTheScreen();
    expect(screen.getByText('30 compressions · 1 cycle')).toBeOnTheScreen();
  });

  it('stays in storage', () => {
    expect(device.keyValueStorage.entries.get('session:a')).toBe(json);
  });
});
