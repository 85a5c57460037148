import { screen } from '@testing-library/react-native';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { launchSignedIn } from '../support/accountScreen';
import { launchApp, pressButton, pressButtons, relaunchApp, selectOption, toggleSwitch } from '../support/app';
import { startSession } from '../support/liveScreen';
import { throwSimulatedError } from '../support/phone';

/** Runs `changeSetting` on the Settings screen, relaunches the app and starts a session. */
const startSessionAfter = async (changeSetting) => {
  const phone = await launchApp();
  await pressButton('Settings');
  await changeSetting();
  const relaunchedPhone = await relaunchApp(phone);
  await startSession();
  return relaunchedPhone;
};

it('silences only the voice with Voice off', async () => {
  const { device } = await startSessionAfter(() => toggleSwitch('Voice'));

  expect(device).toMatchObject({ voiceLog: [], beatPlayer: { isPlaying: true, volume: 1 } });
});

it('silences only the metronome with Metronome sound off', async () => {
  const { device } = await startSessionAfter(() => toggleSwitch('Metronome sound'));

  expect(device).toMatchObject({ clipPlayer: { isPlaying: true }, beatPlayer: { volume: 0 } });
});

it('starts in the default input', async () => {
  await startSessionAfter(() => pressButton('Default input').then(() => selectOption('Phone on chest')));

  expect(screen.getByText('Lay the phone flat, beside your hands.')).toBeOnTheScreen();
});

it('starts in the default view', async () => {
  await startSessionAfter(() => pressButton('Default view').then(() => selectOption('Pro view')));

  expect(screen.getByLabelText('Shocks: 0')).toBeOnTheScreen();
});

describe('Voice speed', () => {
  it('applies to the steps', async () => {
    const { device } = await startSessionAfter(() => pressButton('Slower voice'));

    expect(device.voiceLog).toMatchObject([{ source: 'clip', rate: 0.9 }]);
  });

  it('speaks a sample when it changes', async () => {
    const { device } = await launchApp();

    await pressButtons('Settings', 'Faster voice');

    expect(device.voiceLog).toEqual([{ source: 'speech', text: 'Push hard and fast, with the beat', rate: 1.1 }]);
  });

  it.each([
    [0.8, 'Slower voice'],
    [1.3, 'Faster voice'],
  ])('is limited to %d', async (voiceRate, name) => {
    await launchApp({ settings: { voiceRate } });

    await pressButton('Settings');

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('diagnostics', () => {
  const failCall = ({ device }, buttonName = 'Call Ambulance 15') => {
    device.linking.openDialer = throwSimulatedError;
    return pressButton(buttonName);
  };

  it('hold only a code, the version and the platform, also when signed in', async () => {
    allowLoggedErrors('dialer_failed');
    const phone = await launchSignedIn();

    await failCall(phone);

    expect(phone.backupApi.calls.at(-1).args).toEqual([{ code: 'dialer_failed', appVersion: '1.0.0', platform: 'ios' }]);
  });

  it('are not sent after the opt-out', async () => {
    allowLoggedErrors('dialer_failed');
    const phone = await launchApp();
    await pressButton('Settings');
    await toggleSwitch('Share diagnostics');
    await pressButton('Back');

    await failCall(phone);

    expect(phone.backupApi.calls).toEqual([]);
  });

  it('are not sent before the disclaimer is acknowledged', async () => {
    allowLoggedErrors('dialer_failed');
    const phone = await launchApp({ storageEntries: [] });

    await failCall(phone, 'Emergency right now? Call 15');

    expect(phone.backupApi.calls).toEqual([]);
  });
});

it('says when a setting could not be saved', async () => {
  allowLoggedErrors('settings_write_failed');
  const { device } = await launchApp();
  await pressButton('Settings');
  device.keyValueStorage.isWriteFailing = true;

  await toggleSwitch('Voice');

  expect(screen.getByText(/Could not save your settings/)).toBeOnTheScreen();
});

it.each(['Disclaimer', 'Guideline followed', 'Sent to our server', 'Credits', 'Steady CPR 1.0.0'])(
  'shows "%s" on the information screen',
  async (text) => {
    await launchApp();

    await pressButtons('Settings', 'About and disclaimer');

    expect(screen.getByText(text)).toBeOnTheScreen();
  }
);
