import {MINUTE_MS} from '../clock';
import {metresBetween} from '../geo';
import {START_AREA_M, START_LINE_M} from '../route/firstCandidates';
import {alertPlaceOf} from './effects';
import {isNotMoving} from './notMoving';
import {isStillOut, raceStatusOf} from './raceStatus';
import type {Position, RuleAlertType} from './runnerState';
import type {Turn} from './turn';

/** Time to get from a stretch that was taken out of the route on to the new one. */
const REROUTE_GRACE_MS = 15 * MINUTE_MS;

const TYPES: RuleAlertType[] = ['stale', 'off_route', 'not_moving'];

const hasLeftStart = ({state, race}: Turn, position: Position): boolean => {
  if (!race.route || position.progressM === null) {
    return !state.dwell?.isInitial;
  }
  return (
    position.progressM > START_LINE_M ||
    metresBetween(position, race.route.index.start) > START_AREA_M
  );
};

const applies = (
  type: RuleAlertType,
  turn: Turn,
  position: Position | undefined,
  isOut: boolean,
): boolean => {
  const {state, race} = turn;
  switch (type) {
    case 'stale':
      return state.stale === true;
    case 'off_route':
      // STOP does not show that someone who was lost has been found.
      return (
        state.offRoute.status === 'off' && (isOut || state.phone === 'tracking')
      );
    case 'not_moving':
      return (
        isOut &&
        !!state.dwell &&
        !!position &&
        isNotMoving(state.dwell, race) &&
        hasLeftStart(turn, position)
      );
  }
};

/** Off the route for a reason that the committee knows: a start pen, or a route just replaced. */
const isExcused = (
  {state, race, now}: Turn,
  position: Position | undefined,
): boolean =>
  (state.reroutedAt !== undefined &&
    now < state.reroutedAt + REROUTE_GRACE_MS) ||
  (!!race.route &&
    position?.progressM === 0 &&
    metresBetween(position, race.route.index.start) <= START_AREA_M);

/**
 * Brings the runner's alerts into line with their state. `isHistory` says that newer
 * points follow `position`, so what it raises is recorded and makes no sound yet.
 */
export const settleAlerts = (
  turn: Turn,
  position: Position | undefined,
  isHistory: boolean,
): void => {
  const {state, effects, race, now} = turn;
  const isOut =
    isStillOut(raceStatusOf(state.standing)) && now >= race.startsAt;
  for (const type of TYPES) {
    const was = state.alerts?.[type];
    let level: typeof was;
    if (applies(type, turn, position, isOut)) {
      const mustWait =
        (isHistory && type !== 'stale') ||
        (type === 'off_route' && isExcused(turn, position));
      level =
        isOut && (was === 'sounding' || !mustWait) ? 'sounding' : 'silent';
    }
    if (level === was) {
      continue;
    }
    const alerts = {...state.alerts, [type]: level};
    state.alerts = TYPES.some(each => alerts[each]) ? alerts : undefined;
    if (!level) {
      effects.push({kind: 'resolve', type});
    } else if (was === 'sounding') {
      effects.push({kind: 'silence', type});
    } else {
      effects.push({
        kind: 'raise',
        type,
        silent: level === 'silent',
        place: alertPlaceOf(state, position),
      });
    }
  }
};
