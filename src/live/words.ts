import type {RaceEvent} from '../../core/api/events';
import type {Marker, RaceStatus} from '../../core/api/participants';

/** An alert's type is also a marker, and goes by the same word. */
export const markerWords: Record<Marker, string> = {
  sos: 'SOS',
  off_route: 'Off route',
  not_moving: 'Not moving',
  stale: 'Stale',
  active: 'Active',
  idle: 'Inactive',
};

export const raceStatusWords: Record<RaceStatus, string> = {
  not_started: 'Not started',
  on_course: 'On course',
  finished: 'Finished',
  withdrawing: 'Withdrawing',
  withdrawn: 'Withdrawn',
  did_not_start: 'Did not start',
};

export const MARKERS_BY_URGENCY = Object.keys(markerWords) as Marker[];

/** One line of those facts that are known. */
export const joinFacts = (
  ...facts: (string | false | null | undefined)[]
): string => facts.filter(Boolean).join(' · ');

/** An event with one course never names it. */
export const courseText = (
  {courses}: RaceEvent,
  courseId: string,
): string | undefined =>
  courses.length > 1
    ? courses.find(({id}) => id === courseId)?.name
    : undefined;
