import {DAY_MS} from '../../core/clock';
import type {Db} from '../db/database';
import {ApiError} from '../http/errors';
import type {
  Assignment,
  ParticipantCaller,
  StaffCaller,
  Subject,
} from './rules';

/** Counted from the last use, so that no session ends in the middle of a race. */
export const SESSION_MS = 14 * DAY_MS;

export const signedOut = (): ApiError =>
  new ApiError(401, 'unauthorized', 'You are signed out. Sign in again.');

export const notJoined = (): ApiError =>
  new ApiError(
    401,
    'unauthorized',
    'This phone is not joined to an event. Enter your code again.',
  );

export const findParticipantCaller = (
  db: Db,
  tokenHash: Buffer,
): Promise<ParticipantCaller | undefined> =>
  db
    .selectFrom('participants')
    .select(['id', 'eventId', 'courseId'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();

/** Finding a session counts as using it. */
export const findStaffCaller = async (
  db: Db,
  tokenHash: Buffer,
  now: number,
): Promise<StaffCaller | undefined> => {
  const session = await db
    .selectFrom('sessions')
    .innerJoin('staff', 'staff.id', 'sessions.staffId')
    .select(['staff.id', 'staff.email', 'sessions.expiresAt'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', new Date(now))
    .executeTakeFirst();
  if (session && session.expiresAt.getTime() < now + SESSION_MS - DAY_MS) {
    await db
      .updateTable('sessions')
      .set({expiresAt: new Date(now + SESSION_MS)})
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return session && {id: session.id, email: session.email};
};

const TABLE_OF = {
  participant: 'participants',
  alert: 'alerts',
  course: 'courses',
  route: 'routes',
  checkpoint: 'checkpoints',
  message: 'messages',
} as const;

export const findAssignment = (
  db: Db,
  staffId: number,
  subject: Exclude<Subject, 'eventInQuery'>,
  id: number,
): Promise<Assignment | undefined> =>
  db
    .selectFrom('eventStaff')
    .select(['eventId', 'role'])
    .where('staffId', '=', staffId)
    .where(
      'eventId',
      '=',
      subject === 'event'
        ? id
        : db
            .selectFrom(TABLE_OF[subject])
            .select('eventId')
            .where('id', '=', id),
    )
    .executeTakeFirst();
