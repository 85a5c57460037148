import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { enterText, launchApp, pressButton, pressButtons, runAndSettle } from '../support/app';
import { launchSession, touchPad } from '../support/liveScreen';
import { buildSavedSession } from '../support/savedSession';

const pressHardwareBack = () => runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));

describe('in a session', () => {
  beforeEach(async () => {
    await launchSession();
    await touchPad();
  });

  it('asks before ending', async () => {
    await pressHardwareBack();

    expect(screen.getByText('Stop CPR?')).toBeOnTheScreen();
  });

  it.each(['End', 'Options', 'AED arrived'])('closes what "%s" opened', async (buttonName) => {
    await pressButton(buttonName);

    await pressHardwareBack();

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

it('asks before ending a session that would be discarded', async () => {
  await launchSession();

  await pressHardwareBack();

  expect(screen.getByText('Stop CPR?')).toBeOnTheScreen();
});

it('closes a sheet and stays on its screen', async () => {
  await launchApp();
  await pressButtons('Settings', 'Default input');

  await pressHardwareBack();

  expect(screen.getByRole('switch', { name: 'Voice' })).toBeOnTheScreen();
});

it('asks before leaving an unsaved note', async () => {
  await launchApp({ sessions: [buildSavedSession()] });
  await pressButtons('History', 'Adult');
  await enterText('Note (optional)', 'Edited');

  await pressHardwareBack();

  expect(screen.getByText('Save your note?')).toBeOnTheScreen();
});
