import {randomInt} from 'node:crypto';
import {sql} from 'kysely';
import {SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_MINUTES} from '../../core/api/staff';
import {MINUTE_MS} from '../../core/clock';
import type {StaffCaller} from '../access/rules';
import {hashToken} from '../access/tokens';
import type {Foundation} from '../context';
import type {Db} from '../db/database';
import {queueUrgentMail} from '../mail/outbox';
import {signInMail} from './signInMail';

const CODE_MS = SIGN_IN_CODE_MINUTES * MINUTE_MS;
const UNUSED_CODES_PER_NETWORK = 10;
const TRIES = 5;

/** Requests that arrive together take turns, so that each sees the counts of the last. */
const lockStaff = (db: Db, id: number): Promise<unknown> =>
  db
    .selectFrom('staff')
    .select('id')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .execute();

/** Earlier codes stay valid, so a stranger who asks for one cancels nothing. */
export const mailSignInCode = async (
  {db, clock, background}: Foundation,
  staff: StaffCaller,
  network: string,
): Promise<void> => {
  await db.transaction().execute(async trx => {
    await lockStaff(trx, staff.id);
    const unused = await trx
      .selectFrom('signInCodes')
      .select('id')
      .where('staffId', '=', staff.id)
      .where('network', '=', network)
      .where('expiresAt', '>', new Date(clock.now()))
      .execute();
    if (unused.length >= UNUSED_CODES_PER_NETWORK) {
      return;
    }
    const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(
      SIGN_IN_CODE_DIGITS,
      '0',
    );
    await trx
      .insertInto('signInCodes')
      .values({
        staffId: staff.id,
        codeHash: hashToken(code),
        network,
        expiresAt: new Date(clock.now() + CODE_MS),
      })
      .execute();
    await queueUrgentMail(
      trx,
      clock.now(),
      [signInMail(staff.email, code)],
      CODE_MS,
    );
  });
  void background.wakeMailLane('urgent');
};

/**
 * Uses the code up if it is right. Each code takes a few wrong tries from the
 * network that asked for it, and a few from all others together. So guessing
 * is bounded, and a stranger's guesses never spoil a code for its owner.
 */
export const spendSignInCode = async (
  trx: Db,
  {staffId, code, network}: {staffId: number; code: string; network: string},
  now: number,
): Promise<boolean> => {
  await lockStaff(trx, staffId);
  const askedHere = sql`(network = ${network})`;
  const spent = await trx
    .deleteFrom('signInCodes')
    .where('staffId', '=', staffId)
    .where('codeHash', '=', hashToken(code.replace(/[\s-]/g, '')))
    .where('expiresAt', '>', new Date(now))
    .where(
      sql`case when ${askedHere} then tries_from_network else tries_from_elsewhere end`,
      '<',
      TRIES,
    )
    .returning('id')
    .executeTakeFirst();
  if (!spent) {
    await trx
      .updateTable('signInCodes')
      .set({
        triesFromNetwork: sql`tries_from_network + ${askedHere}::int`,
        triesFromElsewhere: sql`tries_from_elsewhere + (not ${askedHere})::int`,
      })
      .where('staffId', '=', staffId)
      .execute();
  }
  return spent !== undefined;
};
