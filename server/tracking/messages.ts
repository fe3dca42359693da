import {sql} from 'kysely';
import type {UploadAnswer} from '../../core/api/points';
import type {Db} from '../db/database';
import {column} from './columns';

export type AddressedMessage = {
  id: number;
  courseId: number | null;
  participantIds: Set<number> | null;
  forPhone: UploadAnswer['messages'][number];
};

export type Receipt = {messageId: number; participantId: number};

/** Oldest first. */
export const readAddressedMessages = async (
  db: Db,
  eventId: number,
): Promise<AddressedMessage[]> => {
  const rows = await db
    .selectFrom('messages')
    .select(['id', 'text', 'sentAt', 'courseId', 'participantIds'])
    .where('eventId', '=', eventId)
    .orderBy('id')
    .execute();
  return rows.map(({id, text, sentAt, courseId, participantIds}) => ({
    id,
    courseId,
    participantIds: participantIds && new Set(participantIds),
    forPhone: {id: String(id), text, sentAt: sentAt.toISOString()},
  }));
};

export const isAddressedTo = (
  {courseId, participantIds}: AddressedMessage,
  runner: {id: number; courseId: number},
): boolean =>
  (participantIds?.has(runner.id) ?? true) &&
  (courseId === null || courseId === runner.courseId);

export const writeReceipts = async (
  trx: Db,
  now: number,
  receipts: Receipt[],
): Promise<void> => {
  if (receipts.length === 0) {
    return;
  }
  await sql`
    insert into message_receipts (message_id, participant_id, received_at)
    select *, ${new Date(now)} from unnest(
      ${column(receipts, receipt => receipt.messageId)}::int[],
      ${column(receipts, receipt => receipt.participantId)}::int[]
    )
    on conflict do nothing
  `.execute(trx);
};
