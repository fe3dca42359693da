import type {Selectable} from 'kysely';
import type {Checkpoint, CheckpointInput} from '../../core/api/checkpoints';
import {lengthText, routeKmText} from '../../core/format';
import {RouteIndex} from '../../core/route/routeIndex';
import type {Db, Tables} from '../db/database';
import {readEventTime} from '../events/eventTime';
import type {EventRow} from '../events/readEvents';
import {invalid, notFound} from '../http/errors';
import {courseOfEvent} from '../participants/belonging';
import type {SetupChange} from './changeSetup';
import {MAX_CHECKPOINTS, spotAt} from './fitCheckpoints';
import type {Spot} from './fitCheckpoints';

type CheckpointRow = Selectable<Tables['checkpoints']>;

/** A length shown as 42.2 km may be 42,151 m, and still names the finish. */
const ROUNDING_M = 50;

export const toCheckpoint = (row: CheckpointRow): Checkpoint => ({
  ...row,
  id: String(row.id),
  courseId: String(row.courseId),
  cutoffAt: row.cutoffAt?.toISOString() ?? null,
});

const done = (verb: string, row: CheckpointRow): SetupChange<Checkpoint> => ({
  answer: toCheckpoint(row),
  logText: `${verb} the checkpoint ${row.name} at ${routeKmText(row.distanceM)}`,
  topics: ['checkpoints'],
});

const spotOnCourse = async (
  trx: Db,
  courseId: number,
  distanceM: number,
): Promise<Spot> => {
  const {simplifiedPoints, lengthM} = await trx
    .selectFrom('courses')
    .innerJoin('routes', 'routes.id', 'courses.routeId')
    .select(['simplifiedPoints', 'lengthM'])
    .where('courses.id', '=', courseId)
    .executeTakeFirstOrThrow(() => invalid("Upload the course's route first."));
  if (distanceM > lengthM + ROUNDING_M) {
    throw invalid(`The route is only ${lengthText(lengthM)} long.`);
  }
  return spotAt(new RouteIndex(simplifiedPoints), distanceM);
};

const readCutoff = (
  event: EventRow,
  given?: string | null,
): Date | null | undefined =>
  typeof given === 'string' ? readEventTime(given, event.timeZone) : given;

export const addCheckpoint = async (
  trx: Db,
  event: EventRow,
  input: CheckpointInput,
): Promise<SetupChange<Checkpoint>> => {
  const course = await courseOfEvent(trx, event.id, input.courseId);
  const others = await trx
    .selectFrom('checkpoints')
    .select('id')
    .where('courseId', '=', course.id)
    .execute();
  if (others.length >= MAX_CHECKPOINTS) {
    throw invalid(`A course may have at most ${MAX_CHECKPOINTS} checkpoints.`);
  }
  const row = await trx
    .insertInto('checkpoints')
    .values({
      ...input,
      ...(await spotOnCourse(trx, course.id, input.distanceM)),
      eventId: event.id,
      courseId: course.id,
      cutoffAt: readCutoff(event, input.cutoffAt),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return done('Added', row);
};

export const changeCheckpoint = async (
  trx: Db,
  event: EventRow,
  id: number,
  change: Partial<Omit<CheckpointInput, 'courseId'>>,
): Promise<SetupChange<Checkpoint>> => {
  const before = await trx
    .selectFrom('checkpoints')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('checkpoint'));
  const row = await trx
    .updateTable('checkpoints')
    .set({
      ...change,
      ...(await spotOnCourse(
        trx,
        before.courseId,
        change.distanceM ?? before.distanceM,
      )),
      cutoffAt: readCutoff(event, change.cutoffAt),
      fromWaypoint: false,
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return done('Changed', row);
};

export const removeCheckpoint = async (
  trx: Db,
  id: number,
): Promise<SetupChange<Checkpoint>> =>
  done(
    'Removed',
    await trx
      .deleteFrom('checkpoints')
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(() => notFound('checkpoint')),
  );
