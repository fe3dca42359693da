import {MINUTE_MS} from '../clock';

export const STALE_AFTER_MS = 3 * MINUTE_MS;

/** A server that was away heard nobody, so silence counts from `listeningSince` at the earliest. */
export const staleAt = (heardAt: number, listeningSince: number = 0): number =>
  Math.max(heardAt, listeningSince) + STALE_AFTER_MS;
