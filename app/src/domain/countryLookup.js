// Importing country-coder indexes every border in the world. Load this module lazily, after the first frame.
import { feature, iso1A2Code } from '@rapideditor/country-coder';

const EARTH_RADIUS_KM = 6371;
const SEARCH_RADII_KM = [1, 2, 5, 10, 15, 20, 30, 40, 50, 60, 70, 80, 90, 100];
const BEARING_STEP_DEGREES = 10;

/** Territories, by country-coder ID, whose ISO code has no row or selects the wrong telephone network. */
const COUNTRY_CODE_BY_TERRITORY_ID = {
  EA: 'ES', // Ceuta and Melilla.
  Q37362: 'CY', // Akrotiri and Dhekelia, the British base areas on Cyprus, which country-coder reports as GB.
};

const toRadians = (degrees) => (degrees * Math.PI) / 180;
const toDegrees = (radians) => (radians * 180) / Math.PI;

/** Wraps `longitude` into [-180, 180). The border polygons contain -180 but not 180. */
const wrapLongitude = (longitude) => ((longitude + 540) % 360) - 180;

const isValidPosition = ({ latitude, longitude }) =>
  Number.isFinite(latitude) && Number.isFinite(longitude) && Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;

/** Returns the position `distanceKm` from `origin` along a great circle, which may cross a pole or the antimeridian. */
const getDestination = (origin, bearingDegrees, distanceKm) => {
  const originLatitude = toRadians(origin.latitude);
  const bearing = toRadians(bearingDegrees);
  const arc = distanceKm / EARTH_RADIUS_KM;
  const northwardComponent = Math.sin(arc) * Math.cos(bearing);
  const eastwardComponent = Math.sin(arc) * Math.sin(bearing);

  const latitude = Math.asin(Math.sin(originLatitude) * Math.cos(arc) + Math.cos(originLatitude) * northwardComponent);
  const longitudeOffset = Math.atan2(
    eastwardComponent,
    Math.cos(originLatitude) * Math.cos(arc) - Math.sin(originLatitude) * northwardComponent
  );
  return { latitude: toDegrees(latitude), longitude: origin.longitude + toDegrees(longitudeOffset) };
};

const findContainingCountryCode = ({ latitude, longitude }) => {
  const point = [wrapLongitude(longitude), latitude];
  // The level 'territory' separates, for example, Hong Kong (999) from mainland China (120).
  const territory = feature(point, { level: 'territory' });
  if (!territory) return null;
  return COUNTRY_CODE_BY_TERRITORY_ID[territory.properties.id] ?? iso1A2Code(point, { level: 'territory' });
};

/** Samples circles of increasing radius around `origin` and returns the first match. */
const findNearestCountryCode = (origin) => {
  for (const radiusKm of SEARCH_RADII_KM) {
    for (let bearingDegrees = 0; bearingDegrees < 360; bearingDegrees += BEARING_STEP_DEGREES) {
      const countryCode = findContainingCountryCode(getDestination(origin, bearingDegrees, radiusKm));
      if (countryCode) return countryCode;
    }
  }
  return null;
};

/**
 * Returns the code of the country or territory that contains `position` (`{ latitude, longitude }`, WGS 84),
 * else of the nearest one within about 100 km. Returns null if there is none or `position` is invalid.
 */
export const findCountryCode = (position) => {
  if (!position || !isValidPosition(position)) return null;
  return findContainingCountryCode(position) ?? findNearestCountryCode(position);
};
