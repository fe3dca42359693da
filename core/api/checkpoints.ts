import {z} from 'zod';
import {eventTime, id, text, time} from './common';

export const checkpoint = z.object({
  id,
  courseId: id,
  name: z.string(),
  distanceM: z.number(),
  lat: z.number(),
  lon: z.number(),
  staffed: z.boolean(),
  cutoffAt: time.nullable(),
});
export type Checkpoint = z.infer<typeof checkpoint>;

export const checkpointInput = z.object({
  courseId: id.optional(),
  name: text(120).min(1, 'Give the checkpoint a name'),
  distanceM: z.number('Enter a distance').min(0),
  staffed: z.boolean().optional(),
  cutoffAt: eventTime.nullable().optional(),
});
export type CheckpointInput = z.infer<typeof checkpointInput>;

export const checkpointChange = checkpointInput
  .omit({courseId: true})
  .partial();

export const passage = z.object({participantId: id, passedAt: time});
export type Passage = z.infer<typeof passage>;

/** Passages as two arrays of equal length, which parse much faster than objects. */
export const passageColumns = z.object({
  participantId: z.array(z.int()),
  passedAtMs: z.array(z.int()).describe('Milliseconds since 1970'),
});
export type PassageColumns = z.infer<typeof passageColumns>;
