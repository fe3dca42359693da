import type {FastifyReply, FastifyRequest} from 'fastify';
import {organiserOf, staffOf} from '../access/rules';
import type {Feature} from '../context';
import {readEvent} from '../events/readEvents';
import {idParams} from '../http/schemas';
import {readParticipant} from '../participants/readParticipants';
import {asAttachment, sendCsv} from './sendCsv';
import {createCodeSheet, createLogSheet, createRollCallSheet} from './sheets';
import type {SheetOf} from './sheets';
import {trailGpx} from './trailGpx';

export const exportRoutes: Feature = async (app, {db}) => {
  const exporting =
    <Row>(name: string, sheetOf: SheetOf<Row>) =>
    async (
      {assignment}: FastifyRequest,
      reply: FastifyReply,
    ): Promise<void> => {
      const event = await readEvent(db, assignment.eventId);
      await sendCsv(
        reply,
        `${name}-event-${event.id}.csv`,
        sheetOf(db, assignment, event),
      );
    };

  app.get(
    '/events/:id/codes.csv',
    {
      config: organiserOf('event'),
      schema: {summary: 'Export the codes', params: idParams},
    },
    exporting('codes', createCodeSheet),
  );

  app.get(
    '/events/:id/roll-call.csv',
    {
      config: staffOf('event'),
      schema: {summary: 'Export the roll call', params: idParams},
    },
    exporting('roll-call', createRollCallSheet),
  );

  app.get(
    '/events/:id/log.csv',
    {
      config: staffOf('event'),
      schema: {
        summary: 'Export the incident log, newest first',
        params: idParams,
      },
    },
    exporting('incident-log', createLogSheet),
  );

  app.get(
    '/participants/:id/trail.gpx',
    {
      config: staffOf('participant'),
      schema: {summary: "Export a participant's trail", params: idParams},
    },
    async ({params, assignment}, reply) => {
      const {bib, name} = await readParticipant(db, params.id, assignment.role);
      const points = await db
        .selectFrom('points')
        .select(['lat', 'lon', 'ts'])
        .where('participantId', '=', params.id)
        .orderBy('seq')
        .execute();
      asAttachment(
        reply,
        `trail-${bib.replace(/\W/g, '_')}.gpx`,
        'application/gpx+xml',
      );
      // XML has no way to write a control character.
      return trailGpx(`${bib} ${name}`.replace(/\p{Cc}/gu, ' '), points);
    },
  );
};
