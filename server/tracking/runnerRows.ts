import {sql} from 'kysely';
import type {RawBuilder} from 'kysely';
import type {Outcome} from '../../core/rules/effects';
import {NEW_RUNNER, toLiveRunner} from '../../core/rules/runnerState';
import type {RunnerState} from '../../core/rules/runnerState';
import type {Db} from '../db/database';
import {asTime, column} from './columns';

export type LockedRunner = {
  id: number;
  eventId: number;
  courseId: number;
  state: string | null;
  /** Another transaction wrote the row while this one waited for its lock. */
  overtaken: boolean;
};

/** The result of a transition, ready to be stored. */
export type RunnerChange = Outcome & {
  id: number;
  eventId: number;
  eventRevision: number;
  dueAt: number | null;
};

/** From `runners r` joined to `participants p`. */
export const lockedRunnerColumns = sql`
  p.id, p.event_id "eventId", p.course_id "courseId", r.state,
  not pg_visible_in_snapshot(r.changed_by, (select pg_current_snapshot())) overtaken
`;

/** Reads the `state` column. */
export const runnerStateOf = (stored: string | null): RunnerState =>
  stored === null ? NEW_RUNNER : JSON.parse(stored);

/**
 * Runs a query that locks runners. After waiting for a lock, PostgreSQL gives the
 * new runner row beside the old participant row, so a reset, a course move or a
 * closing that came first only shows on a second reading.
 */
export const lockRunners = async <Row extends LockedRunner>(
  trx: Db,
  query: RawBuilder<Row>,
): Promise<Row[]> => {
  const read = async (): Promise<Row[]> =>
    (await query.execute(trx.withoutPlugins())).rows;
  const rows = await read();
  return rows.some(row => row.overtaken) ? read() : rows;
};

export const writeRunners = async (
  trx: Db,
  changes: RunnerChange[],
): Promise<void> => {
  if (changes.length === 0) {
    return;
  }
  const shown = changes.map(({id, state}) => toLiveRunner(String(id), state));
  await sql`
    update runners set
      changed_by = pg_current_xact_id(), state = u.state,
      event_revision = u.event_revision, due_at = ${asTime('u.due_at')},
      phone_state = u.phone_state, race_status = u.race_status,
      route_status = u.route_status, stale = u.stale, not_moving = u.not_moving,
      fix_at = ${asTime('u.fix_at')}, lat = u.lat, lon = u.lon,
      progress_m = u.progress_m, battery = u.battery
    from unnest(
      ${column(changes, change => change.id)}::int[],
      string_to_array(${changes.map(({state}) => JSON.stringify(state)).join('\n')}, chr(10)),
      ${column(changes, change => change.eventRevision)}::int[],
      ${column(changes, change => change.dueAt)}::float8[],
      ${column(shown, runner => runner.state)}::text[],
      ${column(shown, runner => runner.raceStatus)}::text[],
      ${column(shown, runner => runner.routeStatus)}::text[],
      ${column(shown, runner => runner.stale)}::bool[],
      ${column(shown, runner => runner.notMoving)}::bool[],
      ${column(shown, ({fix}) => fix?.at)}::float8[],
      ${column(shown, ({fix}) => fix?.lat)}::float8[],
      ${column(shown, ({fix}) => fix?.lon)}::float8[],
      ${column(shown, ({fix}) => fix?.progressM)}::float8[],
      ${column(shown, ({fix}) => fix?.battery)}::int2[]
    ) u (
      id, state, event_revision, due_at, phone_state, race_status, route_status,
      stale, not_moving, fix_at, lat, lon, progress_m, battery
    )
    where participant_id = u.id
  `.execute(trx.withoutPlugins());
};
