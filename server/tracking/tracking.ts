import {sql} from 'kysely';
import type {SosRequest} from '../../core/api/alerts';
import type {RaceStatus} from '../../core/api/participants';
import {metresBetween} from '../../core/geo';
import type {LatLon} from '../../core/geo';
import type {Outcome} from '../../core/rules/effects';
import {highestSeqSeen, withoutPositions} from '../../core/rules/runnerState';
import type {Race, RunnerState} from '../../core/rules/runnerState';
import {
  applyCourseChange,
  applyDeviceReset,
  applyEventClosed,
  applyJoin,
  applySosFix,
  applyStaffStatus,
  applyStart,
  applyStop,
  applyTime,
  nextDueAt,
} from '../../core/rules/transitions';
import {NO_PLACE} from '../alerts/sosPlace';
import type {Foundation} from '../context';
import type {Db} from '../db/database';
import {createRaceReader} from './races';
import type {EventRaces} from './races';
import {
  lockedRunnerColumns,
  lockRunners,
  runnerStateOf,
  writeRunners,
} from './runnerRows';
import type {LockedRunner, RunnerChange} from './runnerRows';
import {writeEffects} from './writeEffects';

/**
 * Each call locks the runners in the caller's transaction, applies a transition, and
 * stores their state, alerts and log entries. Consoles see them after the commit.
 */
export type Tracking = {
  /** Resolves to the phone's next seq. */
  join(trx: Db, participantId: number): Promise<number>;
  start(trx: Db, participantId: number): Promise<void>;
  /** STOP, or "Leave event". */
  stop(trx: Db, participantId: number, withdrawing?: boolean): Promise<void>;
  /** The organiser's reset, or "Not me". */
  resetDevice(trx: Db, participantId: number): Promise<void>;
  /** Resolves to the runner's new state. */
  recordSosFix(
    trx: Db,
    participantId: number,
    fix: SosFix,
  ): Promise<RunnerState>;
  /** Null undoes what staff set. */
  setRaceStatus(
    trx: Db,
    participantId: number,
    status: RaceStatus | null,
    staffId: number,
  ): Promise<void>;
  /** Call it after moving participants to another course. */
  followCourse(trx: Db, participantIds: number[]): Promise<void>;
  /** The gun, silence and the end of tracking. */
  passTime(
    trx: Db,
    participantIds: number[],
    listeningSince: number,
  ): Promise<void>;
  /** Stops one batch of the runners with ids above `afterId`, and queues the rest for the closing job. */
  closeEvent(trx: Db, eventId: number, afterId?: number): Promise<void>;
  /** Removes the event's points, and the positions in its runners' states and alerts. */
  erasePositions(trx: Db, eventId: number): Promise<void>;
};

type SosFix = SosRequest & LatLon & {positionAt: string};
type Transition = (state: RunnerState, race: Race, now: number) => Outcome;
type Circumstances = {staffId?: number; listeningSince?: number};

/** About 15 ms of work, after which other requests get their turn. */
export const RUNNERS_AT_ONCE = 500;

/** An SOS often repeats the last uploaded fix. Applying it again would erase that fix's speed. */
const isMarkerAtFix = ({position}: RunnerState, fix: SosFix): boolean =>
  position?.at === Date.parse(fix.positionAt) &&
  metresBetween(position, fix) < 1;

const runnersWithState = async (
  trx: Db,
  eventId: number,
): Promise<number[]> => {
  const rows = await trx
    .selectFrom('runners')
    .select('participantId as id')
    .where('eventId', '=', eventId)
    .where('state', 'is not', null)
    .execute();
  return rows.map(({id}) => id);
};

