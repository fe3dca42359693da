import {sql} from 'kysely';
import type {Selectable} from 'kysely';
import type {Course, RaceEvent, StaffEvent} from '../../core/api/events';
import {trackingEndsAt} from '../../core/rules/raceWindow';
import type {Db, Tables} from '../db/database';
import {conflict} from '../http/errors';
import {utcOffsetsAround} from './eventTime';

export type EventRow = Selectable<Tables['events']>;
type RevisedEvent = RaceEvent & {revision: number};

const courses = sql<Course[]>`(
  select json_agg(json_build_object(
    'id', c.id::text, 'name', c.name, 'startsAt', c.starts_at,
    'route', (
      select json_build_object(
        'id', r.id::text, 'gpxFileName', r.gpx_file_name, 'lengthM', r.length_m
      ) from routes r where r.id = c.route_id
    )
  ) order by c.id)
  from courses c where c.event_id = events.id
)`.as('courses');

const toEvent = (row: EventRow & {courses: Course[]}): RevisedEvent => ({
  ...row,
  id: String(row.id),
  startsAt: row.startsAt.toISOString(),
  endsAt: row.endsAt.toISOString(),
  trackingEndsAt: new Date(trackingEndsAt(row.endsAt.getTime())).toISOString(),
  utcOffsets: utcOffsetsAround(row.timeZone, row.startsAt, row.endsAt),
  createdBy: String(row.createdBy),
  erasedAt: row.erasedAt?.toISOString() ?? null,
  courses: row.courses.map(course => ({
    ...course,
    startsAt: course.startsAt && new Date(course.startsAt).toISOString(),
  })),
});

export const readEvent = async (db: Db, id: number): Promise<RevisedEvent> =>
  toEvent(
    await db
      .selectFrom('events')
      .selectAll()
      .select(courses)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(),
  );

/** Open events come first, and the latest start first among those. */
export const readEventsOf = async (
  db: Db,
  staffId: number,
): Promise<StaffEvent[]> => {
  const rows = await db
    .selectFrom('events')
    .innerJoin('eventStaff', 'eventStaff.eventId', 'events.id')
    .selectAll('events')
    .select(['role', courses])
    .where('staffId', '=', staffId)
    .orderBy(sql`status = 'closed'`)
    .orderBy('startsAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return rows.map(row => ({...toEvent(row), role: row.role}));
};

/** Makes changes to one event take turns. Uploads and an SOS do not wait for it. */
export const lockEvent = (trx: Db, id: number): Promise<EventRow> =>
  trx
    .selectFrom('events')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();

export const insistNotClosed = async (db: Db, id: number): Promise<void> => {
  await db
    .selectFrom('events')
    .select('id')
    .where('id', '=', id)
    .where('status', '<>', 'closed')
    .executeTakeFirstOrThrow(() => conflict('closed', 'This event is closed.'));
};
