export const EARTH_RADIUS_METERS = 6_371_008.7714;

export const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** The great-circle distance between two `{lat, lng}` points. */
export const distanceMeters = (from, to) => {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
};
