import {MINUTE_MS} from '../clock';
import {alertPlaceOf} from './effects';
import {isNotMoving} from './notMoving';
import {isStillOut, raceStatusOf} from './raceStatus';
import type {Position, RuleAlertType} from './runnerState';
import {hasLeftStart, isWaitingInPen} from './startArea';
import type {Turn} from './turn';

/** Time to get from a stretch that was taken out of the route on to the new one. */
const REROUTE_GRACE_MS = 15 * MINUTE_MS;

const TYPES: RuleAlertType[] = ['stale', 'off_route', 'not_moving'];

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

/** Whether the runner is expected to be off the route: in a start pen, or after a route replacement. */
const isInGracePeriod = (turn: Turn): boolean => {
  const {reroutedAt} = turn.state;
  return (
    isWaitingInPen(turn) ||
    (reroutedAt !== undefined && turn.now < reroutedAt + REROUTE_GRACE_MS)
  );
};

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
        (type === 'off_route' && isInGracePeriod(turn));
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
