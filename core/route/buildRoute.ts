import type {RoutePoint} from '../api/routes';
import {metresBetween} from '../geo';
import type {LatLon} from '../geo';

export type CoursePoint = LatLon & {ele?: number};

/** Gives each point its distance from the start. Gaps between segments add none. */
export const measureRoute = (segments: CoursePoint[][]): RoutePoint[] => {
  const points: RoutePoint[] = [];
  let distanceM = 0;
  for (const segment of segments) {
    segment.forEach(({lat, lon, ele}, i) => {
      if (i > 0) {
        distanceM += metresBetween(segment[i - 1], segment[i]);
      }
      const point: RoutePoint = {
        lat,
        lon,
        distanceM: Math.round(distanceM * 100) / 100,
      };
      if (ele !== undefined) {
        point.ele = ele;
      }
      if (i === 0 && points.length > 0) {
        point.gapBefore = true;
      }
      points.push(point);
    });
  }
  return points;
};

/** The route's unbroken lines. */
export const splitAtGaps = (points: RoutePoint[]): RoutePoint[][] => {
  const segments: RoutePoint[][] = [];
  for (const point of points) {
    if (point.gapBefore || segments.length === 0) {
      segments.push([]);
    }
    segments[segments.length - 1].push(point);
  }
  return segments;
};
