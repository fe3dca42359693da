import type {RouteStatus} from '../api/participants';

const MAX_ACCURACY_M = 50;
const POINTS_TO_LEAVE = 3;
const POINTS_TO_RETURN = 2;

/** `streak` counts the accurate points in a row that speak against `status`. */
export type OffRoute = {status: RouteStatus; streak: number};

export const OFF_ROUTE_START: OffRoute = {status: 'unknown', streak: 0};

export const isAccurate = (accuracyM: number): boolean =>
  accuracyM <= MAX_ACCURACY_M;

export const nextOffRoute = (
  state: OffRoute,
  offsetM: number,
  accuracyM: number,
  thresholdM: number,
): OffRoute => {
  if (!isAccurate(accuracyM)) {
    return state;
  }
  const isBeyond = offsetM > thresholdM;
  const streak = state.streak + 1;
  if (state.status === 'off') {
    if (isBeyond) {
      return {status: 'off', streak: 0};
    }
    return streak < POINTS_TO_RETURN
      ? {status: 'off', streak}
      : {status: 'on', streak: 0};
  }
  if (!isBeyond) {
    return {status: 'on', streak: 0};
  }
  return streak < POINTS_TO_LEAVE
    ? {status: state.status, streak}
    : {status: 'off', streak: 0};
};
