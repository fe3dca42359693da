import fc from 'fast-check';
import {SECOND_MS} from '../../core/clock';
import {metresBetween} from '../../core/geo';
import type {LatLon} from '../../core/geo';
import type {RouteIndex} from '../../core/route/routeIndex';
import {seededRandom} from '../../dev/simulation/random';
import type {Random} from '../../dev/simulation/random';
import type {RecordedFix} from '../../dev/simulation/replay';
import {withNoise} from '../../dev/simulation/runner';

const INTERVAL_S = 15;

/** Builds a sequence of noisy fixes, one every `INTERVAL_S`, from chained movements. */
export class Trajectory {
  readonly fixes: RecordedFix[] = [];
  private readonly route: RouteIndex;
  private readonly random: Random;
  private readonly noiseM: number;
  private readonly speedMs: number;
  private position: LatLon;
  private at: number;

  constructor(
    route: RouteIndex,
    start: LatLon = route.start,
    {seed = 1, noiseM = 5, speedMs = 3, startAt = 0} = {},
  ) {
    this.route = route;
    this.random = seededRandom(seed);
    this.noiseM = noiseM;
    this.speedMs = speedMs;
    this.position = start;
    this.at = startAt;
    this.recordFix();
  }

  followRoute(fromM: number, toM: number, speedMs = this.speedMs): this {
    return this.move(Math.abs(toM - fromM) / speedMs, fraction =>
      this.route.placeAt(fromM + (toM - fromM) * fraction),
    );
  }

  moveStraightTo(to: LatLon, speedMs = this.speedMs): this {
    const from = this.position;
    return this.move(metresBetween(from, to) / speedMs, fraction => ({
      lat: from.lat + (to.lat - from.lat) * fraction,
      lon: from.lon + (to.lon - from.lon) * fraction,
    }));
  }

  holdPosition(durationS: number): this {
    return this.move(durationS, () => this.position);
  }

  /** Records one fix at `position` after `durationS` without any. */
  jumpTo(position: LatLon, durationS = INTERVAL_S): this {
    this.position = position;
    this.at += durationS * SECOND_MS;
    this.recordFix();
    return this;
  }

  private move(
    durationS: number,
    getPosition: (fraction: number) => LatLon,
  ): this {
    const fixCount = Math.max(1, Math.round(durationS / INTERVAL_S));
    for (let i = 1; i <= fixCount; i++) {
      this.jumpTo(getPosition(i / fixCount));
    }
    return this;
  }

  private recordFix(): void {
    this.fixes.push({
      ...withNoise(this.position, this.noiseM, this.random),
      at: this.at,
    });
  }
}

/** Calls `assertion` with the `Trajectory` options of several seeds, at 10 m of noise. */
export const assertWithNoise = (
  assertion: (options: {seed: number; noiseM: number}) => void,
): void =>
  fc.assert(
    fc.property(fc.nat(), seed => assertion({seed, noiseM: 10})),
    {seed: 1, numRuns: 5, endOnFailure: true},
  );
