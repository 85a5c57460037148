import { findCountry } from '../../src/domain/emergencyNumbers';
import { getCountryGuideline } from '../../src/domain/guideline';

it.each([
  ['DE', 'erc'],
  ['GB', 'erc'],
  ['RE', 'erc'],
  ['CH', 'aha'],
  ['IE', 'aha'],
  ['UA', 'aha'],
  ['US', 'aha'],
  [null, 'aha'],
])('gives %s the guideline %s', (countryCode, expectedGuideline) => {
  expect(getCountryGuideline(findCountry(countryCode))).toBe(expectedGuideline);
});
