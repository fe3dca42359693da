import {FINISH_AREA_M} from '../route/movement';
import {advanceProgress, transferProgress} from '../route/progress';
import type {Progress} from '../route/progress';
import {OFF_ROUTE_START} from './offRoute';
import {matchFix, toPosition} from './position';
import {clearFinish} from './raceStatus';
import type {Turn} from './turn';

/** A replacement that is this many times as long may add laps, on which any progress is possible. */
const ADDED_LAP_RATIO = 1.2;
/** Two GPX files can differ by this distance at the same point. */
const PROGRESS_TOLERANCE_M = 100;

/** Whether a finisher of the previous route is on a part of the new one that they have yet to complete. */
const isOnRouteExtension = (
  {state, race}: Turn,
  {progressM, offsetM}: Progress,
  lengthM: number,
): boolean => {
  const {finishedM} = state.standing;
  if (
    finishedM === undefined ||
    offsetM > race.offRouteThresholdM ||
    Math.max(finishedM, progressM) >= lengthM - FINISH_AREA_M
  ) {
    return false;
  }
  if (state.phone !== 'tracking') {
    return progressM > finishedM + FINISH_AREA_M;
  }
  return (
    progressM >= finishedM - PROGRESS_TOLERANCE_M ||
    lengthM >= ADDED_LAP_RATIO * finishedM
  );
};

/** Transfers the runner to `race.route` if that differs from `state.routeId`. */
export const applyRouteChange = (turn: Turn): void => {
  const {state, race, now} = turn;
  const {route} = race;
  const {position, track} = state;
  if (state.routeId === route?.id) {
    return;
  }
  const hadRoute = state.routeId !== undefined;
  state.routeId = route?.id;
  if (!position) {
    return;
  }
  const transferred =
    route &&
    (track
      ? transferProgress(route.index, track)
      : advanceProgress(route.index, null, position));
  state.track = transferred?.track;
  if (
    route &&
    transferred &&
    isOnRouteExtension(turn, transferred, route.index.lengthM)
  ) {
    state.standing = clearFinish(state.standing);
  }
  const progress = matchFix(turn, position);
  state.position = toPosition(position, progress);
  state.reroutedAt = undefined;
  if (!progress) {
    state.offRoute = OFF_ROUTE_START;
  } else if (progress.offsetM <= race.offRouteThresholdM) {
    state.offRoute = {status: 'on', streak: 0};
  } else if (state.offRoute.status !== 'off') {
    state.offRoute = OFF_ROUTE_START;
    state.reroutedAt = hadRoute ? now : undefined;
  }
};
