import {sql} from 'kysely';
import {listOf} from '../../core/api/common';
import {
  eventChange,
  eventInput,
  eventSummary,
  staffEvent,
} from '../../core/api/events';
import type {EventSummary, StaffEvent} from '../../core/api/events';
import {anyStaff, organiserOf, staffOf} from '../access/rules';
import type {Assignment} from '../access/rules';
import type {Feature} from '../context';
import type {Db} from '../db/database';
import {forbidden} from '../http/errors';
import {idParams} from '../http/schemas';
import {describeStaff} from '../staff/members';
import {eraseEvent} from './eraseEvent';
import {readEvent, readEventsOf} from './readEvents';
import {changeEvent, createEvent} from './saveEvent';

const readSummary = async (db: Db, eventId: number): Promise<EventSummary> => {
  const {rows} = await sql<EventSummary>`
    select count(*) as participants, count(code) as with_code,
      count(token_hash) as joined,
      (select count(*) from runners
        where event_id = ${eventId} and phone_state = 'tracking') as tracking,
      (select count(*) from event_staff where event_id = ${eventId}) as staff
    from participants where event_id = ${eventId}
  `.execute(db);
  return rows[0];
};

export const eventRoutes: Feature = async (app, context) => {
  const {db} = context;
  const eventFor = async ({
    eventId,
    role,
  }: Assignment): Promise<StaffEvent> => ({
    ...(await readEvent(db, eventId)),
    role,
  });

  app.get(
    '/events',
    {
      config: anyStaff,
      schema: {
        summary: "List the caller's events",
        response: {200: listOf(staffEvent)},
      },
    },
    async ({staff}) => ({items: await readEventsOf(db, staff.id)}),
  );

  app.post(
    '/events',
    {
      config: anyStaff,
      schema: {
        summary: 'Create an event with one course. Organisers only',
        body: eventInput,
        response: {200: staffEvent},
      },
    },
    async ({staff, body}) => {
      const {role} = await describeStaff(context, staff);
      if (role !== 'organiser') {
        throw forbidden('Only an organiser can create an event.');
      }
      return eventFor({
        eventId: await createEvent(context, staff.id, body),
        role,
      });
    },
  );

  app.get(
    '/events/:id',
    {
      config: staffOf('event'),
      schema: {
        summary: 'Read an event',
        params: idParams,
        response: {200: staffEvent},
      },
    },
    ({assignment}) => eventFor(assignment),
  );

  app.patch(
    '/events/:id',
    {
      config: organiserOf('event'),
      schema: {
        summary: 'Edit an event, set it live or close it',
        params: idParams,
        body: eventChange,
        response: {200: staffEvent},
      },
    },
    async ({staff, assignment, body}) => {
      await changeEvent(context, staff.id, assignment.eventId, body);
      return eventFor(assignment);
    },
  );

  app.get(
    '/events/:id/summary',
    {
      config: staffOf('event'),
      schema: {
        summary: 'Count the participants, codes, phones and staff',
        params: idParams,
        response: {200: eventSummary},
      },
    },
    ({params}) => readSummary(db, params.id),
  );

  app.post(
    '/events/:id/erase',
    {
      config: organiserOf('event'),
      schema: {
        summary: "Erase a closed event's positions and contacts",
        params: idParams,
        response: {200: staffEvent},
      },
    },
    async ({staff, assignment}) => {
      await eraseEvent(context, staff.id, assignment.eventId);
      return eventFor(assignment);
    },
  );
};
