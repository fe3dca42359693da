import {
  me,
  phoneChange,
  plainJoinCode,
  redeemAnswer,
  redeemRequest,
} from '../../core/api/phone';
import type {Me} from '../../core/api/phone';
import {readinessReport} from '../../core/api/readiness';
import {anyone, anyParticipant} from '../access/rules';
import type {Context, Feature} from '../context';
import type {Db} from '../db/database';
import {readEvent} from '../events/readEvents';
import {ApiError, notFound} from '../http/errors';
import {networkOf} from '../http/network';
import {noContent} from '../http/schemas';
import {readParticipant} from '../participants/readParticipants';
import {bindPhone, leaveEvent, startOrStop, undoRedeem} from './binding';
import {createGuessLimit} from './guessLimit';

const holderOf = async (db: Db, code: string): Promise<number | undefined> => {
  const holder = await db
    .selectFrom('participants')
    .select('id')
    .where('code', '=', plainJoinCode(code))
    .executeTakeFirst();
  return holder?.id;
};

const readMe = async ({db, clock}: Context, id: number): Promise<Me> => {
  // Read first, so that a change made meanwhile leaves the phone with an old revision.
  const {eventId, revision} = await db
    .selectFrom('participants')
    .select(['eventId', 'revision'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('participant'));
  const event = await readEvent(db, eventId);
  return {
    participant: await readParticipant(db, id, 'participant'),
    event,
    revision: `${event.revision}.${revision}`,
    serverTime: new Date(clock.now()).toISOString(),
  };
};

export const phoneRoutes: Feature = async (app, context) => {
  const {db, clock} = context;
  const limitGuesses = createGuessLimit();

  app.post(
    '/codes/redeem',
    {
      config: anyone,
      schema: {
        summary: 'Bind a code to a phone',
        body: redeemRequest,
        response: {200: redeemAnswer},
      },
    },
    async ({body: {code, deviceId}, ip}) => {
      const id = await limitGuesses(networkOf(ip), deviceId, () =>
        holderOf(db, code),
      );
      if (id === undefined) {
        throw new ApiError(404, 'not_found', 'Code not recognised');
      }
      const session = await bindPhone(context, id, deviceId);
      return {...(await readMe(context, id)), ...session};
    },
  );

  app.get(
    '/me',
    {
      config: anyParticipant,
      schema: {
        summary: "Read the caller's entry and event",
        response: {200: me},
      },
    },
    ({participant}) => readMe(context, participant.id),
  );

  app.patch(
    '/me',
    {
      config: anyParticipant,
      schema: {
        summary: 'START or STOP',
        body: phoneChange,
        response: {200: me},
      },
    },
    async request => {
      await startOrStop(context, request, request.body);
      return readMe(context, request.participant.id);
    },
  );

  app.put(
    '/me/readiness',
    {
      config: anyParticipant,
      schema: {
        summary: "Report the phone's permissions and battery",
        body: readinessReport,
        response: noContent,
      },
    },
    async ({participant, body}, reply) => {
      const latest = {
        report: JSON.stringify(body),
        reportedAt: new Date(clock.now()),
      };
      await db
        .insertInto('readiness')
        .values({participantId: participant.id, ...latest})
        .onConflict(earlier =>
          earlier.column('participantId').doUpdateSet(latest),
        )
        .execute();
      reply.code(204);
    },
  );

  app.delete(
    '/me/device',
    {
      config: anyParticipant,
      schema: {
        summary: '"Not me": free the code and end the token',
        response: noContent,
      },
    },
    async (request, reply) => {
      await undoRedeem(context, request);
      reply.code(204);
    },
  );

  app.delete(
    '/me/session',
    {
      config: anyParticipant,
      schema: {
        summary: '"Leave event": stop and end the token. The code stays bound',
        response: noContent,
      },
    },
    async (request, reply) => {
      await leaveEvent(context, request);
      reply.code(204);
    },
  );
};
