import { COUNTRY_ALIASES } from '../../src/config/countryAliases';
import { findCountry } from '../../src/domain/emergencyNumbers';

describe('COUNTRY_ALIASES', () => {
  it('is keyed only by country codes that have a row', () => {
    expect(Object.keys(COUNTRY_ALIASES).filter((countryCode) => findCountry(countryCode)?.countryCode !== countryCode)).toEqual([]);
  });
});
