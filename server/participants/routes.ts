import {z} from 'zod';
import {listOf} from '../../core/api/common';
import {
  participant,
  participantChange,
  participantDetail,
  participantInput,
} from '../../core/api/participants';
import {locationPoint} from '../../core/api/points';
import {organiserOf, staffOf} from '../access/rules';
import type {Feature} from '../context';
import {forbidden} from '../http/errors';
import {idParams, noContent} from '../http/schemas';
import {resetPhone} from '../phone/binding';
import {readDetail, readTrail} from './readDetail';
import {readParticipant} from './readParticipants';
import {
  addParticipant,
  changeParticipant,
  removeParticipant,
} from './saveParticipant';

const OPERATORS_MAY_CHANGE = ['raceStatus', 'courseId'];

const trailQuery = z.object({
  limit: z.coerce.number().int().min(1).max(5000).default(500),
});

export const participantRoutes: Feature = async (app, context) => {
  const {db} = context;

  app.post(
    '/events/:id/participants',
    {
      config: organiserOf('event'),
      schema: {
        summary: 'Add a participant',
        params: idParams,
        body: participantInput,
        response: {200: participant},
      },
    },
    async ({params, body}) =>
      readParticipant(
        db,
        await addParticipant(context, params.id, body),
        'organiser',
      ),
  );

  app.get(
    '/participants/:id',
    {
      config: staffOf('participant'),
      schema: {
        summary: 'Read one participant in detail',
        params: idParams,
        response: {200: participantDetail},
      },
    },
    ({params, assignment}) => readDetail(db, params.id, assignment.role),
  );

  app.patch(
    '/participants/:id',
    {
      config: staffOf('participant'),
      schema: {
        summary:
          'Edit a participant. Operators may set the race status and the course',
        params: idParams,
        body: participantChange,
        response: {200: participantDetail},
      },
    },
    async ({params, body, staff, assignment: {role}}) => {
      if (
        role === 'operator' &&
        Object.keys(body).some(field => !OPERATORS_MAY_CHANGE.includes(field))
      ) {
        throw forbidden(
          'Operators can change only the race status and the course.',
        );
      }
      await changeParticipant(context, staff.id, params.id, body);
      return readDetail(db, params.id, role);
    },
  );

  app.delete(
    '/participants/:id',
    {
      config: organiserOf('participant'),
      schema: {
        summary: 'Remove a participant, with their points',
        params: idParams,
        response: noContent,
      },
    },
    async ({params, staff}, reply) => {
      await removeParticipant(context, staff.id, params.id);
      reply.code(204);
    },
  );

  app.post(
    '/participants/:id/reset-device',
    {
      config: organiserOf('participant'),
      schema: {
        summary:
          "Free the code for another phone, and end the old phone's token",
        params: idParams,
        response: {200: participant},
      },
    },
    async ({params, staff}) => {
      await resetPhone(context, staff.id, params.id);
      return readParticipant(db, params.id, 'organiser');
    },
  );

  app.get(
    '/participants/:id/points',
    {
      config: staffOf('participant'),
      schema: {
        summary: "Read a participant's newest points, in seq order",
        params: idParams,
        querystring: trailQuery,
        response: {200: listOf(locationPoint)},
      },
    },
    async ({params, query}) => ({
      items: await readTrail(db, params.id, query.limit),
    }),
  );
};
