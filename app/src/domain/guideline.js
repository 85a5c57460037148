import { ERC_COUNTRY_CODES } from '../config/guidelines';
import { GUIDELINES } from '../config/sessionModel';

/** Returns the guideline that applies when Settings has "Automatic". `country` is null if it is unknown. */
export const getCountryGuideline = (country) => (ERC_COUNTRY_CODES.includes(country?.countryCode) ? GUIDELINES.erc : GUIDELINES.aha);
