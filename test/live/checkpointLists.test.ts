import {HOUR_MS, MINUTE_MS} from '../../core/clock';
import {
  buildCheckpointLists,
  buildPassageTimes,
} from '../../src/live/checkpointLists';
import {buildFix, buildRunner, formatIsoAgo, NOW} from './builders';

const PAST_CUTOFF = formatIsoAgo(10 * MINUTE_MS);

/** Returns the names of the lists that contain the runner, for a checkpoint at km 10. */
const getListNames = ({cutoffAt = null, passedAt, ...overrides}) => {
  const runner = buildRunner(overrides);
  const columns = passedAt
    ? {participantId: [Number(runner.id)], passedAtMs: [passedAt]}
    : {participantId: [], passedAtMs: []};
  const passageTimes = buildPassageTimes(
    columns,
    new Map([[Number(runner.id), runner]]),
  );
  const checkpoint = {courseId: '1', distanceM: 10_000, cutoffAt};
  const lists = buildCheckpointLists(checkpoint, [runner], passageTimes, NOW);
  return Object.keys(lists).filter(name => lists[name].includes(runner));
};

test.each([
  ['before the checkpoint', ['toCome'], {}],
  ['on course without a fix', ['toCome'], {fix: null}],
  ['withdrawing', ['toCome'], {raceStatus: 'withdrawing'}],
  ['with a recorded passage', ['passed'], {passedAt: NOW}],
  [
    'beyond it without a passage',
    ['passed'],
    {fix: buildFix({progressM: 12_000})},
  ],
  [
    'withdrawn after passing',
    ['passed'],
    {raceStatus: 'withdrawn', passedAt: NOW},
  ],
  ['withdrawn before it', [], {raceStatus: 'withdrawn'}],
  ['who did not start', [], {raceStatus: 'did_not_start', fix: null}],
  ['on another course', [], {courseId: '2'}],
  [
    'who passed before the cut-off',
    ['passed'],
    {cutoffAt: PAST_CUTOFF, passedAt: NOW - HOUR_MS},
  ],
  [
    'who passed after the cut-off',
    ['passed', 'pastCutoff'],
    {cutoffAt: PAST_CUTOFF, passedAt: NOW},
  ],
  [
    'still to come after the cut-off',
    ['toCome', 'pastCutoff'],
    {cutoffAt: PAST_CUTOFF},
  ],
])('a runner %s is in the lists %j', (_title, expectedNames, options) => {
  expect(getListNames(options)).toEqual(expectedNames);
});
