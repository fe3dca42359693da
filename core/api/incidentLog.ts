import {z} from 'zod';
import {id, text, time} from './common';

export const logEntry = z.object({
  id,
  at: time,
  kind: z.enum(['alert', 'status', 'note', 'message', 'event']),
  text: z.string(),
  /** Null when tracking or the participant caused it. */
  staffEmail: z.string().nullable(),
  participantId: id.nullable(),
  bib: z.string().nullable(),
  name: z.string().nullable(),
});
export type LogEntry = z.infer<typeof logEntry>;

export const noteInput = z.object({
  text: text(2000).min(1, 'Write a note'),
  participantId: id.optional(),
});
export type NoteInput = z.infer<typeof noteInput>;

/** Newest first. `before` is the last id of the previous page. */
export const logQuery = z.object({
  before: id.optional(),
  participantId: id.optional(),
  limit: z.coerce.number().int().min(1).max(500).default(100),
});
