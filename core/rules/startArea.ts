import {MINUTE_MS} from '../clock';
import {metresBetween} from '../geo';
import {START_AREA_M, START_LINE_M} from '../route/firstCandidates';
import type {Position} from './runnerState';
import type {Turn} from './turn';

/** The time after `startsAt` in which a mass start's pens empty. */
const PEN_GRACE_MS = 30 * MINUTE_MS;
/** A queue moves towards the line, so a runner who moves this far away from it has left the pen. */
const PEN_TOLERANCE_M = 75;

const isInStartArea = ({race}: Turn, position: Position): boolean =>
  race.route !== null &&
  position.progressM !== null &&
  position.progressM <= START_LINE_M &&
  metresBetween(position, race.route.index.start) <= START_AREA_M;

const getPenRadiusM = (turn: Turn, position: Position): number | undefined => {
  const {state, race} = turn;
  if (!race.route || !isInStartArea(turn, position)) {
    return undefined;
  }
  const distanceM = metresBetween(position, race.route.index.start);
  if (position.at < race.startsAt) {
    return distanceM + PEN_TOLERANCE_M;
  }
  return state.penRadiusM !== undefined && distanceM <= state.penRadiusM
    ? Math.min(state.penRadiusM, distanceM + PEN_TOLERANCE_M)
    : undefined;
};

/** `position` must be accurate and matched to the route. */
export const updateStartArea = (turn: Turn, position: Position): void => {
  const {state, race} = turn;
  state.penRadiusM = getPenRadiusM(turn, position);
  if (position.at < race.startsAt) {
    state.hasDeparted = undefined;
  } else if (!isInStartArea(turn, position)) {
    state.hasDeparted = true;
  }
};

export const isWaitingInPen = ({state, race, now}: Turn): boolean =>
  state.penRadiusM !== undefined && now < race.startsAt + PEN_GRACE_MS;

export const hasLeftStart = (turn: Turn, position: Position): boolean => {
  const {state, race} = turn;
  if (!race.route) {
    return !state.dwell?.isInitial;
  }
  return (
    state.hasDeparted ||
    !isInStartArea(turn, position) ||
    (state.offRoute.status === 'off' && !isWaitingInPen(turn))
  );
};
