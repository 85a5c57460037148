import { screen } from '@testing-library/react-native';
import { launchApp, pressButton, relaunchApp } from '../support/app';

const BANNER_TEXT = /for education and support only/;

describe('Disclaimer', () => {
  it('hides Home until it is acknowledged', async () => {
    await launchApp({ storageEntries: [] });

    expect(screen.getByText('Before you start')).toBeOnTheScreen();
    expect(screen.queryByText('Start CPR')).not.toBeOnTheScreen();
  });

  it('calls the emergency number without being acknowledged', async () => {
    const { device } = await launchApp({ storageEntries: [] });

    await pressButton('Emergency right now? Call 15');

    expect(device.linking.openDialer).toHaveBeenCalledWith('15');
  });

  it('stays acknowledged after a relaunch', async () => {
    const phone = await launchApp({ storageEntries: [] });
    await pressButton('I understand');

    await relaunchApp(phone);

    expect(screen.getByText('Start CPR')).toBeOnTheScreen();
  });
});

describe('the Home banner', () => {
  const collapseBanner = async () => {
    const phone = await launchApp({ appVersion: '1.0.0' });
    await pressButton(BANNER_TEXT);
    return phone;
  };

  it('stays collapsed after a relaunch', async () => {
    await relaunchApp(await collapseBanner());

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });

  it('expands again after an app update', async () => {
    await relaunchApp(await collapseBanner(), { appVersion: '1.1.0' });

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });
});

describe('Emergency Setup', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButton('Start CPR');
  });

  it('cannot continue until an age group is chosen', () => {
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('defaults to one rescuer', () => {
    expect(screen.getByRole('radio', { name: 'One' })).toBeChecked();
  });

  it('has no Practice switch when opened from Home', () => {
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });
});
