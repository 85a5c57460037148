import { resolveCountry } from '../../src/domain/countryResolution';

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

  it('skips a code that has no row', () => {
    const resolution = resolveCountry({ countryOverride: 'ZZ', locatedCountry: 'DE', detectedCountry: null, regionCode: null });

    expect(resolution).toMatchObject({ country: { name: 'Germany' }, source: 'location' });
  });

  it.each([null, '419', 'ZZ'])('returns an unknown country if the only source is the region %p', (regionCode) => {
    const resolution = resolveCountry({ countryOverride: null, locatedCountry: null, detectedCountry: null, regionCode });

    expect(resolution).toEqual({ country: null, source: 'unknown' });
  });
});
