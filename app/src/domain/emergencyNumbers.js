import COUNTRIES from '../config/emergencyNumbers.json';

/** Mobile phones treat 112 as an emergency number on every network, although not every country answers it. */
const FALLBACK_NUMBER = '112';

/** Returns the row of `countryCode` (ISO 3166-1 alpha-2, in any case), or null for any other value. */
export const findCountry = (countryCode) => {
  if (typeof countryCode !== 'string') return null;
  const upperCaseCode = countryCode.toUpperCase();
  return COUNTRIES.find((country) => country.countryCode === upperCaseCode) ?? null;
};

/** Returns the number to dial for a cardiac arrest. `country` is a row, or null if the country is unknown. */
export const getPrimaryNumber = (country) => country?.ambulance ?? country?.general ?? FALLBACK_NUMBER;

/** Returns `{ service, number }` for police and fire where known, and for the general number if no other button dials it. */
export const getSecondaryNumbers = (country) => {
  if (!country) return [];
  const isGeneralDistinct = ![getPrimaryNumber(country), country.police, country.fire].includes(country.general);
  const services = isGeneralDistinct ? ['police', 'fire', 'general'] : ['police', 'fire'];
  return services.map((service) => ({ service, number: country[service] })).filter(({ number }) => number !== null);
};
