import type {LocationPoint} from '../../../core/api/points';
import type {CoursePoint} from '../../../core/route/buildRoute';
import {indexCourse} from '../../../dev/simulation/courses';
import {shifted} from '../../../core/geo';
import {toGpx} from '../../../dev/simulation/gpx';
import {besideRoute} from '../../../dev/simulation/runner';
import {createRace, startRunner} from '../../support/builders';
import type {Race} from '../../support/builders';
import {ok} from '../../support/testClient';
import type {TestServer} from '../../support/testServer';

const START = {lat: 46, lon: 7};
const COURSE = [START, shifted(START, 30_000, 0)];

export const straightRoute = indexCourse(COURSE);

export const uploadRoute = ({organiser, event}: Race, points: CoursePoint[]) =>
  ok(
    organiser.post(
      `/events/${event.id}/route?fileName=course.gpx`,
      Buffer.from(toGpx([points])),
    ),
  );

/** Creates a live event on `straightRoute`. */
export const createStraightRace = async (
  server: TestServer,
  eventInput: Parameters<typeof createRace>[1] = {},
) => {
  const race = await createRace(server, eventInput);
  await uploadRoute(race, COURSE);
  return race;
};

export const addTrackedRunner = async (race: Race) => {
  const phone = await startRunner(race);
  const getAsStaff = (path: string) => ok(race.organiser.get(path));
  return {
    race,
    phone,
    /** A point at the current time, `offsetM` to the side of `distanceM` along the route. */
    buildPoint: (
      seq: number,
      distanceM: number,
      offsetM = 0,
    ): LocationPoint => ({
      seq,
      ts: race.server.clock.iso(),
      accuracyM: 8,
      ...besideRoute(straightRoute, distanceM, offsetM),
    }),
    uploadPoints: (items: unknown[], latest?: LocationPoint) =>
      ok(phone.post('/points', {items, latest})),
    getDetail: () => getAsStaff(`/participants/${phone.id}`),
    getAlerts: async () =>
      (await getAsStaff(`/alerts?eventId=${race.event.id}`)).items.filter(
        ({participantId}) => participantId === phone.id,
      ),
    getTrailSeqs: async () =>
      (
        await getAsStaff(`/participants/${phone.id}/points?limit=5000`)
      ).items.map(({seq}) => seq),
  };
};
