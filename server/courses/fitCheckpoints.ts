import type {Waypoint} from '../../core/api/routes';
import {routeKmText} from '../../core/format';
import type {LatLon} from '../../core/geo';
import type {RouteIndex} from '../../core/route/routeIndex';

export const MAX_CHECKPOINTS = 100;
const NEAR_ROUTE_M = 100;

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
 * The checkpoints of a course that has a new route. One that stays keeps its place,
 * cut-off and passages under its new kilometre, and the organiser's own always stay.
 */
export const fitCheckpoints = (
  route: RouteIndex,
  waypoints: Waypoint[],
  existing: Existing[],
): CheckpointFit => {
  const fit: CheckpointFit = {kept: [], added: [], warnings: []};

  let offered: Named[] = [];
  for (const waypoint of waypoints) {
    for (const {progressM} of route.passesNear(waypoint, NEAR_ROUTE_M)) {
      offered.push({...spotAt(route, progressM), name: waypoint.name});
    }
    // So many are turn-by-turn directions, or the passes of a short lap.
    if (offered.length > MAX_CHECKPOINTS) {
      offered = [];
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
      offered.some(
        offer => offer.name === moved.name && coincide(offer, moved),
      ) &&
      !fit.kept.some(kept => coincide(kept, moved))
    ) {
      fit.kept.push(moved);
    }
  }

  for (const offer of offered) {
    if (![...fit.kept, ...fit.added].some(other => coincide(other, offer))) {
      fit.added.push(offer);
    }
  }
  return fit;
};
