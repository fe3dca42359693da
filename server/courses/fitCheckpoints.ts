import type {Waypoint} from '../../core/api/routes';
import {routeKmText} from '../../core/format';
import type {LatLon} from '../../core/geo';
import type {RouteIndex} from '../../core/route/routeIndex';

export const MAX_CHECKPOINTS = 100;
const NEAR_ROUTE_M = 100;
const MIN_PASS_SEPARATION_M = 500;

export type Spot = LatLon & {distanceM: number};
type Named = Spot & {name: string};
type Existing = Named & {id: number; fromWaypoint: boolean};

export type CheckpointFit = {
  kept: Existing[];
  added: Named[];
  warnings: string[];
};

export const spotAt = (route: RouteIndex, wantedM: number): Spot => {
  const distanceM = Math.min(Math.round(wantedM), route.lengthM);
  const {lat, lon} = route.placeAt(distanceM);
  return {lat, lon, distanceM};
};

const coincide = (a: Spot, b: Spot): boolean =>
  Math.abs(a.distanceM - b.distanceM) < NEAR_ROUTE_M;

/**
 * Route distances at which `waypoint` becomes a checkpoint. Excludes the start, where a
 * loop passes its finish waypoint. Of passes in quick succession, keeps the closest.
 */
const findPassDistances = (route: RouteIndex, waypoint: Waypoint): number[] => {
  const passesByOffset = route
    .passesNear(waypoint, NEAR_ROUTE_M)
    .filter(({progressM}) => progressM > NEAR_ROUTE_M)
    .sort((a, b) => a.offsetM - b.offsetM);
  const distancesM: number[] = [];
  for (const {progressM} of passesByOffset) {
    if (
      distancesM.every(
        distanceM => Math.abs(distanceM - progressM) >= MIN_PASS_SEPARATION_M,
      )
    ) {
      distancesM.push(progressM);
    }
  }
  return distancesM;
};

/**
 * Computes the checkpoints for a new `route`. A kept checkpoint retains its position,
 * cut-off and passages under a new `distanceM`. Those not `fromWaypoint` are always kept.
 */
export const fitCheckpoints = (
  route: RouteIndex,
  waypoints: Waypoint[],
  existing: Existing[],
): CheckpointFit => {
  const fit: CheckpointFit = {kept: [], added: [], warnings: []};

  let candidates: Named[] = [];
  for (const waypoint of waypoints) {
    for (const distanceM of findPassDistances(route, waypoint)) {
      candidates.push({...spotAt(route, distanceM), name: waypoint.name});
    }
    // More than `MAX_CHECKPOINTS` indicates turn-by-turn directions or a short lap.
    if (candidates.length > MAX_CHECKPOINTS) {
      candidates = [];
      fit.warnings.push(
        `The route passes waypoints more than ${MAX_CHECKPOINTS} times, so none became a checkpoint. Add those you need by kilometre.`,
      );
      break;
    }
  }

  for (const checkpoint of existing) {
    const [nearestM] = route
      .passesNear(checkpoint, NEAR_ROUTE_M)
      .map(({progressM}) => progressM)
      .sort(
        (a, b) =>
          Math.abs(a - checkpoint.distanceM) -
          Math.abs(b - checkpoint.distanceM),
      );
    const moved = {
      ...checkpoint,
      ...spotAt(route, nearestM ?? checkpoint.distanceM),
    };
    if (!checkpoint.fromWaypoint) {
      fit.kept.push(moved);
      if (nearestM === undefined) {
        fit.warnings.push(
          `The new route does not pass checkpoint ${moved.name}, which now stands at ${routeKmText(moved.distanceM)}. Check its place.`,
        );
      }
    } else if (
      candidates.some(
        candidate =>
          candidate.name === moved.name && coincide(candidate, moved),
      ) &&
      !fit.kept.some(kept => coincide(kept, moved))
    ) {
      fit.kept.push(moved);
    }
  }

  for (const candidate of candidates) {
    if (
      ![...fit.kept, ...fit.added].some(other => coincide(other, candidate))
    ) {
      fit.added.push(candidate);
    }
  }
  return fit;
};
