import {sql} from 'kysely';
import {packRunner} from '../../core/api/live';
import type {
  LiveEvents,
  LiveOrigin,
  LiveRows,
  LiveRunner,
  LiveTopic,
} from '../../core/api/live';
import {SECOND_MS} from '../../core/clock';
import type {Clock} from '../../core/clock';
import {readUnresolvedAlerts} from '../alerts/readAlerts';
import {openDatabase, openPool} from '../db/database';
import type {Db} from '../db/database';
import {inTurns} from '../inTurns';
import {changedBetween} from './moment';
import type {Moment} from './moment';

export type Present = {
  era: string;
  moment: Moment;
  /** Those of the sessions asked about that may see the event at this moment. */
  admitted: string[];
};

type Fix = NonNullable<LiveRunner['fix']>;
type RunnerRow = Omit<LiveRunner, 'fix'> & (Fix | {at: null});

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

/** Near the middle of the field, wherever a few stray fixes lie. */
const originOf = (runners: RunnerRow[], now: number): LiveOrigin => {
  const fixes = runners.filter(runner => runner.at !== null);
  const step = Math.ceil(fixes.length / ORIGIN_SAMPLE);
  const sample = fixes.filter((_fix, at) => at % step === 0);
  const median = (axis: 'lat' | 'lon'): number => {
    const values = sample.map(fix => fix[axis]).sort((a, b) => a - b);
    return Math.round((values[values.length >> 1] ?? 0) * 100) / 100;
  };
  return {lat: median('lat'), lon: median('lon'), now};
};

/** Every participant's row, or those that have changed since a moment. */
const readMarkers = async (
  db: Db,
  eventId: number,
  clock: Clock,
  since?: Moment,
): Promise<LiveRows> => {
  const {rows: runners} = await sql<RunnerRow>`
    select participant_id::text id, phone_state state, race_status "raceStatus",
      route_status "routeStatus", stale, not_moving "notMoving", lat, lon,
      date_part('epoch', fix_at) * 1000 "at", progress_m "progressM", battery
    from runners
    where event_id = ${eventId} and ${since ? changedBetween('runners', since) : true}
  `.execute(db.withoutPlugins());

  const origin = originOf(runners, clock.now());
  const rows = runners.map(runner => {
    const {id, state, raceStatus, routeStatus, stale, notMoving} = runner;
    const fix = runner.at === null ? null : runner;
    return packRunner(
      {id, state, raceStatus, routeStatus, stale, notMoving, fix},
      origin,
    );
  });
  return {origin, rows};
};

/** Returns the rows that have changed after `since`, as pages of `LiveRows` in JSON. */
export const readMarkerPagesJson = async (
  db: Db,
  eventId: number,
  clock: Clock,
  since: Moment,
): Promise<Buffer[]> => {
  const changed = await readMarkers(db, eventId, clock, since);
  const pages: Buffer[] = [];
  for await (const rows of inTurns(changed.rows, ROWS_PER_PAGE)) {
    const page: LiveRows = {origin: changed.origin, rows};
    pages.push(Buffer.from(JSON.stringify(page)));
  }
  return pages;
};

export const readSnapshotJson = async (
  db: Db,
  eventId: number,
  clock: Clock,
): Promise<Buffer> => {
  const snapshot: LiveEvents['snapshot'] = {
    ...(await readMarkers(db, eventId, clock)),
    alerts: await readUnresolvedAlerts(db, 'eventId', eventId),
  };
  return Buffer.from(JSON.stringify(snapshot));
};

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
