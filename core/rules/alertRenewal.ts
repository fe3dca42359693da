import {MINUTE_MS} from '../clock';
import {alertPlaceOf} from './effects';
import {isAccurate} from './offRoute';
import type {RuleAlertType} from './runnerState';
import type {Turn} from './turn';

const OFFSET_STEP_M = 500;
const DWELL_STEP_MS = 30 * MINUTE_MS;

type Measurement = {
  value: number | null;
  threshold: number | undefined;
  step: number;
};

/** Emits `renew` if `value` has reached `threshold`. Returns the next threshold, at most `step` above `value`. */
const renewAlert = (
  {state, effects}: Turn,
  type: RuleAlertType,
  {value, threshold, step}: Measurement,
): number | undefined => {
  if (state.alerts?.[type] !== 'sounding') {
    return undefined;
  }
  if (value === null) {
    return threshold;
  }
  if (threshold === undefined || value < threshold) {
    return Math.min(threshold ?? Infinity, value + step);
  }
  effects.push({
    kind: 'renew',
    type,
    silent: false,
    place: alertPlaceOf(state),
  });
  return value + step;
};

/** Renews the alerts whose condition has worsened, because staff may have resolved them. */
export const renewAlerts = (turn: Turn): void => {
  const {state} = turn;
  const {position, dwell} = state;
  state.renewalOffsetM = renewAlert(turn, 'off_route', {
    value:
      position && isAccurate(position.accuracyM ?? Infinity)
        ? position.offsetM
        : null,
    threshold: state.renewalOffsetM,
    step: OFFSET_STEP_M,
  });
  state.renewalDwellMs = renewAlert(turn, 'not_moving', {
    value: dwell?.durationMs ?? null,
    threshold: state.renewalDwellMs,
    step: DWELL_STEP_MS,
  });
};
