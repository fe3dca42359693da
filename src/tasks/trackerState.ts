import type {RouteStatus} from '../../core/api/participants';
import type {ReadinessReport} from '../../core/api/readiness';
import {MINUTE_MS, SECOND_MS} from '../../core/clock';
import {readinessProblems} from '../../core/readinessProblems';
import type {ReadinessProblem} from '../../core/readinessProblems';
import {isLowBattery} from '../../core/rules/battery';
import {isTrackingOver, startWindow} from '../../core/rules/raceWindow';
import type {Entry, Position, Session} from './session';

/** What screens read. Times are by the server's clock: compare them with `tracker.now()`. */
export type TrackerState = {
  loading: 'pending' | 'failed' | 'done';
  loadedAt: number;
  session: Session | null;
  /** A token with no session means that the server has yet to hear of a "Leave event". */
  token: string | null;
  readiness: ReadinessReport | null;
  lastFix: Position | null;
  routeStatus: RouteStatus;
  routeDistanceM: number | null;
  queued: number;
  /** Points that a full queue has pushed out. */
  dropped: number;
  uploadFailing: boolean;
  storageFailing: boolean;
  serviceRefused: boolean;
};

/** The part of the state that belongs to one session. */
export const NO_SESSION = {
  session: null,
  lastFix: null,
  routeStatus: 'unknown',
  routeDistanceM: null,
  queued: 0,
  dropped: 0,
  uploadFailing: false,
} satisfies Partial<TrackerState>;

export const UNLOADED: TrackerState = {
  ...NO_SESSION,
  loading: 'pending',
  loadedAt: 0,
  token: null,
  readiness: null,
  storageFailing: false,
  serviceRefused: false,
};

const GPS_PATIENCE_MS = 45 * SECOND_MS;

export const isTracking = (session: Session | null): boolean =>
  session?.stint?.stoppedAt === null;

export const hasUnsentSos = (session: Session | null): boolean =>
  session?.sos?.state === 'unsent';

export const hasUnresolvedSos = ({sos}: Session): boolean =>
  sos !== null && sos.state !== 'resolved';

export const hasUnsentStop = ({stint}: Session): boolean =>
  stint !== null && stint.stoppedAt !== null && !stint.stopSent;

/** How long after STOP the background service keeps retrying uploads. */
export const FLUSH_TIMEOUT_MS = 30 * MINUTE_MS;

export const hasPendingUploads = ({session, queued}: TrackerState): boolean =>
  session?.refusal === null && (queued > 0 || hasUnsentStop(session));

export const isHome = ({raceStatus}: Session): boolean =>
  raceStatus === 'finished' || raceStatus === 'withdrawn';

export const problemsOf = ({readiness}: TrackerState): ReadinessProblem[] =>
  readiness ? readinessProblems(readiness) : [];

/** A low battery doubles the waits between points. */
export const slowdownOf = ({readiness}: TrackerState): number =>
  isLowBattery(readiness?.battery) ? 2 : 1;

export const sampleIntervalMs = (state: TrackerState, entry: Entry): number =>
  entry.pingIntervalS * SECOND_MS * slowdownOf(state);

export const isLocationCut = ({readiness}: TrackerState): boolean =>
  readiness !== null &&
  (readiness.location === 'denied' || !readiness.locationOn);

export const hasGps = (state: TrackerState, now: number): boolean =>
  state.session !== null &&
  state.lastFix !== null &&
  !isLocationCut(state) &&
  now - state.lastFix.at <
    sampleIntervalMs(state, state.session.entry) + GPS_PATIENCE_MS;

export type StartBlock =
  'over' | 'signed_out' | 'disclosure' | 'settings' | 'too_early';

/** The whole START gate: why it is closed, or null when it is open. */
export const startBlock = (
  state: TrackerState,
  now: number,
): StartBlock | null => {
  const {session, readiness} = state;
  if (!session) {
    return 'signed_out';
  }
  const window = startWindow(session.entry.window, now);
  if (window === 'over' || session.refusal === 'ended') {
    return 'over';
  }
  if (session.refusal) {
    return 'signed_out';
  }
  if (session.disclosure !== 'accepted') {
    return 'disclosure';
  }
  if (!readiness || problemsOf(state).some(problem => problem.blocksStart)) {
    return 'settings';
  }
  return window === 'too_early' ? 'too_early' : null;
};

/** A new code never replaces a session that is still of use. */
export const mayJoin = (session: Session | null, now: number): boolean =>
  session === null ||
  session.refusal !== null ||
  isTrackingOver(session.entry.window, now);
