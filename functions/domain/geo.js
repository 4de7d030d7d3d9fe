const EARTH_RADIUS_M = 6371008.8;

export const convertToRadians = (degrees) => (degrees * Math.PI) / 180;

export const METERS_PER_DEGREE = convertToRadians(EARTH_RADIUS_M);

/** Returns `lng` in the range [-180, 180). */
export const wrapLongitude = (lng) => lng - 360 * Math.floor((lng + 180) / 360);

const getHaversine = (degrees) => Math.sin(convertToRadians(degrees) / 2) ** 2;

/** Returns the great-circle distance between two `{ lat, lng }` positions. */
export function getDistanceM(from, to) {
  const latitudeScale = Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  const haversine = getHaversine(to.lat - from.lat) + latitudeScale * getHaversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
