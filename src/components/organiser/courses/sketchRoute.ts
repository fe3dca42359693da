import type {RoutePoint} from '../../../../core/api/routes';
import {RADIANS} from '../../../../core/geo';
import type {LatLon} from '../../../../core/geo';

type Spot = {x: number; y: number};

type RouteSketch = {
  /** SVG path data, broken at each gap in the route. */
  path: string;
  start: Spot;
  finish: Spot;
  place(position: LatLon): Spot;
};

export const SKETCH_SIZE = {width: 320, height: 200} as const;
const MARGIN = 16;

const extentOf = (values: number[]): {middle: number; span: number} => {
  const low = values.reduce((a, b) => Math.min(a, b));
  const high = values.reduce((a, b) => Math.max(a, b));
  return {middle: (low + high) / 2, span: Math.max(high - low, 1e-9)};
};

/** Fits a route into the picture, north up and true to shape. */
export const sketchRoute = (points: RoutePoint[]): RouteSketch => {
  const origin = points[0];
  const eastOf = ({lon}: LatLon): number =>
    (((lon - origin.lon + 540) % 360) - 180) * Math.cos(origin.lat * RADIANS);
  const across = extentOf(points.map(eastOf));
  const up = extentOf(points.map(({lat}) => lat));
  const {width, height} = SKETCH_SIZE;
  const scale = Math.min(
    (width - 2 * MARGIN) / across.span,
    (height - 2 * MARGIN) / up.span,
  );
  const place = (position: LatLon): Spot => ({
    x: width / 2 + (eastOf(position) - across.middle) * scale,
    y: height / 2 - (position.lat - up.middle) * scale,
  });
  const path = points
    .map((point, index) => {
      const {x, y} = place(point);
      const command = index === 0 || point.gapBefore ? 'M' : 'L';
      return `${command}${x.toFixed(1)} ${y.toFixed(1)}`;
    })
    .join('');
  return {
    path,
    start: place(origin),
    finish: place(points[points.length - 1]),
    place,
  };
};
