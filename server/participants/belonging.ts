import {sql} from 'kysely';
import type {Db} from '../db/database';
import {invalid} from '../http/errors';

// A route's rule covers the id in its path. These cover the ids in a body.

export const participantsOfEvent = async (
  db: Db,
  eventId: number,
  ids: string[],
): Promise<number[]> => {
  const wanted = [...new Set(ids)].map(Number);
  const {found} = await db
    .selectFrom('participants')
    .select(eb => eb.fn.countAll<number>().as('found'))
    .where('eventId', '=', eventId)
    .where('id', '=', sql<number>`any(${wanted})`)
    .executeTakeFirstOrThrow();
  if (found < wanted.length) {
    throw invalid('Choose participants of this event.');
  }
  return wanted;
};

/** With no id, the event's first course. */
export const courseOfEvent = (
  db: Db,
  eventId: number,
  id?: string,
): Promise<{id: number; name: string}> =>
  db
    .selectFrom('courses')
    .select(['id', 'name'])
    .where('eventId', '=', eventId)
    .$if(id !== undefined, query => query.where('id', '=', Number(id)))
    .orderBy('id')
    .executeTakeFirstOrThrow(() => invalid('Choose a course of this event.'));
