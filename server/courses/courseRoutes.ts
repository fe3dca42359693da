import {course, courseInput} from '../../core/api/events';
import type {Course, CourseInput} from '../../core/api/events';
import {organiserOf} from '../access/rules';
import type {Feature} from '../context';
import type {Db} from '../db/database';
import {readEventTime} from '../events/eventTime';
import {readEvent} from '../events/readEvents';
import type {EventRow} from '../events/readEvents';
import {conflict, invalid, notFound} from '../http/errors';
import {idParams, noContent} from '../http/schemas';
import {changeSetup} from './changeSetup';
import type {SetupChange} from './changeSetup';
import {courseKey} from './courseKey';

const MAX_COURSES = 50;

const readStart = (event: EventRow, given?: string | null): Date | null => {
  const startsAt = given ? readEventTime(given, event.timeZone) : null;
  if (startsAt && (startsAt < event.startsAt || startsAt >= event.endsAt)) {
    throw invalid("A course must start between the event's start and its end.");
  }
  return startsAt;
};

const findCourse = async (
  trx: Db,
  event: EventRow,
  id: number,
): Promise<Course> => {
  const {courses} = await readEvent(trx, event.id);
  const found = courses.find(each => each.id === String(id));
  if (!found) {
    throw notFound('course');
  }
  return found;
};

const saveCourse = async (
  trx: Db,
  event: EventRow,
  input: CourseInput & {id?: string},
): Promise<SetupChange<Course>> => {
  const {courses} = await readEvent(trx, event.id);
  const others = courses.filter(({id}) => id !== input.id);
  if (others.some(({name}) => courseKey(name) === courseKey(input.name))) {
    throw conflict('name_taken', 'Another course has this name.');
  }
  if (others.length >= MAX_COURSES) {
    throw invalid(`An event may have at most ${MAX_COURSES} courses.`);
  }
  const values = {
    eventId: event.id,
    name: input.name,
    startsAt: readStart(event, input.startsAt),
  };
  const saving = input.id
    ? trx
        .updateTable('courses')
        .set(values)
        .where('id', '=', Number(input.id))
        .returning('id')
    : trx.insertInto('courses').values(values).returning('id');
  const {id} = await saving.executeTakeFirstOrThrow();
  return {
    answer: await findCourse(trx, event, id),
    logText: `${input.id ? 'Changed' : 'Added'} the course ${input.name}`,
    topics: ['event'],
  };
};

const removeCourse = async (
  trx: Db,
  event: EventRow,
  id: number,
): Promise<SetupChange<undefined>> => {
  const {name} = await findCourse(trx, event, id);
  if ((await readEvent(trx, event.id)).courses.length === 1) {
    throw conflict('last_course', 'An event needs at least one course.');
  }
  const entrant = await trx
    .selectFrom('participants')
    .select('id')
    .where('eventId', '=', event.id)
    .where('courseId', '=', id)
    .limit(1)
    .executeTakeFirst();
  if (entrant) {
    throw conflict(
      'course_in_use',
      "Move this course's participants to another course first.",
    );
  }
  await trx.deleteFrom('courses').where('id', '=', id).execute();
  return {
    answer: undefined,
    logText: `Removed the course ${name}`,
    topics: ['event', 'checkpoints'],
  };
};

export const courseRoutes: Feature = async (app, context) => {
  app.post(
    '/events/:id/courses',
    {
      config: organiserOf('event'),
      schema: {
        summary: 'Add a course',
        params: idParams,
        body: courseInput,
        response: {200: course},
      },
    },
    request =>
      changeSetup(context, request, (trx, event) =>
        saveCourse(trx, event, request.body),
      ),
  );

  app.patch(
    '/courses/:id',
    {
      config: organiserOf('course'),
      schema: {
        summary: "Change a course's name or start",
        params: idParams,
        body: courseInput.partial(),
        response: {200: course},
      },
    },
    request =>
      changeSetup(context, request, async (trx, event) =>
        saveCourse(trx, event, {
          ...(await findCourse(trx, event, request.params.id)),
          ...request.body,
        }),
      ),
  );

  app.delete(
    '/courses/:id',
    {
      config: organiserOf('course'),
      schema: {
        summary: 'Remove a course that nobody follows',
        params: idParams,
        response: noContent,
      },
    },
    async (request, reply) => {
      await changeSetup(context, request, (trx, event) =>
        removeCourse(trx, event, request.params.id),
      );
      return reply.code(204).send();
    },
  );
};
