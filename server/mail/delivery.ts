import type {Selectable} from 'kysely';
import {MINUTE_MS, SECOND_MS} from '../../core/clock';
import type {Foundation} from '../context';
import type {Tables} from '../db/database';
import type {Job} from '../jobs';
import {MailRefused} from './mailer';
import type {Mail, Mailer} from './mailer';

export const MAILS_AT_ONCE = 4;
const POLL_MS = 500;
const LONGEST_RETRY_MS = 20 * SECOND_MS;
/** A claimed mail falls due again after this, in case its process has died. */
const CLAIM_MS = MINUTE_MS;

export type QueuedMail = Selectable<Tables['mailOutbox']>;
export type MailLane = QueuedMail['lane'];
type Compose = (queued: QueuedMail) => Promise<Mail>;
type Outcome = Pick<QueuedMail, 'state' | 'failure'> & {dueAt?: Date};

/** Starts a job for each lane that sends its queued mail. No lane waits for another. */
export const startMailDelivery = (
  {db, clock, jobs, log}: Pick<Foundation, 'db' | 'clock' | 'jobs' | 'log'>,
  mailer: Mailer,
  composeByLane: Record<MailLane, Compose>,
): Record<MailLane, Job> => {
  const claim = (lane: MailLane): Promise<QueuedMail[]> =>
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

  const deliver = async (queued: QueuedMail): Promise<Outcome> => {
    const outcome = await composeByLane[queued.lane](queued)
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

  const startLane = (lane: MailLane): Job =>
    jobs.every(`${lane} mail`, POLL_MS, async () => {
      const claimed = await claim(lane);
      const outcomes = await Promise.all(claimed.map(deliver));
      return outcomes.some(({state}) => state !== 'queued');
    });

  return {urgent: startLane('urgent'), codes: startLane('codes')};
};
