import {MINUTE_MS} from '../../../core/clock';
import {isStillOut} from '../../../core/rules/raceStatus';
import {rollCall} from '../../../core/rules/rollCall';
import {indexCourse, lappedCourse} from '../../../dev/simulation/courses';
import {seededRandom} from '../../../dev/simulation/random';
import {simulateRun} from '../../../dev/simulation/runner';
import {phoneScript} from '../../../dev/simulation/stories';
import {createRace} from '../../support/builders';
import {serverForFile} from '../../support/serverForFile';
import {ok} from '../../support/testClient';
import {uploadRoute} from './raceApi';
import {listParticipants, simulateRace} from './simulatedRace';

const SIMULATION_TIMEOUT_MS = 300_000;
const DEAD_ZONE = {fromM: 1000, toM: 2000};
const AID_STATION_M = 2600;

const COHORTS = {
  finisher: {count: 394, ending: {kind: 'finishes'}},
  driver: {count: 60, ending: {kind: 'drives_home'}},
  resting: {
    count: 10,
    ending: {kind: 'finishes'},
    stops: [{fromS: 120, forS: 480}],
  },
  withdrawn: {
    count: 8,
    ending: {kind: 'withdraws', atM: AID_STATION_M},
    staffStatus: 'withdrawn',
  },
  withdrawing: {count: 3, ending: {kind: 'withdraws', atM: 3000}},
  stopped: {count: 3, ending: {kind: 'stops', atM: 3700}},
  nonStarter: {count: 20, staffStatus: 'did_not_start'},
  collapsed: {count: 1, ending: {kind: 'collapses', atM: 3850}},
  overdue: {count: 1, ending: {kind: 'phone_dies', atM: 1500}},
};

const course = lappedCourse({lengthM: 4000, laps: 1});
const route = indexCourse(course);
/** Indexed by bib. */
const cohortNames = Object.entries(COHORTS).flatMap(([name, {count}]) =>
  Array(count).fill(name),
);

const server = serverForFile();
let race;
let checkpoint;
let snapshots;
let alarms;
/** Indexed by bib: the true movement up to the finish or the drop-out. */
const runs = [];

const buildScript = (bib, startsAt, until) => {
  const {ending, stops} = COHORTS[cohortNames[bib]];
  if (!ending) {
    return [];
  }
  const plan = {
    speedMs: seededRandom(-bib).between(2, 4.5),
    startAt: startsAt + (bib % 3) * MINUTE_MS,
    intervalS: 60,
    noiseM: 10,
    stops,
  };
  // `phoneScript` simulates the same run from the same seed.
  runs[bib] = simulateRun(route, {...plan, toM: ending.atM}, seededRandom(bib));
  return phoneScript(
    route,
    {...plan, ending, until, waitS: 60, deadZone: DEAD_ZONE},
    seededRandom(bib),
  );
};

beforeAll(async () => {
  const startsAt = server.clock.now() + MINUTE_MS;
  const endAt = startsAt + 55 * MINUTE_MS;
  race = await createRace(server, {
    startsAt: new Date(startsAt).toISOString(),
    pingIntervalS: 60,
  });
  await uploadRoute(race, course);
  checkpoint = await ok(
    race.organiser.post(`/events/${race.event.id}/checkpoints`, {
      name: 'Aid station',
      distanceM: AID_STATION_M,
    }),
  );

  snapshots = await simulateRace(
    race,
    cohortNames.map((_, bib) => buildScript(bib, startsAt, endAt)),
    endAt,
  );
  alarms = snapshots.flatMap(snapshot =>
    snapshot.alarms.map(({alert, reason}) => ({
      at: snapshot.at,
      reason,
      type: alert.type,
      cohort: cohortNames[alert.bib],
    })),
  );

  for (const {id, bib} of snapshots.at(-1).participants) {
    const {staffStatus} = COHORTS[cohortNames[bib]];
    if (staffStatus) {
      await ok(
        race.organiser.patch(`/participants/${id}`, {raceStatus: staffStatus}),
      );
    }
  }
}, SIMULATION_TIMEOUT_MS);

test('the final roll call is correct', async () => {
  expect(rollCall(await listParticipants(race))).toMatchObject({
    field: 500,
    stillOut: 8,
    counts: {
      not_started: 0,
      on_course: 5,
      finished: 464,
      withdrawing: 3,
      withdrawn: 8,
      did_not_start: 20,
    },
  });
});

test('every runner counts as still out from their start until they reach the finish', () => {
  const miscounted = snapshots.flatMap(({at, participants}) =>
    participants.filter(({bib, raceStatus}) => {
      const trueM = runs[bib]?.findLast(fix => fix.at <= at)?.trueM;
      // Within 50 m, a position with 10 m of noise cannot be distinguished from the line.
      return trueM < route.lengthM - 50 && !isStillOut(raceStatus);
    }),
  );
  expect(miscounted).toEqual([]);
});

test('the collapse sounds within 11 minutes of the last fix before it', () => {
  const lastMovingFix = runs[cohortNames.indexOf('collapsed')].at(-2);
  const alarm = alarms.find(
    ({type, cohort}) => type === 'not_moving' && cohort === 'collapsed',
  );
  expect(alarm.at - lastMovingFix.at).toBeLessThanOrEqual(11 * MINUTE_MS);
});

test('the only alarms are the dead zone, the overdue runner and the collapse', () => {
  expect(alarms).toMatchObject([
    {type: 'stale', reason: 'raised'},
    {type: 'stale', reason: 'overdue', cohort: 'overdue'},
    {type: 'not_moving', reason: 'raised', cohort: 'collapsed'},
  ]);
});

test('at its busiest, the dead zone is one group of all stale runners', () => {
  const {alerts, groups} = snapshots.reduce((a, b) =>
    b.alerts.length > a.alerts.length ? b : a,
  );
  expect(alerts.length).toBeGreaterThan(200);
  expect(groups.map(({runners}) => runners.length)).toEqual([alerts.length]);
});

test('every finisher who drives home has silent off_route and stale alerts', () => {
  const driverAlerts = snapshots
    .at(-1)
    .alerts.filter(({bib}) => cohortNames[bib] === 'driver');
  expect(driverAlerts.map(({silent}) => silent)).toEqual(
    Array(2 * COHORTS.driver.count).fill(true),
  );
});

test('the checkpoint lists exactly the runners who reached it', async () => {
  const {items} = await ok(
    race.organiser.get(`/checkpoints/${checkpoint.id}/passages`),
  );
  const expectedIds = snapshots
    .at(-1)
    .participants.filter(({bib}) => runs[bib]?.at(-1).trueM >= AID_STATION_M)
    .map(({id}) => id);
  expect(items.map(({participantId}) => participantId).sort()).toEqual(
    expectedIds.sort(),
  );
});

test('the passage columns hold the same ids and times as the passages', async () => {
  const path = `/checkpoints/${checkpoint.id}`;
  const {items} = await ok(race.organiser.get(`${path}/passages`));
  expect(await ok(race.organiser.get(`${path}/passage-columns`))).toEqual({
    participantId: items.map(({participantId}) => Number(participantId)),
    passedAtMs: items.map(({passedAt}) => Date.parse(passedAt)),
  });
});
