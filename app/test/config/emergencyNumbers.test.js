import COUNTRIES from '../../src/config/emergencyNumbers.json';

const ROWS_WITH_ALTERNATE = COUNTRIES.filter((country) => 'alternateAmbulance' in country);

const isNumberOrNull = (value) => value === null || (typeof value === 'string' && /^\d{2,9}$/.test(value));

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

  it('has 63 alternate ambulance numbers', () => {
    expect(ROWS_WITH_ALTERNATE).toHaveLength(63);
  });

  it('stores every alternate number as a string of digits', () => {
    expect(ROWS_WITH_ALTERNATE.filter((country) => !isNumberOrNull(country.alternateAmbulance))).toEqual([]);
  });

  it.each(['ambulance', 'general'])('has no alternate number that repeats the %s number', (service) => {
    expect(ROWS_WITH_ALTERNATE.filter((country) => country.alternateAmbulance === country[service])).toEqual([]);
  });

  it.each([
    { countryCode: 'CK', ambulance: '998' },
    { countryCode: 'GA', fire: '112' },
    { countryCode: 'MA', ambulance: '150', fire: '150' },
    { countryCode: 'MH', ambulance: '911', fire: '911', general: '911' },
  ])('has the mobile numbers of $countryCode, which older lists give differently', (expectedFields) => {
    expect(COUNTRIES).toContainEqual(expect.objectContaining(expectedFields));
  });

  it('marks 28 rows as unconfirmed', () => {
    expect(COUNTRIES.filter((country) => country.isUnconfirmed)).toHaveLength(28);
  });

  it('lacks an ambulance number only in the documented rows', () => {
    const countryCodes = COUNTRIES.filter(({ ambulance }) => ambulance === null).map(({ countryCode }) => countryCode);

    expect(countryCodes).toEqual(['AQ', 'BV', 'CD', 'CG', 'GN', 'GS', 'HM', 'IO', 'KP', 'PN', 'TF', 'TK', 'UM']);
  });
});
