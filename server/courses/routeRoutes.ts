import {LRUCache} from 'lru-cache';
import {z} from 'zod';
import {id, text} from '../../core/api/common';
import {mappedRoute, route, routeUploadAnswer} from '../../core/api/routes';
import type {Route} from '../../core/api/routes';
import {anyParticipant, organiserOf, staffOf} from '../access/rules';
import type {Feature} from '../context';
import type {Db} from '../db/database';
import {acceptFiles} from '../http/bodies';
import {ApiError} from '../http/errors';
import {idParams} from '../http/schemas';
import {placesAlong} from '../places/gazetteer';
import {changeSetup} from './changeSetup';
import {readGpx} from './readGpx';
import {saveRoute} from './saveRoute';

const MAX_GPX_BYTES = 40 * 2 ** 20;

const readRoute = async (db: Db, routeId: number): Promise<Route> => {
  const row = await db
    .selectFrom('routes')
    .select([
      'eventId',
      'gpxFileName',
      'lengthM',
      'simplifiedPoints as points',
      'waypoints',
    ])
    .where('id', '=', routeId)
    .executeTakeFirstOrThrow();
  return {...row, id: String(routeId), eventId: String(row.eventId)};
};

export const routeRoutes: Feature = async (app, context) => {
  const {db} = context;
  acceptFiles(app);

  // When a route is replaced, the whole field asks for the new one within seconds.
  const forPhones = new LRUCache<number, Buffer>({
    max: 32,
    fetchMethod: async routeId =>
      Buffer.from(JSON.stringify(await readRoute(db, routeId))),
  });

  app.post(
    '/events/:id/route',
    {
      config: organiserOf('event'),
      bodyLimit: MAX_GPX_BYTES,
      schema: {
        summary: "Replace a course's route with the GPX file in the body",
        consumes: ['application/octet-stream'],
        params: idParams,
        querystring: z.object({
          fileName: text(255).optional(),
          courseId: id.optional(),
        }),
        response: {200: routeUploadAnswer},
      },
    },
    async request => {
      const gpx = await readGpx(request.body as Buffer);
      const upload = {
        ...request.query,
        fileName: request.query.fileName || 'route.gpx',
      };
      return changeSetup(context, request, (trx, event) =>
        saveRoute(trx, event.id, upload, gpx),
      );
    },
  );

  app.get(
    '/routes/:id',
    {
      config: staffOf('route'),
      schema: {
        summary: 'A route to within 5 m, with the places around it',
        params: idParams,
        response: {200: mappedRoute},
      },
    },
    async ({params}) => {
      const found = await readRoute(db, params.id);
      return {...found, places: placesAlong(found.points)};
    },
  );

  app.get<{Reply: Buffer}>(
    '/me/route',
    {
      config: anyParticipant,
      schema: {
        summary: "The participant's route, to within 5 m",
        response: {200: route},
      },
    },
    async ({participant}, reply) => {
      const course = await db
        .selectFrom('courses')
        .select('routeId')
        .where('id', '=', participant.courseId)
        .executeTakeFirst();
      if (!course?.routeId) {
        throw new ApiError(404, 'not_found', 'This course has no route yet.');
      }
      reply.type('application/json; charset=utf-8');
      return forPhones.forceFetch(course.routeId);
    },
  );
};
