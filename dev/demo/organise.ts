import type {AxiosInstance} from 'axios';
import type {Alert} from '../../core/api/alerts';
import type {Checkpoint} from '../../core/api/checkpoints';
import type {List} from '../../core/api/common';
import type {StaffEvent} from '../../core/api/events';
import type {Participant} from '../../core/api/participants';
import type {Route, RouteUploadAnswer} from '../../core/api/routes';
import type {StaffMember} from '../../core/api/staff';
import {DAY_MS} from '../../core/clock';
import {RouteIndex} from '../../core/route/routeIndex';
import {RACE_DIRECTOR, TEST_LOGINS} from '../logins';
import {cast} from './cast';
import type {DemoCourse} from './course';
import {fictionalPhone, startListCsv} from './startList';
import {onFiveMinutes, planTimetable} from './timetable';
import type {Timetable} from './timetable';

export type DemoEvent = {
  id: string;
  route: RouteIndex;
  timetable: Timetable;
  /** In the order of the cast. */
  entrants: Participant[];
};

const AS_FILE = {headers: {'content-type': 'application/octet-stream'}};
/** The cut-off catches whoever takes over this many times as long as the winner. */
const CUT_OFF_SLOWNESS = 2.2;

const iso = (at: number): string => new Date(at).toISOString();

const list = async <Item>(api: AxiosInstance, path: string): Promise<Item[]> =>
  (await api.get<List<Item>>(path)).data.items;

export const readEntrants = async (
  director: AxiosInstance,
  eventId: string,
): Promise<Participant[]> =>
  (await list<Participant>(director, `/participants?eventId=${eventId}`)).sort(
    (a, b) => Number(a.id) - Number(b.id),
  );

/** Takes earlier demo races out of the test logins' sight. Events that people made stay. */
export const retireDemoEvents = async (
  director: AxiosInstance,
): Promise<void> => {
  const {userId} = (await director.get<StaffMember>('/auth/session')).data;
  for (const event of await list<StaffEvent>(director, '/events')) {
    if (event.createdBy !== userId) {
      continue;
    }
    const path = `/events/${event.id}`;
    if (event.status !== 'closed') {
      await director.patch(path, {status: 'closed'});
    }
    if (!event.erasedAt) {
      await director.post(`${path}/erase`, {});
    }
    for (const member of await list<StaffMember>(director, `${path}/staff`)) {
      if (member.email !== RACE_DIRECTOR) {
        await director.delete(`${path}/staff/${member.userId}`);
      }
    }
  }
};

const staffCheckpoints = async (
  director: AxiosInstance,
  {id, route, timetable}: Omit<DemoEvent, 'entrants'>,
): Promise<void> => {
  const path = `/events/${id}/checkpoints`;
  if ((await list<Checkpoint>(director, path)).length < 3) {
    for (const [i, share] of [0.25, 0.48, 0.75].entries()) {
      const distanceM = Math.round(share * route.lengthM);
      await director.post(path, {name: `Aid station ${i + 1}`, distanceM});
    }
  }
  const checkpoints = await list<Checkpoint>(director, path);
  const cutOffAt = ({distanceM}: Checkpoint): number =>
    onFiveMinutes(
      timetable.startsAt +
        (CUT_OFF_SLOWNESS * timetable.winningMs * distanceM) / route.lengthM,
    );
  const [closingNow] = checkpoints.toSorted(
    (a, b) =>
      Math.abs(cutOffAt(a) - timetable.now) -
      Math.abs(cutOffAt(b) - timetable.now),
  );
  for (const [i, checkpoint] of checkpoints.entries()) {
    await director.patch(
      `/checkpoints/${checkpoint.id}`,
      checkpoint === closingNow
        ? {
            staffed: true,
            cutoffAt: iso(
              Math.min(cutOffAt(checkpoint), onFiveMinutes(timetable.now)),
            ),
          }
        : {staffed: i % 2 === 0},
    );
  }
};

/** Race week, by the calls that an organiser's console makes. */
export const organiseDemoEvent = async (
  director: AxiosInstance,
  course: DemoCourse,
  now: number,
): Promise<DemoEvent> => {
  // The true times follow from the route's length, which the upload tells.
  const {
    data: {id},
  } = await director.post<StaffEvent>('/events', {
    name: course.eventName,
    timeZone: course.timeZone,
    startsAt: iso(now),
    endsAt: iso(now + DAY_MS),
    raceControlPhone: fictionalPhone(0),
  });
  const path = `/events/${id}`;
  const upload = await director.post<RouteUploadAnswer>(
    `${path}/route`,
    course.gpx,
    {
      ...AS_FILE,
      params: {fileName: course.fileName},
    },
  );
  const {data} = await director.get<Route>(`/routes/${upload.data.id}`);
  const route = new RouteIndex(data.points);
  const timetable = planTimetable(route.lengthM, now);
  await director.patch(path, {
    startsAt: iso(timetable.startsAt),
    endsAt: iso(timetable.endsAt),
    status: 'live',
  });
  await staffCheckpoints(director, {id, route, timetable});
  await director.post(
    `${path}/participants/import`,
    startListCsv(cast.length),
    AS_FILE,
  );
  await director.post(`${path}/codes`, {});
  for (const [role, email] of Object.entries(TEST_LOGINS)) {
    await director.post(`${path}/staff`, {email, role});
  }
  return {id, route, timetable, entrants: await readEntrants(director, id)};
};

/** What the committee has done by the time the demo opens. */
export const recordCommitteeWork = async (
  director: AxiosInstance,
  {id, entrants}: DemoEvent,
): Promise<void> => {
  for (const alert of await list<Alert>(director, `/alerts?eventId=${id}`)) {
    if (alert.type === 'sos') {
      await director.patch(`/alerts/${alert.id}`, {state: 'acknowledged'});
    }
  }
  for (const [i, {recordedAs, note}] of cast.entries()) {
    const participantId = entrants[i].id;
    if (recordedAs) {
      await director.patch(`/participants/${participantId}`, {
        raceStatus: recordedAs,
      });
    }
    if (note) {
      await director.post(`/events/${id}/log`, {text: note, participantId});
    }
  }
  await director.post(`/events/${id}/codes/send`, {
    participantIds: [entrants.at(-1)!.id],
  });
};
