import {setImmediate} from 'node:timers/promises';
import fc from 'fast-check';
import {
  createGroupCommit,
  MAX_IN_FLIGHT_UPLOADS,
  MAX_WAITING_UPLOADS,
} from '../../server/tracking/groupCommit';
import type {LaneName, Queued} from '../../server/tracking/groupCommit';

type TestUpload = Queued & {index: number};

const buildUploads = (count: number): TestUpload[] =>
  Array.from({length: count}, (_, index) => ({
    index,
    token: `token-${index}`,
    lane: 'live',
    bodyJson: '{"items":[]}',
  }));

/** Submits `uploads` in one tick. A transaction that contains `failingIndex` throws. */
const submitUploads = async (uploads: TestUpload[], failingIndex?: number) => {
  const committedGroups: TestUpload[][] = [];
  const commit = async (group: TestUpload[]) => {
    // Large groups take longer, so concurrent groups can commit out of order.
    for (let remaining = group.length; remaining > 0; remaining -= 10) {
      await setImmediate();
    }
    if (group.some(({index}) => index === failingIndex)) {
      throw new Error(`Upload ${failingIndex} violates a constraint`);
    }
    committedGroups.push(group);
    return group.map(({index}) => index);
  };
  const storeUpload = createGroupCommit({live: commit, backlog: commit});
  const results = await Promise.all(
    uploads.map(upload => storeUpload(upload).catch(error => error)),
  );
  return {committedGroups, results};
};

test('concurrent uploads share one transaction', async () => {
  const uploads = buildUploads(10);
  expect((await submitUploads(uploads)).committedGroups).toEqual([uploads]);
});

test('a failing upload does not fail the rest of its group', async () => {
  const {results} = await submitUploads(buildUploads(5), 3);
  expect(results).toEqual([0, 1, 2, expect.any(Error), 4]);
});

test('an upload over the queue limit is rejected with 503', async () => {
  const {results} = await submitUploads(
    buildUploads(MAX_WAITING_UPLOADS + MAX_IN_FLIGHT_UPLOADS + 1),
  );
  expect(results[MAX_WAITING_UPLOADS - 1]).toBe(MAX_WAITING_UPLOADS - 1);
  expect(results.at(-1)).toMatchObject({status: 503});
});

test("each phone's uploads commit once, in submission order", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.record({
          token: fc.nat(60).map(String),
          lane: fc.constantFrom<LaneName>('live', 'backlog'),
          bodyJson: fc.nat(3000).map(length => ' '.repeat(length)),
        }),
        {maxLength: 400, size: 'max'},
      ),
      async queuedUploads => {
        const uploads = queuedUploads.map((upload, index) => ({
          ...upload,
          index,
        }));
        const {committedGroups} = await submitUploads(uploads);
        const compareTokens = (a: Queued, b: Queued) =>
          Number(a.token) - Number(b.token);
        expect(committedGroups.flat().sort(compareTokens)).toEqual(
          uploads.toSorted(compareTokens),
        );
      },
    ),
    {seed: 1, numRuns: 25},
  ));
