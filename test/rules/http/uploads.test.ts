import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../core/clock';
import {runSweep} from '../../support/runSweep';
import {serverForFile} from '../../support/serverForFile';
import {ok} from '../../support/testClient';
import {addTrackedRunner, createStraightRace} from './raceApi';

const server = serverForFile();
let race;
let runner;

beforeAll(async () => {
  race = await createStraightRace(server, {
    startsAt: server.clock.iso(-3 * HOUR_MS),
  });
});

beforeEach(async () => {
  runner = await addTrackedRunner(race);
});

const advanceClock = async durationMs => {
  server.clock.advance(durationMs);
  await runSweep(server);
};

/** One point per seq from `firstSeq` to `lastSeq`, 45 m and 15 s apart. `newestSeq` is dated now. */
const buildPoints = (
  firstSeq,
  lastSeq,
  {offsetM = 0, newestSeq = lastSeq} = {},
) =>
  Array.from({length: lastSeq - firstSeq + 1}, (_, i) => firstSeq + i).map(
    seq => ({
      ...runner.buildPoint(seq, 45 * seq, offsetM),
      ts: server.clock.iso((seq - newestSeq) * 15 * SECOND_MS),
    }),
  );

describe('seq 2 of 3 dated six years ahead', () => {
  beforeEach(async () => {
    const points = buildPoints(1, 3);
    points[1].ts = server.clock.iso(6 * 365 * DAY_MS);
    await runner.uploadPoints(points);
  });

  test('leaves the marker at seq 3', async () => {
    expect(await runner.getDetail()).toMatchObject({
      progressM: 135,
      lastPointAt: server.clock.iso(),
    });
  });

  test('is stored with the time of receipt', async () => {
    const {items} = await ok(
      race.organiser.get(`/participants/${runner.phone.id}/points`),
    );
    expect(items[1].ts).toBe(server.clock.iso());
  });

  test('does not delay staleness', async () => {
    await advanceClock(3 * MINUTE_MS);
    expect(await runner.getAlerts()).toMatchObject([{type: 'stale'}]);
  });
});

describe('a wrong timestamp', () => {
  test.each([
    ['1,024 weeks behind', -1024 * 7 * DAY_MS - 5000, -5000],
    ['10 minutes ahead', 10 * MINUTE_MS, 0],
  ])('%s is corrected', async (_, offsetMs, expectedOffsetMs) => {
    await runner.uploadPoints([
      {...runner.buildPoint(1, 500), ts: server.clock.iso(offsetMs)},
    ]);
    expect(await runner.getDetail()).toMatchObject({
      marker: 'active',
      lastPointAt: server.clock.iso(expectedOffsetMs),
    });
  });

  test('10 minutes behind does not make the runner stale', async () => {
    await runner.uploadPoints([
      {...runner.buildPoint(1, 500), ts: server.clock.iso(-10 * MINUTE_MS)},
    ]);
    await advanceClock(2 * MINUTE_MS);
    expect((await runner.getDetail()).marker).toBe('active');
  });
});

describe('three fixes at 0, 0', () => {
  let response;
  beforeEach(async () => {
    const zeroPoints = buildPoints(4, 6).map(point => ({
      ...point,
      lat: 0,
      lon: 0,
    }));
    response = await runner.uploadPoints([
      ...buildPoints(1, 3, {newestSeq: 6}),
      ...zeroPoints,
    ]);
  });

  test('are rejected', () => {
    expect(response.rejected).toEqual(
      [4, 5, 6].map(seq => ({seq, reason: 'no_position'})),
    );
  });

  test('cause no jump and no alert', async () => {
    expect(await runner.getDetail()).toMatchObject({
      progressM: 135,
      marker: 'active',
      alerts: [],
    });
  });
});

test('a point with latitude 91 is rejected, and the other nine are stored', async () => {
  const points = buildPoints(1, 10);
  points[4].lat = 91;
  expect(await runner.uploadPoints(points)).toMatchObject({
    highestSeq: 10,
    rejected: [{seq: 5, reason: 'invalid_lat'}],
  });
  expect(await runner.getTrailSeqs()).toEqual([1, 2, 3, 4, 6, 7, 8, 9, 10]);
});

