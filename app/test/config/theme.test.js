import { DARK_COLORS, LIGHT_COLORS } from '../../src/config/theme';

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'primary', 'dangerText'].flatMap((text) =>
    ['background', 'surface', 'surfaceMuted'].map((background) => [text, background])
  ),
  ...['success', 'warning'].flatMap((text) => ['background', 'surface'].map((background) => [text, background])),
  ['onSelected', 'surfaceSelected'],
  ['onAed', 'aedSoft'],
  ['onAed', 'breathCard'],
  ['text', 'warningSoft'],
  ['info', 'infoSoft'],
  ['dangerText', 'dangerSoft'],
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
  ['onAed', 'aed'],
  ['onBrandMuted', 'brand'],
  ['accent', 'brand'],
];

/** Relative luminance as WCAG 2 defines it. */
const calculateLuminance = (hexColor) => {
  const channels = hexColor.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);
  const [red, green, blue] = channels.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const calculateContrast = (...hexColors) => {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_themeName, colors) => {
  it.each(TEXT_PAIRS)('has a contrast of at least 4.5 for %s on %s', (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
