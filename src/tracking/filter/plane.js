import { convertToRadians, METERS_PER_DEGREE, wrapLongitude } from '../../../functions/domain/geo.js';

/** Returns conversions between `{ lat, lng }` and `{ x, y }`, in meters east and north of `origin`. */
export function createPlane(origin) {
  const metersPerLongitude = METERS_PER_DEGREE * Math.cos(convertToRadians(origin.lat));
  return {
    projectCoordinates: ({ lat, lng }) => ({
      x: wrapLongitude(lng - origin.lng) * metersPerLongitude,
      y: (lat - origin.lat) * METERS_PER_DEGREE,
    }),
    unprojectPosition: ({ x, y }) => ({
      lat: origin.lat + y / METERS_PER_DEGREE,
      lng: wrapLongitude(origin.lng + x / metersPerLongitude),
    }),
  };
}

export const getPlaneDistanceM = (from, to) => Math.hypot(to.x - from.x, to.y - from.y);
