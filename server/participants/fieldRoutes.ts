import {z} from 'zod';
import {listOf} from '../../core/api/common';
import {participant, raceStatus, rosterRow} from '../../core/api/participants';
import {readinessRow} from '../../core/api/readiness';
import type {ReadinessRow} from '../../core/api/readiness';
import {readinessProblems} from '../../core/readinessProblems';
import {isStillOut} from '../../core/rules/raceStatus';
import {staffOf} from '../access/rules';
import type {Feature} from '../context';
import {sendJson} from '../http/jsonInTurns';
import {sendLongList} from '../http/longList';
import {eventIdQuery, idParams} from '../http/schemas';
import {
  pageOfField,
  readParticipantRows,
  toParticipant,
} from './readParticipants';
import {readRosterJson} from './readRoster';

const fieldQuery = eventIdQuery.extend({
  out: z
    .stringbool()
    .default(false)
    .describe('Only those who are tracking or still out'),
});

export const fieldRoutes: Feature = async (app, {db}) => {
  const trackingOrOut = db
    .selectFrom('runners')
    .select('participantId')
    .where(eb =>
      eb('phoneState', '=', 'tracking').or(
        'raceStatus',
        'in',
        raceStatus.options.filter(isStillOut),
      ),
    );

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
    ({query: {eventId, out}, assignment}, reply) =>
      sendLongList(reply, {
        readPage: page =>
          readParticipantRows(
            pageOfField(db, eventId, page).$if(out, field =>
              field.where('p.id', 'in', trackingOrOut),
            ),
            page.afterId,
          ),
        toItem: row => toParticipant(row, assignment.role),
      }),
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
      sendJson(reply, await readRosterJson(db, params.id)),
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
    ({params}, reply) =>
      sendLongList(reply, {
        readPage: page =>
          pageOfField(db, params.id, page)
            .leftJoin('readiness', join =>
              join
                .onRef('readiness.participantId', '=', 'p.id')
                // The planner does not infer this bound from the one on p.id.
                .on('readiness.participantId', '>', page.afterId),
            )
            .select(['report', 'reportedAt'])
            .where('tokenHash', 'is not', null)
            .execute(),
        toItem: ({id, report, reportedAt}): ReadinessRow => [
          String(id),
          reportedAt?.toISOString() ?? null,
          report ? readinessProblems(report).map(({kind}) => kind) : [],
        ],
      }),
  );
};
