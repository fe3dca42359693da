import {SECOND_MS} from '../../core/clock';
import {RADIANS, bearingBetween, shifted} from '../../core/geo';
import type {LatLon} from '../../core/geo';
import type {RouteIndex} from '../../core/route/routeIndex';
import type {Random} from './random';

/** Seconds from the runner's first fix. */
export type Spell = {fromS: number; forS: number};

export type RunPlan = {
  speedMs: number;
  /** The time of the first fix. */
  startAt?: number;
  intervalS?: number;
  /** The deviation of the GPS error, north and east alike. */
  noiseM?: number;
  fromM?: number;
  /** Less than `fromM` for someone who goes backwards. By default, the finish. */
  toM?: number;
  stops?: Spell[];
  /** The runner carries on, and the GPS gives nothing. */
  blackouts?: Spell[];
};

export type SimulatedFix = LatLon & {
  at: number;
  accuracyM: number;
  speedMs: number;
  /** Where along the route the runner really is. */
  trueM: number;
};

export const withNoise = (
  place: LatLon,
  noiseM: number,
  random: Random,
): LatLon => shifted(place, random.normal(noiseM), random.normal(noiseM));

/** The place `rightM` to the right of the route, as a runner faces. */
export const besideRoute = (
  route: RouteIndex,
  distanceM: number,
  rightM: number,
): LatLon => {
  const heading =
    bearingBetween(
      route.placeAt(distanceM - 10),
      route.placeAt(distanceM + 10),
    ) * RADIANS;
  return shifted(
    route.placeAt(distanceM),
    -rightM * Math.sin(heading),
    rightM * Math.cos(heading),
  );
};

/** `count` spells of up to `longestS`, anywhere in the first `withinS` of a run. */
export const randomSpells = (
  count: number,
  longestS: number,
  withinS: number,
  random: Random,
): Spell[] =>
  Array.from({length: count}, () => ({
    fromS: random.between(1, withinS),
    forS: random.between(longestS / 8, longestS),
  }));

const isDuring = (spells: Spell[], seconds: number): boolean =>
  spells.some(({fromS, forS}) => seconds >= fromS && seconds < fromS + forS);

/** The fixes of one run, whose speed drifts by about a tenth. The last is at `toM`. */
export const simulateRun = (
  route: RouteIndex,
  plan: RunPlan,
  random: Random,
): SimulatedFix[] => {
  const {
    startAt = 0,
    intervalS = 15,
    noiseM = 10,
    fromM = 0,
    toM = route.lengthM,
    stops = [],
    blackouts = [],
  } = plan;
  const fixes: SimulatedFix[] = [];
  const memory = Math.exp(-intervalS / 300);
  let trueM = fromM;
  let drift = 0;
  for (let seconds = 0; ; seconds += intervalS) {
    drift = memory * drift + random.normal(0.06 * Math.sqrt(1 - memory ** 2));
    const speedMs = isDuring(stops, seconds)
      ? 0
      : plan.speedMs * Math.exp(drift);
    if (trueM === toM || !isDuring(blackouts, seconds)) {
      const {lat, lon} = withNoise(route.placeAt(trueM), noiseM, random);
      fixes.push({
        lat,
        lon,
        at: startAt + seconds * SECOND_MS,
        accuracyM: Math.max(5, 1.5 * noiseM),
        speedMs,
        trueM,
      });
    }
    if (trueM === toM) {
      return fixes;
    }
    const stepM = speedMs * intervalS;
    trueM =
      toM > trueM ? Math.min(toM, trueM + stepM) : Math.max(toM, trueM - stepM);
  }
};
