import {shifted} from '../../core/geo';
import type {LatLon} from '../../core/geo';
import {measureRoute} from '../../core/route/buildRoute';
import type {CoursePoint} from '../../core/route/buildRoute';
import {RouteIndex} from '../../core/route/routeIndex';
import {seededRandom} from './random';

export type CourseOptions = {
  lengthM: number;
  start?: LatLon;
  seed?: number;
  /** By default, one for each 20 m. */
  pointCount?: number;
};

type Xy = [east: number, north: number];

const KESWICK: LatLon = {lat: 54.6013, lon: -3.1347};
const TURN = 2 * Math.PI;

/** Draws a shape for shares from 0 to 1, scales it to the length and lays it on rolling hills. */
const layOut = (
  {
    lengthM,
    start = KESWICK,
    pointCount = Math.ceil(lengthM / 40) * 2 + 1,
  }: CourseOptions,
  shape: (share: number) => Xy,
): CoursePoint[] => {
  const line = Array.from({length: pointCount}, (_, i) =>
    shape(i / (pointCount - 1)),
  );
  const drawn = line
    .slice(1)
    .reduce(
      (sum, [x, y], i) => sum + Math.hypot(x - line[i][0], y - line[i][1]),
      0,
    );
  return line.map(([x, y]) => {
    const eastM = ((x - line[0][0]) * lengthM) / drawn;
    const northM = ((y - line[0][1]) * lengthM) / drawn;
    const ele = 220 - 90 * Math.cos(eastM / 1100) - 50 * Math.cos(northM / 700);
    return {...shifted(start, northM, eastM), ele: Math.round(ele * 10) / 10};
  });
};

/** A smooth seeded wave between about -1 and 1, which repeats at each whole number. */
const wave = (
  seed: number,
  frequencies: number[],
): ((share: number) => number) => {
  const random = seededRandom(seed);
  const phases = frequencies.map(() => random.between(0, TURN));
  return share =>
    frequencies.reduce(
      (sum, frequency, i) =>
        sum + Math.sin(TURN * frequency * share + phases[i]) / (i + 2),
      0,
    );
};

const windingLine = (
  seed: number,
  lengthM: number,
): ((share: number) => Xy) => {
  const bends = [5000, 1700, 600].map(bendM => lengthM / bendM);
  const sideways = wave(seed, bends);
  const lengthways = wave(seed + 1, bends);
  return share => [
    share * lengthM + 150 * lengthways(share),
    450 * sideways(share),
  ];
};

/** From one place to another, eastwards. */
export const wanderingCourse = (options: CourseOptions): CoursePoint[] =>
  layOut(options, windingLine(options.seed ?? 1, options.lengthM));

/** Comes back along the very same line. */
export const outAndBackCourse = (options: CourseOptions): CoursePoint[] => {
  const out = windingLine(options.seed ?? 1, options.lengthM / 2);
  return layOut(options, share => out(1 - Math.abs(1 - 2 * share)));
};

/** `lengthM` is that of all laps together. One lap makes a loop. */
export const lappedCourse = (
  options: CourseOptions & {laps: number},
): CoursePoint[] => {
  const bulge = wave(options.seed ?? 1, [2, 3, 7]);
  return layOut(options, share => {
    const lap = share * options.laps;
    const radius = 1 + 0.3 * bulge(lap);
    return [radius * Math.cos(TURN * lap), radius * Math.sin(TURN * lap)];
  });
};

/** Starts, crosses itself and finishes at one place. */
export const figureOfEightCourse = (options: CourseOptions): CoursePoint[] =>
  layOut(options, share => [
    Math.sin(TURN * share),
    Math.sin(2 * TURN * share) / 2,
  ]);

/** Legs of about 200 m, 25 m apart. */
export const switchbackCourse = (options: CourseOptions): CoursePoint[] =>
  layOut(options, share => {
    const leg = (share * options.lengthM) / 200;
    return [100 * Math.cos(Math.PI * leg), 25 * leg];
  });

export const indexCourse = (...segments: CoursePoint[][]): RouteIndex =>
  new RouteIndex(measureRoute(segments));
