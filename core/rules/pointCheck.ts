import {locationPoint} from '../api/points';
import {DAY_MS} from '../clock';

/** A point that can be believed. */
export type Fix = {
  seq: number;
  at: number;
  lat: number;
  lon: number;
  accuracyM: number;
  speedMs: number | null;
  battery: number | null;
};

export type Rejection = {seq: number | null; reason: string};

/** GPS counts weeks in ten bits, and old receivers fall back by whole rounds of them. */
const GPS_ROLLOVER_MS = 1024 * 7 * DAY_MS;
const ROLLOVER_MARGIN_MS = 60 * DAY_MS;
const MAX_SPEED_MS = 1000;

/** Undoes a GPS week rollover. Any other time is returned as it is. */
export const withoutRollover = (at: number, now: number): number => {
  const rounds = Math.round((now - at) / GPS_ROLLOVER_MS);
  const corrected = at + rounds * GPS_ROLLOVER_MS;
  return rounds > 0 && Math.abs(now - corrected) < ROLLOVER_MARGIN_MS
    ? corrected
    : at;
};

/** When a fix was taken, which cannot be after it was received. */
export const trueTime = (at: number, now: number): number =>
  Math.min(now, withoutRollover(at, now));

/** What a receiver reports when it has no position. */
export const isNullIsland = (lat: number, lon: number): boolean =>
  Math.abs(lat) < 1e-6 && Math.abs(lon) < 1e-6;

const rounded = (value: number, steps: number): number =>
  Math.round(value * steps) / steps;

const within = (
  value: number | null | undefined,
  max: number,
  steps: number,
): number | null =>
  typeof value === 'number' && value >= 0 && value <= max
    ? rounded(value, steps)
    : null;

const seqOf = (item: unknown): number | null =>
  typeof item === 'object' &&
  item !== null &&
  'seq' in item &&
  Number.isFinite(item.seq)
    ? Number(item.seq)
    : null;

/** Tell the two results apart by `'reason' in result`. */
export const checkPoint = (item: unknown, now: number): Fix | Rejection => {
  const {data: point, error} = locationPoint.safeParse(item);
  if (!point) {
    return {
      seq: seqOf(item),
      reason: `invalid_${String(error.issues[0].path[0] ?? 'point')}`,
    };
  }
  if (isNullIsland(point.lat, point.lon)) {
    return {seq: point.seq, reason: 'no_position'};
  }
  return {
    seq: point.seq,
    at: trueTime(Date.parse(point.ts), now),
    lat: rounded(point.lat, 1e7),
    lon: rounded(point.lon, 1e7),
    // Upwards, so that 50.04 m does not pass for an accurate fix.
    accuracyM: Math.ceil(point.accuracyM * 10) / 10,
    speedMs: within(point.speedMs, MAX_SPEED_MS, 100),
    battery: within(point.battery, 100, 1),
  };
};