describe('late points 120 m off the route', () => {
  beforeEach(async () => {
    await runner.uploadPoints(buildPoints(50, 50));
    await runner.uploadPoints(
      buildPoints(10, 12, {offsetM: 120, newestSeq: 50}),
    );
  });

  test('are added to the trail', async () => {
    expect(await runner.getTrailSeqs()).toEqual([10, 11, 12, 50]);
  });

  test('move no marker and raise no alert', async () => {
    expect(await runner.getDetail()).toMatchObject({
      progressM: 2250,
      marker: 'active',
      alerts: [],
    });
  });
});

test('one fix repeated under new seqs for 5 minutes makes the runner stale', async () => {
  const point = runner.buildPoint(1, 500);
  for (let seq = 1; seq <= 5; seq++) {
    await advanceClock(MINUTE_MS);
    await runner.uploadPoints([{...point, seq}]);
  }
  expect((await runner.getDetail()).marker).toBe('stale');
});

test('an upload without points does not clear staleness', async () => {
  await advanceClock(3 * MINUTE_MS);
  await runner.uploadPoints([]);
  expect((await runner.getDetail()).marker).toBe('stale');
});

describe('an SOS without a fix, sent three times', () => {
  const sendSosThreeTimes = async () => {
    for (let i = 0; i < 3; i++) {
      await ok(runner.phone.post('/alerts', {clientId: 'first'}));
    }
  };

  test('is one alert with the last known position and its time', async () => {
    const point = runner.buildPoint(1, 500);
    await runner.uploadPoints([point]);
    await advanceClock(2 * MINUTE_MS);
    await sendSosThreeTimes();
    expect(await runner.getAlerts()).toMatchObject([
      {
        type: 'sos',
        lat: expect.closeTo(point.lat, 6),
        progressM: 500,
        positionAt: point.ts,
      },
    ]);
  });

  test('is one alert without a position if none is known', async () => {
    await sendSosThreeTimes();
    expect(await runner.getAlerts()).toMatchObject([
      {type: 'sos', lat: null, positionAt: null},
    ]);
  });
});

describe('a backlog', () => {
  test('of 480 points shows the current position after one request', async () => {
    const queue = buildPoints(1, 480);
    await runner.uploadPoints(queue.slice(0, 20), queue.at(-1));
    expect(await runner.getDetail()).toMatchObject({
      progressM: 21_600,
      lastPointAt: server.clock.iso(),
    });
  });

  test('excludes latest from highestSeq', async () => {
    const queue = buildPoints(1, 40);
    expect(
      (await runner.uploadPoints(queue.slice(0, 20), queue.at(-1))).highestSeq,
    ).toBe(20);
  });

  describe('that ends off the route', () => {
    let queue;
    beforeEach(async () => {
      queue = [
        ...buildPoints(1, 30, {newestSeq: 40}),
        ...buildPoints(31, 40, {offsetM: 120}),
      ];
      await runner.uploadPoints(queue.slice(0, 20), queue.at(-1));
    });

    test('shows latest as neither on route nor an alert', async () => {
      expect(await runner.getDetail()).toMatchObject({
        routeStatus: 'unknown',
        routeDistanceM: 120,
        alerts: [],
      });
    });

    test('sounds off_route once it has drained', async () => {
      await runner.uploadPoints(queue.slice(20));
      expect(await runner.getAlerts()).toMatchObject([
        {type: 'off_route', silent: false},
      ]);
    });
  });

  test('with a past detour raises only a silent alert while it drains', async () => {
    await runner.uploadPoints(
      buildPoints(1, 20, {offsetM: 120, newestSeq: 40}),
      runner.buildPoint(40, 1800),
    );
    expect(await runner.getAlerts()).toMatchObject([
      {type: 'off_route', silent: true},
    ]);
  });
});

describe('fixes with accuracyM over 50', () => {
  test('are shown with their accuracy and raise no alert', async () => {
    await runner.uploadPoints(
      buildPoints(21, 25, {offsetM: 300}).map(point => ({
        ...point,
        accuracyM: 51,
      })),
    );
    expect(await runner.getDetail()).toMatchObject({
      accuracyM: 51,
      routeDistanceM: 300,
      alerts: [],
    });
  });

  test('do not reset the off-route count', async () => {
    const points = buildPoints(21, 24, {offsetM: 120});
    points[2] = {...runner.buildPoint(23, 1035), accuracyM: 51};
    await runner.uploadPoints(points);
    expect(await runner.getAlerts()).toMatchObject([
      {type: 'off_route', silent: false},
    ]);
  });
});