export const createTracking = ({
  clock,
}: Pick<Foundation, 'clock'>): Tracking => {
  const readRaces = createRaceReader();

  const applyToFew = async (
    trx: Db,
    ids: number[],
    transition: Transition,
    {staffId, listeningSince}: Circumstances = {},
  ): Promise<RunnerChange[]> => {
    const runners = await lockRunners(
      trx,
      sql<LockedRunner>`
        select ${lockedRunnerColumns}
        from runners r join participants p on p.id = r.participant_id
        where p.id = any(${ids}) and r.participant_id = any(${ids})
        order by p.id for no key update of r
      `,
    );
    const now = clock.now();
    const events = new Map<number, EventRaces>();
    const changes: RunnerChange[] = [];
    for (const {id, eventId, courseId, state} of runners) {
      const event = events.get(eventId) ?? (await readRaces(trx, eventId));
      events.set(eventId, event);
      const race = event.byCourse.get(courseId)!;
      const outcome = transition(runnerStateOf(state), race, now);
      changes.push({
        ...outcome,
        id,
        eventId,
        eventRevision: event.revision,
        dueAt: nextDueAt(outcome.state, race, listeningSince),
      });
    }
    await writeRunners(trx, changes);
    await writeEffects(trx, now, changes, staffId);
    return changes;
  };

  const apply = async (
    trx: Db,
    ids: number[],
    transition: Transition,
    circumstances?: Circumstances,
  ): Promise<void> => {
    // Every writer locks in id order, so no two can wait for each other.
    const waiting = ids.toSorted((a, b) => a - b);
    while (waiting.length > 0) {
      const few = waiting.splice(0, RUNNERS_AT_ONCE);
      await applyToFew(trx, few, transition, circumstances);
    }
  };

  return {
    join: async (trx, id) => {
      const [{state}] = await applyToFew(trx, [id], applyJoin);
      return Math.max(0, highestSeqSeen(state)) + 1;
    },
    start: (trx, id) => apply(trx, [id], applyStart),
    stop: (trx, id, withdrawing) =>
      apply(trx, [id], (...facts) => applyStop(...facts, withdrawing)),
    resetDevice: (trx, id) => apply(trx, [id], applyDeviceReset),
    recordSosFix: async (trx, id, fix) => {
      const [change] = await applyToFew(trx, [id], (state, race, now) =>
        isMarkerAtFix(state, fix)
          ? {state, effects: []}
          : applySosFix(state, race, now, fix),
      );
      return change.state;
    },
    setRaceStatus: (trx, id, status, staffId) =>
      apply(trx, [id], (...facts) => applyStaffStatus(...facts, status), {
        staffId,
      }),
    followCourse: (trx, ids) => apply(trx, ids, applyCourseChange),
    passTime: (trx, ids, listeningSince) =>
      apply(trx, ids, (...facts) => applyTime(...facts, listeningSince), {
        listeningSince,
      }),
    closeEvent: async (trx, eventId, afterId = 0) => {
      const rows = await trx
        .selectFrom('runners')
        .select('participantId')
        .where('eventId', '=', eventId)
        .where('participantId', '>', afterId)
        .where('state', 'is not', null)
        .orderBy('participantId')
        .limit(RUNNERS_AT_ONCE)
        .execute();
      const ids = rows.map(row => row.participantId);
      await apply(trx, ids, applyEventClosed);
      if (ids.length === RUNNERS_AT_ONCE) {
        await trx
          .insertInto('closingEvents')
          .values({eventId, lastParticipantId: ids.at(-1)!})
          .execute();
      }
    },
    erasePositions: async (trx, eventId) => {
      const ids = await runnersWithState(trx, eventId);
      await apply(trx, ids, state => ({
        state: withoutPositions(state),
        effects: [],
      }));
      // In parts, so that no statement outlasts the connection's patience.
      while (ids.length > 0) {
        await trx
          .deleteFrom('points')
          .where('participantId', 'in', ids.splice(0, RUNNERS_AT_ONCE))
          .execute();
      }
      await trx
        .updateTable('alerts')
        .set(NO_PLACE)
        .where('eventId', '=', eventId)
        .execute();
    },
  };
};
