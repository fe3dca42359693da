import type {ExpressionBuilder, Expression, SqlBool} from 'kysely';
import type {Alert, AlertState} from '../../core/api/alerts';
import type {Db, Tables} from '../db/database';
import {inTurns} from '../inTurns';

type Filter = (eb: ExpressionBuilder<Tables, 'alerts'>) => Expression<SqlBool>;

const RESOLVED_LISTED = 200;

const timeOrNull = (date: Date | null): string | null =>
  date && date.toISOString();
const idOrNull = (id: number | null): string | null =>
  id === null ? null : String(id);

/** Newest first. */
export const readAlerts = async (db: Db, filter: Filter): Promise<Alert[]> => {
  const rows = await db
    .selectFrom('alerts')
    .where(filter)
    .innerJoin('participants', 'participants.id', 'alerts.participantId')
    .leftJoin('staff as acknowledger', 'acknowledger.id', 'acknowledgedBy')
    .leftJoin('staff as resolver', 'resolver.id', 'resolvedBy')
    .selectAll('alerts')
    .select([
      'courseId',
      'bib',
      'name',
      'acknowledger.email as acknowledgedByEmail',
      'resolver.email as resolvedByEmail',
    ])
    .orderBy('raisedAt', 'desc')
    .orderBy('alerts.id', 'desc')
    .execute();

  const alerts: Alert[] = [];
  for await (const slice of inTurns(rows, 2000)) {
    for (const row of slice) {
      alerts.push({
        id: String(row.id),
        type: row.type,
        state: row.state,
        version: row.version,
        eventId: String(row.eventId),
        participantId: String(row.participantId),
        courseId: String(row.courseId),
        bib: row.bib,
        name: row.name,
        createdAt: row.createdAt.toISOString(),
        raisedAt: row.raisedAt.toISOString(),
        silent: row.silent,
        lat: row.lat,
        lon: row.lon,
        accuracyM: row.accuracyM,
        positionAt: timeOrNull(row.positionAt),
        progressM: row.progressM,
        paceMs: row.paceMs,
        acknowledgedAt: timeOrNull(row.acknowledgedAt),
        acknowledgedBy: idOrNull(row.acknowledgedBy),
        acknowledgedByEmail: row.acknowledgedByEmail,
        resolvedAt: timeOrNull(row.resolvedAt),
        resolvedBy: idOrNull(row.resolvedBy),
        resolvedByEmail: row.resolvedByEmail,
      });
    }
  }
  return alerts;
};

export const readAlert = async (db: Db, id: number): Promise<Alert> =>
  (await readAlerts(db, eb => eb('alerts.id', '=', id)))[0];

export const readUnresolvedAlerts = (
  db: Db,
  owner: 'eventId' | 'participantId',
  id: number,
): Promise<Alert[]> =>
  readAlerts(db, eb =>
    eb(`alerts.${owner}`, '=', id).and('alerts.resolvedAt', 'is', null),
  );

const readLastResolvedAlerts = (db: Db, eventId: number): Promise<Alert[]> =>
  readAlerts(db, eb =>
    eb(
      'alerts.id',
      'in',
      db
        .selectFrom('alerts')
        .select('id')
        .where('eventId', '=', eventId)
        .where('resolvedAt', 'is not', null)
        .orderBy('resolvedAt', 'desc')
        .orderBy('id', 'desc')
        .limit(RESOLVED_LISTED),
    ),
  );

/** Without `state`, returns the unresolved alerts. */
export const readEventAlerts = async (
  db: Db,
  eventId: number,
  state?: AlertState,
): Promise<Alert[]> => {
  const alerts = await (state === 'resolved'
    ? readLastResolvedAlerts(db, eventId)
    : readUnresolvedAlerts(db, 'eventId', eventId));
  return alerts.filter(alert => !state || alert.state === state);
};

/** Covers every event of `staffId` that is not closed. */
export const readOpenSosAlerts = (db: Db, staffId: number): Promise<Alert[]> =>
  readAlerts(db, eb =>
    eb('alerts.type', '=', 'sos')
      .and('alerts.state', '=', 'open')
      // Implied by `state`, but this column is indexed.
      .and('alerts.resolvedAt', 'is', null)
      .and(
        'alerts.eventId',
        'in',
        db
          .selectFrom('eventStaff')
          .innerJoin('events', 'events.id', 'eventStaff.eventId')
          .select('events.id')
          .where('staffId', '=', staffId)
          .where('status', '<>', 'closed'),
      ),
  );
