import {z} from 'zod';
import {email, id, text} from './common';

export const staffRole = z.enum(['organiser', 'operator']);
export type StaffRole = z.infer<typeof staffRole>;

export const staffMember = z.object({
  userId: id,
  email: z.string(),
  /** In an event's staff list, the role there. Elsewhere, `organiser` may create events. */
  role: staffRole,
  eventIds: z.array(id),
});
export type StaffMember = z.infer<typeof staffMember>;

export const SIGN_IN_CODE_DIGITS = 8;
export const SIGN_IN_CODE_MINUTES = 10;

export const signInCodeRequest = z.object({email});
export const sessionRequest = z.object({email, code: text(32)});

export const staffSession = z.object({token: z.string(), staff: staffMember});
export type StaffSession = z.infer<typeof staffSession>;

export const staffAssignment = z.object({email, role: staffRole});
export type StaffAssignment = z.infer<typeof staffAssignment>;

export const pushRegistration = z.object({pushEndpoint: text(2000).min(1)});

export const downloadRequest = z.object({path: text(200)});
export const downloadLink = z.object({path: z.string()});
export type DownloadLink = z.infer<typeof downloadLink>;

export const consoleSettings = z.object({
  mapTileUrl: z.string().nullable(),
  mapAttribution: z.string().nullable(),
});
export type ConsoleSettings = z.infer<typeof consoleSettings>;
