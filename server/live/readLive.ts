import {sql} from 'kysely';
import {packRunner} from '../../core/api/live';
import type {
  LiveEvents,
  LiveOrigin,
  LiveRows,
  LiveTopic,
} from '../../core/api/live';
import {SECOND_MS} from '../../core/clock';
import type {Clock} from '../../core/clock';
import {readUnresolvedAlerts} from '../alerts/readAlerts';
import {openDatabase, openPool} from '../db/database';
import type {Db} from '../db/database';
import {readColumns, toEpochMs} from '../db/readColumns';
import {TRACKING_COLUMNS} from '../db/trackingTables';
import {changedBetween} from './moment';
import type {Moment} from './moment';

export type Present = {
  era: string;
  moment: Moment;
  /** Those of the sessions asked about that may see the event at this moment. */
  admitted: string[];
};

const MARKER_COLUMNS = ['participantId', ...TRACKING_COLUMNS] as const;
const ORIGIN_SAMPLE = 101;
const ROWS_PER_PAGE = 8000;
const POOL_CONNECTIONS = 2;
const DATABASE_TIMEOUT_MS = 10 * SECOND_MS;

export const openFeedDatabase = (databaseUrl: string): Db =>
  openDatabase(
    openPool(databaseUrl, POOL_CONNECTIONS, DATABASE_TIMEOUT_MS, '-c jit=off'),
  );

export const readPresent = async (
  db: Db,
  eventId: number,
  sessions: string[],
  now: number,
): Promise<Present> => {
  const {rows} = await sql<Present>`
    select
      left(md5('runners'::regclass::oid::text || extract(epoch from pg_postmaster_start_time())), 8) era,
      pg_current_snapshot()::text moment,
      array(
        select session from unnest(${sessions}::text[]) session
        join sessions on token_hash = decode(session, 'hex')
        join event_staff using (staff_id)
        where event_id = ${eventId} and expires_at > ${new Date(now)}
      ) admitted
  `.execute(db);
  return rows[0];
};

/** The median of a sample, so that a few stray fixes do not move it. */
const getOriginDegrees = (column: (number | null)[]): number => {
  const degrees = column.filter(value => value !== null);
  const step = Math.ceil(degrees.length / ORIGIN_SAMPLE);
  const sample = degrees
    .filter((_value, index) => index % step === 0)
    .sort((a, b) => a - b);
  return Math.round((sample[sample.length >> 1] ?? 0) * 100) / 100;
};

/** Every participant's row, or those that have changed since a moment. */
const readMarkers = async (
  db: Db,
  eventId: number,
  clock: Clock,
  since?: Moment,
): Promise<LiveRows> => {
  const field = db
    .selectFrom('runners')
    .select([
      ...MARKER_COLUMNS,
      toEpochMs<number | null>('fixAt').as('fixAtMs'),
    ])
    .where('eventId', '=', eventId);
  const columns = await readColumns(
    db,
    since ? field.where(changedBetween('runners', since)) : field,
    [...MARKER_COLUMNS, 'fixAtMs'],
  );

  const origin: LiveOrigin = {
    lat: getOriginDegrees(columns.lat),
    lon: getOriginDegrees(columns.lon),
    now: clock.now(),
  };
  const rows = columns.fixAtMs.map((fixAtMs, index) =>
    packRunner(
      {
        id: String(columns.participantId[index]),
        state: columns.phoneState[index],
        raceStatus: columns.raceStatus[index],
        routeStatus: columns.routeStatus[index],
        stale: columns.stale[index],
        notMoving: columns.notMoving[index],
        fix:
          fixAtMs === null
            ? null
            : {
                at: fixAtMs,
                lat: columns.lat[index]!,
                lon: columns.lon[index]!,
                progressM: columns.progressM[index],
                battery: columns.battery[index],
              },
      },
      origin,
    ),
  );
  return {origin, rows};
};

/** Returns the rows that have changed after `since`, in pages that a console parses quickly. */
export const readMarkerPages = async (
  db: Db,
  eventId: number,
  clock: Clock,
  since: Moment,
): Promise<LiveRows[]> => {
  const {origin, rows} = await readMarkers(db, eventId, clock, since);
  const pages: LiveRows[] = [];
  for (let start = 0; start < rows.length; start += ROWS_PER_PAGE) {
    pages.push({origin, rows: rows.slice(start, start + ROWS_PER_PAGE)});
  }
  return pages;
};

export const readSnapshot = async (
  db: Db,
  eventId: number,
  clock: Clock,
): Promise<LiveEvents['snapshot']> => ({
  ...(await readMarkers(db, eventId, clock)),
  alerts: await readUnresolvedAlerts(db, 'eventId', eventId),
});

export const readChangedTopics = (
  db: Db,
  eventId: number,
  since: Moment,
  upTo: Moment,
): Promise<{topic: LiveTopic}[]> =>
  db
    .selectFrom('eventChanges')
    .select('topic')
    .distinct()
    .where('eventId', '=', eventId)
    .where(changedBetween('event_changes', since, upTo))
    .execute();
