import {getCoverage} from '../route/progress';
import {renewAlerts} from './alertRenewal';
import type {Outcome, StatusCause} from './effects';
import {hasFinishedOnStop} from './finish';
import {raceStatusOf, recordFinish} from './raceStatus';
import {applyRouteChange} from './routeChange';
import {settleAlerts} from './runnerAlerts';
import {highestSeqSeen} from './runnerState';
import type {Race, RunnerState} from './runnerState';

/** One transition under way. `state` is a shallow copy, whose fields the steps replace. */
export type Turn = Outcome & {race: Race; now: number};

/** Lists every field, so that all copies share one hidden class and property access stays monomorphic. */
const copyState = (
  state: RunnerState,
): RunnerState & Record<keyof RunnerState, unknown> => ({
  v: state.v,
  phone: state.phone,
  standing: state.standing,
  seq: state.seq,
  offRoute: state.offRoute,
  heardAt: state.heardAt,
  stoppedAt: state.stoppedAt,
  stale: state.stale,
  position: state.position,
  routeId: state.routeId,
  reroutedAt: state.reroutedAt,
  penRadiusM: state.penRadiusM,
  hasDeparted: state.hasDeparted,
  track: state.track,
  dwell: state.dwell,
  alerts: state.alerts,
  renewalOffsetM: state.renewalOffsetM,
  renewalDwellMs: state.renewalDwellMs,
});

const hasTrackedSince = (
  {phone, stoppedAt, position, seq}: RunnerState,
  since: number,
): boolean =>
  phone === 'tracking' ||
  (stoppedAt !== undefined && stoppedAt >= since) ||
  (seq >= 0 && position !== undefined && position.at >= since);

const recordPhoneChange = ({state, now}: Turn, before: RunnerState): void => {
  const {phone, standing} = state;
  if (phone === before.phone) {
    return;
  }
  if (before.phone === 'tracking') {
    state.stoppedAt = now;
  } else if (phone === 'tracking' && standing.byStaff) {
    state.standing = {
      ...standing,
      byStaff: {...standing.byStaff, hasRestarted: true},
    };
  }
};

const updateStanding = ({state, race, now}: Turn): void => {
  const {standing, track} = state;
  if (now < race.startsAt) {
    // `startsAt` was postponed, or the runner was moved to a course that starts later.
    if (standing.started) {
      state.standing = {...standing, started: undefined};
    }
  } else if (!standing.started && hasTrackedSince(state, race.startsAt)) {
    state.standing = {...standing, started: true};
  } else if (
    state.phone === 'stopped' &&
    race.route &&
    track &&
    !standing.byStaff &&
    raceStatusOf(standing) === 'on_course'
  ) {
    const coverage = getCoverage(track);
    if (
      coverage &&
      state.offRoute.status === 'on' &&
      hasFinishedOnStop(coverage, race.route.index.lengthM)
    ) {
      state.standing = recordFinish(
        standing,
        track.at,
        race.route.index.lengthM,
      );
    }
  }
};

/** Runs a change, and then works out the status and the alerts that follow from it. */
export const takeTurn = (
  before: RunnerState,
  race: Race,
  now: number,
  cause: StatusCause,
  change: (turn: Turn) => void,
): Outcome => {
  const turn: Turn = {state: copyState(before), effects: [], race, now};
  const {state, effects} = turn;
  applyRouteChange(turn);
  updateStanding(turn);
  change(turn);
  recordPhoneChange(turn, before);
  updateStanding(turn);

  const from = raceStatusOf(before.standing);
  const to = raceStatusOf(state.standing);
  if (from !== to) {
    effects.push({kind: 'status', from, to, cause});
  }
  settleAlerts(turn, state.position, highestSeqSeen(state) > state.seq);
  renewAlerts(turn);
  return {state, effects};
};
