import type {RaceEvent} from '../../../core/api/events';

export const courseOptions = ({
  courses,
}: RaceEvent): {value: string; label: string}[] =>
  courses.map(({id, name}) => ({value: id, label: name}));

/** An event with one course never names it. */
export const courseLabel = (
  {courses}: RaceEvent,
  courseId: string | null | undefined,
): string =>
  (courses.length > 1 && courses.find(({id}) => id === courseId)?.name) || '';
