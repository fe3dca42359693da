import type {AlertState} from '../../core/api/alerts';
import type {Assignment} from '../access/rules';
import {readEventAlerts} from '../alerts/readAlerts';
import {joinCodeMail} from '../codes/joinCodeMail';
import {readCodeListJson} from '../codes/readCodeList';
import type {Foundation} from '../context';
import {readPassageColumns, readPassages} from '../courses/readPassages';
import {openDatabase, openPool} from '../db/database';
import {readCsvExport} from '../exports/readCsvExport';
import type {ExportName} from '../exports/readCsvExport';
import {createJobs} from '../jobs';
import type {Moment} from '../live/moment';
import {
  openFeedDatabase,
  readMarkerPages,
  readSnapshot,
} from '../live/readLive';
import {startMailDelivery} from '../mail/delivery';
import type {MailLane} from '../mail/delivery';
import type {Mail, Mailer} from '../mail/mailer';
import {
  readParticipantListJson,
  readReadinessListJson,
  readRosterJson,
} from '../participants/readFieldLists';
import {startEventClosingJob} from '../tracking/eventClosing';
import {startSweeper} from '../tracking/sweeper';
import {createTracking} from '../tracking/tracking';

export type ServiceContext = Pick<Foundation, 'settings' | 'clock' | 'log'>;

/**
 * Sends mail, applies the time-based rules and reads whole-field responses. A `read`
 * method resolves to the response's bytes, and leaves the access check to its caller.
 */
export type BackgroundService = {
  /** Call it after queued mail is committed, to skip the wait for the next poll. */
  wakeMailLane(lane: MailLane): Promise<void>;
  readSnapshot(eventId: number): Promise<Uint8Array>;
  readMarkerPages(eventId: number, since: Moment): Promise<Uint8Array[]>;
  readRoster(eventId: number): Promise<Uint8Array>;
  readParticipants(viewer: Assignment, onlyOut: boolean): Promise<Uint8Array>;
  readReadiness(eventId: number): Promise<Uint8Array>;
  readCodes(eventId: number): Promise<Uint8Array>;
  readPassages(checkpointId: number): Promise<Uint8Array>;
  readPassageColumns(checkpointId: number): Promise<Uint8Array>;
  readAlerts(eventId: number, state?: AlertState): Promise<Uint8Array>;
  readCsvExport(name: ExportName, viewer: Assignment): Promise<Uint8Array>;
  /** Starts no more mail or sweeps, and resolves when those in progress have ended. */
  stopJobs(): Promise<void>;
  /** Call `stopJobs` first. */
  close(): Promise<void>;
};

const POOL_CONNECTIONS = 6;

const encodeJson = (value: object): Buffer =>
  Buffer.from(JSON.stringify(value));

export const startBackgroundService = (
  {settings, clock, log}: ServiceContext,
  mailer: Mailer,
): BackgroundService => {
  const db = openDatabase(openPool(settings.databaseUrl, POOL_CONNECTIONS));
  const markersDb = openFeedDatabase(settings.databaseUrl);
  const jobs = createJobs(log);
  const jobContext = {db, clock, log, jobs, tracking: createTracking({clock})};

  startSweeper(jobContext);
  startEventClosingJob(jobContext);
  const mailJobs = startMailDelivery(jobContext, mailer, {
    urgent: async ({mail}) => mail as Mail,
    codes: queued => joinCodeMail({db, settings}, queued),
  });

  return {
    wakeMailLane: async lane => mailJobs[lane].wake(),
    readSnapshot: async eventId =>
      encodeJson(await readSnapshot(markersDb, eventId, clock)),
    readMarkerPages: async (eventId, since) =>
      (await readMarkerPages(markersDb, eventId, clock, since)).map(encodeJson),
    readRoster: eventId => readRosterJson(db, eventId),
    readParticipants: (viewer, onlyOut) =>
      readParticipantListJson(db, viewer, onlyOut),
    readReadiness: eventId => readReadinessListJson(db, eventId),
    readCodes: eventId => readCodeListJson(db, eventId),
    readPassages: async checkpointId =>
      encodeJson({items: await readPassages(db, checkpointId)}),
    readPassageColumns: async checkpointId =>
      encodeJson(await readPassageColumns(db, checkpointId)),
    readAlerts: async (eventId, state) =>
      encodeJson({items: await readEventAlerts(db, eventId, state)}),
    readCsvExport: (name, viewer) => readCsvExport(db, name, viewer),
    stopJobs: () => jobs.stop(),
    close: async () => {
      await Promise.all([db.destroy(), markersDb.destroy()]);
    },
  };
};
