import type {RaceStatus} from '../api/participants';
import {getRecentSpeedMs} from '../route/pace';
import type {Position, RuleAlertType, RunnerState} from './runnerState';

export type AlertPlace = {
  lat: number;
  lon: number;
  accuracyM: number | null;
  positionAt: number;
  progressM: number | null;
  paceMs: number | null;
};

export type StatusCause = 'tracking' | 'participant' | 'staff';

type NewAlert = {
  type: RuleAlertType;
  silent: boolean;
  place: AlertPlace | null;
};

/** What the server must store beside the new state, in this order. */
export type Effect =
  /** Opens an alert, or raises the unresolved one of this type again. */
  | ({kind: 'raise'} & NewAlert)
  /** Opens an alert only if none of this type is unresolved. */
  | ({kind: 'renew'} & NewAlert)
  /** These two do nothing when staff have resolved the alert already. */
  | {kind: 'silence'; type: RuleAlertType}
  | {kind: 'resolve'; type: RuleAlertType}
  /** May come again for the same checkpoint. The first one stands. */
  | {kind: 'passage'; checkpointId: string; passedAt: number}
  | {kind: 'status'; from: RaceStatus; to: RaceStatus; cause: StatusCause};

export type Outcome = {state: RunnerState; effects: Effect[]};

/** The last known position, as an alert carries it. */
export const alertPlaceOf = (
  state: RunnerState,
  position: Position | undefined = state.position,
): AlertPlace | null =>
  position
    ? {
        lat: position.lat,
        lon: position.lon,
        accuracyM: position.accuracyM,
        positionAt: position.at,
        progressM: position.progressM,
        paceMs: (state.track && getRecentSpeedMs(state.track.pace)) || null,
      }
    : null;

/** With a greater offset or GPS error, a distance along the route would mislead rescuers. */
const MAX_SOS_ERROR_M = 100;

/** The last known position for an SOS alert. `progressM` is null unless it alone locates the runner. */
export const getSosLocation = (state: RunnerState): AlertPlace | null => {
  const {position} = state;
  if (!position) {
    return null;
  }
  const errorM = Math.max(position.offsetM ?? 0, position.accuracyM ?? 0);
  const isReliable = errorM <= MAX_SOS_ERROR_M && !position.othersM;
  return alertPlaceOf(
    state,
    isReliable ? position : {...position, progressM: null},
  );
};
