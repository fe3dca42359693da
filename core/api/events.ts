import {z} from 'zod';
import {eventTime, id, text, time} from './common';
import {staffRole} from './staff';

export const EVENT_DEFAULTS = {
  offRouteThresholdM: 75,
  pingIntervalS: 15,
  notMovingMin: 10,
} as const;

export const eventStatus = z.enum(['draft', 'live', 'closed']);
export type EventStatus = z.infer<typeof eventStatus>;

/** One distance of an event. Every event has at least one. */
export const course = z.object({
  id,
  name: z.string(),
  /** Null when it starts with the event. */
  startsAt: time.nullable(),
  route: z
    .object({id, gpxFileName: z.string(), lengthM: z.number()})
    .nullable(),
});
export type Course = z.infer<typeof course>;

export const raceEvent = z.object({
  id,
  name: z.string(),
  startsAt: time,
  endsAt: time,
  trackingEndsAt: time,
  timeZone: z.string(),
  /** The zone's offsets around the event, oldest first. Hermes cannot be trusted with zones. */
  utcOffsets: z.array(z.object({from: time, minutes: z.number()})),
  status: eventStatus,
  offRouteThresholdM: z.number(),
  pingIntervalS: z.number(),
  notMovingMin: z.number(),
  raceControlPhone: z.string(),
  createdBy: id,
  erasedAt: time.nullable(),
  courses: z.array(course),
});
export type RaceEvent = z.infer<typeof raceEvent>;

/** An event with the caller's role in it. */
export const staffEvent = raceEvent.extend({role: staffRole});
export type StaffEvent = z.infer<typeof staffEvent>;

export const eventInput = z.object({
  name: text(120).min(1, 'Give the event a name'),
  startsAt: eventTime,
  endsAt: eventTime,
  timeZone: text(64).min(1, 'Choose a time zone'),
  offRouteThresholdM: z.int().min(10).max(5000).optional(),
  pingIntervalS: z.int().min(5).max(60).optional(),
  notMovingMin: z.int().min(3).max(240).optional(),
  raceControlPhone: text(40).optional(),
});
export type EventInput = z.infer<typeof eventInput>;

export const eventChange = eventInput
  .extend({status: eventStatus.exclude(['draft'])})
  .partial();
export type EventChange = z.infer<typeof eventChange>;

export const courseInput = z.object({
  name: text(80).min(1, 'Give the course a name'),
  startsAt: eventTime.nullable().optional(),
});
export type CourseInput = z.infer<typeof courseInput>;

/** The counts behind an organiser's to-do list. */
export const eventSummary = z.object({
  participants: z.number(),
  withCode: z.number(),
  joined: z.number(),
  tracking: z.number(),
  staff: z.number(),
});
export type EventSummary = z.infer<typeof eventSummary>;
