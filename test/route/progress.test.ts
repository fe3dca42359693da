import fc from 'fast-check';
import {shifted} from '../../core/geo';
import {advanceProgress} from '../../core/route/progress';
import {
  PROGRESS_TOLERANCE_M,
  SPEEDS_MS,
  matchFixes,
  simulateDegradedRun,
} from '../../dev/simulation/accuracy';
import {
  figureOfEightCourse,
  indexCourse,
  lappedCourse,
  outAndBackCourse,
  switchbackCourse,
  wanderingCourse,
} from '../../dev/simulation/courses';
import {seededRandom} from '../../dev/simulation/random';
import {besideRoute, simulateRun} from '../../dev/simulation/runner';
import {Trajectory, assertWithNoise} from './trajectory';

const pointToPoint = indexCourse(wanderingCourse({lengthM: 10_000}));
const loop = indexCourse(lappedCourse({lengthM: 10_000, laps: 1}));
const twoLaps = indexCourse(lappedCourse({lengthM: 42_000, laps: 2}));
const outAndBack = indexCourse(outAndBackCourse({lengthM: 10_000}));

const getFinalProgress = (route, {fixes}) => matchFixes(route, fixes).at(-1);

const expectProgressNear = (actualM, expectedM) =>
  expect(Math.abs(actualM - expectedM)).toBeLessThanOrEqual(
    PROGRESS_TOLERANCE_M,
  );

const getAccuracy = (route, runs) => {
  const errorsM = runs.flatMap(run =>
    matchFixes(route, run).map(({progressM}, i) =>
      Math.abs(progressM - run[i].trueM),
    ),
  );
  return (
    errorsM.filter(errorM => errorM <= PROGRESS_TOLERANCE_M).length /
    errorsM.length
  );
};

describe('with 10 m of noise, stops and blackouts, at 5 to 40 km/h', () => {
  test.each([
    ['a point-to-point course', 99.9, pointToPoint],
    ['a loop', 99.9, loop],
    ['three laps', 99.9, indexCourse(lappedCourse({lengthM: 21_000, laps: 3}))],
    ['an out-and-back', 99.9, outAndBack],
    [
      'a figure of eight',
      99.9,
      indexCourse(figureOfEightCourse({lengthM: 10_000})),
    ],
    [
      'switchbacks 25 m apart',
      99,
      indexCourse(switchbackCourse({lengthM: 8000})),
    ],
  ])(
    'progress on %s is within 100 m for %d percent of fixes',
    (_, minPercent, route) => {
      const random = seededRandom(1);
      const runs = [...SPEEDS_MS, ...SPEEDS_MS].map(speedMs =>
        simulateDegradedRun(route, speedMs, random),
      );
      expect(100 * getAccuracy(route, runs)).toBeGreaterThanOrEqual(minPercent);
    },
  );
});

test.each([5, 15, 30, 60])(
  'counts 25 laps of 400 m with a fix every %d s',
  intervalS => {
    const route = indexCourse(lappedCourse({lengthM: 10_000, laps: 25}));
    const run = simulateRun(route, {speedMs: 3, intervalS}, seededRandom(1));
    expect(getAccuracy(route, [run])).toBe(1);
  },
);

describe('at the start', () => {
  test.each([
    ['on the line of a loop', loop, loop.start],
    ['300 m behind the line of a loop', loop, loop.placeAt(9700)],
    [
      '300 m behind the line of a lapped course',
      twoLaps,
      twoLaps.placeAt(20_700),
    ],
    ['on the line of an out-and-back', outAndBack, outAndBack.start],
    [
      'in a pen 200 m from the route',
      outAndBack,
      shifted(outAndBack.start, 0, -200),
    ],
  ])('progress stays near 0 while waiting %s', (_, route, position) =>
    assertWithNoise(options => {
      const {fixes} = new Trajectory(route, position, options).holdPosition(
        1200,
      );
      expectProgressNear(
        Math.max(...matchFixes(route, fixes).flatMap(({optionsM}) => optionsM)),
        0,
      );
    }),
  );

  test('crossing the line from behind starts the first lap', () =>
    assertWithNoise(options => {
      const trajectory = new Trajectory(
        twoLaps,
        twoLaps.placeAt(20_700),
        options,
      )
        .followRoute(20_700, 21_000, 1)
        .followRoute(0, 500);
      const {optionsM} = getFinalProgress(twoLaps, trajectory);
      expectProgressNear(Math.max(...optionsM), 500);
    }));
});

