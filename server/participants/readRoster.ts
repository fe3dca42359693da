import {sql} from 'kysely';
import type {Db} from '../db/database';

/**
 * Returns `{items: RosterRow[]}` as JSON. Every console waits for it on opening, so
 * PostgreSQL serialises it in one round trip, at almost no cost to the event loop.
 */
export const readRosterJson = async (
  db: Db,
  eventId: number,
): Promise<Buffer> => {
  const {rows} = await sql<{items: string}>`
    select coalesce(
      json_agg(array[id::text, bib, name, course_id::text] order by id), '[]'
    )::text items
    from participants where event_id = ${eventId}
  `.execute(db);
  return Buffer.from(`{"items":${rows[0].items}}`);
};
