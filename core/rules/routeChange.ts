import {advanceProgress, transferProgress} from '../route/progress';
import {OFF_ROUTE_START} from './offRoute';
import {matchFix, toPosition} from './position';
import type {Turn} from './turn';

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
  state.track = route
    ? (track
        ? transferProgress(route.index, track)
        : advanceProgress(route.index, null, position)
      ).track
    : undefined;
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
