import {z} from 'zod';
import {text, time} from './common';
import {raceEvent} from './events';
import {participant} from './participants';

export const redeemRequest = z.object({
  code: text(64),
  deviceId: text(200).min(1),
});

export const me = z.object({
  participant: participant.omit({code: true}),
  event: raceEvent,
  /** Changes with the event's settings, the route or the participant's entry. */
  revision: z.string(),
  serverTime: time,
});
export type Me = z.infer<typeof me>;

export const redeemAnswer = me.extend({
  token: z.string(),
  nextSeq: z.number(),
});
export type RedeemAnswer = z.infer<typeof redeemAnswer>;

export const phoneChange = z.object({
  state: z.enum(['tracking', 'stopped']),
  /** The runner's answer when they stop mid-course. */
  withdrawing: z.boolean().optional(),
});
export type PhoneChange = z.infer<typeof phoneChange>;
