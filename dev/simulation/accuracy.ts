import type {LatLon} from '../../core/geo';
import {advanceProgress} from '../../core/route/progress';
import type {Progress, TimedPosition} from '../../core/route/progress';
import type {RouteIndex} from '../../core/route/routeIndex';
import type {Random} from './random';
import {randomSpells, simulateRun} from './runner';
import type {SimulatedFix} from './runner';

const MAX_STOP_S = 10 * 60;
const MAX_BLACKOUT_S = 8 * 60;

/** The greatest error at which a progress value counts as correct. */
export const PROGRESS_TOLERANCE_M = 100;
/** From walking to cycling at 40 km/h, in metres per second. */
export const SPEEDS_MS = [1.4, 2.2, 3, 4, 5.5, 8, 11];

/** A run with 10 m of noise, a wait at the start, and one stop and one blackout per started hour. */
export const simulateDegradedRun = (
  route: RouteIndex,
  speedMs: number,
  random: Random,
  intervalS: number = 15,
): SimulatedFix[] => {
  const waitS = random.between(0, MAX_STOP_S);
  const movingS = route.lengthM / speedMs;
  const hourCount = Math.ceil(movingS / 3600);
  return simulateRun(
    route,
    {
      speedMs,
      intervalS,
      stops: [
        {fromS: 0, forS: waitS},
        ...randomSpells(hourCount, MAX_STOP_S, waitS + movingS, random),
      ],
      blackouts: randomSpells(
        hourCount,
        MAX_BLACKOUT_S,
        waitS + movingS,
        random,
      ),
    },
    random,
  );
};

/** Returns the progress after each of `fixes`. */
export const matchFixes = (
  route: RouteIndex,
  fixes: TimedPosition[],
): Progress[] => {
  const results: Progress[] = [];
  for (const fix of fixes) {
    results.push(advanceProgress(route, results.at(-1)?.track ?? null, fix));
  }
  return results;
};

/** The baseline: the projection onto the nearest segment, with ties going to the earliest. */
export const getNearestSegmentProgressM = (
  route: RouteIndex,
  position: LatLon,
): number =>
  route
    .findProjections(position, 0)
    .projections.reduce((a, b) => (b.offsetM < a.offsetM - 1e-6 ? b : a))
    .progressM;
