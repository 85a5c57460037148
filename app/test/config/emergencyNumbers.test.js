import COUNTRIES from '../../src/config/emergencyNumbers.json';

const isNumberOrNull = (value) => value === null || (typeof value === 'string' && /^\d{2,7}$/.test(value));

describe('emergencyNumbers.json', () => {
  it('has 250 rows', () => {
    expect(COUNTRIES).toHaveLength(250);
  });

  it.each(['countryCode', 'name'])('has a unique %s in every row', (field) => {
    expect(new Set(COUNTRIES.map((country) => country[field])).size).toBe(250);
  });

  it('has an upper-case alpha-2 code in every row', () => {
    expect(COUNTRIES.filter(({ countryCode }) => !/^[A-Z]{2}$/.test(countryCode))).toEqual([]);
  });

  it.each(['ambulance', 'police', 'fire', 'general'])('stores every %s number as a string of digits or null', (service) => {
    expect(COUNTRIES.filter((country) => !isNumberOrNull(country[service]))).toEqual([]);
  });

  it('lacks an ambulance number only in the documented rows', () => {
    const countryCodes = COUNTRIES.filter(({ ambulance }) => ambulance === null).map(({ countryCode }) => countryCode);

    expect(countryCodes).toEqual(['AQ', 'BV', 'CD', 'CG', 'GN', 'GS', 'HM', 'IO', 'KP', 'PN', 'TF', 'TK', 'UM']);
  });
});
