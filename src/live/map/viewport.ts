import {EARTH_RADIUS_M, RADIANS, shifted} from '../../../core/geo';
import type {LatLon} from '../../../core/geo';
import type {Bounds, Viewport} from '../../platform/mapPort';

/** Points from the map's left edge. */
export const screenX = (view: Viewport, {lon}: LatLon): number =>
  ((lon - view.west) / (view.east - view.west)) * view.width;

/** Points from the map's top edge. Over a race's extent, latitude is close to linear. */
export const screenY = (view: Viewport, {lat}: LatLon): number =>
  ((view.north - lat) / (view.north - view.south)) * view.height;

export const getMetresPerPoint = ({north, south, height}: Viewport): number =>
  ((north - south) * RADIANS * EARTH_RADIUS_M) / height;

export const isInside = (bounds: Bounds, {lat, lon}: LatLon): boolean =>
  lat >= bounds.south &&
  lat <= bounds.north &&
  lon >= bounds.west &&
  lon <= bounds.east;

export const boundsOf = (places: readonly LatLon[]): Bounds | null => {
  if (places.length === 0) {
    return null;
  }
  const bounds = {south: 90, west: 180, north: -90, east: -180};
  for (const {lat, lon} of places) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
};

const SURROUNDINGS_M = 450;

/** Close enough to tell runners apart, and wide enough to show the route beside a stray. */
export const surroundingsOf = (place: LatLon): Bounds => {
  const corner = shifted(
    {lat: place.lat, lon: 0},
    SURROUNDINGS_M,
    SURROUNDINGS_M,
  );
  return {
    south: 2 * place.lat - corner.lat,
    west: place.lon - corner.lon,
    north: corner.lat,
    east: place.lon + corner.lon,
  };
};
