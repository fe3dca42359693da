import {EVENT_DEFAULTS} from '../../core/api/events';
import type {EventChange, EventInput} from '../../core/api/events';
import type {Context} from '../context';
import {conflict, invalid} from '../http/errors';
import {writeLog} from '../incidentLog/writeLog';
import {announce} from '../live/changeBus';
import {checkTimeZone, readEventTime} from './eventTime';
import {lockEvent} from './readEvents';
import type {EventRow} from './readEvents';

const FIRST_COURSE_NAME = 'Main course';

/** What the incident log says when each of these changes. */
const IN_WORDS: ((event: EventRow) => string)[] = [
  ({name}) => `Renamed the event to ${name}`,
  ({startsAt}) => `Moved the start to ${startsAt.toUTCString()}`,
  ({endsAt}) => `Moved the end to ${endsAt.toUTCString()}`,
  event => `Set the off-route threshold to ${event.offRouteThresholdM} m`,
  event => `Set the position interval to ${event.pingIntervalS} s`,
  event => `Set the not-moving limit to ${event.notMovingMin} min`,
  ({status}) =>
    ({draft: '', live: 'Set the event live', closed: 'Closed the event'})[
      status
    ],
];

const readSchedule = (
  given: Pick<EventInput, 'startsAt' | 'endsAt' | 'timeZone'>,
): Pick<EventRow, 'startsAt' | 'endsAt'> => {
  checkTimeZone(given.timeZone);
  const startsAt = readEventTime(given.startsAt, given.timeZone);
  const endsAt = readEventTime(given.endsAt, given.timeZone);
  if (endsAt <= startsAt) {
    throw invalid('The end must be after the start.');
  }
  return {startsAt, endsAt};
};

export const createEvent = (
  {db, clock}: Context,
  staffId: number,
  input: EventInput,
): Promise<number> =>
  db.transaction().execute(async trx => {
    const {id: eventId} = await trx
      .insertInto('events')
      .values({
        ...EVENT_DEFAULTS,
        ...input,
        ...readSchedule(input),
        createdBy: staffId,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await trx
      .insertInto('courses')
      .values({eventId, name: FIRST_COURSE_NAME})
      .execute();
    await trx
      .insertInto('eventStaff')
      .values({eventId, staffId, role: 'organiser'})
      .execute();
    await writeLog(trx, clock.now(), [
      {eventId, kind: 'event', text: 'Created the event', staffId},
    ]);
    return eventId;
  });

export const changeEvent = (
  {db, clock, tracking}: Context,
  staffId: number,
  eventId: number,
  change: EventChange,
): Promise<void> =>
  db.transaction().execute(async trx => {
    const before = await lockEvent(trx, eventId);
    if (before.status === 'closed' && change.status === 'live') {
      throw conflict(
        'closed',
        'A closed event cannot be opened again, because its phones have stopped for good.',
      );
    }
    const schedule = readSchedule({
      startsAt: before.startsAt.toISOString(),
      endsAt: before.endsAt.toISOString(),
      timeZone: before.timeZone,
      ...change,
    });
    const after = await trx
      .updateTable('events')
      .set({...change, ...schedule})
      .where('id', '=', eventId)
      .returningAll()
      .executeTakeFirstOrThrow();
    await writeLog(
      trx,
      clock.now(),
      IN_WORDS.filter(say => say(before) !== say(after)).map(say => ({
        eventId,
        kind: 'event',
        text: say(after),
        staffId,
      })),
    );
    await announce(trx, eventId, 'event');
    if (after.status === 'closed' && before.status !== 'closed') {
      await tracking.closeEvent(trx, eventId);
    }
  });
