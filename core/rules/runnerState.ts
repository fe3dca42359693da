import type {AlertType} from '../api/alerts';
import type {Checkpoint} from '../api/checkpoints';
import type {LiveRunner} from '../api/live';
import type {PhoneState, RouteStatus} from '../api/participants';
import type {Track} from '../route/progress';
import type {RouteIndex} from '../route/routeIndex';
import type {Dwell} from './notMoving';
import {OFF_ROUTE_START} from './offRoute';
import type {OffRoute} from './offRoute';
import type {Fix} from './pointCheck';
import {raceStatusOf} from './raceStatus';
import type {Standing} from './raceStatus';

/** What the rules need to know of a participant's event and course. */
export type Race = {
  /** The course's own start. */
  startsAt: number;
  trackingEndsAt: number;
  offRouteThresholdM: number;
  notMovingMin: number;
  route: {id: string; index: RouteIndex} | null;
  checkpoints: Pick<
    Checkpoint,
    'id' | 'distanceM' | 'lat' | 'lon' | 'staffed'
  >[];
};

/** The newest fix, placed on the route. */
export type Position = Omit<Fix, 'accuracyM'> & {
  /** Null for an SOS fix that was sent without an accuracy. */
  accuracyM: number | null;
  progressM: number | null;
  /** To the nearest segment. */
  offsetM: number | null;
  /** Other distances along the route that fit too. */
  othersM?: number[];
  /** Beyond the threshold, and ahead of the points that the off-route test has seen. */
  unjudged?: true;
  /** The fix came with an SOS, so `at` orders it among the points and `seq` does not. */
  isSos?: true;
};

/** The alerts that tracking raises and resolves. An SOS is the server's own. */
export type RuleAlertType = Exclude<AlertType, 'sos'>;

/** All that the rules remember of one participant. What does not apply is left out of the JSON. */
export type RunnerState = {
  /** The format's version. */
  v: 1;
  phone: PhoneState;
  standing: Standing;
  /** The highest seq that the rules have processed, or -1. */
  seq: number;
  offRoute: OffRoute;
  /** When the last new point or START was received, by the server's clock. */
  heardAt?: number;
  /** When `phone` last changed from `tracking`, by the server's clock. */
  stoppedAt?: number;
  stale?: true;
  position?: Position;
  routeId?: string;
  /** When the route changed under the runner, until they are seen on the new one. */
  reroutedAt?: number;
  /** The distance from the start within which a runner has queued since before `startsAt`. */
  penRadiusM?: number;
  /** The runner has been outside the start area since `startsAt`. */
  hasDeparted?: true;
  track?: Track;
  dwell?: Dwell;
  alerts?: Partial<Record<RuleAlertType, 'silent' | 'sounding'>>;
  /** The distance from the route at which the `off_route` alert is renewed. */
  renewalOffsetM?: number;
  /** The dwell duration at which the `not_moving` alert is renewed. */
  renewalDwellMs?: number;
};

export const NEW_RUNNER: RunnerState = {
  v: 1,
  phone: 'registered',
  standing: {},
  seq: -1,
  offRoute: OFF_ROUTE_START,
};

/** The highest seq seen, `latest` included, or -1. */
export const highestSeqSeen = (state: RunnerState): number =>
  Math.max(state.seq, state.position?.seq ?? -1);

/** Every distance along the route that fits, likeliest first. */
export const progressOptionsOf = ({position}: RunnerState): number[] =>
  !position || position.progressM === null
    ? []
    : [position.progressM, ...(position.othersM ?? [])];

const routeStatusOf = ({offRoute, position}: RunnerState): RouteStatus =>
  position?.unjudged && offRoute.status === 'on' ? 'unknown' : offRoute.status;

export const toLiveRunner = (id: string, state: RunnerState): LiveRunner => {
  const {position} = state;
  return {
    id,
    state: state.phone,
    raceStatus: raceStatusOf(state.standing),
    routeStatus: routeStatusOf(state),
    stale: state.stale === true,
    notMoving: state.alerts?.not_moving !== undefined,
    fix: position
      ? {
          lat: position.lat,
          lon: position.lon,
          at: position.at,
          progressM: position.progressM,
          battery: position.battery,
        }
      : null,
  };
};

/** The state with nothing left that says where the participant was. */
export const withoutPositions = (state: RunnerState): RunnerState => ({
  ...state,
  position: undefined,
  track: undefined,
  dwell: undefined,
});
