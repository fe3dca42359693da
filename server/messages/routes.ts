import {id, listOf} from '../../core/api/common';
import {message, messageInput} from '../../core/api/messages';
import type {MessageInput} from '../../core/api/messages';
import {staffOf} from '../access/rules';
import type {Feature} from '../context';
import type {Db} from '../db/database';
import {insistNotClosed} from '../events/readEvents';
import {invalid} from '../http/errors';
import {idParams} from '../http/schemas';
import {writeLog} from '../incidentLog/writeLog';
import {announce} from '../live/changeBus';
import {courseOfEvent, participantsOfEvent} from '../participants/belonging';
import {readMessages, readWaitingIds} from './readMessages';

type Audience = {inWords: string; courseId?: number; participantIds?: number[]};

const readAudience = async (
  db: Db,
  eventId: number,
  {courseId, participantIds}: MessageInput,
): Promise<Audience> => {
  if (courseId && participantIds) {
    throw invalid('Send to a course or to named participants, not to both.');
  }
  if (courseId) {
    const course = await courseOfEvent(db, eventId, courseId);
    return {inWords: course.name, courseId: course.id};
  }
  if (participantIds) {
    const ids = await participantsOfEvent(db, eventId, participantIds);
    return {
      inWords:
        ids.length > 1 ? `${ids.length} participants` : 'one participant',
      participantIds: ids,
    };
  }
  return {inWords: 'everyone'};
};

export const messageRoutes: Feature = async (app, {db, clock}) => {
  app.post(
    '/events/:id/messages',
    {
      config: staffOf('event'),
      schema: {
        summary: 'Send a message to some participants, a course or everyone',
        params: idParams,
        body: messageInput,
        response: {200: message},
      },
    },
    async ({params: {id: eventId}, body, staff}) => {
      await insistNotClosed(db, eventId);
      const {inWords, courseId, participantIds} = await readAudience(
        db,
        eventId,
        body,
      );
      const now = clock.now();
      return db.transaction().execute(async trx => {
        const stored = await trx
          .insertInto('messages')
          .values({
            eventId,
            courseId,
            participantIds,
            text: body.text,
            sentAt: new Date(now),
            sentBy: staff.id,
          })
          .returning('id')
          .executeTakeFirstOrThrow();
        await writeLog(trx, now, [
          {
            eventId,
            kind: 'message',
            text: `Message to ${inWords}: ${body.text}`,
            staffId: staff.id,
            participantId:
              participantIds?.length === 1 ? participantIds[0] : null,
          },
        ]);
        await announce(trx, eventId, 'messages');
        const [sent] = await readMessages(trx, eventId, stored.id);
        return sent;
      });
    },
  );

  app.get(
    '/events/:id/messages',
    {
      config: staffOf('event'),
      schema: {
        summary: 'List the messages, with how many have received each',
        params: idParams,
        response: {200: listOf(message)},
      },
    },
    async ({params}) => ({items: await readMessages(db, params.id)}),
  );

  app.get(
    '/messages/:id/waiting',
    {
      config: staffOf('message'),
      schema: {
        summary: 'List the participants who have not yet received a message',
        params: idParams,
        response: {200: listOf(id)},
      },
    },
    async ({params}) => ({items: await readWaitingIds(db, params.id)}),
  );
};
