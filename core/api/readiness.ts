import {z} from 'zod';
import {id, time} from './common';

/** What a phone says of its own settings. It holds no position. */
export const readinessReport = z.object({
  os: z.enum(['android', 'ios']),
  location: z.enum(['always', 'while_using', 'denied']),
  precise: z.boolean(),
  locationOn: z.boolean(),
  notifications: z.boolean(),
  batterySaver: z.boolean(),
  /** Android may put the app to sleep. Always false on iOS. */
  batteryOptimised: z.boolean(),
  battery: z.int().min(0).max(100).nullable(),
});
export type ReadinessReport = z.infer<typeof readinessReport>;

export const readiness = readinessReport.extend({reportedAt: time});
export type Readiness = z.infer<typeof readiness>;

/** A joined phone: its participant, when it last reported, and each `ReadinessKind` that it has. */
export const readinessRow = z.tuple([id, time.nullable(), z.array(z.string())]);
export type ReadinessRow = z.infer<typeof readinessRow>;
