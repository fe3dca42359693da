import {listOf} from '../../core/api/common';
import {staffAssignment, staffMember} from '../../core/api/staff';
import type {StaffMember, StaffRole} from '../../core/api/staff';
import {organiserOf} from '../access/rules';
import type {StaffCaller} from '../access/rules';
import type {Feature} from '../context';
import type {Db} from '../db/database';
import {lockEvent} from '../events/readEvents';
import {conflict, notFound} from '../http/errors';
import {idParams, key, noContent} from '../http/schemas';
import {writeLog} from '../incidentLog/writeLog';
import {announce} from '../live/changeBus';
import {ensureStaff} from './members';

/** An organiser is not told of the other events that someone works on. */
const asMember = (
  {id, email, role}: StaffCaller & {role: StaffRole},
  eventId: number,
): StaffMember => ({
  userId: String(id),
  email,
  role,
  eventIds: [String(eventId)],
});

const readStaff = async (db: Db, eventId: number): Promise<StaffMember[]> => {
  const rows = await db
    .selectFrom('eventStaff')
    .innerJoin('staff', 'staff.id', 'eventStaff.staffId')
    .select(['id', 'email', 'role'])
    .where('eventId', '=', eventId)
    .orderBy('email')
    .execute();
  return rows.map(row => asMember(row, eventId));
};

const insistOnAnOrganiser = async (db: Db, eventId: number): Promise<void> => {
  const staff = await readStaff(db, eventId);
  if (!staff.some(({role}) => role === 'organiser')) {
    throw conflict(
      'last_organiser',
      'An event needs an organiser. Add another one first.',
    );
  }
};

export const staffRoutes: Feature = async (app, {db, clock}) => {
  app.get(
    '/events/:id/staff',
    {
      config: organiserOf('event'),
      schema: {
        summary: "List an event's staff",
        params: idParams,
        response: {200: listOf(staffMember)},
      },
    },
    async ({params}) => ({items: await readStaff(db, params.id)}),
  );

  app.post(
    '/events/:id/staff',
    {
      config: organiserOf('event'),
      schema: {
        summary: 'Assign someone to an event, or change their role',
        params: idParams,
        body: staffAssignment,
        response: {200: staffMember},
      },
    },
    ({params: {id: eventId}, body: {email, role}, staff}) =>
      db.transaction().execute(async trx => {
        await lockEvent(trx, eventId);
        const member = await ensureStaff(trx, email);
        await trx
          .insertInto('eventStaff')
          .values({eventId, staffId: member.id, role})
          .onConflict(assigned =>
            assigned.columns(['eventId', 'staffId']).doUpdateSet({role}),
          )
          .execute();
        await insistOnAnOrganiser(trx, eventId);
        const text = `Made ${email} an ${role}`;
        await writeLog(trx, clock.now(), [
          {eventId, kind: 'event', text, staffId: staff.id},
        ]);
        await announce(trx, eventId, 'event');
        return asMember({...member, role}, eventId);
      }),
  );

  app.delete(
    '/events/:id/staff/:userId',
    {
      config: organiserOf('event'),
      schema: {
        summary: "End someone's access to an event, open streams included",
        params: idParams.extend({userId: key}),
        response: noContent,
      },
    },
    async ({params: {id: eventId, userId}, staff}, reply) => {
      await db.transaction().execute(async trx => {
        await lockEvent(trx, eventId);
        const {email} = await trx
          .deleteFrom('eventStaff')
          .using('staff')
          .whereRef('staff.id', '=', 'eventStaff.staffId')
          .where('eventId', '=', eventId)
          .where('staffId', '=', userId)
          .returning('staff.email')
          .executeTakeFirstOrThrow(() => notFound('staff member'));
        await insistOnAnOrganiser(trx, eventId);
        const text = `Removed ${email} from the staff`;
        await writeLog(trx, clock.now(), [
          {eventId, kind: 'event', text, staffId: staff.id},
        ]);
      });
      reply.code(204);
    },
  );
};
