import type {Checkpoint} from '../api/checkpoints';
import type {LiveRunner} from '../api/live';
import type {Coverage} from '../route/progress';
import {isStillOut} from './raceStatus';

/** A runner who stops within this distance before a checkpoint has reached it. */
const ARRIVAL_TOLERANCE_M = 40;
/** A runner who is this far beyond the start line or a checkpoint has left it. */
const DEPARTURE_DISTANCE_M = 100;

/** Returns the checkpoints reached between `from` and `to`, excluding those in a skipped section. */
export const findPassages = (
  checkpoints: Pick<Checkpoint, 'id' | 'distanceM'>[],
  from: Coverage,
  to: Coverage,
): {checkpointId: string; passedAt: number}[] => {
  const passages = [];
  const hasSkipped = to.skippedM > from.skippedM;
  const coveredFromM = hasSkipped
    ? to.reachedM - DEPARTURE_DISTANCE_M
    : from.reachedM;
  for (const {id, distanceM} of checkpoints) {
    const thresholdM = Math.max(
      DEPARTURE_DISTANCE_M,
      distanceM - ARRIVAL_TOLERANCE_M,
    );
    if (coveredFromM < thresholdM && thresholdM <= to.reachedM) {
      const fraction =
        (distanceM - from.reachedM) / (to.reachedM - from.reachedM);
      passages.push({
        checkpointId: id,
        passedAt: Math.round(
          from.at + (to.at - from.at) * Math.max(0, Math.min(1, fraction)),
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
  if (
    (runner.fix?.progressM ?? 0) >
    checkpoint.distanceM + DEPARTURE_DISTANCE_M
  ) {
    return 'passed';
  }
  return now > cutoffAt ? 'past_cutoff' : 'to_come';
};
