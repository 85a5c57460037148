import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { launchApp, pressButton } from '../support/app';
import { launchSession, tapPad } from '../support/liveScreen';

it('hides the screen behind a sheet from the screen reader', async () => {
  await launchSession();

  await pressButton('Options');

  expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual(['Done']);
});

it('announces a sheet', async () => {
  await launchSession();

  await pressButton('Options');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Options');
});

it('announces nothing for compressions', async () => {
  await launchSession();

  await tapPad({ tapCount: 10 });

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

it('exposes a switch row as one switch', async () => {
  await launchApp();
  await pressButton('Settings');

  const [row] = screen.getAllByRole('switch');

  expect(within(row).getAllByRole('switch')).toHaveLength(1);
});
