import {SECOND_MS} from '../../core/clock';
import {isNullIsland} from '../../core/rules/pointCheck';
import type {RawFix} from '../platform/trackerPorts';
import type {RaceClock} from './raceClock';

const FRESH_WITHIN_MS = 30 * SECOND_MS;
const REMEMBERED_FIXES = 16;

type FixFilter = (fix: RawFix, isFirstOfWatch: boolean) => boolean;

const isPosition = ({lat, lon, accuracyM}: RawFix): boolean =>
  accuracyM > 0 &&
  Number.isFinite(accuracyM) &&
  Math.abs(lat) <= 90 &&
  Math.abs(lon) <= 180 &&
  !isNullIsland(lat, lon);

/** Passes the fixes that say where the phone is now, and no cached or empty one. */
export const createFixFilter = (clock: RaceClock): FixFilter => {
  let recent: number[] = [];
  let gpsAheadMs: number | null = null;

  // The GPS may date its fixes by the true time, by the phone's, or by a wrong one of its own.
  const looksFresh = ({timestamp}: RawFix): boolean =>
    [
      clock.now(),
      clock.now() - clock.offsetMs(),
      clock.steady() + (gpsAheadMs ?? Infinity),
    ].some(now => Math.abs(now - timestamp) <= FRESH_WITHIN_MS);

  return (fix, isFirstOfWatch) => {
    if (!isPosition(fix)) {
      return false;
    }
    const others = recent.filter(timestamp => timestamp !== fix.timestamp);
    const isRepeat = others.length < recent.length;
    recent = [fix.timestamp, ...others].slice(0, REMEMBERED_FIXES);
    if (isRepeat || (isFirstOfWatch && !looksFresh(fix))) {
      return false;
    }
    gpsAheadMs = fix.timestamp - clock.steady();
    return true;
  };
};
