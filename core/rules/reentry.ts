import {SECOND_MS} from '../clock';
import {metresBetween} from '../geo';
import {START_AREA_M} from '../route/firstCandidates';
import {FINISH_AREA_M} from '../route/movement';
import {MAX_FIX_INTERVAL_S, getVehicleThresholdMs} from '../route/pace';
import type {Pace} from '../route/pace';
import type {Coverage, Progress} from '../route/progress';
import type {Standing} from './raceStatus';
import type {Turn} from './turn';

/** The progress along the route that overrides a status set by staff. */
const REENTRY_DISTANCE_M = 200;
/** A non-starter who presses START within this distance of the route is on the course. */
const REENTRY_OFFSET_M = 1000;

const isNonStarter = ({byStaff}: Standing): boolean =>
  byStaff?.status === 'did_not_start' || byStaff?.status === 'not_started';

const mayBeVehicle = (from: Coverage, to: Coverage, pace: Pace): boolean => {
  const durationS = (to.at - from.at) / SECOND_MS;
  return (
    durationS > MAX_FIX_INTERVAL_S ||
    to.reachedM - from.reachedM > getVehicleThresholdMs(pace) * durationS
  );
};

/**
 * Clears `byStaff` for a non-starter or withdrawn runner who advances along the route. A sweep
 * vehicle carries withdrawn runners at running speed, so they must also have pressed START again.
 */
export const detectReentryByProgress = (
  standing: Standing,
  from: Coverage,
  to: Coverage,
  pace: Pace,
): Standing => {
  const {byStaff} = standing;
  const isResuming = byStaff?.status === 'withdrawn' && byStaff.hasRestarted;
  if (!byStaff || !(isResuming || isNonStarter(standing))) {
    return standing;
  }
  const fromM =
    isResuming && mayBeVehicle(from, to, pace)
      ? to.reachedM
      : Math.min(byStaff.fromM ?? Infinity, from.reachedM, to.reachedM);
  return {
    ...standing,
    byStaff:
      to.reachedM - fromM < REENTRY_DISTANCE_M
        ? {...byStaff, fromM}
        : undefined,
  };
};

/** Clears `byStaff` for a non-starter who pressed START and is near the route, outside the start and finish areas. */
export const detectReentryByPosition = (
  {state, race}: Turn,
  {track, offsetM}: Progress,
): void => {
  const {standing} = state;
  if (
    race.route &&
    isNonStarter(standing) &&
    standing.byStaff?.hasRestarted &&
    track.at >= race.startsAt &&
    offsetM <= REENTRY_OFFSET_M &&
    metresBetween(track, race.route.index.start) > START_AREA_M &&
    metresBetween(track, race.route.index.finish) > FINISH_AREA_M
  ) {
    state.standing = {...standing, byStaff: undefined};
  }
};
