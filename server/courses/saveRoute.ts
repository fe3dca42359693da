import type {RouteUploadAnswer} from '../../core/api/routes';
import {lengthText} from '../../core/format';
import {RouteIndex} from '../../core/route/routeIndex';
import {simplifyRoute} from '../../core/route/simplifyRoute';
import type {Db} from '../db/database';
import {courseOfEvent} from '../participants/belonging';
import type {SetupChange} from './changeSetup';
import {fitCheckpoints} from './fitCheckpoints';
import type {GpxCourse} from './readGpx';

type CourseKey = {eventId: number; courseId: number};

/** Resolves to the warnings. */
const refitCheckpoints = async (
  trx: Db,
  course: CourseKey,
  gpx: GpxCourse,
): Promise<string[]> => {
  const existing = await trx
    .selectFrom('checkpoints')
    .selectAll()
    .where('courseId', '=', course.courseId)
    .orderBy('distanceM')
    .execute();
  const {kept, added, warnings} = fitCheckpoints(
    new RouteIndex(gpx.points),
    gpx.waypoints,
    existing,
  );

  for (const {id} of existing) {
    const moved = kept.find(checkpoint => checkpoint.id === id);
    if (moved) {
      const {lat, lon, distanceM} = moved;
      await trx
        .updateTable('checkpoints')
        .set({lat, lon, distanceM})
        .where('id', '=', id)
        .execute();
    } else {
      await trx.deleteFrom('checkpoints').where('id', '=', id).execute();
    }
  }
  for (const checkpoint of added) {
    await trx
      .insertInto('checkpoints')
      .values({...checkpoint, ...course, fromWaypoint: true})
      .execute();
  }
  return warnings;
};

export const saveRoute = async (
  trx: Db,
  eventId: number,
  upload: {fileName: string; courseId?: string},
  gpx: GpxCourse,
): Promise<SetupChange<RouteUploadAnswer>> => {
  const {lengthM, pointCount} = gpx;
  const course = await courseOfEvent(trx, eventId, upload.courseId);
  const route = await trx
    .insertInto('routes')
    .values({
      eventId,
      lengthM,
      gpxFileName: upload.fileName,
      points: JSON.stringify(gpx.points),
      simplifiedPoints: JSON.stringify(simplifyRoute(gpx.points)),
      waypoints: JSON.stringify(gpx.waypoints),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await trx
    .updateTable('courses')
    .set({routeId: route.id})
    .where('id', '=', course.id)
    .execute();
  const warnings = await refitCheckpoints(
    trx,
    {eventId, courseId: course.id},
    gpx,
  );
  return {
    answer: {
      id: String(route.id),
      lengthM,
      pointCount,
      warnings: [...gpx.warnings, ...warnings],
    },
    logText: `Set the route of ${course.name} to ${upload.fileName} (${lengthText(lengthM)})`,
    topics: ['event', 'checkpoints'],
  };
};
