/**
 * A row of emergencyNumbers.json. A number is a string of digits, or null if none is known.
 *
 * @typedef {object} Country
 * @property {string} countryCode ISO 3166-1 alpha-2, or XK.
 * @property {string} name
 * @property {?string} ambulance
 * @property {?string} police
 * @property {?string} fire
 * @property {?string} general The number that reaches every service.
 * @property {string} [alternateAmbulance] A second number to try if `ambulance` does not answer.
 * @property {true} [isUnconfirmed] Present if the evidence for `ambulance` is weak or conflicting.
 */

/** Each value is also the name of a field of Country. */
export const SERVICES = { ambulance: 'ambulance', police: 'police', fire: 'fire', general: 'general' };

/** `timeZone` is the source only of a suggested country, never of the resolved one. */
export const COUNTRY_SOURCES = {
  override: 'override',
  location: 'location',
  cache: 'cache',
  region: 'region',
  timeZone: 'timeZone',
  unknown: 'unknown',
};

/** `requestable` includes an expired one-time permission. Only the system settings can grant a `blocked` one. */
export const LOCATION_PERMISSIONS = { granted: 'granted', requestable: 'requestable', blocked: 'blocked' };

export const LOCATION_STATUSES = {
  needsPermission: 'needsPermission',
  blocked: 'blocked',
  pending: 'pending',
  failed: 'failed',
  located: 'located',
};

/** Region codes that phones report and ISO 3166-1 only reserves, with the row that serves each. */
export const COUNTRY_CODE_BY_RESERVED_CODE = { AC: 'SH', CQ: 'GG', DG: 'IO', EA: 'ES', IC: 'ES', TA: 'SH' };
