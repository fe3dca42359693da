import {DAY_MS} from '../../core/clock';
import type {Db} from '../db/database';
import type {Mail} from './mailer';

/** A mail that still fails this long after it was queued is marked as failed. */
export const MAIL_TTL_MS = DAY_MS;

/** Stores `mails` for delivery, in the caller's transaction if `db` is one. */
export const queueUrgentMail = async (
  db: Db,
  now: number,
  mails: Mail[],
  ttlMs: number = MAIL_TTL_MS,
): Promise<void> => {
  if (mails.length === 0) {
    return;
  }
  await db
    .insertInto('mailOutbox')
    .values(
      mails.map(mail => ({
        lane: 'urgent' as const,
        mail: JSON.stringify(mail),
        dueAt: new Date(now),
        expiresAt: new Date(now + ttlMs),
      })),
    )
    .execute();
};
