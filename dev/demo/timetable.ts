import {HOUR_MS, MINUTE_MS} from '../../core/clock';

export type Timetable = {
  now: number;
  startsAt: number;
  endsAt: number;
  /** How long the winner takes. */
  winningMs: number;
};

/** The last runner takes this many times as long as the winner. */
export const SLOWEST = 2.7;

export const onFiveMinutes = (at: number): number =>
  at - (at % (5 * MINUTE_MS));

/** Sets the gun so long ago that the first runners have just finished. */
export const planTimetable = (lengthM: number, now: number): Timetable => {
  // About 40 minutes for 10 km, and 21 hours for 170 km.
  const winningMs = 40 * MINUTE_MS * Math.max(0.75, (lengthM / 10_000) ** 1.22);
  const startsAt = onFiveMinutes(now - 1.1 * winningMs);
  const hours = Math.max(12, Math.ceil((SLOWEST * winningMs) / HOUR_MS));
  return {now, startsAt, endsAt: startsAt + hours * HOUR_MS, winningMs};
};
