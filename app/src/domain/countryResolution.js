import { findCountry } from './emergencyNumbers';

/**
 * Returns `{ country, source }` for the first code that has a row, in the order of the parameters.
 * `locatedCountry` comes from a fresh position fix. `detectedCountry` is the cached result of an earlier fix;
 * the caller passes null for it when location permission is denied.
 */
export const resolveCountry = ({ countryOverride, locatedCountry, detectedCountry, regionCode }) => {
  const candidates = [
    { country: findCountry(countryOverride), source: 'override' },
    { country: findCountry(locatedCountry), source: 'location' },
    { country: findCountry(detectedCountry), source: 'cache' },
    { country: findCountry(regionCode), source: 'region' },
  ];
  return candidates.find(({ country }) => country !== null) ?? { country: null, source: 'unknown' };
};
