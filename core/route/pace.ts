import type {RouteIndex} from './routeIndex';

/** Over less than this, GPS noise swamps a runner's speed. */
const SAMPLE_S = 60;
const STANDING_M = 30;
const SETTLED_AFTER_S = 300;

const FASTEST_ON_FOOT_MS = 8;
const FASTEST_ON_A_BICYCLE_MS = 28;
const LIFT_TIMES_USUAL = 2.5;
const DESCENT_GRADE = -0.03;

export type Pace = [
  /** Speed along the route while moving, or 0 until it is known. */
  recentMs: number,
  sampleM: number,
  sampleS: number,
  ownPowerM: number,
  ownPowerS: number,
  /** Covered faster than this person can go. */
  liftM: number,
];

export const NO_PACE: Pace = [0, 0, 0, 0, 0, 0];

export const recentSpeedMs = (pace: Pace): number => pace[0];
export const liftedM = (pace: Pace): number => pace[5];

const isDescent = (route: RouteIndex, fromM: number, toM: number): boolean => {
  const top = route.placeAt(fromM).ele;
  const foot = route.placeAt(toM).ele;
  return (
    top !== undefined &&
    foot !== undefined &&
    (foot - top) / (toM - fromM) < DESCENT_GRADE
  );
};

/** Takes in a move of `alongM` that ended at `progressM`. */
export const nextPace = (
  pace: Pace,
  route: RouteIndex,
  progressM: number,
  alongM: number,
  seconds: number,
): Pace => {
  const [recentMs, , , ownPowerM, ownPowerS, liftM] = pace;
  const sampleM = Math.round(pace[1] + alongM);
  const sampleS = Math.round(pace[2] + seconds);
  if (sampleS < SAMPLE_S) {
    return [recentMs, sampleM, sampleS, ownPowerM, ownPowerS, liftM];
  }
  if (Math.abs(sampleM) < STANDING_M) {
    return [recentMs, 0, 0, ownPowerM, ownPowerS, liftM];
  }

  const speedMs = Math.abs(sampleM) / sampleS;
  // A sample that holds part of a stop must not drag the moving speed down with it.
  const changeMs = Math.max(speedMs - recentMs, -0.2 * recentMs);
  const isFarFaster = changeMs > recentMs / 2;
  const nextMs =
    Math.round(
      (recentMs + changeMs * (recentMs === 0 ? 1 : isFarFaster ? 0.6 : 0.25)) *
        100,
    ) / 100;

  const limitMs =
    ownPowerS < SETTLED_AFTER_S
      ? Infinity
      : Math.max(
          FASTEST_ON_FOOT_MS,
          (LIFT_TIMES_USUAL * ownPowerM) / ownPowerS,
        );
  const isLift =
    sampleM > 0 &&
    (speedMs > FASTEST_ON_A_BICYCLE_MS ||
      (speedMs > limitMs && !isDescent(route, progressM - sampleM, progressM)));
  return isLift
    ? [nextMs, 0, 0, ownPowerM, ownPowerS, liftM + sampleM]
    : [nextMs, 0, 0, ownPowerM + Math.abs(sampleM), ownPowerS + sampleS, liftM];
};
