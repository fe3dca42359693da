import {sql} from 'kysely';
import {SECOND_MS} from '../../core/clock';
import {goesLive} from '../../core/rules/raceWindow';
import type {Context} from '../context';
import type {Db} from '../db/database';
import {writeLog} from '../incidentLog/writeLog';
import {announce} from '../live/changeBus';
import {RUNNERS_AT_ONCE} from './tracking';

const SWEEP_MS = SECOND_MS;
/** A shorter break cannot make a phone that reports every two minutes look silent. */
const OUTAGE_MS = 15 * SECOND_MS;

/**
 * Records that a process is listening, and resolves to the end of the last spell in
 * which none was. Only a process that was itself away looks for one, so a clock that
 * is put forward is no outage.
 */
const keepWatch = async (
  db: Db,
  now: number,
  wasAway: boolean,
): Promise<number> => {
  const at = new Date(now);
  const {resumedAt} = await db
    .insertInto('watch')
    .values({keptAt: at})
    .onConflict(conflict =>
      conflict.column('onlyRow').doUpdateSet({
        keptAt: at,
        resumedAt: sql`case
          when ${wasAway} and watch.kept_at < ${new Date(now - OUTAGE_MS)}
            or watch.resumed_at > ${at} then ${at}
          else watch.resumed_at
        end`,
      }),
    )
    .returning('resumedAt')
    .executeTakeFirstOrThrow();
  return resumedAt?.getTime() ?? 0;
};

const startDrafts = async (db: Db, now: number): Promise<void> => {
  const drafts = await db
    .selectFrom('events')
    .innerJoin('courses', 'courses.eventId', 'events.id')
    .select(['events.id', 'revision', 'status', 'events.startsAt', 'endsAt'])
    .select(sql<boolean>`bool_or(route_id is not null)`.as('hasRoute'))
    .where('status', '=', 'draft')
    .groupBy('events.id')
    .execute();
  for (const {id, revision, status, startsAt, endsAt, hasRoute} of drafts) {
    const times = {startsAt: startsAt.getTime(), endsAt: endsAt.getTime()};
    if (!goesLive({status, ...times}, hasRoute, now)) {
      continue;
    }
    await db.transaction().execute(async trx => {
      const {numUpdatedRows} = await trx
        .updateTable('events')
        .set({status: 'live'})
        .where('id', '=', id)
        .where('revision', '=', revision)
        .executeTakeFirst();
      if (numUpdatedRows) {
        const text = 'The event went live at its start time';
        await writeLog(trx, now, [{eventId: id, kind: 'event', text}]);
        await announce(trx, id, 'event');
      }
    });
  }
};

/** Those whose time has come, then those whose event has changed. Each goes to one process. */
const lockDueRunners = async (trx: Db, now: number): Promise<number[]> => {
  const {rows} = await sql<{id: number}>`
    select participant_id id
    from events e join runners r on r.event_id = e.id
    where e.status <> 'closed' and (
      due_at <= ${new Date(now)}
      or event_revision < e.revision and coalesce(due_at, fix_at) is not null
    )
    order by due_at limit ${RUNNERS_AT_ONCE}
    for no key update of r skip locked
  `.execute(trx);
  return rows.map(({id}) => id);
};

/**
 * Applies the time-based rules to one batch of runners, and resolves to whether more
 * are due. Any number of processes may run it concurrently.
 */
export const sweepDueRunners = async (
  {db, clock, tracking}: Pick<Context, 'db' | 'clock' | 'tracking'>,
  {checkForOutage}: {checkForOutage: boolean},
): Promise<boolean> => {
  const now = clock.now();
  const listeningSince = await keepWatch(db, now, checkForOutage);
  await startDrafts(db, now);
  return db.transaction().execute(async trx => {
    const ids = await lockDueRunners(trx, now);
    await tracking.passTime(trx, ids, listeningSince);
    return ids.length === RUNNERS_AT_ONCE;
  });
};

export const startSweeper = (
  context: Pick<Context, 'db' | 'clock' | 'jobs' | 'tracking'>,
): void => {
  let lastSuccessAt = -Infinity;
  context.jobs
    .every('sweeper', SWEEP_MS, async () => {
      const startedAt = performance.now();
      const checkForOutage = startedAt - lastSuccessAt > OUTAGE_MS;
      // Stays reset if the sweep throws, so that the next one checks for an outage.
      lastSuccessAt = -Infinity;
      const hasMore = await sweepDueRunners(context, {checkForOutage});
      lastSuccessAt = startedAt;
      return hasMore;
    })
    .wake();
};
