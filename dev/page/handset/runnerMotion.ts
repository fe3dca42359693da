import {shifted} from '../../../core/geo';
import type {LatLon} from '../../../core/geo';
import type {RouteIndex} from '../../../core/route/routeIndex';

export type Motion = 'run' | 'stand' | 'leave_route';

/** `offsetM` is the straight-line distance from the route point at `progressM`. */
export type RoutePosition = {progressM: number; offsetM: number};

export const RUNNING_SPEED_MS = 3.5;
/** The first FAST_OFFSET_M are covered at FAST_SPEED_MS, so that an alert is raised within a minute. */
const FAST_OFFSET_M = 200;
const FAST_SPEED_MS = 20;
const BEARING_COUNT = 16;

export const advancePosition = (
  {progressM, offsetM}: RoutePosition,
  motion: Motion,
  elapsedS: number,
): RoutePosition => {
  if (motion === 'stand') {
    return {progressM, offsetM};
  }
  if (motion === 'leave_route') {
    const speedMs = offsetM < FAST_OFFSET_M ? FAST_SPEED_MS : RUNNING_SPEED_MS;
    return {progressM, offsetM: offsetM + speedMs * elapsedS};
  }
  return offsetM > 0
    ? {progressM, offsetM: Math.max(0, offsetM - FAST_SPEED_MS * elapsedS)}
    : {progressM: progressM + RUNNING_SPEED_MS * elapsedS, offsetM};
};

/** Offsets along the bearing that leads furthest from the route. On switchbacks, a perpendicular would cross it. */
export const toLatLon = (
  route: RouteIndex,
  {progressM, offsetM}: RoutePosition,
): LatLon => {
  const routePoint = route.placeAt(progressM);
  const moveAlongBearing = (bearing: number, distanceM: number): LatLon =>
    shifted(
      routePoint,
      Math.cos(bearing) * distanceM,
      Math.sin(bearing) * distanceM,
    );
  const [furthest] = Array.from({length: BEARING_COUNT}, (_, index) => {
    const bearing = (2 * Math.PI * index) / BEARING_COUNT;
    return {
      bearing,
      distanceM: route.getDistanceM(moveAlongBearing(bearing, FAST_OFFSET_M)),
    };
  }).sort((a, b) => b.distanceM - a.distanceM);
  return moveAlongBearing(furthest.bearing, offsetM);
};
