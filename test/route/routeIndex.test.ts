import fc from 'fast-check';
import {
  EARTH_RADIUS_M,
  RADIANS,
  bearingBetween,
  metresBetween,
  shifted,
} from '../../core/geo';
import {measureRoute} from '../../core/route/buildRoute';
import {RouteIndex} from '../../core/route/routeIndex';
import {simplifyRoute} from '../../core/route/simplifyRoute';
import {
  indexCourse,
  lappedCourse,
  outAndBackCourse,
  wanderingCourse,
} from '../../dev/simulation/courses';
import {seededRandom} from '../../dev/simulation/random';
import {withNoise} from '../../dev/simulation/runner';

const ORIGIN = {lat: 46, lon: 7};

// The reference uses spherical trigonometry, and shares no code with the index.
const getDestination = ({lat, lon}, bearingDegrees, distanceM) => {
  const [latitude, bearing, angle] = [
    lat * RADIANS,
    bearingDegrees * RADIANS,
    distanceM / EARTH_RADIUS_M,
  ];
  const x =
    Math.cos(latitude) * Math.cos(angle) -
    Math.sin(latitude) * Math.sin(angle) * Math.cos(bearing);
  const y = Math.sin(angle) * Math.sin(bearing);
  const z =
    Math.sin(latitude) * Math.cos(angle) +
    Math.cos(latitude) * Math.sin(angle) * Math.cos(bearing);
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS,
    lon: ((lon + Math.atan2(y, x) / RADIANS + 540) % 360) - 180,
  };
};

const getSegmentDistanceM = (position, from, to) => {
  const angle = metresBetween(from, position) / EARTH_RADIUS_M;
  const relativeBearing =
    (bearingBetween(from, position) - bearingBetween(from, to)) * RADIANS;
  const alongTrackM =
    Math.atan2(Math.sin(angle) * Math.cos(relativeBearing), Math.cos(angle)) *
    EARTH_RADIUS_M;
  return alongTrackM > 0 && alongTrackM < metresBetween(from, to)
    ? Math.abs(Math.asin(Math.sin(angle) * Math.sin(relativeBearing))) *
        EARTH_RADIUS_M
    : Math.min(metresBetween(position, from), metresBetween(position, to));
};

const getBruteForceDistanceM = (position, points) =>
  points
    .slice(1)
    .reduce(
      (minM, point, i) =>
        Math.min(minM, getSegmentDistanceM(position, points[i], point)),
      Infinity,
    );

const createRandomWalk = (start, maxStepM, random) => {
  const points = [start];
  const turnDeviation = random.between(1, 90);
  let bearing = random.between(0, 360);
  while (points.length < 200) {
    bearing += random.normal(turnDeviation);
    points.push(
      getDestination(
        points.at(-1),
        bearing,
        random.between(maxStepM / 10, maxStepM),
      ),
    );
  }
  return points;
};

describe('getDistanceM', () => {
  const latitude = fc.integer({min: -89, max: 89});
  const longitude = fc.integer({min: -180, max: 180});

  test.each([
    ['at any latitude and longitude', latitude, longitude],
    ['at the poles', fc.constantFrom(89.9999, -89.9999), longitude],
    ['across the antimeridian', latitude, fc.constantFrom(180, -179.9999)],
  ])('equals brute force %s', (_, lat, lon) => {
    fc.assert(
      fc.property(
        fc.record({lat, lon}),
        fc.constantFrom(2, 30, 1000, 100_000),
        fc.nat(),
        (start, maxStepM, seed) => {
          const random = seededRandom(seed);
          const points = createRandomWalk(start, maxStepM, random);
          const route = indexCourse(points);
          for (const offsetM of [
            0, 5, 40, 500, 50_000, 5_000_000, 19_000_000,
          ]) {
            const point = points[Math.floor(random.between(0, points.length))];
            const position = getDestination(
              point,
              random.between(0, 360),
              offsetM,
            );
            expect(route.getDistanceM(position)).toBeCloseTo(
              getBruteForceDistanceM(position, points),
              1,
            );
          }
        },
      ),
      {seed: 1, numRuns: 30},
    );
  });

  test('equals brute force on a densely sampled lapped route', () => {
    const points = lappedCourse({lengthM: 5000, laps: 4, pointCount: 5000});
    const route = indexCourse(points);
    const random = seededRandom(1);
    for (let distanceM = 0; distanceM < 1250; distanceM += 100) {
      const position = withNoise(route.placeAt(distanceM), 30, random);
      expect(route.getDistanceM(position)).toBeCloseTo(
        getBruteForceDistanceM(position, points),
        2,
      );
    }
  });

  test('ignores repeated points', () => {
    const end = shifted(ORIGIN, 1000, 0);
    const route = indexCourse([ORIGIN, ORIGIN, end, end]);
    expect(route.getDistanceM(shifted(ORIGIN, 500, 80))).toBeCloseTo(80, 0);
  });
});

describe('a gap between GPX segments', () => {
  const segments = [
    [0, 1000],
    [3000, 4000],
  ].map(segment => segment.map(northM => shifted(ORIGIN, northM, 0)));
  const route = indexCourse(...segments);
  const gapMidpoint = shifted(ORIGIN, 2000, 0);

  test('adds no length', () => {
    expect(route.lengthM).toBeCloseTo(2000, 0);
  });

  test('is not part of the route', () => {
    expect(route.getDistanceM(gapMidpoint)).toBeCloseTo(1000, 0);
  });

  test('is preserved by simplifyRoute', () => {
    const simplified = new RouteIndex(simplifyRoute(measureRoute(segments)));
    expect(simplified.getDistanceM(gapMidpoint)).toBeCloseTo(1000, 0);
  });
});

test('findProjections inverts placeAt', () => {
  const route = indexCourse(outAndBackCourse({lengthM: 10_000}));
  fc.assert(
    fc.property(fc.integer({min: 0, max: 10_000}), distanceM => {
      const {projections} = route.findProjections(route.placeAt(distanceM), 0);
      const errorsM = projections.map(({progressM}) =>
        Math.abs(progressM - distanceM),
      );
      expect(Math.min(...errorsM)).toBeLessThan(20);
    }),
    {seed: 1},
  );
});

test('passesNear returns one projection per lap', () => {
  const route = indexCourse(lappedCourse({lengthM: 15_000, laps: 3}));
  const projections = route.passesNear(route.placeAt(1000), 100);
  expect(projections.map(({progressM}) => progressM)).toEqual(
    [1000, 6000, 11_000].map(expectedM => expect.closeTo(expectedM, -1)),
  );
});

describe('simplifyRoute', () => {
  test('stays within 5 m of every original point', () => {
    fc.assert(
      fc.property(fc.nat(), seed => {
        const points = measureRoute([
          createRandomWalk(ORIGIN, 15, seededRandom(seed)),
        ]);
        const simplified = new RouteIndex(simplifyRoute(points));
        expect(
          Math.max(...points.map(point => simplified.getDistanceM(point))),
        ).toBeLessThan(5);
      }),
      {seed: 1, numRuns: 20},
    );
  });

  test('removes most points of a densely sampled route', () => {
    const points = measureRoute([
      wanderingCourse({lengthM: 5000, pointCount: 5000}),
    ]);
    expect(simplifyRoute(points).length).toBeLessThan(250);
  });
});
