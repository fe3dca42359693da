import {jsonArrayFrom} from 'kysely/helpers/postgres';
import {LRUCache} from 'lru-cache';
import {RouteIndex} from '../../core/route/routeIndex';
import {trackingEndsAt} from '../../core/rules/raceWindow';
import type {Race} from '../../core/rules/runnerState';
import type {Db} from '../db/database';

/** An event as the rules see it: a race on each course. */
export type EventRaces = {
  revision: number;
  closed: boolean;
  byCourse: Map<number, Race>;
};

export type RaceReader = (db: Db, eventId: number) => Promise<EventRaces>;

/** Twenty routes of the largest size. */
const CACHED_ROUTE_POINTS = 1_000_000;

export const createRaceReader = (): RaceReader => {
  // A route never changes, so its index is never out of date.
  const indexes = new LRUCache<number, RouteIndex, Db>({
    maxSize: CACHED_ROUTE_POINTS,
    ignoreFetchAbort: true,
    fetchMethod: async (routeId, _stale, {context: db, options}) => {
      const {points} = await db
        .selectFrom('routes')
        .select('points')
        .where('id', '=', routeId)
        .executeTakeFirstOrThrow();
      options.size = points.length;
      return new RouteIndex(points);
    },
  });

  return async (db, eventId) => {
    const courses = await db
      .selectFrom('courses')
      .innerJoin('events', 'events.id', 'courses.eventId')
      .select(eb => [
        'courses.id',
        'routeId',
        'revision',
        'status',
        'endsAt',
        'offRouteThresholdM',
        'notMovingMin',
        eb.fn.coalesce('courses.startsAt', 'events.startsAt').as('startsAt'),
        jsonArrayFrom(
          eb
            .selectFrom('checkpoints')
            .select(['id', 'distanceM as metres', 'lat', 'lon', 'staffed'])
            .where('checkpoints.eventId', '=', eventId)
            .whereRef('courseId', '=', 'courses.id')
            .orderBy('distanceM'),
        ).as('checkpoints'),
      ])
      .where('events.id', '=', eventId)
      .execute();

    const byCourse = new Map<number, Race>();
    for (const {id, routeId, checkpoints, ...event} of courses) {
      byCourse.set(id, {
        startsAt: event.startsAt.getTime(),
        trackingEndsAt: trackingEndsAt(event.endsAt.getTime()),
        offRouteThresholdM: event.offRouteThresholdM,
        notMovingMin: event.notMovingMin,
        route: routeId
          ? {
              id: String(routeId),
              index: await indexes.forceFetch(routeId, {context: db}),
            }
          : null,
        checkpoints: checkpoints.map(({metres, ...checkpoint}) => ({
          ...checkpoint,
          id: String(checkpoint.id),
          distanceM: metres,
        })),
      });
    }
    const [{revision, status}] = courses;
    return {revision, closed: status === 'closed', byCourse};
  };
};
