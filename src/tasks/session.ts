import {z} from 'zod';
import {alertState} from '../../core/api/alerts';
import {eventStatus} from '../../core/api/events';
import {raceStatus} from '../../core/api/participants';
import type {Me} from '../../core/api/phone';
import {courseStartsAt, raceWindowOf} from '../../core/rules/raceWindow';

/** What the phone keeps of the participant and their event. */
const entry = z.object({
  revision: z.string(),
  participantId: z.string(),
  name: z.string(),
  bib: z.string(),
  eventId: z.string(),
  eventName: z.string(),
  window: z.object({
    status: eventStatus,
    startsAt: z.number(),
    endsAt: z.number(),
  }),
  utcOffsets: z.array(z.object({from: z.string(), minutes: z.number()})),
  /** Null when the event has one course. */
  courseName: z.string().nullable(),
  courseStartsAt: z.number(),
  routeId: z.string().nullable(),
  offRouteThresholdM: z.number(),
  pingIntervalS: z.number(),
  raceControlPhone: z.string(),
});
export type Entry = z.infer<typeof entry>;

/** From the last START to its STOP, and how much of that the server knows. */
const stint = z.object({
  startedAt: z.number(),
  startSent: z.boolean(),
  stoppedAt: z.number().nullable(),
  stopSent: z.boolean(),
  withdrawing: z.boolean(),
});
export type Stint = z.infer<typeof stint>;

const position = z.object({
  at: z.number(),
  lat: z.number(),
  lon: z.number(),
  accuracyM: z.number(),
});
export type Position = z.infer<typeof position>;

const sos = z.object({
  clientId: z.string(),
  raisedAt: z.number(),
  position: position.nullable(),
  state: z.enum(['unsent', ...alertState.options]),
});
export type Sos = z.infer<typeof sos>;

/** It is stored as it stands, so a change here needs a new version: see docs/tracker.md. */
export const session = z.object({
  entry,
  /** Whether the person has answered "This is me". */
  confirmed: z.boolean(),
  disclosure: z.enum(['unseen', 'declined', 'accepted']),
  raceStatus,
  stint: stint.nullable(),
  sos: sos.nullable(),
  /** Newest first. */
  messages: z.array(
    z.object({id: z.string(), text: z.string(), sentAt: z.string()}),
  ),
  /** Why the server takes nothing more from this phone. */
  refusal: z.enum(['signed_out', 'ended']).nullable(),
  /** The server's time less the phone's. */
  clockOffsetMs: z.number(),
});
export type Session = z.infer<typeof session>;

export const entryOf = ({participant, event, revision}: Me): Entry => {
  const course = event.courses.find(({id}) => id === participant.courseId);
  return {
    revision,
    participantId: participant.id,
    name: participant.name,
    bib: participant.bib,
    eventId: event.id,
    eventName: event.name,
    window: raceWindowOf(event),
    utcOffsets: event.utcOffsets,
    courseName: course && event.courses.length > 1 ? course.name : null,
    courseStartsAt: courseStartsAt(event, course),
    routeId: course?.route?.id ?? null,
    offRouteThresholdM: event.offRouteThresholdM,
    pingIntervalS: event.pingIntervalS,
    raceControlPhone: event.raceControlPhone,
  };
};
