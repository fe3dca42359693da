import {z} from 'zod';
import {text, time} from './common';
import {raceEvent} from './events';
import {participant} from './participants';

/** Leaves out 0, 1, B, I, L, O, S, U and Z, which look like other characters. */
export const JOIN_CODE_ALPHABET = '23456789ACDEFGHJKMNPQRTVWXY';
export const JOIN_CODE_LENGTH = 8;

/** Case, spaces and dashes do not matter when a code is typed. */
export const plainJoinCode = (typed: string): string =>
  typed.toUpperCase().replace(/[^A-Z0-9]/g, '');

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
