import {
  findCountry,
  getAlternateNumber,
  getPrimaryNumber,
  getSecondaryNumbers,
  getServiceNumber,
} from '../../src/domain/emergencyNumbers';

const COUNTRY_WITH_GENERAL_NUMBER_ONLY = { ambulance: null, police: null, fire: null, general: '999' };

describe('findCountry', () => {
  it.each(['DE', 'de', 'De'])('returns the row of Germany for %p', (countryCode) => {
    expect(findCountry(countryCode)).toEqual({
      countryCode: 'DE',
      name: 'Germany',
      ambulance: '112',
      police: '110',
      fire: '112',
      general: '112',
    });
  });

  it.each([null, undefined, '', '419', 419, 'ZZ', 'DEU'])('returns null for %p', (countryCode) => {
    expect(findCountry(countryCode)).toBeNull();
  });
});

describe('getPrimaryNumber', () => {
  it.each([
    ['AU', '000'],
    ['CH', '144'],
    ['FR', '15'],
    ['IR', '115'],
  ])('returns the ambulance number of %s, %s', (countryCode, expectedNumber) => {
    expect(getPrimaryNumber(findCountry(countryCode))).toBe(expectedNumber);
  });

  it('returns the general number if the row has no ambulance number', () => {
    expect(getPrimaryNumber(COUNTRY_WITH_GENERAL_NUMBER_ONLY)).toBe('999');
  });

  it('returns 112 if the row has neither an ambulance nor a general number', () => {
    expect(getPrimaryNumber(findCountry('GN'))).toBe('112');
  });

  it('returns 112 for an unknown country', () => {
    expect(getPrimaryNumber(null)).toBe('112');
  });
});

describe('getSecondaryNumbers', () => {
  it('includes a general number that differs from the other three', () => {
    expect(getSecondaryNumbers(findCountry('FR'))).toEqual([
      { service: 'police', number: '17' },
      { service: 'fire', number: '18' },
      { service: 'general', number: '112' },
    ]);
  });

  it.each([
    ['is missing', 'IR', '110', '125'],
    ['equals the ambulance number', 'PA', '104', '103'],
    ['equals the police number', 'IT', '112', '115'],
    ['equals the fire number', 'LV', '110', '112'],
    ['equals all three', 'AU', '000', '000'],
  ])('returns only police and fire if the general number %s', (_condition, countryCode, expectedPolice, expectedFire) => {
    expect(getSecondaryNumbers(findCountry(countryCode))).toEqual([
      { service: 'police', number: expectedPolice },
      { service: 'fire', number: expectedFire },
    ]);
  });

  it('omits a service that has no number', () => {
    const country = { ambulance: '115', police: '110', fire: null, general: null };

    expect(getSecondaryNumbers(country)).toEqual([{ service: 'police', number: '110' }]);
  });

  it('omits a general number that is already the primary number', () => {
    expect(getSecondaryNumbers(COUNTRY_WITH_GENERAL_NUMBER_ONLY)).toEqual([]);
  });

  it('returns no numbers for an unknown country', () => {
    expect(getSecondaryNumbers(null)).toEqual([]);
  });
});

describe('getAlternateNumber', () => {
  it.each([
    ['the alternate number', 'IN', '108'],
    ['the alternate number before the general one', 'ID', '118'],
    ['the general number', 'FR', '112'],
    ['the alternate number of a row without an ambulance number', 'CD', '103'],
    ['null if the general number is the primary one', 'US', null],
    ['null if there is neither', 'JP', null],
    ['null for an unknown country', null, null],
  ])('returns %s', (_description, countryCode, expectedNumber) => {
    expect(getAlternateNumber(findCountry(countryCode))).toBe(expectedNumber);
  });
});

describe('getServiceNumber', () => {
  it.each([
    ['the number of the service', { ambulance: '144', fire: '118', general: '999' }, '118'],
    ['the general number for a service without one', { ambulance: '144', fire: null, general: '999' }, '999'],
    ['112 for an unknown country', null, '112'],
  ])('returns %s', (_description, country, expectedNumber) => {
    expect(getServiceNumber(country, 'fire')).toBe(expectedNumber);
  });
});
