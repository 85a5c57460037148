import { COUNTRY_CODE_BY_RESERVED_CODE, SERVICES } from '../config/countryModel';
import COUNTRIES from '../config/emergencyNumbers.json';

/** Mobile phones treat 112 as an emergency number on every network, although not every country answers it. */
const FALLBACK_NUMBER = '112';

/** Returns the row of `countryCode` (ISO 3166-1 alpha-2, assigned or reserved, in any case), or null for any other value. */
export const findCountry = (countryCode) => {
  if (typeof countryCode !== 'string') return null;
  const upperCaseCode = countryCode.toUpperCase();
  const rowCode = COUNTRY_CODE_BY_RESERVED_CODE[upperCaseCode] ?? upperCaseCode;
  return COUNTRIES.find((country) => country.countryCode === rowCode) ?? null;
};

/** Returns the number to dial for a cardiac arrest. `country` is a row, or null if the country is unknown. */
export const getPrimaryNumber = (country) => country?.ambulance ?? country?.general ?? FALLBACK_NUMBER;

/** Returns the number of `service`, else the number that is most likely to reach it. */
export const getServiceNumber = (country, service) => country?.[service] ?? country?.general ?? getPrimaryNumber(country);

/** Returns the number to try if the primary number does not answer, or null if there is no other. */
export const getAlternateNumber = (country) => {
  const number = country?.alternateAmbulance ?? country?.general ?? null;
  return number === getPrimaryNumber(country) ? null : number;
};

/** Returns `{ service, number }` for police and fire where known, and for the general number if no other button dials it. */
export const getSecondaryNumbers = (country) => {
  if (!country) return [];
  const isGeneralDistinct = ![getPrimaryNumber(country), country.police, country.fire].includes(country.general);
  const services = isGeneralDistinct ? [SERVICES.police, SERVICES.fire, SERVICES.general] : [SERVICES.police, SERVICES.fire];
  return services.map((service) => ({ service, number: country[service] })).filter(({ number }) => number !== null);
};
