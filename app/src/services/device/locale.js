import { getLocales } from 'expo-localization';

export const locale = {
  /** The result is not validated: it can be null or a numeric area code. */
  getRegionCode: () => getLocales()[0].regionCode,

  getLanguageTag: () => new Intl.DateTimeFormat().resolvedOptions().locale,
};
