import type {Clock} from '../../core/clock';

export type MovableClock = Clock & {
  advance(ms: number): void;
  set(time: string): void;
  /** The time so many milliseconds from now, as the API writes it. */
  iso(aheadMs?: number): string;
};

/** Stands still until it is moved. */
export const createMovableClock = (
  start = '2027-06-12T08:00:00Z',
): MovableClock => {
  let now = Date.parse(start);
  return {
    now: () => now,
    advance: ms => {
      now += ms;
    },
    set: time => {
      now = Date.parse(time);
    },
    iso: (aheadMs = 0) => new Date(now + aheadMs).toISOString(),
  };
};
