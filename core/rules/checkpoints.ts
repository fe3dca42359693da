import type {Checkpoint} from '../api/checkpoints';
import type {LiveRunner} from '../api/live';
import type {Coverage} from '../route/progress';
import {isStillOut} from './raceStatus';

/** Someone who stops this far short of a checkpoint has reached it. */
const REACH_M = 30;
/** A checkpoint on the start line is passed by leaving, not by waiting there. */
const CLEAR_OF_START_M = 50;

type Reach = Coverage & {at: number};

/** The checkpoints reached between two fixes. One that a short cut left out is not. */
export const passagesBetween = (
  checkpoints: Pick<Checkpoint, 'id' | 'distanceM'>[],
  from: Reach,
  to: Reach,
): {checkpointId: string; passedAt: number}[] => {
  const passages = [];
  const afterM = from.reachedM + Math.max(0, to.skippedM - from.skippedM);
  for (const {id, distanceM} of checkpoints) {
    const lineM = Math.max(CLEAR_OF_START_M, distanceM - REACH_M);
    if (afterM < lineM && lineM <= to.reachedM) {
      const share = (distanceM - from.reachedM) / (to.reachedM - from.reachedM);
      passages.push({
        checkpointId: id,
        passedAt: Math.round(
          from.at + (to.at - from.at) * Math.max(0, Math.min(1, share)),
        ),
      });
    }
  }
  return passages;
};

export type CheckpointStanding =
  | 'passed'
  /** Passed, after the cut-off. */
  | 'passed_late'
  | 'to_come'
  /** Still to come, and the cut-off has gone by. */
  | 'past_cutoff'
  /** Not on the course, and never got here. */
  | 'not_coming';

/** Someone beyond the checkpoint with no recorded passage has passed at an unknown time. */
export const checkpointStanding = (
  checkpoint: {distanceM: number; cutoffAt: number | null},
  runner: Pick<LiveRunner, 'raceStatus' | 'fix'>,
  passedAt: number | null,
  now: number,
): CheckpointStanding => {
  const cutoffAt = checkpoint.cutoffAt ?? Infinity;
  if (passedAt !== null) {
    return passedAt > cutoffAt ? 'passed_late' : 'passed';
  }
  if (!isStillOut(runner.raceStatus)) {
    return runner.raceStatus === 'finished' ? 'passed' : 'not_coming';
  }
  if ((runner.fix?.progressM ?? 0) > checkpoint.distanceM + CLEAR_OF_START_M) {
    return 'passed';
  }
  return now > cutoffAt ? 'past_cutoff' : 'to_come';
};
