import { createDateFormatter } from '../../src/helpers/dateFormatter';
import { formatDuration, formatFlag, formatShortDuration } from '../../src/helpers/format';

it.each([
  [0, '00:00'],
  [59.9, '00:59'],
  [276, '04:36'],
  [3600, '1:00:00'],
])('formats a duration of %d s as %s', (totalSec, expectedText) => {
  expect(formatDuration(totalSec)).toBe(expectedText);
});

it.each([
  [14400, '14 s'],
  [120000, '2 min'],
  [148000, '2 min 28 s'],
  [59600, '1 min'],
  [11100000, '3 h 5 min'],
  [2592000000, '30 days'],
])('formats %i ms with units as %s', (durationMs, expectedText) => {
  expect(formatShortDuration(durationMs)).toBe(expectedText);
});

it('formats a country code as its flag', () => {
  expect(formatFlag('CH')).toBe('🇨🇭');
});

it('formats a month in the given locale', () => {
  expect(createDateFormatter('de-CH').formatMonth('2027-01-15T12:00:00Z')).toBe('Januar 2027');
});
