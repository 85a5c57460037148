import { describeSuggestion } from '../../src/config/countryLabels';
import { findCountry } from '../../src/domain/emergencyNumbers';

it.each([
  ['JP', 'In Japan?', 'Your phone is on Japan’s time.', 'Use Japan'],
  ['US', 'In the United States?', 'Your phone is in that time zone.', 'Use United States'],
  ['PH', 'In the Philippines?', 'Your phone is in that time zone.', 'Use Philippines'],
  ['BA', 'In Bosnia and Herzegovina?', 'Your phone is in that time zone.', 'Use this country'],
])('words the suggestion of %s as "%s %s" with "%s"', (countryCode, question, reason, acceptLabel) => {
  const suggestion = { country: findCountry(countryCode), source: 'timeZone' };

  expect(describeSuggestion(suggestion)).toEqual({ question, reason, acceptLabel });
});
