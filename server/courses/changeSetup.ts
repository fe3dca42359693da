import type {FastifyRequest} from 'fastify';
import type {LiveTopic} from '../../core/api/live';
import type {Context} from '../context';
import type {Db} from '../db/database';
import {insistNotClosed, lockEvent} from '../events/readEvents';
import type {EventRow} from '../events/readEvents';
import {writeLog} from '../incidentLog/writeLog';
import {announce} from '../live/changeBus';

export type SetupChange<Answer> = {
  answer: Answer;
  logText: string;
  topics: LiveTopic[];
};

/** An organiser's change to an open event: one at a time, all or nothing, logged and announced. */
export const changeSetup = <Answer>(
  {db, clock}: Context,
  {staff, assignment: {eventId}}: Pick<FastifyRequest, 'staff' | 'assignment'>,
  change: (trx: Db, event: EventRow) => Promise<SetupChange<Answer>>,
): Promise<Answer> =>
  db.transaction().execute(async trx => {
    const event = await lockEvent(trx, eventId);
    await insistNotClosed(trx, eventId);
    const {answer, logText, topics} = await change(trx, event);
    await writeLog(trx, clock.now(), [
      {eventId, kind: 'event', text: logText, staffId: staff.id},
    ]);
    for (const topic of topics) {
      await announce(trx, eventId, topic);
    }
    return answer;
  });
