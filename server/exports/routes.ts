import type {FastifyReply, FastifyRequest} from 'fastify';
import {organiserOf, staffOf} from '../access/rules';
import type {Feature} from '../context';
import {idParams} from '../http/schemas';
import {readParticipant} from '../participants/readParticipants';
import type {ExportName} from './readCsvExport';
import {trailGpx} from './trailGpx';

const setAttachmentHeaders = (
  reply: FastifyReply,
  fileName: string,
  type: string,
): void => {
  reply
    .type(`${type}; charset=utf-8`)
    .header('content-disposition', `attachment; filename="${fileName}"`);
};

export const exportRoutes: Feature = async (app, {db, background}) => {
  const createCsvHandler =
    (name: ExportName) =>
    async (
      {assignment}: FastifyRequest,
      reply: FastifyReply,
    ): Promise<Uint8Array> => {
      const csv = await background.readCsvExport(name, assignment);
      setAttachmentHeaders(
        reply,
        `${name}-event-${assignment.eventId}.csv`,
        'text/csv',
      );
      return csv;
    };

  app.get(
    '/events/:id/codes.csv',
    {
      config: organiserOf('event'),
      schema: {summary: 'Export the codes', params: idParams},
    },
    createCsvHandler('codes'),
  );

  app.get(
    '/events/:id/roll-call.csv',
    {
      config: staffOf('event'),
      schema: {summary: 'Export the roll call', params: idParams},
    },
    createCsvHandler('roll-call'),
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
    createCsvHandler('incident-log'),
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
      setAttachmentHeaders(
        reply,
        `trail-${bib.replace(/\W/g, '_')}.gpx`,
        'application/gpx+xml',
      );
      // XML has no way to write a control character.
      return trailGpx(`${bib} ${name}`.replace(/\p{Cc}/gu, ' '), points);
    },
  );
};
