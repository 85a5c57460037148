import { getCountryForTimezone } from 'countries-and-timezones';
import { COUNTRY_SOURCES } from '../config/countryModel';
import { findCountry, getPrimaryNumber, getServiceNumber } from './emergencyNumbers';

const UNKNOWN_COUNTRY = { country: null, source: COUNTRY_SOURCES.unknown };

const hasCountry = ({ country }) => country !== null;

// An ID without a slash, such as CET or EST, is used in many countries, although the library maps it to one.
const findTimeZoneCountry = (timeZone) => (timeZone?.includes('/') ? findCountry(getCountryForTimezone(timeZone)?.id) : null);

/**
 * Returns `{ country, source }` for the first code that has a row, in the order of the parameters.
 * `locatedCountry` comes from a fresh position fix, and `detectedCountry` is the cached result of an earlier one.
 */
export const resolveCountry = ({ countryOverride, locatedCountry, detectedCountry, regionCode }) => {
  const candidates = [
    { country: findCountry(countryOverride), source: COUNTRY_SOURCES.override },
    { country: findCountry(locatedCountry), source: COUNTRY_SOURCES.location },
    { country: findCountry(detectedCountry), source: COUNTRY_SOURCES.cache },
    { country: findCountry(regionCode), source: COUNTRY_SOURCES.region },
  ];
  return candidates.find(hasCountry) ?? UNKNOWN_COUNTRY;
};

/** Returns the element of `dismissedSuggestions` that stands for the two rows. `resolvedCountry` is null if it is unknown. */
export const createCountryPair = (resolvedCountry, suggestedCountry) => ({
  resolvedCode: resolvedCountry?.countryCode ?? null,
  suggestedCode: suggestedCountry.countryCode,
});

const isSamePair = (first, second) => first.resolvedCode === second.resolvedCode && first.suggestedCode === second.suggestedCode;

/**
 * Returns `{ country, source }` for the country of a fresh fix, else of `timeZone`.
 * Returns null if there is neither, if its primary number is that of `resolvedCountry`, or if the user dismissed the pair.
 */
export const suggestCountry = (resolvedCountry, { locatedCountry, timeZone, dismissedSuggestions }) => {
  const candidates = [
    { country: findCountry(locatedCountry), source: COUNTRY_SOURCES.location },
    { country: findTimeZoneCountry(timeZone), source: COUNTRY_SOURCES.timeZone },
  ];
  const suggestion = candidates.find(hasCountry);
  if (!suggestion || getPrimaryNumber(suggestion.country) === getPrimaryNumber(resolvedCountry)) return null;

  const pair = createCountryPair(resolvedCountry, suggestion.country);
  const isDismissed = dismissedSuggestions.some((dismissedPair) => isSamePair(dismissedPair, pair));
  return isDismissed ? null : suggestion;
};

/** Returns `{ country, source, number }` for each distinct number of `service`, that of `suggestion` (which may be null) first. */
export const getCallOptions = (resolution, suggestion, service) => {
  const resolvedOption = { ...resolution, number: getServiceNumber(resolution.country, service) };
  if (suggestion === null) return [resolvedOption];

  const suggestedOption = { ...suggestion, number: getServiceNumber(suggestion.country, service) };
  return suggestedOption.number === resolvedOption.number ? [resolvedOption] : [suggestedOption, resolvedOption];
};
