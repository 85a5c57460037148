export const COUNTRY_SOURCE_LABELS = {
  override: 'set by you',
  location: 'from your location',
  cache: 'last known location',
  region: 'from your phone’s region',
};

export const SERVICE_LABELS = { ambulance: 'Ambulance', police: 'Police', fire: 'Fire', general: 'General' };
