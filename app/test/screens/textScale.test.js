import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { launchApp, pressButtons, runAndSettle } from '../support/app';
import { startSession } from '../support/liveScreen';

const setSystemFontScale = (fontScale) => runAndSettle(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));

beforeEach(async () => {
  await launchApp();
  await setSystemFontScale(2);
});

it.each([
  { fontScale: 1, fontSize: 17, lineHeight: 22 },
  { fontScale: 1.5, fontSize: 25.5, lineHeight: 33 },
  { fontScale: 2, fontSize: 34, lineHeight: 44 },
  { fontScale: 3, fontSize: 34, lineHeight: 44 },
])('gives a label size $fontSize and line height $lineHeight at a system scale of $fontScale', async ({ fontScale, ...expectedStyle }) => {
  await pressButtons('Settings');

  await setSystemFontScale(fontScale);

  expect(screen.getByText('Voice speed')).toHaveStyle(expectedStyle);
});

it('does not let the system scale text a second time', () => {
  expect(screen.getByText('France')).toHaveProp('allowFontScaling', false);
});

it('limits size and line height to 110% in Live Session', async () => {
  await startSession();

  expect(screen.getByText('Pause')).toHaveStyle({ fontSize: 14 * 1.1, lineHeight: 18 * 1.1 });
});

it('does not scale text that opts out', () => {
  expect(screen.getByText('🇫🇷', { includeHiddenElements: true })).toHaveStyle({ fontSize: 26, lineHeight: 32 });
});

it('scales a text input once', async () => {
  await pressButtons('Settings', /^Account/);

  expect(screen.getByLabelText('Email')).toHaveStyle({ fontSize: 34 });
  expect(screen.getByLabelText('Email')).toHaveProp('allowFontScaling', false);
});
