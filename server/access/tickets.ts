import {MINUTE_MS} from '../../core/clock';
import type {Db} from '../db/database';
import {hashToken, newToken} from './tokens';

const TICKET_MS = 2 * MINUTE_MS;

/** A ticket lends a session to one path, for a browser that cannot send a header. */
export const issueTicket = async (
  db: Db,
  sessionHash: Buffer,
  path: string,
  now: number,
): Promise<string> => {
  const ticket = newToken();
  await db
    .insertInto('downloadTickets')
    .values({
      ticketHash: hashToken(ticket),
      sessionHash,
      path,
      expiresAt: new Date(now + TICKET_MS),
    })
    .execute();
  return ticket;
};

export const sessionOfTicket = async (
  db: Db,
  ticket: string,
  path: string,
  now: number,
): Promise<Buffer | null> => {
  const found = await db
    .selectFrom('downloadTickets')
    .select('sessionHash')
    .where('ticketHash', '=', hashToken(ticket))
    .where('path', '=', path)
    .where('expiresAt', '>', new Date(now))
    .executeTakeFirst();
  return found?.sessionHash ?? null;
};
