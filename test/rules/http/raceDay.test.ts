import {MAX_BATCH_POINTS} from '../../../core/api/points';
import {HOUR_MS, MINUTE_MS} from '../../../core/clock';
import {shifted} from '../../../core/geo';
import {NO_ALARMS, nextAlarms} from '../../../core/rules/alarms';
import {indexCourse, lappedCourse} from '../../../dev/simulation/courses';
import {Trajectory} from '../../route/trajectory';
import {runSweep} from '../../support/runSweep';
import {serverForFile} from '../../support/serverForFile';
import {ok} from '../../support/testClient';
import {startTestServer} from '../../support/testServer';
import {
  addTrackedRunner,
  createStraightRace,
  straightRoute,
  uploadRoute,
} from './raceApi';

const server = serverForFile();

const createRaceWithRunner = async eventInput =>
  addTrackedRunner(await createStraightRace(server, eventInput));

// Stays below the rate limit on sign-in codes.
beforeEach(() => server.clock.advance(HOUR_MS));

describe('before startsAt', () => {
  let runner;
  beforeEach(async () => {
    runner = await createRaceWithRunner({
      startsAt: server.clock.iso(10 * MINUTE_MS),
    });
    await runner.uploadPoints(
      [1, 2, 3].map(seq => runner.buildPoint(seq, 2000 + seq, 900)),
    );
    await ok(runner.phone.post('/alerts', {}));
  });

  const listAlarmTypesAfter = async durationMs => {
    server.clock.advance(durationMs);
    await runSweep(server);
    const {alarms} = nextAlarms(
      NO_ALARMS,
      await runner.getAlerts(),
      server.clock.now(),
    );
    return alarms.map(({alert}) => alert.type).sort();
  };

  test('only an SOS sounds', async () => {
    expect(await listAlarmTypesAfter(9 * MINUTE_MS)).toEqual(['sos']);
  });

  test('silent alerts are kept, and sound at startsAt', async () => {
    await listAlarmTypesAfter(9 * MINUTE_MS);
    expect(await listAlarmTypesAfter(MINUTE_MS)).toEqual([
      'off_route',
      'sos',
      'stale',
    ]);
  });
});

describe('on two laps of 3 km', () => {
  const course = lappedCourse({lengthM: 6000, laps: 2});
  const route = indexCourse(course);
  let runner;
  beforeEach(async () => {
    runner = await createRaceWithRunner({
      startsAt: server.clock.iso(-HOUR_MS),
    });
    await uploadRoute(runner.race, course);
  });

  const buildRun = (fromM, toM) =>
    new Trajectory(route, route.placeAt(fromM), {
      startAt: server.clock.now() - HOUR_MS,
    })
      .followRoute(fromM, toM)
      .fixes.map(({lat, lon, at}, i) => ({
        seq: i + 1,
        ts: new Date(at).toISOString(),
        lat,
        lon,
        accuracyM: 8,
      }));

  const uploadInBatches = async (phone, points) => {
    for (let i = 0; i < points.length; i += MAX_BATCH_POINTS) {
      await ok(
        phone.post('/points', {items: points.slice(i, i + MAX_BATCH_POINTS)}),
      );
    }
  };

  test('START mid-lap gives both laps in the detail', async () => {
    await uploadInBatches(runner.phone, buildRun(1200, 2000));
    expect((await runner.getDetail()).progressOptionsM).toEqual([
      expect.closeTo(2000, -2),
      expect.closeTo(5000, -2),
    ]);
  });

  test('a newly started server continues on the correct lap', async () => {
    const points = buildRun(0, 4500);
    await uploadInBatches(runner.phone, points.slice(0, -3));
    const newServer = await startTestServer({
      databaseUrl: server.databaseUrl,
      clock: server.clock,
    });
    try {
      await uploadInBatches(
        newServer.client(runner.phone.token),
        points.slice(-3),
      );
    } finally {
      await newServer.close();
    }
    expect((await runner.getDetail()).progressOptionsM).toEqual([
      expect.closeTo(4500, -2),
    ]);
  });

  test('the upload response tells the phone of its finish', async () => {
    await uploadInBatches(runner.phone, buildRun(0, 6000));
    expect((await runner.uploadPoints([])).raceStatus).toBe('finished');
  });

  test("a finisher's SOS is audible", async () => {
    await uploadInBatches(runner.phone, buildRun(0, 6000));
    await ok(runner.phone.post('/alerts', {}));
    expect(await runner.getAlerts()).toMatchObject([
      {type: 'sos', silent: false},
    ]);
  });
});

describe('replacing the route mid-race', () => {
  const parallelCourse = [straightRoute.start, straightRoute.finish].map(
    point => shifted(point, 0, 500),
  );
  let runner;
  let previousRevision;
  beforeEach(async () => {
    runner = await createRaceWithRunner();
    previousRevision = (await runner.uploadPoints([runner.buildPoint(1, 2000)]))
      .revision;
    await uploadRoute(runner.race, parallelCourse);
    await runSweep(server);
  });

  test('sounds no alarm for a runner on the old route', async () => {
    await runner.uploadPoints(
      [2, 3, 4, 5].map(seq => runner.buildPoint(seq, 2000 + 45 * seq)),
    );
    expect(await runner.getAlerts()).toMatchObject([
      {type: 'off_route', silent: true},
    ]);
  });

  test('changes the revision in the upload response', async () => {
    expect((await runner.uploadPoints([])).revision).not.toBe(previousRevision);
  });

  test('serves the new route to the phone', async () => {
    const {points} = await ok(runner.phone.get('/me/route'));
    expect(points[0].lon).toBeCloseTo(parallelCourse[0].lon, 5);
  });
});

test.each([
  ['resolved', 'open'],
  ['acknowledged', 'acknowledged'],
])(
  'after an off_route alert is %s, moving 600 m further off leaves an %s alert',
  async (state, expected) => {
    const runner = await createRaceWithRunner();
    await runner.uploadPoints(
      [1, 2, 3].map(seq => runner.buildPoint(seq, 2000 + seq, 300)),
    );
    const [{id}] = await runner.getAlerts();
    await ok(runner.race.organiser.patch(`/alerts/${id}`, {state}));
    await runner.uploadPoints([runner.buildPoint(4, 2000, 900)]);
    const alerts = await runner.getAlerts();
    expect(alerts.filter(alert => alert.state !== 'resolved')).toMatchObject([
      {type: 'off_route', state: expected, silent: false},
    ]);
  },
);

test('tracking in a Paris night race across the end of daylight saving stops at 07:00 UTC', async () => {
  server.clock.set('2027-10-30T20:00:00Z');
  const runner = await createRaceWithRunner({
    startsAt: '2027-10-30T22:00',
    endsAt: '2027-10-31T06:00',
    timeZone: 'Europe/Paris',
  });
  const getStateAt = async time => {
    server.clock.set(time);
    await runSweep(server);
    return (await runner.getDetail()).state;
  };
  expect(await getStateAt('2027-10-31T06:59:59Z')).toBe('tracking');
  expect(await getStateAt('2027-10-31T07:00:00Z')).toBe('stopped');
});
