import type {Region} from 'react-native-maps';
import {wrapLongitude} from '../../../../core/geo';
import type {Bounds} from '../../mapPort';

const MARGIN = 1.25;
/** About 400 m, so that one position is shown with its surroundings. */
const MIN_SPAN_DEGREES = 0.004;

const spanAround = (degrees: number, most: number): number =>
  Math.min(Math.max(degrees * MARGIN, MIN_SPAN_DEGREES), most);

/** Apple's map throws on a region that passes a pole or whose centre is beyond 180°. */
export const regionAround = ({south, west, north, east}: Bounds): Region => {
  const latitude = (south + north) / 2;
  return {
    latitude,
    longitude: wrapLongitude((west + east) / 2),
    latitudeDelta: spanAround(north - south, 2 * (90 - Math.abs(latitude))),
    longitudeDelta: spanAround(east - west, 359),
  };
};

export const boundsOfRegion = (region: Region): Bounds => {
  const {latitude, longitude, latitudeDelta, longitudeDelta} = region;
  // Android reports a negative width across the 180th meridian.
  const width = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    south: latitude - latitudeDelta / 2,
    west: longitude - width / 2,
    north: latitude + latitudeDelta / 2,
    east: longitude + width / 2,
  };
};
