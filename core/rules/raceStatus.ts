import type {RaceStatus} from '../api/participants';

/** A non-starter who gets this far along the course is racing after all. */
const BACK_ON_COURSE_M = 200;

/** The facts behind a race status. What staff set lies over the rest, so it can be undone. */
export type Standing = {
  started?: true;
  withdrawing?: true;
  finishedAt?: number;
  /** The length of the route on which `finishedAt` was detected. */
  finishedM?: number;
  byStaff?: {status: RaceStatus; at: number; fromM?: number};
};

export const raceStatusOf = (standing: Standing): RaceStatus => {
  if (standing.byStaff) {
    return standing.byStaff.status;
  }
  if (standing.finishedAt !== undefined) {
    return 'finished';
  }
  if (!standing.started) {
    return 'not_started';
  }
  return standing.withdrawing ? 'withdrawing' : 'on_course';
};

export const isStillOut = (status: RaceStatus): boolean =>
  status === 'on_course' || status === 'withdrawing';

/** The time at the line, or else when staff recorded the finish. */
export const finishedAtOf = (standing: Standing): number | null =>
  raceStatusOf(standing) === 'finished'
    ? (standing.finishedAt ?? standing.byStaff?.at ?? null)
    : null;

/** Replaces a `byStaff` status only if that is a still-out status. */
export const recordFinish = (
  standing: Standing,
  finishedAt: number,
  finishedM: number,
): Standing => ({
  started: true,
  finishedAt,
  finishedM,
  byStaff: isStillOut(raceStatusOf(standing)) ? undefined : standing.byStaff,
});

export const clearFinish = (standing: Standing): Standing => ({
  ...standing,
  finishedAt: undefined,
  finishedM: undefined,
});

/** Puts someone marked as a non-starter back on course once they move along it. */
export const afterReaching = (
  standing: Standing,
  reachedM: number,
): Standing => {
  const {byStaff} = standing;
  if (
    byStaff?.status !== 'did_not_start' &&
    byStaff?.status !== 'not_started'
  ) {
    return standing;
  }
  const fromM = Math.min(byStaff.fromM ?? reachedM, reachedM);
  return {
    ...standing,
    byStaff:
      reachedM - fromM < BACK_ON_COURSE_M ? {...byStaff, fromM} : undefined,
  };
};
