import {MINUTE_MS} from '../clock';
import {metresBetween} from '../geo';
import type {LatLon} from '../geo';
import {isAccurate} from './offRoute';
import type {Fix} from './pointCheck';
import type {Race} from './runnerState';
import {STALE_AFTER_MS} from './staleness';

const STILL_RADIUS_M = 50;
const STAFFED_RADIUS_M = 100;
const STAFFED_LIMIT_MS = 30 * MINUTE_MS;
/** The centre stops following after this many fixes, so a slow walker leaves it. */
const CENTRE_FIXES = 8;

/** The spot that a runner has kept to. Its centre is the mean of the first fixes there. */
export type Stillness = LatLon & {
  since: number;
  /** From `since` to the last fix on the spot. */
  forMs: number;
  fixes: number;
  /** The last fix, when it fell just outside: noise, or the first step away. */
  stray?: [lat: number, lon: number, at: number];
  /** The spot where tracking began. */
  first?: true;
};

const spotAt = (lat: number, lon: number, since: number): Stillness => ({
  lat,
  lon,
  since,
  forMs: 0,
  fixes: 1,
});

const towards = (from: number, to: number, share: number): number => {
  const degrees = ((to - from + 540) % 360) - 180;
  return Math.round((from + degrees * share) * 1e6) / 1e6;
};

export const isNotMoving = (
  still: Stillness,
  race: Pick<Race, 'notMovingMin' | 'checkpoints'>,
): boolean =>
  still.forMs >= race.notMovingMin * MINUTE_MS &&
  (still.forMs >= STAFFED_LIMIT_MS ||
    !race.checkpoints.some(
      checkpoint =>
        checkpoint.staffed &&
        metresBetween(checkpoint, still) <= STAFFED_RADIUS_M,
    ));

export const nextStillness = (
  still: Stillness | undefined,
  fix: Pick<Fix, 'lat' | 'lon' | 'at' | 'accuracyM'>,
): Stillness => {
  if (!still) {
    return {...spotAt(fix.lat, fix.lon, fix.at), first: true};
  }
  const isSharp = isAccurate(fix.accuracyM);
  // A vague fix shows movement only when even its near edge is off the spot.
  const awayM = metresBetween(still, fix) - (isSharp ? 0 : fix.accuracyM);
  if (awayM > STILL_RADIUS_M) {
    if (still.stray) {
      return nextStillness(spotAt(...still.stray), fix);
    }
    return still.fixes < 3 || awayM > 4 * STILL_RADIUS_M
      ? spotAt(fix.lat, fix.lon, fix.at)
      : {...still, stray: [fix.lat, fix.lon, fix.at]};
  }
  const forMs = Math.max(still.forMs, fix.at - still.since);
  // Passing one place twice, with no fix in between, is what a lap looks like.
  if (still.fixes < 3 && forMs - still.forMs > STALE_AFTER_MS) {
    return {...still, since: fix.at, forMs: 0, fixes: still.fixes + 1};
  }
  const share =
    isSharp && still.fixes < CENTRE_FIXES ? 1 / (still.fixes + 1) : 0;
  return {
    lat: towards(still.lat, fix.lat, share),
    lon: towards(still.lon, fix.lon, share),
    since: still.since,
    forMs,
    fixes: still.fixes + 1,
    first: still.first,
  };
};
