import type {LiveRunner} from '../api/live';
import type {RaceStatus} from '../api/participants';
import {isStillOut} from './raceStatus';

type Entrant = Pick<LiveRunner, 'state' | 'raceStatus' | 'fix'>;

export type RollCall = {
  field: number;
  /** These add up to `field`. */
  counts: Record<RaceStatus, number>;
  stillOut: number;
  /** Those of `stillOut` whose phones no longer track. */
  stoppedMidCourse: number;
};

/** Still out, with a phone that tracked and no longer does. */
export const hasStoppedMidCourse = ({
  state,
  raceStatus,
  fix,
}: Entrant): boolean =>
  isStillOut(raceStatus) &&
  (state === 'stopped' || (state !== 'tracking' && fix !== null));

export const rollCall = (runners: Iterable<Entrant>): RollCall => {
  const call: RollCall = {
    field: 0,
    counts: {
      not_started: 0,
      on_course: 0,
      finished: 0,
      withdrawing: 0,
      withdrawn: 0,
      did_not_start: 0,
    },
    stillOut: 0,
    stoppedMidCourse: 0,
  };
  for (const runner of runners) {
    call.field += 1;
    call.counts[runner.raceStatus] += 1;
    call.stillOut += Number(isStillOut(runner.raceStatus));
    call.stoppedMidCourse += Number(hasStoppedMidCourse(runner));
  }
  return call;
};

/** Of one course's runners who are still out and have a position, the least advanced. */
export const lastOnCourse = <Runner extends Entrant>(
  runners: Iterable<Runner>,
): Runner | null => {
  let last: Runner | null = null;
  let leastM = Infinity;
  for (const runner of runners) {
    const progressM = runner.fix?.progressM ?? Infinity;
    if (progressM < leastM && isStillOut(runner.raceStatus)) {
      last = runner;
      leastM = progressM;
    }
  }
  return last;
};
