import { screen } from '@testing-library/react-native';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { advanceTime, launchApp, pressButton, relaunchApp, renderApp } from '../support/app';
import { startSession } from '../support/liveScreen';
import { createPhone, waitForever } from '../support/phone';
import { createStorageEntries } from '../support/savedSession';

describe('if no storage read ever settles', () => {
  beforeEach(async () => {
    const phone = createPhone();
    Object.assign(phone.device.keyValueStorage, { multiGet: waitForever, getAllKeys: waitForever });
    await renderApp(phone);
    await advanceTime(1000);
  });

  it('shows Start CPR after 1 s', () => {
    expect(screen.getByRole('button', { name: 'Start CPR' })).toBeOnTheScreen();
  });

  it('starts a session', async () => {
    await startSession();

    expect(screen.getByLabelText('Compression pad')).toBeOnTheScreen();
  });
});

describe('a late read on a new phone', () => {
  let phone;

  beforeEach(async () => {
    phone = createPhone({ storageEntries: [] });
    phone.device.keyValueStorage.readDelayMs = 20000;
    await renderApp(phone);
    await advanceTime(1000);
    await startSession();
    await advanceTime(20000);
  });

  it('does not interrupt the live session', () => {
    expect(screen.getByLabelText('Compression pad')).toBeOnTheScreen();
  });

  it('leaves the disclaimer for the next launch', async () => {
    await relaunchApp(phone);

    expect(screen.getByText('Before you start')).toBeOnTheScreen();
  });
});

it.each([
  ['{', /Could not read your settings/],
  ['{"formatVersion":99,"data":{}}', /Your settings are from a newer version/],
])('tells the user about the settings value %s', async (json, expectedText) => {
  await launchApp({ storageEntries: [['settings', json]] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('reports an unreadable checkpoint in History', async () => {
  allowLoggedErrors('checkpoint_corrupt');
  await launchApp({ storageEntries: [['checkpoint:a', '{'], ...createStorageEntries()] });

  await pressButton('History');

  expect(screen.getByText(/1 session could not be read/)).toBeOnTheScreen();
});
