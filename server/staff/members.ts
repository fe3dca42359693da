import type {StaffMember} from '../../core/api/staff';
import type {StaffCaller} from '../access/rules';
import type {Foundation} from '../context';
import type {Db} from '../db/database';

export const findStaffByEmail = (
  db: Db,
  email: string,
): Promise<StaffCaller | undefined> =>
  db
    .selectFrom('staff')
    .select(['id', 'email'])
    .where('email', '=', email)
    .executeTakeFirst();

export const ensureStaff = async (
  db: Db,
  email: string,
): Promise<StaffCaller> =>
  (await findStaffByEmail(db, email)) ??
  db
    .insertInto('staff')
    .values({email})
    .onConflict(taken => taken.column('email').doUpdateSet({email}))
    .returning(['id', 'email'])
    .executeTakeFirstOrThrow();

/** An organiser is named in the settings, or has been made one for some event. */
export const describeStaff = async (
  {db, settings}: Foundation,
  {id, email}: StaffCaller,
): Promise<StaffMember> => {
  const assignments = await db
    .selectFrom('eventStaff')
    .select(['eventId', 'role'])
    .where('staffId', '=', id)
    .orderBy('eventId')
    .execute();
  const organises =
    settings.organiserEmails.includes(email) ||
    assignments.some(({role}) => role === 'organiser');
  return {
    userId: String(id),
    email,
    role: organises ? 'organiser' : 'operator',
    eventIds: assignments.map(({eventId}) => String(eventId)),
  };
};
