import { COUNTRY_SOURCES, LOCATION_STATUSES, SERVICES } from './countryModel';

const NAME_WITH_ARTICLE =
  /^(United |Isle of )|Republic|(Islands|Territory|Territories|Netherlands|Bahamas|Comoros|Gambia|Maldives|Philippines)$/;

// A longer name does not fit on a button beside the call button of a small phone.
const MAX_BUTTON_NAME_LENGTH = 14;

export const COUNTRY_SOURCE_LABELS = {
  [COUNTRY_SOURCES.override]: 'set by you',
  [COUNTRY_SOURCES.location]: 'from your location',
  [COUNTRY_SOURCES.cache]: 'last known location',
  [COUNTRY_SOURCES.region]: 'from your phone’s region',
  [COUNTRY_SOURCES.timeZone]: 'from your time zone',
};

export const SERVICE_LABELS = {
  [SERVICES.ambulance]: 'Ambulance',
  [SERVICES.police]: 'Police',
  [SERVICES.fire]: 'Fire',
  [SERVICES.general]: 'General',
};

/** The row that Settings and Country show while there is no fresh fix. */
export const LOCATION_ROWS = {
  [LOCATION_STATUSES.needsPermission]: { icon: 'map-pin', title: 'Use my location', subtitle: 'Finds the right number abroad' },
  [LOCATION_STATUSES.blocked]: { icon: 'map-pin', title: 'Use my location', subtitle: 'Allow it in your phone’s settings' },
  [LOCATION_STATUSES.pending]: { icon: 'map-pin', title: 'Finding your location', subtitle: 'This can take a moment' },
  [LOCATION_STATUSES.failed]: { icon: 'alert-circle', title: 'Location not found', subtitle: 'Check that location is on' },
};

export const UNKNOWN_COUNTRY_LABEL = 'Country unknown';

/** Returns, for example, "India, from your location". */
export const describeCountrySource = ({ country, source }) =>
  country ? `${country.name}, ${COUNTRY_SOURCE_LABELS[source]}` : UNKNOWN_COUNTRY_LABEL;

export const getPrimaryServiceLabel = (country) => (country?.ambulance ? SERVICE_LABELS.ambulance : 'Emergency');

/** Returns the texts of the notice for the suggested `country`. */
export const describeSuggestion = ({ country: { name }, source }) => {
  const hasArticle = NAME_WITH_ARTICLE.test(name);
  const isShortName = name.length <= MAX_BUTTON_NAME_LENGTH;
  const timeZoneReason = isShortName && !hasArticle ? `Your phone is on ${name}’s time.` : 'Your phone is in that time zone.';
  return {
    question: hasArticle ? `In the ${name}?` : `In ${name}?`,
    reason: source === COUNTRY_SOURCES.location ? 'Your location says so.' : timeZoneReason,
    acceptLabel: isShortName ? `Use ${name}` : 'Use this country',
  };
};
