import {sql} from 'kysely';
import type {LogEntry} from '../../core/api/incidentLog';
import type {Db} from '../db/database';

export type NewLogEntry = {
  eventId: number;
  kind: LogEntry['kind'];
  /** The server's own words hold no position and no contact. */
  text: string;
  staffId?: number | null;
  participantId?: number | null;
};

/** Appends any number of entries in one statement, and resolves to their ids. */
export const writeLog = async (
  db: Db,
  now: number,
  entries: NewLogEntry[],
): Promise<number[]> => {
  if (entries.length === 0) {
    return [];
  }
  const column = (name: keyof NewLogEntry): unknown[] =>
    entries.map(entry => entry[name] ?? null);
  const {rows} = await sql<{id: number}>`
    insert into incident_log
      (event_id, at, kind, text, staff_id, participant_id, bib, name)
    select e.event_id, ${new Date(now)}, e.kind, e.text, e.staff_id,
      e.participant_id, p.bib, p.name
    from unnest(
      ${column('eventId')}::int[], ${column('kind')}::text[],
      ${column('text')}::text[], ${column('staffId')}::int[],
      ${column('participantId')}::int[]
    ) with ordinality e (event_id, kind, text, staff_id, participant_id, place)
    left join participants p on p.id = e.participant_id
    order by e.place
    returning id
  `.execute(db);
  return rows.map(({id}) => id);
};
