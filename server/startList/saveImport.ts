import {sql} from 'kysely';
import type {RawBuilder} from 'kysely';
import type {Db} from '../db/database';
import {inTurns} from '../inTurns';
import {courseOfEvent} from '../participants/belonging';
import type {Tracking} from '../tracking/tracking';
import type {Entered, ImportPlan} from './planImport';
import type {Entry} from './readStartList';

const BATCH_SIZE = 5000;
const MIN_ROWS_FOR_ANALYZE = 1000;

export const readField = (db: Db, eventId: number): Promise<Entered[]> =>
  db
    .selectFrom('participants')
    .select(['id', 'bib', 'name', 'courseId', 'code'])
    .where('eventId', '=', eventId)
    .execute();

const asTable = (
  entries: (Entry & {id?: number})[],
): RawBuilder<unknown> => sql`
  json_to_recordset(${JSON.stringify(entries)}) as e (
    id int, "courseId" int, name text, bib text,
    "emergencyContact" text, email text, phone text
  )
`;

/** Without statistics for the new rows, PostgreSQL sorts the whole event for each page of a list. */
const updatePlannerStatistics = async (trx: Db): Promise<void> => {
  await sql`
    analyze (skip_locked)
      participants (id, event_id, course_id), runners (participant_id, event_id)
  `.execute(trx);
};

export const saveImport = async (
  trx: Db,
  tracking: Tracking,
  eventId: number,
  {additions, updates}: ImportPlan,
): Promise<void> => {
  const firstCourse = await courseOfEvent(trx, eventId);
  for await (const entries of inTurns(additions, BATCH_SIZE)) {
    await sql`
      insert into participants
        (event_id, course_id, name, bib, emergency_contact, email, phone)
      select ${eventId}, coalesce("courseId", ${firstCourse.id}), name, bib,
        "emergencyContact", email, phone
      from ${asTable(entries)}
    `.execute(trx);
  }

  // An empty cell never wipes a contact that was entered some other way.
  for await (const slice of inTurns(updates, BATCH_SIZE)) {
    const entries = slice.map(({entry, entered}) => ({
      ...entry,
      id: entered.id,
    }));
    await sql`
      update participants p set
        name = e.name,
        course_id = coalesce(e."courseId", p.course_id),
        emergency_contact =
          coalesce(nullif(e."emergencyContact", ''), p.emergency_contact),
        email = coalesce(nullif(e.email, ''), p.email),
        phone = coalesce(nullif(e.phone, ''), p.phone)
      from ${asTable(entries)}
      where p.id = e.id
    `.execute(trx);
  }

  const moved = updates.filter(
    ({entry, entered}) =>
      entry.courseId && Number(entry.courseId) !== entered.courseId,
  );
  await tracking.followCourse(
    trx,
    moved.map(({entered}) => entered.id),
  );

  if (additions.length >= MIN_ROWS_FOR_ANALYZE) {
    await updatePlannerStatistics(trx);
  }
};
