import type {Generated, JSONColumnType} from 'kysely';
import type {EventStatus} from '../../core/api/events';
import type {LogEntry} from '../../core/api/incidentLog';
import type {ReadinessReport} from '../../core/api/readiness';
import type {RoutePoint, Waypoint} from '../../core/api/routes';
import type {StaffRole} from '../../core/api/staff';
import type {Mail} from '../mail/mailer';

export type OfficeTables = {
  staff: {id: Generated<number>; email: string; pushEndpoint: string | null};
  signInCodes: {
    id: Generated<number>;
    staffId: number;
    codeHash: Buffer;
    /** Where the code was asked for. */
    network: string;
    triesFromNetwork: Generated<number>;
    triesFromElsewhere: Generated<number>;
    expiresAt: Date;
  };
  sessions: {tokenHash: Buffer; staffId: number; expiresAt: Date};
  downloadTickets: {
    ticketHash: Buffer;
    sessionHash: Buffer;
    path: string;
    expiresAt: Date;
  };
  events: {
    id: Generated<number>;
    name: string;
    startsAt: Date;
    endsAt: Date;
    timeZone: string;
    status: Generated<EventStatus>;
    offRouteThresholdM: number;
    pingIntervalS: number;
    notMovingMin: number;
    raceControlPhone: Generated<string>;
    createdBy: number;
    erasedAt: Date | null;
    /** A trigger raises it with each change to the event or its courses. */
    revision: Generated<number>;
  };
  eventStaff: {eventId: number; staffId: number; role: StaffRole};
  routes: {
    id: Generated<number>;
    eventId: number;
    gpxFileName: string;
    lengthM: number;
    points: JSONColumnType<RoutePoint[], string, never>;
    simplifiedPoints: JSONColumnType<RoutePoint[], string, never>;
    waypoints: JSONColumnType<Waypoint[], string, never>;
  };
  courses: {
    id: Generated<number>;
    eventId: number;
    name: string;
    startsAt: Date | null;
    routeId: number | null;
  };
  checkpoints: {
    id: Generated<number>;
    eventId: number;
    courseId: number;
    name: string;
    distanceM: number;
    lat: number;
    lon: number;
    staffed: Generated<boolean>;
    cutoffAt: Date | null;
    /** Made from a GPX waypoint and untouched since, so a new file may replace it. */
    fromWaypoint: Generated<boolean>;
  };
  participants: {
    id: Generated<number>;
    eventId: number;
    courseId: number;
    name: string;
    bib: string;
    emergencyContact: Generated<string>;
    email: Generated<string>;
    phone: Generated<string>;
    code: string | null;
    deviceId: string | null;
    /** The bound phone has tracked, so "Not me" can no longer free the code. */
    deviceStarted: Generated<boolean>;
    tokenHash: Buffer | null;
    /** The lowest seq that the next phone to join is given. */
    firstSeq: Generated<number>;
    /** A trigger raises it with each change that the phone shows. */
    revision: Generated<number>;
  };
  readiness: {
    participantId: number;
    report: JSONColumnType<ReadinessReport>;
    reportedAt: Date;
  };
  /** With neither `courseId` nor `participantIds`, a message is for everyone. */
  messages: {
    id: Generated<number>;
    eventId: number;
    text: string;
    sentAt: Date;
    sentBy: number;
    courseId: number | null;
    participantIds: number[] | null;
  };
  messageReceipts: {messageId: number; participantId: number; receivedAt: Date};
  incidentLog: {
    id: Generated<number>;
    eventId: number;
    at: Date;
    kind: LogEntry['kind'];
    text: string;
    staffId: number | null;
    participantId: number | null;
    bib: string | null;
    name: string | null;
  };
  /** A row holds a whole mail, or the participant whose code is to be mailed. */
  mailOutbox: {
    id: Generated<number>;
    lane: 'urgent' | 'codes';
    mail: JSONColumnType<Mail | null, string | null>;
    participantId: number | null;
    state: Generated<'queued' | 'sent' | 'failed'>;
    attempts: Generated<number>;
    dueAt: Date;
    expiresAt: Date;
    failure: string | null;
  };
};
