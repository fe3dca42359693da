import type {Generated} from 'kysely';
import type {AlertState, AlertType} from '../../core/api/alerts';
import type {LiveTopic} from '../../core/api/live';
import type {
  PhoneState,
  RaceStatus,
  RouteStatus,
} from '../../core/api/participants';

/** Rows that the live stream follows name the transaction that last wrote them. */
type Followed = {changedBy: Generated<string>};

/** One row for each participant. Only server/tracking writes it. */
type RunnersTable = Followed & {
  participantId: number;
  eventId: number;
  /** When a time-driven rule next needs to look at this runner. */
  dueAt: Date | null;
  /** The event's revision when `dueAt` was worked out. */
  eventRevision: number;
  /** The rules' state as JSON, or null before anything has happened. */
  state: string | null;

  // The rest repeats what the state shows, for lists and counts.
  phoneState: PhoneState;
  raceStatus: RaceStatus;
  routeStatus: RouteStatus;
  stale: boolean;
  notMoving: boolean;
  fixAt: Date | null;
  lat: number | null;
  lon: number | null;
  progressM: number | null;
  battery: number | null;
};

type PointsTable = {
  participantId: number;
  seq: number;
  ts: Date;
  lat: number;
  lon: number;
  accuracyM: number;
  speedMs: number | null;
  battery: number | null;
};

type AlertsTable = Followed & {
  id: Generated<number>;
  eventId: number;
  participantId: number;
  type: AlertType;
  state: Generated<AlertState>;
  version: Generated<number>;
  createdAt: Date;
  raisedAt: Date;
  silent: Generated<boolean>;
  lat: number | null;
  lon: number | null;
  accuracyM: number | null;
  positionAt: Date | null;
  progressM: number | null;
  paceMs: number | null;
  acknowledgedAt: Date | null;
  acknowledgedBy: number | null;
  resolvedAt: Date | null;
  resolvedBy: number | null;
};

export type TrackingTables = {
  runners: RunnersTable;
  points: PointsTable;
  passages: {checkpointId: number; participantId: number; passedAt: Date};
  alerts: AlertsTable;
  sosCalls: {participantId: number; clientId: string; alertId: number};
  eventChanges: Followed & {eventId: number; topic: LiveTopic};
  closingEvents: {eventId: number; lastParticipantId: number};
  watch: {onlyRow: Generated<boolean>; keptAt: Date; resumedAt: Date | null};
};

/** The columns of `runners` that staff see, except `fixAt`, which readers convert. */
export const TRACKING_COLUMNS = [
  'phoneState',
  'raceStatus',
  'routeStatus',
  'stale',
  'notMoving',
  'lat',
  'lon',
  'progressM',
  'battery',
] as const;
