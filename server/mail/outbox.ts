import type {Selectable} from 'kysely';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '../../core/clock';
import type {Foundation} from '../context';
import type {Db, Tables} from '../db/database';
import type {Job} from '../jobs';
import {MailRefused} from './mailer';
import type {Mail, Mailer} from './mailer';

export const MAILS_AT_ONCE = 4;
export const KEEP_TRYING_MS = DAY_MS;
const POLL_MS = 500;
const LONGEST_RETRY_MS = 20 * SECOND_MS;
/** A claimed mail falls due again after this, in case its process has died. */
const CLAIM_MS = MINUTE_MS;

export type QueuedMail = Selectable<Tables['mailOutbox']>;
type Lane = QueuedMail['lane'];
type Compose = (queued: QueuedMail) => Promise<Mail>;
type Outcome = Pick<QueuedMail, 'state' | 'failure'> & {dueAt?: Date};

export type Outbox = {
  /** Stores urgent mail, in the caller's transaction if `db` is one. */
  queue(db: Db, mails: Mail[], keepTryingMs?: number): Promise<void>;
  /** Call it after the commit, to spare urgent mail the wait for the next poll. */
  wake(): void;
  /** Starts sending a lane's mail. No lane waits for another. */
  openLane(lane: Lane, compose: Compose): Job;
};

export const createOutbox = (
  {db, clock, jobs, log}: Pick<Foundation, 'db' | 'clock' | 'jobs' | 'log'>,
  mailer: Mailer,
): Outbox => {
  const claim = (lane: Lane): Promise<QueuedMail[]> =>
    db
      .with('due', query =>
        query
          .selectFrom('mailOutbox')
          .select('id')
          .where('lane', '=', lane)
          .where('state', '=', 'queued')
          .where('dueAt', '<=', new Date(clock.now()))
          .orderBy('dueAt')
          .orderBy('id')
          .limit(MAILS_AT_ONCE)
          .forUpdate()
          .skipLocked(),
      )
      .updateTable('mailOutbox')
      .from('due')
      .whereRef('due.id', '=', 'mailOutbox.id')
      .set(eb => ({
        attempts: eb('attempts', '+', 1),
        dueAt: new Date(clock.now() + CLAIM_MS),
      }))
      .returningAll('mailOutbox')
      .execute();

  const afterFailure = (queued: QueuedMail, error: Error): Outcome => {
    const {id, lane, attempts, expiresAt} = queued;
    const givenUp =
      error instanceof MailRefused || expiresAt.getTime() <= clock.now();
    if (givenUp || attempts === 1) {
      // The mail server's own words may quote a subject, which can hold a code.
      const cause = (error as NodeJS.ErrnoException).code;
      log.warn({mail: id, lane, cause, givenUp}, 'A mail was not sent');
    }
    const waitMs = Math.min(2 ** (attempts - 1) * SECOND_MS, LONGEST_RETRY_MS);
    return {
      state: givenUp ? 'failed' : 'queued',
      failure: error.message,
      dueAt: new Date(clock.now() + waitMs),
    };
  };

  const deliver = async (
    queued: QueuedMail,
    compose: Compose,
  ): Promise<Outcome> => {
    const outcome = await compose(queued)
      .then(mail => mailer.send(mail))
      .then(
        (): Outcome => ({state: 'sent', failure: null}),
        error => afterFailure(queued, error),
      );
    // A whole mail may hold a sign-in code, so it is kept no longer than needed.
    await (
      queued.mail && outcome.state !== 'queued'
        ? db.deleteFrom('mailOutbox').where('id', '=', queued.id)
        : db.updateTable('mailOutbox').set(outcome).where('id', '=', queued.id)
    ).execute();
    return outcome;
  };

  const openLane = (lane: Lane, compose: Compose): Job =>
    jobs.every(`${lane} mail`, POLL_MS, async () => {
      const claimed = await claim(lane);
      const outcomes = await Promise.all(
        claimed.map(queued => deliver(queued, compose)),
      );
      return outcomes.some(({state}) => state !== 'queued');
    });

  return {
    openLane,
    wake: openLane('urgent', async ({mail}) => mail as Mail).wake,
    queue: async (transaction, mails, keepTryingMs = KEEP_TRYING_MS) => {
      if (mails.length === 0) {
        return;
      }
      await transaction
        .insertInto('mailOutbox')
        .values(
          mails.map(mail => ({
            lane: 'urgent' as const,
            mail: JSON.stringify(mail),
            dueAt: new Date(clock.now()),
            expiresAt: new Date(clock.now() + keepTryingMs),
          })),
        )
        .execute();
    },
  };
};
