export type LatLon = {lat: number; lon: number};

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS = Math.PI / 180;

/** Great-circle distance, by the haversine formula. */
export const metresBetween = (a: LatLon, b: LatLon): number => {
  const sinLat = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const sinLon = Math.sin(((b.lon - a.lon) * RADIANS) / 2);
  const h =
    sinLat * sinLat +
    Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * sinLon * sinLon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(h)));
};

/** Wraps `degrees`, which must be at least -540, into [-180, 180). */
export const wrapLongitude = (degrees: number): number =>
  ((degrees + 540) % 360) - 180;

/** Offsets `from` by `northM` and `eastM`. Accurate over short distances only. */
export const shifted = (
  from: LatLon,
  northM: number,
  eastM: number,
): LatLon => {
  const metresPerDegree = EARTH_RADIUS_M * RADIANS;
  const lon =
    from.lon + eastM / (metresPerDegree * Math.cos(from.lat * RADIANS));
  return {
    lat: from.lat + northM / metresPerDegree,
    lon: wrapLongitude(lon),
  };
};

/** The direction to set off in, as degrees clockwise from north. */
export const bearingBetween = (from: LatLon, to: LatLon): number => {
  const fromLat = from.lat * RADIANS;
  const toLat = to.lat * RADIANS;
  const lon = (to.lon - from.lon) * RADIANS;
  const east = Math.sin(lon) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lon);
  return (Math.atan2(east, north) / RADIANS + 360) % 360;
};
