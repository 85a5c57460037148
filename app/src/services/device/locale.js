import { getCalendars, getLocales } from 'expo-localization';

export const locale = {
  /** The result is not validated: it can be null or a numeric area code. */
  getRegionCode: () => getLocales()[0].regionCode,

  /** Returns an IANA time zone ID, or null. */
  getTimeZone: () => getCalendars()[0].timeZone,

  getLanguageTag: () => new Intl.DateTimeFormat().resolvedOptions().locale,
};
