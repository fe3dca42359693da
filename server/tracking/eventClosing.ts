import {SECOND_MS} from '../../core/clock';
import type {Context} from '../context';

const POLL_INTERVAL_MS = SECOND_MS;

/**
 * Finishes what `tracking.closeEvent` left, one batch per transaction. Locking a whole
 * field at once would stall other events, whose uploads share transactions with it.
 */
export const startEventClosingJob = ({
  db,
  jobs,
  tracking,
}: Pick<Context, 'db' | 'jobs' | 'tracking'>): void => {
  jobs.every('event closing', POLL_INTERVAL_MS, () =>
    db.transaction().execute(async trx => {
      const pending = await trx
        .selectFrom('closingEvents')
        .select(['eventId', 'lastParticipantId'])
        .limit(1)
        .forUpdate()
        .skipLocked()
        .executeTakeFirst();
      if (!pending) {
        return false;
      }
      await trx
        .deleteFrom('closingEvents')
        .where('eventId', '=', pending.eventId)
        .execute();
      await tracking.closeEvent(
        trx,
        pending.eventId,
        pending.lastParticipantId,
      );
      return true;
    }),
  );
};
