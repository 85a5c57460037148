import { screen } from '@testing-library/react-native';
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

it('lets text on Home scale to 200%', async () => {
  await launchApp();

  expect(screen.getByText('France')).toHaveProp('maxFontSizeMultiplier', 2);
});

it('caps text scaling in Live Session', async () => {
  await launchSession();

  expect(screen.getByText('Pause')).toHaveProp('maxFontSizeMultiplier', 1.1);
});
