import {
  pushRegistration,
  sessionRequest,
  signInCodeRequest,
  staffMember,
  staffSession,
} from '../../core/api/staff';
import {MINUTE_MS} from '../../core/clock';
import {SESSION_MS} from '../access/callers';
import {anyone, anyStaff} from '../access/rules';
import {hashToken, newToken} from '../access/tokens';
import type {Feature} from '../context';
import type {Db} from '../db/database';
import {ApiError} from '../http/errors';
import {networkOf} from '../http/network';
import {noContent} from '../http/schemas';
import {describeStaff, ensureStaff, findStaffByEmail} from '../staff/members';
import {mailSignInCode, spendSignInCode} from './signInCodes';

const EXPIRING_TABLES = ['signInCodes', 'downloadTickets', 'sessions'] as const;

const openSession = async (
  db: Db,
  staffId: number,
  now: number,
): Promise<string> => {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({
      tokenHash: hashToken(token),
      staffId,
      expiresAt: new Date(now + SESSION_MS),
    })
    .execute();
  return token;
};

export const signInRoutes: Feature = async (app, context) => {
  const {db, clock, settings, jobs} = context;

  for (const email of settings.organiserEmails) {
    await ensureStaff(db, email);
  }

  jobs.every('forget expired sign-ins', MINUTE_MS, async () => {
    for (const table of EXPIRING_TABLES) {
      await db
        .deleteFrom(table)
        .where('expiresAt', '<', new Date(clock.now()))
        .execute();
    }
  });

  app.post(
    '/auth/code',
    {
      config: anyone,
      schema: {
        summary: 'Mail a sign-in code, if the address belongs to staff',
        body: signInCodeRequest,
        response: noContent,
      },
    },
    async ({body, ip, log}, reply) => {
      const staff = await findStaffByEmail(db, body.email);
      // Answering first keeps the timing from telling who is staff.
      reply.code(204).send();
      if (staff) {
        await mailSignInCode(context, staff, networkOf(ip)).catch(err =>
          log.error({err}, 'A sign-in code was not queued'),
        );
      }
      return reply;
    },
  );

  app.post(
    '/auth/session',
    {
      config: anyone,
      schema: {
        summary: 'Sign in with a mailed code',
        body: sessionRequest,
        response: {200: staffSession},
      },
    },
    async ({body: {email, code}, ip}) => {
      const staff = await findStaffByEmail(db, email);
      // An unknown address takes the same steps, under an id that nobody has.
      const attempt = {staffId: staff?.id ?? 0, code, network: networkOf(ip)};
      const token = await db
        .transaction()
        .execute(
          async trx =>
            (await spendSignInCode(trx, attempt, clock.now())) &&
            openSession(trx, attempt.staffId, clock.now()),
        );
      if (!staff || !token) {
        throw new ApiError(
          401,
          'wrong_code',
          'That code is wrong or has expired. Check it, or ask for a new one.',
        );
      }
      return {token, staff: await describeStaff(context, staff)};
    },
  );

  app.get(
    '/auth/session',
    {
      config: anyStaff,
      schema: {summary: 'Say who is signed in', response: {200: staffMember}},
    },
    ({staff}) => describeStaff(context, staff),
  );

  app.delete(
    '/auth/session',
    {config: anyStaff, schema: {summary: 'Sign out', response: noContent}},
    async ({tokenHash}, reply) => {
      await db
        .deleteFrom('sessions')
        .where('tokenHash', '=', tokenHash)
        .execute();
      reply.code(204);
    },
  );

  app.put(
    '/auth/push',
    {
      config: anyStaff,
      schema: {
        summary: "Store the caller's push endpoint",
        body: pushRegistration,
        response: noContent,
      },
    },
    async ({staff, body}, reply) => {
      await db
        .updateTable('staff')
        .set(body)
        .where('id', '=', staff.id)
        .execute();
      reply.code(204);
    },
  );
};
