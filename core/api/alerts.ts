import {z} from 'zod';
import {id, latitude, longitude, text, time} from './common';

export const alertType = z.enum(['sos', 'off_route', 'stale', 'not_moving']);
export type AlertType = z.infer<typeof alertType>;

export const alertState = z.enum(['open', 'acknowledged', 'resolved']);
export type AlertState = z.infer<typeof alertState>;

export const alert = z.object({
  id,
  type: alertType,
  state: alertState,
  /** Grows with each change, so that an older copy never replaces a newer one. */
  version: z.number(),
  eventId: id,
  participantId: id,
  courseId: id,
  bib: z.string(),
  name: z.string(),
  createdAt: time,
  /** Later than `createdAt` once the alert has been raised again. */
  raisedAt: time,
  /** Makes no sound and is listed apart: its runner is not out on the course. */
  silent: z.boolean(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  accuracyM: z.number().nullable(),
  positionAt: time.nullable(),
  progressM: z.number().nullable(),
  /** Recent speed along the route, which says when a silent runner is due. */
  paceMs: z.number().nullable(),
  acknowledgedAt: time.nullable(),
  acknowledgedBy: id.nullable(),
  acknowledgedByEmail: z.string().nullable(),
  resolvedAt: time.nullable(),
  resolvedBy: id.nullable(),
  resolvedByEmail: z.string().nullable(),
});
export type Alert = z.infer<typeof alert>;

/** A call for help is never refused for a bad detail: the detail is dropped. */
const ifValid = <Value extends z.ZodType>(
  value: Value,
): z.ZodCatch<z.ZodOptional<Value>> => value.optional().catch(undefined);

export const sosRequest = z.object({
  clientId: ifValid(text(200).min(1)),
  lat: ifValid(latitude),
  lon: ifValid(longitude),
  accuracyM: ifValid(z.number().min(0.01).max(1e6)),
  positionAt: ifValid(time),
});
export type SosRequest = z.infer<typeof sosRequest>;

export const alertChange = z.object({
  state: alertState.exclude(['open']),
  /** The `raisedAt` that the operator saw. A 409 says that it was raised again since. */
  raisedAt: time.optional(),
});
export type AlertChange = z.infer<typeof alertChange>;
