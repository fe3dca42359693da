import {z} from 'zod';
import {id, text, time} from './common';

/** With no `participantIds` and no `courseId`, it goes to everyone. */
export const messageInput = z.object({
  text: text(500).min(1, 'Write a message'),
  participantIds: z.array(id).min(1).max(10_000).optional(),
  courseId: id.optional(),
});
export type MessageInput = z.infer<typeof messageInput>;

export const message = z.object({
  id,
  text: z.string(),
  sentAt: time,
  sentByEmail: z.string(),
  courseId: id.nullable(),
  participantIds: z.array(id).nullable(),
  recipients: z.number(),
  received: z.number(),
});
export type Message = z.infer<typeof message>;
