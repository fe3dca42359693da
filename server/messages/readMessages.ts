import {sql} from 'kysely';
import type {Message} from '../../core/api/messages';
import type {Db} from '../db/database';

// A message stores whom it is for, and no row for each of them. So sending to
// a whole field costs one insert, and a late entry gets the message too.

const recipients = sql<number>`case
  when m.participant_ids is not null then
    (select count(*) from participants where id = any(m.participant_ids))
  else
    (select coalesce(sum(size), 0)::int from field
      where m.course_id is null or field.course_id = m.course_id)
  end`;

const received = sql<number>`case
  when m.course_id is null then
    (select count(*) from message_receipts where message_id = m.id)
  else
    (select count(*) from message_receipts r
      join participants p on p.id = r.participant_id
      where r.message_id = m.id and p.course_id = m.course_id)
  end`;

/** Newest first. */
export const readMessages = async (
  db: Db,
  eventId: number,
  onlyId?: number,
): Promise<Message[]> => {
  const rows = await db
    .with(
      cte => cte('field').materialized(),
      query =>
        query
          .selectFrom('participants')
          .select(eb => ['courseId', eb.fn.countAll().as('size')])
          .where('eventId', '=', eventId)
          .groupBy('courseId'),
    )
    .selectFrom('messages as m')
    .innerJoin('staff', 'staff.id', 'm.sentBy')
    .select(['m.id', 'm.text', 'm.sentAt', 'm.courseId', 'm.participantIds'])
    .select('staff.email as sentByEmail')
    .select([recipients.as('recipients'), received.as('received')])
    .where(eb => eb.and({'m.eventId': eventId, 'm.id': onlyId}))
    .orderBy('m.id', 'desc')
    .execute();
  return rows.map(row => ({
    ...row,
    id: String(row.id),
    sentAt: row.sentAt.toISOString(),
    courseId: row.courseId?.toString() ?? null,
    participantIds: row.participantIds?.map(String) ?? null,
  }));
};

export const readWaitingIds = async (
  db: Db,
  messageId: number,
): Promise<string[]> => {
  const {rows} = await sql<{ids: string[] | null}>`
    select json_agg(id::text order by id) as ids from (
      select p.id from messages m
      join participants p on p.event_id = m.event_id
      where m.id = ${messageId} and m.participant_ids is null
        and (m.course_id is null or m.course_id = p.course_id)
      union all
      select p.id from messages m
      join participants p on p.id = any(m.participant_ids)
      where m.id = ${messageId}
      except
      select participant_id from message_receipts where message_id = ${messageId}
    ) waiting
  `.execute(db);
  return rows[0].ids ?? [];
};
