import { getCallOptions, resolveCountry, suggestCountry } from '../../src/domain/countryResolution';
import { findCountry } from '../../src/domain/emergencyNumbers';

describe('resolveCountry', () => {
  it('prefers the override to every other source', () => {
    const resolution = resolveCountry({ countryOverride: 'AU', locatedCountry: 'DE', detectedCountry: 'FR', regionCode: 'CH' });

    expect(resolution).toMatchObject({ country: { name: 'Australia' }, source: 'override' });
  });

  it('prefers the located country to the cache and the region', () => {
    const resolution = resolveCountry({ countryOverride: null, locatedCountry: 'DE', detectedCountry: 'FR', regionCode: 'CH' });

    expect(resolution).toMatchObject({ country: { name: 'Germany' }, source: 'location' });
  });

  it('prefers the cache to the region', () => {
    const resolution = resolveCountry({ countryOverride: null, locatedCountry: null, detectedCountry: 'FR', regionCode: 'CH' });

    expect(resolution).toMatchObject({ country: { name: 'France' }, source: 'cache' });
  });

  it('uses the region if there is no other source', () => {
    const resolution = resolveCountry({ countryOverride: null, locatedCountry: null, detectedCountry: null, regionCode: 'CH' });

    expect(resolution).toMatchObject({ country: { name: 'Switzerland' }, source: 'region' });
  });

  it.each([
    ['IC', 'ES'],
    ['EA', 'ES'],
    ['AC', 'SH'],
    ['TA', 'SH'],
    ['DG', 'IO'],
    ['CQ', 'GG'],
  ])('resolves the reserved region %s to %s', (regionCode, expectedCode) => {
    expect(resolveCountry({ regionCode }).country.countryCode).toBe(expectedCode);
  });

  it('skips a code that has no row', () => {
    const resolution = resolveCountry({ countryOverride: 'ZZ', locatedCountry: 'DE', detectedCountry: null, regionCode: null });

    expect(resolution).toMatchObject({ country: { name: 'Germany' }, source: 'location' });
  });

  it.each([null, '419', 'ZZ'])('returns an unknown country if the only source is the region %p', (regionCode) => {
    const resolution = resolveCountry({ countryOverride: null, locatedCountry: null, detectedCountry: null, regionCode });

    expect(resolution).toEqual({ country: null, source: 'unknown' });
  });
});

describe('suggestCountry', () => {
  const getSuggestion = (resolvedCode, sources) =>
    suggestCountry(findCountry(resolvedCode), { locatedCountry: null, timeZone: null, dismissedSuggestions: [], ...sources });

  it.each([
    ['Asia/Tokyo', 'JP'],
    ['Asia/Bangkok', 'TH'],
    ['America/Sao_Paulo', 'BR'],
    ['Asia/Calcutta', 'IN'],
    ['Europe/Oslo', 'NO'],
    ['Atlantic/Canary', 'ES'],
  ])('suggests for the time zone %s the country %s', (timeZone, expectedCode) => {
    expect(getSuggestion('US', { timeZone })).toMatchObject({ country: { countryCode: expectedCode }, source: 'timeZone' });
  });

  it.each([null, 'UTC', 'CET', 'EST', 'GMT+09:00', 'Etc/GMT-9', 'Mars/Olympus'])('ignores the time zone %p', (timeZone) => {
    expect(getSuggestion('JP', { timeZone })).toBeNull();
  });

  it('prefers a fresh fix to the time zone', () => {
    const suggestion = getSuggestion('US', { locatedCountry: 'VN', timeZone: 'Asia/Bangkok' });

    expect(suggestion).toMatchObject({ country: { countryCode: 'VN' }, source: 'location' });
  });

  it('ignores the time zone if a fresh fix confirms the resolved country', () => {
    expect(getSuggestion('VN', { locatedCountry: 'VN', timeZone: 'Asia/Bangkok' })).toBeNull();
  });

  it('suggests no country that has the same primary number', () => {
    expect(getSuggestion('US', { timeZone: 'America/Toronto' })).toBeNull();
  });

  describe('after Japan was dismissed for the United States', () => {
    const dismissedSuggestions = [{ resolvedCode: 'US', suggestedCode: 'JP' }];

    it('omits that pair', () => {
      expect(getSuggestion('US', { timeZone: 'Asia/Tokyo', dismissedSuggestions })).toBeNull();
    });

    it.each([
      ['US', 'Asia/Bangkok', 'TH'],
      ['GB', 'Asia/Tokyo', 'JP'],
      [null, 'Asia/Tokyo', 'JP'],
    ])('still suggests, for the resolved country %s in %s, the country %s', (resolvedCode, timeZone, expectedCode) => {
      expect(getSuggestion(resolvedCode, { timeZone, dismissedSuggestions }).country.countryCode).toBe(expectedCode);
    });
  });
});

describe('getCallOptions', () => {
  it.each([
    ['ambulance', ['119', '120']],
    ['police', ['110']],
  ])('lists for the %s, with Japan suggested in place of China, %j', (service, expectedNumbers) => {
    const options = getCallOptions({ country: findCountry('CN') }, { country: findCountry('JP') }, service);

    expect(options.map(({ number }) => number)).toEqual(expectedNumbers);
  });
});
