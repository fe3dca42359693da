import {listOf} from '../../core/api/common';
import {logEntry, logQuery, noteInput} from '../../core/api/incidentLog';
import {staffOf} from '../access/rules';
import type {Feature} from '../context';
import {idParams, key} from '../http/schemas';
import {participantsOfEvent} from '../participants/belonging';
import {readLog} from './readLog';
import {writeLog} from './writeLog';

export const incidentLogRoutes: Feature = async (app, {db, clock}) => {
  app.get(
    '/events/:id/log',
    {
      config: staffOf('event'),
      schema: {
        summary: 'Read the incident log, newest first',
        params: idParams,
        querystring: logQuery.extend({
          before: key.optional(),
          participantId: key.optional(),
        }),
        response: {200: listOf(logEntry)},
      },
    },
    async ({params, query: {before, ...page}}) => ({
      items: await readLog(db, params.id, {...page, beforeId: before}),
    }),
  );

  app.post(
    '/events/:id/log',
    {
      config: staffOf('event'),
      schema: {
        summary: 'Add a note to the incident log',
        params: idParams,
        body: noteInput,
        response: {200: logEntry},
      },
    },
    async ({params: {id: eventId}, body, staff}) => {
      const [participantId] = body.participantId
        ? await participantsOfEvent(db, eventId, [body.participantId])
        : [];
      const [id] = await writeLog(db, clock.now(), [
        {
          eventId,
          kind: 'note',
          text: body.text,
          staffId: staff.id,
          participantId,
        },
      ]);
      const [note] = await readLog(db, eventId, {limit: 1, beforeId: id + 1});
      return note;
    },
  );
};
