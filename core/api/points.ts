import {z} from 'zod';
import {alertState} from './alerts';
import {id, latitude, longitude, time} from './common';
import {phoneState, raceStatus} from './participants';

export const MAX_BATCH_POINTS = 20;

export const locationPoint = z.object({
  seq: z.int().min(0).max(2_000_000_000),
  ts: time,
  lat: latitude,
  lon: longitude,
  accuracyM: z.number().min(0).max(1e6),
  speedMs: z.number().nullish(),
  battery: z.number().nullish(),
});
export type LocationPoint = z.infer<typeof locationPoint>;

/** Points are checked one by one, so that a bad one cannot block a phone's queue. */
export const uploadRequest = z.object({
  items: z.array(z.unknown()).max(MAX_BATCH_POINTS),
  latest: z.unknown().optional(),
  confirmedMessageIds: z.array(id).max(100).optional(),
});
export type UploadRequest = {
  items: LocationPoint[];
  latest?: LocationPoint;
  confirmedMessageIds?: string[];
};

export const uploadAnswer = z.object({
  /** The highest seq stored, or 0 before the first point. */
  highestSeq: z.number(),
  rejected: z.array(z.object({seq: z.number().nullable(), reason: z.string()})),
  serverTime: time,
  /** When it differs from the phone's, the phone reads `GET /me` again. */
  revision: z.string(),
  /** When it differs from the phone's, a START or STOP went astray. */
  state: phoneState,
  raceStatus,
  /** The state of the participant's newest SOS. */
  sos: alertState.nullable(),
  messages: z.array(z.object({id, text: z.string(), sentAt: time})),
});
export type UploadAnswer = z.infer<typeof uploadAnswer>;
