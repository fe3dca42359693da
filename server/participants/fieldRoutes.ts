import {z} from 'zod';
import {listOf} from '../../core/api/common';
import {participant, rosterRow} from '../../core/api/participants';
import {readinessRow} from '../../core/api/readiness';
import {staffOf} from '../access/rules';
import type {Feature} from '../context';
import {eventIdQuery, idParams} from '../http/schemas';
import {sendJson} from '../http/sendJson';

const fieldQuery = eventIdQuery.extend({
  out: z
    .stringbool()
    .default(false)
    .describe('Only those who are tracking or still out'),
});

export const fieldRoutes: Feature = async (app, {background}) => {
  app.get(
    '/participants',
    {
      config: staffOf('eventInQuery'),
      schema: {
        summary: 'List the whole field',
        querystring: fieldQuery,
        response: {200: listOf(participant)},
      },
    },
    async ({query, assignment}, reply) =>
      sendJson(reply, await background.readParticipants(assignment, query.out)),
  );

  app.get(
    '/events/:id/roster',
    {
      config: staffOf('event'),
      schema: {
        summary: 'List the ids, bibs, names and courses of the field',
        params: idParams,
        response: {200: listOf(rosterRow)},
      },
    },
    async ({params}, reply) =>
      sendJson(reply, await background.readRoster(params.id)),
  );

  app.get(
    '/events/:id/readiness',
    {
      config: staffOf('event'),
      schema: {
        summary: 'List the joined phones, with what is wrong with each',
        params: idParams,
        response: {200: listOf(readinessRow)},
      },
    },
    async ({params}, reply) =>
      sendJson(reply, await background.readReadiness(params.id)),
  );
};
