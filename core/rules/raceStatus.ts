import type {RaceStatus} from '../api/participants';

/** The facts behind a race status. What staff set lies over the rest, so it can be undone. */
export type Standing = {
  started?: true;
  withdrawing?: true;
  finishedAt?: number;
  /** The length of the route on which `finishedAt` was detected. */
  finishedM?: number;
  byStaff?: {
    status: RaceStatus;
    at: number;
    /** The route distance from which a return to the course is measured. */
    fromM?: number;
    /** Tracking began after `at`. */
    hasRestarted?: true;
  };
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
