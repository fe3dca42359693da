import type {Checkpoint, Passage} from '../../core/api/checkpoints';
import type {List} from '../../core/api/common';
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

/** When each participant passed, by their id. */
export type PassageTimes = ReadonlyMap<string, number>;

export const passageTimes = ({items}: List<Passage>): PassageTimes =>
  new Map(items.map(item => [item.participantId, Date.parse(item.passedAt)]));

export const checkpointLists = (
  {courseId, distanceM, cutoffAt}: Checkpoint,
  runners: readonly Runner[],
  times: PassageTimes,
  now: number,
): Record<CheckpointList, Runner[]> => {
  const gate = {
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
      const passedAt = times.get(runner.id) ?? null;
      for (const list of LISTS[
        checkpointStanding(gate, runner, passedAt, now)
      ]) {
        lists[list].push(runner);
      }
    }
  }
  return lists;
};
