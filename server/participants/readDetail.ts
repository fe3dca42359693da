import type {ParticipantDetail} from '../../core/api/participants';
import type {LocationPoint} from '../../core/api/points';
import type {StaffRole} from '../../core/api/staff';
import {progressOptionsOf} from '../../core/rules/runnerState';
import {readUnresolvedAlerts} from '../alerts/readAlerts';
import type {Db} from '../db/database';
import {nearestPlace} from '../places/gazetteer';
import {nearestLandmark} from '../places/landmarks';
import {runnerStateOf} from '../tracking/runnerRows';
import {readParticipant} from './readParticipants';

const readPassages = async (
  db: Db,
  id: number,
): Promise<ParticipantDetail['passages']> => {
  const rows = await db
    .selectFrom('passages')
    .select(['checkpointId', 'passedAt'])
    .where('participantId', '=', id)
    .orderBy('passedAt')
    .execute();
  return rows.map(({checkpointId, passedAt}) => ({
    checkpointId: String(checkpointId),
    passedAt: passedAt.toISOString(),
  }));
};

/** One snapshot, so that the coordinates, the accuracy and the kilometre are of one fix. */
export const readDetail = (
  db: Db,
  id: number,
  viewer: StaffRole,
): Promise<ParticipantDetail> =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async trx => {
      const participant = await readParticipant(trx, id, viewer);
      const {report, reportedAt, waypoints, ...runner} = await trx
        .selectFrom('participants as p')
        .innerJoin('runners', 'runners.participantId', 'p.id')
        .innerJoin('courses', 'courses.id', 'p.courseId')
        .leftJoin('routes', 'routes.id', 'courses.routeId')
        .leftJoin('readiness', 'readiness.participantId', 'p.id')
        .select(['runners.state', 'waypoints', 'report', 'reportedAt'])
        .where('p.id', '=', id)
        .executeTakeFirstOrThrow();
      const state = runnerStateOf(runner.state);
      const {position, standing} = state;
      const finishedAt =
        participant.raceStatus === 'finished' && standing.finishedAt;
      return {
        ...participant,
        accuracyM: position?.accuracyM ?? null,
        speedMs: position?.speedMs ?? null,
        routeDistanceM: position?.offsetM ?? null,
        progressOptionsM: progressOptionsOf(state),
        place: position ? nearestPlace(position) : null,
        waypoint: position ? nearestLandmark(position, waypoints ?? []) : null,
        finishedAt: finishedAt ? new Date(finishedAt).toISOString() : null,
        raceStatusByStaff: standing.byStaff !== undefined,
        readiness: report &&
          reportedAt && {...report, reportedAt: reportedAt.toISOString()},
        passages: await readPassages(trx, id),
        alerts: await readUnresolvedAlerts(trx, 'participantId', id),
      };
    });

/** The newest points, in seq order. */
export const readTrail = async (
  db: Db,
  id: number,
  limit: number,
): Promise<LocationPoint[]> => {
  const rows = await db
    .selectFrom('points')
    .select(['seq', 'ts', 'lat', 'lon', 'accuracyM', 'speedMs', 'battery'])
    .where('participantId', '=', id)
    .orderBy('seq', 'desc')
    .limit(limit)
    .execute();
  return rows.reverse().map(row => ({...row, ts: row.ts.toISOString()}));
};
