import type {Course, EventStatus, RaceEvent} from '../api/events';
import {HOUR_MS} from '../clock';

export type RaceWindow = {
  status: EventStatus;
  startsAt: number;
  endsAt: number;
};

export const raceWindowOf = (
  event: Pick<RaceEvent, 'status' | 'startsAt' | 'endsAt'>,
): RaceWindow => ({
  status: event.status,
  startsAt: Date.parse(event.startsAt),
  endsAt: Date.parse(event.endsAt),
});

export const acceptsCode = (window: RaceWindow, now: number): boolean =>
  window.status !== 'closed' && now < window.endsAt;

export const trackingEndsAt = (endsAt: number): number => endsAt + 2 * HOUR_MS;

export const isTrackingOver = (window: RaceWindow, now: number): boolean =>
  window.status === 'closed' || now >= trackingEndsAt(window.endsAt);

/** When START opens for an event that is not live by then. */
export const startOpensAt = (startsAt: number): number => startsAt - HOUR_MS;

export const startWindow = (
  window: RaceWindow,
  now: number,
): 'too_early' | 'open' | 'over' => {
  if (isTrackingOver(window, now)) {
    return 'over';
  }
  return window.status === 'live' || now >= startOpensAt(window.startsAt)
    ? 'open'
    : 'too_early';
};

export const goesLive = (
  window: RaceWindow,
  hasRoute: boolean,
  now: number,
): boolean => window.status === 'draft' && hasRoute && now >= window.startsAt;

export const courseStartsAt = (
  event: Pick<RaceEvent, 'startsAt'>,
  course: Pick<Course, 'startsAt'> | undefined,
): number => Date.parse(course?.startsAt ?? event.startsAt);
