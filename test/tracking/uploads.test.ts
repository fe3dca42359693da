import {createHttpPool} from '../../bench/support/httpPool';
import {MAX_BATCH_POINTS} from '../../core/api/points';
import {HOUR_MS, MINUTE_MS} from '../../core/clock';
import {UPLOADS_PER_MINUTE} from '../../server/tracking/uploadLimit';
import {createRace, startRunner} from '../support/builders';
import type {JoinedRunner, Race} from '../support/builders';
import {runWithRunnersLocked, waitForBlockedQuery} from '../support/rowLocks';
import {serverForFile} from '../support/serverForFile';
import {ok} from '../support/testClient';
import {buildPoint, getStoredSeqs} from './points';

const FULL_BATCH_SEQS = Array.from(
  {length: MAX_BATCH_POINTS},
  (_, index) => index + 1,
);

const server = serverForFile();
let race: Race;

beforeAll(async () => {
  race = await createRace(server);
});

const uploadSeqs = (runner: JoinedRunner, seqs: number[]) =>
  runner.post('/points', {items: seqs.map(seq => buildPoint(race, seq))});

const sendBurst = async (runner: JoinedRunner, bodies: object[]) => {
  const pool = createHttpPool(server.url, 200);
  const responses = await Promise.all(
    bodies.map(body =>
      pool.postJson('/points', runner.token!, JSON.stringify(body)),
    ),
  );
  pool.close();
  return responses.map(({status}) => status);
};

describe('POST /points', () => {
  let runner: JoinedRunner;
  beforeEach(async () => {
    runner = await startRunner(race);
  });

  test('stores each field of a point', async () => {
    const point = buildPoint(race, 1, {speedMs: 3.25});
    await ok(runner.post('/points', {items: [point]}));
    const {items} = await ok(
      race.organiser.get(`/participants/${runner.id}/points`),
    );
    expect(items).toMatchObject([point]);
  });

  test('returns the highest stored seq for an unordered batch', async () => {
    expect(await ok(uploadSeqs(runner, [3, 1, 2]))).toMatchObject({
      highestSeq: 3,
      rejected: [],
    });
  });

  test('ignores duplicate seqs', async () => {
    await ok(uploadSeqs(runner, [1, 2, 2]));
    await ok(uploadSeqs(runner, [2, 3]));
    expect(await getStoredSeqs(race, runner.id)).toEqual([1, 2, 3]);
  });

  test('rejects only the invalid point of a batch', async () => {
    const items = [
      buildPoint(race, 1),
      buildPoint(race, 2, {lat: 91}),
      buildPoint(race, 3),
    ];
    const {rejected} = await ok(runner.post('/points', {items}));
    expect(rejected).toEqual([{seq: 2, reason: 'invalid_lat'}]);
    expect(await getStoredSeqs(race, runner.id)).toEqual([1, 3]);
  });

  test('returns 400 for more than 20 items', async () => {
    const seqs = Array.from({length: 21}, (_, index) => index + 1);
    expect((await uploadSeqs(runner, seqs)).status).toBe(400);
  });

  test.each([
    ['is empty', '', 'not valid JSON'],
    ['is truncated', '{"items":[', 'not valid JSON'],
    ['is null', 'null', 'expected object'],
    ['lacks items', '{}', '(items)'],
  ])('returns 400 for a body that %s', async (_title, json, expectedText) => {
    const client = server.client(runner.token, {
      'content-type': 'application/json',
    });
    expect(await client.post('/points', Buffer.from(json))).toMatchObject({
      status: 400,
      body: {error: 'invalid', message: expect.stringContaining(expectedText)},
    });
  });

  test('returns 400 for a request without a body', async () => {
    expect((await runner.post('/points')).status).toBe(400);
  });

  test('returns 413 to a client that is still sending an oversized body', async () => {
    const response = await runner.post('/points', {
      items: ['x'.repeat(20 * 2 ** 20)],
    });
    expect(response).toMatchObject({
      status: 413,
      body: {message: 'Send at most 32 KB.'},
    });
  });

  test('accepts a body that starts with a byte-order mark', async () => {
    const client = server.client(runner.token, {
      'content-type': 'application/json',
    });
    const body = Buffer.from(
      `\uFEFF${JSON.stringify({items: [buildPoint(race, 1)]})}`,
    );
    expect(await ok(client.post('/points', body))).toMatchObject({
      highestSeq: 1,
    });
  });

  test('stores a future timestamp as the time of receipt', async () => {
    await ok(
      runner.post('/points', {
        items: [buildPoint(race, 1, {ts: server.clock.iso(HOUR_MS)})],
      }),
    );
    const {items} = await ok(
      race.organiser.get(`/participants/${runner.id}/points`),
    );
    expect(items[0].ts).toBe(server.clock.iso());
  });

  test('stores a burst of 2,000 concurrent uploads from one phone', async () => {
    const seqs = Array.from({length: 2000}, (_, index) => index + 1);
    const statuses = await sendBurst(
      runner,
      seqs.map(seq => ({items: [buildPoint(race, seq)]})),
    );
    expect(new Set(statuses)).toEqual(new Set([200]));
    expect(await getStoredSeqs(race, runner.id)).toEqual(seqs);
  });

  test("stores a live upload while another phone's backlog is blocked", async () => {
    const backlogRunner = await startRunner(race);
    const {backlogUpload} = await runWithRunnersLocked(
      server.db,
      [backlogRunner],
      async () => {
        const blockedUpload = uploadSeqs(backlogRunner, FULL_BATCH_SEQS);
        await waitForBlockedQuery(server.db);
        expect((await uploadSeqs(runner, [1])).status).toBe(200);
        return {backlogUpload: blockedUpload};
      },
    );
    await ok(backlogUpload);
  });
});

describe('a phone over the live upload rate limit', () => {
  let runner: JoinedRunner;
  beforeAll(async () => {
    runner = await startRunner(race);
    // Starts a new rate window, which cannot end during the tests.
    server.clock.advance(MINUTE_MS);
    await sendBurst(runner, Array(UPLOADS_PER_MINUTE).fill({items: []}));
  });

  test('gets 429 with Retry-After', async () => {
    const {status, headers} = await uploadSeqs(runner, [1]);
    expect(status).toBe(429);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test('can still raise an SOS', async () => {
    expect((await runner.post('/alerts', {})).status).toBe(200);
  });

  test('can still drain a backlog', async () => {
    expect((await uploadSeqs(runner, FULL_BATCH_SEQS)).status).toBe(200);
  });

  test('does not affect another phone at the same address', async () => {
    expect((await uploadSeqs(await startRunner(race), [1])).status).toBe(200);
  });

  test('can upload again after a minute', async () => {
    server.clock.advance(MINUTE_MS);
    expect((await uploadSeqs(runner, [1])).status).toBe(200);
  });
});
