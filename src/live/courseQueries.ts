import {useQueries} from '@tanstack/react-query';
import type {UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {Checkpoint} from '../../core/api/checkpoints';
import type {List} from '../../core/api/common';
import type {RaceEvent} from '../../core/api/events';
import type {MappedRoute} from '../../core/api/routes';
import {RouteIndex} from '../../core/route/routeIndex';
import {useStaffQuery} from '../api/staffQueries';
import {useStaffApi} from '../contexts/StaffApiContext';
import type {CourseRoute} from './map/courseSigns';

export const useCheckpoints = (
  eventId: string,
): UseQueryResult<List<Checkpoint>> =>
  useStaffQuery(`/events/${eventId}/checkpoints`);

const dataOf = (
  results: UseQueryResult<MappedRoute>[],
): (MappedRoute | undefined)[] => results.map(result => result.data);

/** The routes of one course or all, as they arrive. A failed download keeps trying. */
export const useCourseRoutes = (
  {courses}: RaceEvent,
  courseId: string | null,
): CourseRoute[] => {
  const api = useStaffApi();
  const paths = courses.flatMap(({route}) =>
    route ? [`/routes/${route.id}`] : [],
  );
  const routes = useQueries({
    queries: paths.map(path => ({
      queryKey: [path],
      queryFn: async () => (await api.get<MappedRoute>(path)).data,
      staleTime: 'static' as const,
      retry: true,
    })),
    combine: dataOf,
  });
  return useMemo(
    () =>
      courses.flatMap(course => {
        const route = routes.find(found => found?.id === course.route?.id);
        return route && (courseId ?? course.id) === course.id
          ? [{course, route, index: new RouteIndex(route.points)}]
          : [];
      }),
    [courses, routes, courseId],
  );
};
