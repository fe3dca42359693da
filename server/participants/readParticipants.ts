import {sql} from 'kysely';
import type {Selectable, SelectQueryBuilder} from 'kysely';
import type {Participant} from '../../core/api/participants';
import type {StaffRole} from '../../core/api/staff';
import {markerOf} from '../../core/rules/marker';
import type {Db, Tables} from '../db/database';
import {readRowsByColumn, toEpochMs} from '../db/readColumns';
import type {ListPage} from '../db/serializeList';
import {TRACKING_COLUMNS} from '../db/trackingTables';
import {notFound} from '../http/errors';

type ParticipantQuery = SelectQueryBuilder<
  Tables & {p: Tables['participants']},
  'p',
  {id: number}
>;

const ENTRY_COLUMNS = [
  'courseId',
  'name',
  'bib',
  'emergencyContact',
  'email',
  'phone',
  'code',
  'deviceId',
] as const;

type ParticipantRow = Pick<
  Selectable<Tables['participants']>,
  'id' | 'eventId' | (typeof ENTRY_COLUMNS)[number]
> &
  Pick<Selectable<Tables['runners']>, (typeof TRACKING_COLUMNS)[number]> & {
    fixAtMs: number | null;
    hasSos: boolean;
  };

const hasSos = sql<boolean>`exists (
  select from alerts a
  where a.participant_id = p.id and a.type = 'sos' and a.state <> 'resolved'
)`;

export const pageOfField = (
  db: Db,
  eventId: number,
  {afterId, limit}: ListPage,
): ParticipantQuery =>
  db
    .selectFrom('participants as p')
    .select('p.id')
    .where('p.eventId', '=', eventId)
    .where('p.id', '>', afterId)
    .orderBy('p.id')
    .limit(limit);

/** `afterId` repeats the lower bound of `query`. Without it, a merge join scans `runners` from the first id. */
export const readParticipantRows = (
  db: Db,
  query: ParticipantQuery,
  afterId = 0,
): Promise<ParticipantRow[]> =>
  readRowsByColumn(
    db,
    query
      .innerJoin('runners', 'runners.participantId', 'p.id')
      .where('runners.participantId', '>', afterId)
      .select(['p.eventId', ...ENTRY_COLUMNS, ...TRACKING_COLUMNS])
      .select([
        toEpochMs<number | null>('fixAt').as('fixAtMs'),
        hasSos.as('hasSos'),
      ]),
    [
      'id',
      'eventId',
      ...ENTRY_COLUMNS,
      ...TRACKING_COLUMNS,
      'fixAtMs',
      'hasSos',
    ],
  );

export const toParticipant = (
  row: ParticipantRow,
  viewer: StaffRole | 'participant',
): Participant => ({
  id: String(row.id),
  eventId: String(row.eventId),
  courseId: String(row.courseId),
  name: row.name,
  bib: row.bib,
  emergencyContact: row.emergencyContact,
  email: row.email,
  phone: row.phone,
  code: viewer === 'organiser' ? row.code : undefined,
  deviceId: row.deviceId,
  state: row.phoneState,
  raceStatus: row.raceStatus,
  marker: markerOf(
    {
      state: row.phoneState,
      stale: row.stale,
      routeStatus: row.routeStatus,
      notMoving: row.notMoving,
    },
    row.hasSos,
  ),
  routeStatus: row.routeStatus,
  progressM: row.progressM,
  lastPointAt:
    row.fixAtMs === null ? null : new Date(row.fixAtMs).toISOString(),
  lastLat: row.lat,
  lastLon: row.lon,
  lastBattery: row.battery,
});

export const readParticipant = async (
  db: Db,
  id: number,
  viewer: StaffRole | 'participant',
): Promise<Participant> => {
  const [row] = await readParticipantRows(
    db,
    db.selectFrom('participants as p').select('p.id').where('p.id', '=', id),
  );
  if (!row) {
    throw notFound('participant');
  }
  return toParticipant(row, viewer);
};

export type EntryRow = Selectable<Tables['participants']>;

/** Take it before the runner's row, as every other writer does. */
export const lockParticipant = (trx: Db, id: number): Promise<EntryRow> =>
  trx
    .selectFrom('participants')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('participant'));
