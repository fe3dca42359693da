import {setTimeout as delay} from 'node:timers/promises';
import type {Selectable} from 'kysely';
import {MINUTE_MS, SECOND_MS} from '../../core/clock';
import type {Foundation} from '../context';
import type {Tables} from '../db/database';
import type {Job} from '../jobs';
import {MailRefused} from './mailer';
import type {Mail, Mailer} from './mailer';

export const MAIL_CONCURRENCY = 4;
export const MAIL_POLL_INTERVAL_MS = 500;
/** Limits code mail to 40 a second. Against a fast mail server it would take a whole core from uploads. */
const MIN_BATCH_DURATION_MS = {urgent: 0, codes: 100};
const MAX_RETRY_DELAY_MS = 20 * SECOND_MS;
/** A claim expires after this, so that another process sends the mail of one that crashed. */
const CLAIM_TIMEOUT_MS = MINUTE_MS;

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
  const claimMails = (lane: MailLane): Promise<QueuedMail[]> =>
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
          .limit(MAIL_CONCURRENCY)
          .forUpdate()
          .skipLocked(),
      )
      .updateTable('mailOutbox')
      .from('due')
      .whereRef('due.id', '=', 'mailOutbox.id')
      .set(eb => ({
        attempts: eb('attempts', '+', 1),
        dueAt: new Date(clock.now() + CLAIM_TIMEOUT_MS),
      }))
      .returningAll('mailOutbox')
      .execute();

  const handleFailure = (queued: QueuedMail, error: Error): Outcome => {
    const {id, lane, attempts, expiresAt} = queued;
    const isFinalFailure =
      error instanceof MailRefused || expiresAt.getTime() <= clock.now();
    if (isFinalFailure || attempts === 1) {
      // `error.message` is not logged: it may quote the subject, which can contain a code.
      const cause = (error as NodeJS.ErrnoException).code;
      log.warn({mail: id, lane, cause, isFinalFailure}, 'A mail was not sent');
    }
    const retryDelayMs = Math.min(
      2 ** (attempts - 1) * SECOND_MS,
      MAX_RETRY_DELAY_MS,
    );
    return {
      state: isFinalFailure ? 'failed' : 'queued',
      failure: error.message,
      dueAt: new Date(clock.now() + retryDelayMs),
    };
  };

  const deliverMail = async (queued: QueuedMail): Promise<Outcome> => {
    const outcome = await composeByLane[queued.lane](queued)
      .then(mail => mailer.send(mail))
      .then(
        (): Outcome => ({state: 'sent', failure: null}),
        error => handleFailure(queued, error),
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
    jobs.every(`${lane} mail`, MAIL_POLL_INTERVAL_MS, async () => {
      const claimed = await claimMails(lane);
      if (claimed.length === 0) {
        return false;
      }
      const [outcomes] = await Promise.all([
        Promise.all(claimed.map(deliverMail)),
        delay(MIN_BATCH_DURATION_MS[lane]),
      ]);
      return outcomes.some(({state}) => state !== 'queued');
    });

  return {urgent: startLane('urgent'), codes: startLane('codes')};
};
