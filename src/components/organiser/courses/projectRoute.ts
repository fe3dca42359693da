import type {RoutePoint} from '../../../../core/api/routes';
import {RADIANS, wrapLongitude} from '../../../../core/geo';
import type {LatLon} from '../../../../core/geo';
import {RouteIndex} from '../../../../core/route/routeIndex';

type SvgPoint = {x: number; y: number};

/** `angleDeg` is clockwise from the positive x axis, as in SVG's `rotate`. */
export type DirectionArrow = SvgPoint & {angleDeg: number};

type RouteProjection = {
  /** SVG path data, with a new subpath after each gap in the route. */
  path: string;
  start: SvgPoint;
  finish: SvgPoint;
  arrows: DirectionArrow[];
  projectPosition(position: LatLon): SvgPoint;
};

export const VIEW_BOX_SIZE = {width: 320, height: 200} as const;
const MARGIN = 16;
/** Fractions of the route length. Asymmetric, so that arrows do not overlap on an out-and-back. */
const ARROW_FRACTIONS = [0.08, 0.3, 0.58, 0.82];
/** An arrow's angle is measured over this fraction of the route length on each side of it. */
const ARROW_SPAN_FRACTION = 0.008;

const getExtent = (values: number[]): {center: number; span: number} => {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return {center: (min + max) / 2, span: Math.max(max - min, 1e-9)};
};

/** Fits `points` into VIEW_BOX_SIZE with an equirectangular projection, north up. */
export const projectRoute = (points: RoutePoint[]): RouteProjection => {
  const origin = points[0];
  const getEasting = ({lon}: LatLon): number =>
    wrapLongitude(lon - origin.lon) * Math.cos(origin.lat * RADIANS);
  const xExtent = getExtent(points.map(getEasting));
  const yExtent = getExtent(points.map(({lat}) => lat));
  const {width, height} = VIEW_BOX_SIZE;
  const scale = Math.min(
    (width - 2 * MARGIN) / xExtent.span,
    (height - 2 * MARGIN) / yExtent.span,
  );
  const projectPosition = (position: LatLon): SvgPoint => ({
    x: width / 2 + (getEasting(position) - xExtent.center) * scale,
    y: height / 2 - (position.lat - yExtent.center) * scale,
  });

  const path = points
    .map((point, index) => {
      const {x, y} = projectPosition(point);
      const command = index === 0 || point.gapBefore ? 'M' : 'L';
      return `${command}${x.toFixed(1)} ${y.toFixed(1)}`;
    })
    .join('');

  const route = new RouteIndex(points);
  const projectFraction = (fraction: number): SvgPoint =>
    projectPosition(route.placeAt(fraction * route.lengthM));
  const arrows = ARROW_FRACTIONS.map(fraction => {
    const from = projectFraction(fraction - ARROW_SPAN_FRACTION);
    const to = projectFraction(fraction + ARROW_SPAN_FRACTION);
    const angleDeg = Math.atan2(to.y - from.y, to.x - from.x) / RADIANS;
    return {...projectFraction(fraction), angleDeg};
  });

  return {
    path,
    start: projectPosition(origin),
    finish: projectPosition(points[points.length - 1]),
    arrows,
    projectPosition,
  };
};
