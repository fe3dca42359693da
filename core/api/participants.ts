import {z} from 'zod';
import {alert} from './alerts';
import {email, id, text, time} from './common';
import {readiness} from './readiness';

export const phoneState = z.enum([
  'registered',
  'joined',
  'tracking',
  'stopped',
]);
export type PhoneState = z.infer<typeof phoneState>;

export const routeStatus = z.enum(['unknown', 'on', 'off']);
export type RouteStatus = z.infer<typeof routeStatus>;

export const raceStatus = z.enum([
  'not_started',
  'on_course',
  'finished',
  'withdrawing',
  'withdrawn',
  'did_not_start',
]);
export type RaceStatus = z.infer<typeof raceStatus>;

export const marker = z.enum([
  'sos',
  'stale',
  'off_route',
  'not_moving',
  'active',
  'idle',
]);
export type Marker = z.infer<typeof marker>;

export const participant = z.object({
  id,
  eventId: id,
  courseId: id,
  name: z.string(),
  bib: z.string(),
  emergencyContact: z.string(),
  email: z.string(),
  phone: z.string(),
  /** Sent to organisers only. */
  code: z.string().nullable().optional(),
  deviceId: z.string().nullable(),
  state: phoneState,
  raceStatus,
  marker,
  routeStatus,
  progressM: z.number().nullable(),
  lastPointAt: time.nullable(),
  lastLat: z.number().nullable(),
  lastLon: z.number().nullable(),
  lastBattery: z.number().nullable(),
});
export type Participant = z.infer<typeof participant>;

/** The participant is `distanceM` to the `direction` of the landmark. */
export const landmark = z.object({
  name: z.string(),
  distanceM: z.number(),
  direction: z.enum(['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW']),
});
export type Landmark = z.infer<typeof landmark>;

export const participantDetail = participant.extend({
  accuracyM: z.number().nullable(),
  speedMs: z.number().nullable(),
  routeDistanceM: z.number().nullable(),
  /** Every distance along the route that fits, likeliest first. */
  progressOptionsM: z.array(z.number()),
  place: landmark.nullable(),
  waypoint: landmark.nullable(),
  finishedAt: time.nullable(),
  raceStatusByStaff: z.boolean(),
  passages: z.array(z.object({checkpointId: id, passedAt: time})),
  readiness: readiness.nullable(),
  alerts: z.array(alert),
});
export type ParticipantDetail = z.infer<typeof participantDetail>;

export const participantInput = z.object({
  name: text(200).min(1, 'Enter a name'),
  bib: text(20).min(1, 'Enter a bib'),
  emergencyContact: text(300).optional(),
  email: z.union([email, z.literal('')]).optional(),
  phone: text(40).optional(),
  courseId: id.optional(),
});
export type ParticipantInput = z.infer<typeof participantInput>;

/** A null `raceStatus` undoes what staff set, and tracking decides again. */
export const participantChange = participantInput
  .extend({raceStatus: raceStatus.nullable()})
  .partial();
export type ParticipantChange = z.infer<typeof participantChange>;

/** Id, bib, name and course id: the part of the field that the live stream leaves out. */
export const rosterRow = z.tuple([id, z.string(), z.string(), id]);
export type RosterRow = z.infer<typeof rosterRow>;

/** Id and code. */
export const codeRow = z.tuple([id, z.string()]);
export type CodeRow = z.infer<typeof codeRow>;

export const importAnswer = z.object({
  added: z.number(),
  updated: z.number(),
});
export type ImportAnswer = z.infer<typeof importAnswer>;

export const importPreview = importAnswer.extend({
  usedColumns: z.array(z.string()),
  ignoredColumns: z.array(z.string()),
  firstRows: z.array(participantInput),
});
export type ImportPreview = z.infer<typeof importPreview>;

export const CARDS_PER_PAGE = 500;

export const codeMailProgress = z.object({
  unsent: z.number(),
  queued: z.number(),
  sent: z.number(),
  failed: z.number(),
  noAddress: z.number(),
  /** Why queued mail is held up. The server keeps trying. */
  delay: z.string().nullable(),
  /** The first thousand of `failed`. */
  failures: z.array(
    z.object({
      participantId: id,
      bib: z.string(),
      name: z.string(),
      email: z.string(),
      reason: z.string(),
    }),
  ),
});
export type CodeMailProgress = z.infer<typeof codeMailProgress>;

/** Naming participants mails them again. */
export const codeMailRequest = z.object({
  participantIds: z.array(id).max(10_000).optional(),
});
