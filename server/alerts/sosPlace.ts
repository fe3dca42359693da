import type {SosRequest} from '../../core/api/alerts';
import {metresBetween} from '../../core/geo';
import {getSosLocation} from '../../core/rules/effects';
import {isNullIsland, trueTime} from '../../core/rules/pointCheck';
import type {RunnerState} from '../../core/rules/runnerState';
import type {Tables} from '../db/database';

export const NO_PLACE = {
  lat: null,
  lon: null,
  accuracyM: null,
  positionAt: null,
  progressM: null,
  paceMs: null,
};

export type StoredPlace = Pick<Tables['alerts'], keyof typeof NO_PLACE>;

/** Further than this from the last point, its kilometre would mislead rescuers. */
const SAME_STRETCH_M = 100;

/** The SOS's own fix. Without one, the newer of the last point and the previous SOS's place. */
export const sosPlace = (
  {lat, lon, accuracyM, positionAt}: SosRequest,
  runner: RunnerState,
  previous: StoredPlace | undefined,
  now: number,
): StoredPlace => {
  const last = getSosLocation(runner);
  if (lat !== undefined && lon !== undefined && !isNullIsland(lat, lon)) {
    const isNearLast =
      last && metresBetween(last, {lat, lon}) <= SAME_STRETCH_M;
    return {
      ...(isNearLast ? last : NO_PLACE),
      lat,
      lon,
      accuracyM: accuracyM ?? null,
      positionAt: new Date(
        positionAt ? trueTime(Date.parse(positionAt), now) : now,
      ),
    };
  }
  return last &&
    last.positionAt >= (previous?.positionAt?.getTime() ?? -Infinity)
    ? {...last, positionAt: new Date(last.positionAt)}
    : (previous ?? NO_PLACE);
};
