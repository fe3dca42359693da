import {z} from 'zod';
import {listOf} from '../../core/api/common';
import {
  codeMailProgress,
  codeMailRequest,
  codeRow,
} from '../../core/api/participants';
import {organiserOf} from '../access/rules';
import type {Feature} from '../context';
import {insistNotClosed} from '../events/readEvents';
import {idParams} from '../http/schemas';
import {sendJson} from '../http/sendJson';
import {participantsOfEvent} from '../participants/belonging';
import {queueCodeMails, readCodeMailProgress} from './codeMailing';
import {generateCodes} from './generateCodes';

export const codeRoutes: Feature = async (app, {db, clock, background}) => {
  app.get(
    '/events/:id/codes',
    {
      config: organiserOf('event'),
      schema: {
        summary: 'List the codes',
        params: idParams,
        response: {200: listOf(codeRow)},
      },
    },
    async ({params}, reply) =>
      sendJson(reply, await background.readCodes(params.id)),
  );

  app.post(
    '/events/:id/codes',
    {
      config: organiserOf('event'),
      schema: {
        summary: 'Give a code to everyone who has none',
        params: idParams,
        response: {200: z.object({generated: z.number()})},
      },
    },
    async ({params}) => ({generated: await generateCodes(db, params.id)}),
  );

  app.post(
    '/events/:id/codes/send',
    {
      config: organiserOf('event'),
      schema: {
        summary: 'Mail each participant their code once, in the background',
        params: idParams,
        body: codeMailRequest,
        response: {200: codeMailProgress},
      },
    },
    async ({params: {id: eventId}, body: {participantIds}}) => {
      await insistNotClosed(db, eventId);
      const named =
        participantIds &&
        (await participantsOfEvent(db, eventId, participantIds));
      await generateCodes(db, eventId);
      await queueCodeMails(db, eventId, named, clock.now());
      void background.wakeMailLane('codes');
      return readCodeMailProgress(db, eventId);
    },
  );

  app.get(
    '/events/:id/codes/send',
    {
      config: organiserOf('event'),
      schema: {
        summary: 'Say how far the mailing of codes has come',
        params: idParams,
        response: {200: codeMailProgress},
      },
    },
    ({params}) => readCodeMailProgress(db, params.id),
  );
};