describe('after START mid-course', () => {
  test('both laps remain options, the earlier first', () =>
    assertWithNoise(options => {
      const trajectory = new Trajectory(
        twoLaps,
        twoLaps.placeAt(2000),
        options,
      ).followRoute(2000, 4000);
      const {optionsM} = getFinalProgress(twoLaps, trajectory);
      expect(optionsM.map(optionM => Math.round(optionM / 1000))).toEqual([
        4, 25,
      ]);
    }));

  test('the direction of travel selects the leg of an out-and-back', () =>
    assertWithNoise(options => {
      const trajectory = new Trajectory(
        outAndBack,
        outAndBack.placeAt(7000),
        options,
      ).followRoute(7000, 7500);
      expectProgressNear(
        getFinalProgress(outAndBack, trajectory).progressM,
        7500,
      );
    }));
});

describe('turning back', () => {
  test.each([
    ['a point-to-point course', pointToPoint],
    ['a lapped course', twoLaps],
    ['the outward leg of an out-and-back', outAndBack],
  ])('decreases progress on %s', (_, route) =>
    assertWithNoise(options => {
      const trajectory = new Trajectory(route, route.start, options)
        .followRoute(0, 2000)
        .followRoute(2000, 1200);
      expectProgressNear(getFinalProgress(route, trajectory).progressM, 1200);
    }),
  );

  test('and resuming stays on the outward leg', () =>
    assertWithNoise(options => {
      const trajectory = new Trajectory(outAndBack, outAndBack.start, options)
        .followRoute(0, 2000)
        .followRoute(2000, 1500)
        .followRoute(1500, 3000);
      expectProgressNear(
        getFinalProgress(outAndBack, trajectory).progressM,
        3000,
      );
    }));
});

describe('leaving the route', () => {
  test.each([
    ['an out-and-back', outAndBack],
    ['a loop', loop],
  ])(
    'by a side street to the finish of %s ends at the full distance',
    (_, route) =>
      assertWithNoise(options => {
        const trajectory = new Trajectory(route, route.start, options)
          .followRoute(0, 9400)
          .moveStraightTo(besideRoute(route, 9700, 180))
          .moveStraightTo(route.finish);
        expectProgressNear(
          getFinalProgress(route, trajectory).progressM,
          route.lengthM,
        );
      }),
  );

  test('for one outlier fix keeps the leg of an out-and-back', () =>
    assertWithNoise(options => {
      const trajectory = new Trajectory(outAndBack, outAndBack.start, options)
        .followRoute(0, 6000)
        .jumpTo(outAndBack.placeAt(1000))
        .followRoute(6050, 6200);
      expectProgressNear(
        getFinalProgress(outAndBack, trajectory).progressM,
        6200,
      );
    }));
});

test('progress continues across a gap between GPX segments', () => {
  const points = wanderingCourse({lengthM: 10_000});
  const route = indexCourse(points.slice(0, 150), points.slice(300));
  const run = simulateRun(route, {speedMs: 3}, seededRandom(1));
  expect(getAccuracy(route, [run])).toBe(1);
});

test('arbitrary fixes give a finite track and progress within the route', () => {
  const offsetM = fc.oneof(
    fc.constant(0),
    fc.integer({min: -200, max: 200}),
    fc.integer({min: -1e6, max: 1e6}),
  );
  const arbitraryFix = fc
    .tuple(fc.nat(10_000), offsetM, fc.oneof(fc.constant(0), fc.nat(1e7)))
    .map(([distanceM, northM, at]) => ({
      ...shifted(outAndBack.placeAt(distanceM), northM, 0),
      at,
    }));
  fc.assert(
    fc.property(
      fc.array(arbitraryFix, {minLength: 1, maxLength: 30}),
      arbitraryFix,
      (fixes, nextFix) => {
        const {track} = getFinalProgress(outAndBack, {fixes});
        const {progressM} = advanceProgress(outAndBack, track, nextFix);
        expect(progressM).toBeGreaterThanOrEqual(0);
        expect(progressM).toBeLessThanOrEqual(Math.ceil(outAndBack.lengthM));
        expect(
          [...track.pace, ...track.candidates.flat()].every(Number.isFinite),
        ).toBe(true);
      },
    ),
    {seed: 1},
  );
});
