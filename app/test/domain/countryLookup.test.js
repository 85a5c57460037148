import { borders } from '@rapideditor/country-coder';
import { findCountryCode } from '../../src/domain/countryLookup';
import { findCountry } from '../../src/domain/emergencyNumbers';

const VERTEX_OFFSETS_DEGREES = [-0.0005, 0.0005];

/** Returns four positions around every border vertex, so that each polygon contains some of them. */
const listPositionsAroundBorderVertices = () =>
  borders.features
    .flatMap(({ geometry }) => geometry?.coordinates.flat(2) ?? [])
    .flatMap(([longitude, latitude]) => VERTEX_OFFSETS_DEGREES.map((offset) => ({ latitude: latitude + offset, longitude })))
    .flatMap(({ latitude, longitude }) => VERTEX_OFFSETS_DEGREES.map((offset) => ({ latitude, longitude: longitude + offset })));

describe('findCountryCode', () => {
  it.each([
    ['Stuttgart', 48.7758, 9.1829, 'DE'],
    ['Bern', 46.948, 7.4474, 'CH'],
    ['Strasbourg', 48.5734, 7.7521, 'FR'],
    ['Kehl', 48.5726, 7.8156, 'DE'],
    ['Maseru', -29.3151, 27.4869, 'LS'],
    ['the South Pole', -90, 0, 'AQ'],
  ])('returns the country that contains %s', (_name, latitude, longitude, expectedCode) => {
    expect(findCountryCode({ latitude, longitude })).toBe(expectedCode);
  });

  it.each([
    ['Hong Kong', 22.3193, 114.1694, 'HK'],
    ['Réunion', -20.8789, 55.4481, 'RE'],
    ['Puerto Rico', 18.4655, -66.1057, 'PR'],
    ['Gibraltar', 36.1408, -5.3536, 'GI'],
  ])('returns the territory code, not that of the sovereign state, for %s', (_name, latitude, longitude, expectedCode) => {
    expect(findCountryCode({ latitude, longitude })).toBe(expectedCode);
  });

  it.each([
    ['Ceuta', 35.8894, -5.3213, 'ES'],
    ['Melilla', 35.2923, -2.9381, 'ES'],
    ['Tenerife', 28.2916, -16.6291, 'ES'],
    ['Sark', 49.4322, -2.36, 'GG'],
    ['Ascension Island', -7.9467, -14.3559, 'SH'],
    ['Akrotiri', 34.6014, 32.9556, 'CY'],
    ['Dhekelia', 34.9906, 33.7428, 'CY'],
  ])('returns the row that serves %s, which has no row of its own', (_name, latitude, longitude, expectedCode) => {
    expect(findCountryCode({ latitude, longitude })).toBe(expectedCode);
  });

  it.each([
    ['Kyrenia in Northern Cyprus', 35.3403, 33.3192, 'CY'],
    ['Famagusta in Northern Cyprus', 35.1205, 33.9389, 'CY'],
    ['the sea 80 km west of Lisbon', 38.7, -10.4, 'PT'],
    ['the sea 80 km west of Big Sur', 36, -122.6, 'US'],
  ])('returns the nearest country for %s', (_name, latitude, longitude, expectedCode) => {
    expect(findCountryCode({ latitude, longitude })).toBe(expectedCode);
  });

  it.each([179.99, 180, -180, -179.99])('returns Fiji for Taveuni at longitude %d', (longitude) => {
    expect(findCountryCode({ latitude: -16.8, longitude })).toBe('FJ');
  });

  it.each([
    ['the middle of the Atlantic', 30, -45],
    ['the antimeridian in the North Pacific', 40, 180],
    ['the North Pole', 90, 0],
  ])('returns null for %s, over 100 km from any country', (_name, latitude, longitude) => {
    expect(findCountryCode({ latitude, longitude })).toBeNull();
  });

  it.each([
    null,
    undefined,
    {},
    { latitude: NaN, longitude: 9 },
    { latitude: 48, longitude: Infinity },
    { latitude: 48, longitude: null },
    { latitude: '48', longitude: '9' },
    { latitude: -91, longitude: 9 },
    { latitude: 48, longitude: 369 },
  ])('returns null for the invalid position %p', (position) => {
    expect(findCountryCode(position)).toBeNull();
  });

  describe('across every border polygon', () => {
    let countryCodes;

    beforeAll(() => {
      countryCodes = [...new Set(listPositionsAroundBorderVertices().map(findCountryCode))].filter((countryCode) => countryCode !== null);
    });

    it('returns only codes that have a row', () => {
      expect(countryCodes.filter((countryCode) => findCountry(countryCode) === null)).toEqual([]);
    });

    it('returns all 250 codes', () => {
      expect(countryCodes).toHaveLength(250);
    });
  });
});
