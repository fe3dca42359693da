import {sql} from 'kysely';
import {raceStatus} from '../../core/api/participants';
import type {ReadinessRow} from '../../core/api/readiness';
import {readinessProblems} from '../../core/readinessProblems';
import {isStillOut} from '../../core/rules/raceStatus';
import type {Assignment} from '../access/rules';
import type {Db} from '../db/database';
import {serializeList} from '../db/serializeList';
import {
  pageOfField,
  readParticipantRows,
  toParticipant,
} from './readParticipants';

/**
 * Returns `{items: RosterRow[]}` as JSON. Every console waits for it on opening, so
 * PostgreSQL serialises it in one round trip.
 */
export const readRosterJson = async (
  db: Db,
  eventId: number,
): Promise<Buffer> => {
  const {rows} = await sql<{items: string}>`
    select array_to_json(array(
      select array[id::text, bib, name, course_id::text]
      from participants where event_id = ${eventId} order by id
    ))::text items
  `.execute(db);
  return Buffer.from(`{"items":${rows[0].items}}`);
};

/** Returns `{items: Participant[]}` as JSON. `onlyOut` keeps those who are tracking or still out. */
export const readParticipantListJson = (
  db: Db,
  {eventId, role}: Assignment,
  onlyOut: boolean,
): Promise<Buffer> => {
  const trackingOrOut = db
    .selectFrom('runners')
    .select('participantId')
    .where(eb =>
      eb('phoneState', '=', 'tracking').or(
        'raceStatus',
        'in',
        raceStatus.options.filter(isStillOut),
      ),
    );
  return serializeList({
    readPage: page =>
      readParticipantRows(
        db,
        pageOfField(db, eventId, page).$if(onlyOut, field =>
          field.where('p.id', 'in', trackingOrOut),
        ),
        page.afterId,
      ),
    toItem: row => toParticipant(row, role),
  });
};

/** Returns `{items: ReadinessRow[]}` as JSON. */
export const readReadinessListJson = (
  db: Db,
  eventId: number,
): Promise<Buffer> =>
  serializeList({
    readPage: page =>
      pageOfField(db, eventId, page)
        .leftJoin('readiness', join =>
          join
            .onRef('readiness.participantId', '=', 'p.id')
            // The planner does not infer this bound from the one on p.id.
            .on('readiness.participantId', '>', page.afterId),
        )
        .select(['report', 'reportedAt'])
        .where('tokenHash', 'is not', null)
        .execute(),
    toItem: ({id, report, reportedAt}): ReadinessRow => [
      String(id),
      reportedAt?.toISOString() ?? null,
      report ? readinessProblems(report).map(({kind}) => kind) : [],
    ],
  });
