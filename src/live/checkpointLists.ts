import type {Checkpoint, PassageColumns} from '../../core/api/checkpoints';
import {checkpointStanding} from '../../core/rules/checkpoints';
import type {CheckpointStanding} from '../../core/rules/checkpoints';
import type {Runner} from './field';

export type CheckpointList = 'passed' | 'toCome' | 'pastCutoff';

export const checkpointListWords: Record<CheckpointList, string> = {
  passed: 'Passed',
  toCome: 'To come',
  pastCutoff: 'Past cut-off',
};

/** Someone past the cut-off is still to come: the checkpoint must not pack up. */
const LISTS: Record<CheckpointStanding, CheckpointList[]> = {
  passed: ['passed'],
  passed_late: ['passed', 'pastCutoff'],
  to_come: ['toCome'],
  past_cutoff: ['toCome', 'pastCutoff'],
  not_coming: [],
};

/** Indexed by `Runner.index`, which is much faster to scan than a map keyed by id. */
export type PassageTimes = readonly (number | undefined)[];

export const buildPassageTimes = (
  {participantId, passedAtMs}: PassageColumns,
  runnersById: ReadonlyMap<number, Runner>,
): PassageTimes => {
  const times = new Array<number>(runnersById.size);
  participantId.forEach((id, index) => {
    const runner = runnersById.get(id);
    if (runner) {
      times[runner.index] = passedAtMs[index];
    }
  });
  return times;
};

export const buildCheckpointLists = (
  {courseId, distanceM, cutoffAt}: Checkpoint,
  runners: readonly Runner[],
  times: PassageTimes,
  now: number,
): Record<CheckpointList, Runner[]> => {
  const checkpoint = {
    distanceM,
    cutoffAt: cutoffAt === null ? null : Date.parse(cutoffAt),
  };
  const lists: Record<CheckpointList, Runner[]> = {
    passed: [],
    toCome: [],
    pastCutoff: [],
  };
  for (const runner of runners) {
    if (runner.courseId === courseId) {
      const passedAt = times[runner.index] ?? null;
      for (const list of LISTS[
        checkpointStanding(checkpoint, runner, passedAt, now)
      ]) {
        lists[list].push(runner);
      }
    }
  }
  return lists;
};
