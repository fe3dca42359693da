import {useMutation} from '@tanstack/react-query';
import type {
  UseMutationResult,
  UseQueryOptions,
  UseQueryResult,
} from '@tanstack/react-query';
import type {List} from '../../core/api/common';
import type {StaffEvent} from '../../core/api/events';
import type {DownloadLink} from '../../core/api/staff';
import {SECOND_MS} from '../../core/clock';
import {usePorts} from '../contexts/PortsContext';
import {useStaffApi} from '../contexts/StaffApiContext';
import {useStaffStore} from '../stores/staffStore';
import {useStaffQuery} from './staffQueries';

const EVENTS_POLL_INTERVAL_MS = 15 * SECOND_MS;
const EVENTS_RETRY_INTERVAL_MS = 5 * SECOND_MS;

export const useEvents = (
  options?: Omit<UseQueryOptions<List<StaffEvent>>, 'queryKey'>,
): UseQueryResult<List<StaffEvent>> => {
  const isSignedIn = useStaffStore(({token}) => token !== null);
  return useStaffQuery(isSignedIn ? '/events' : null, {
    staleTime: 10_000,
    ...options,
  });
};

/** Polls, because the live feed reports changes to the watched event only. */
export const usePolledEvents = (): UseQueryResult<List<StaffEvent>> =>
  useEvents({
    refetchInterval: ({state}) =>
      state.error ? EVENTS_RETRY_INTERVAL_MS : EVENTS_POLL_INTERVAL_MS,
    refetchIntervalInBackground: true,
  });

/** The event whose map, field and alerts are on screen. */
export const useWatchedEvent = (): StaffEvent | undefined => {
  const eventId = useStaffStore(state => state.eventId);
  return useEvents().data?.items.find(event => event.id === eventId);
};

/** Saves the export at an API path. A browser sends no token, so it gets a short-lived link. */
export const useDownload = (): UseMutationResult<void, Error, string> => {
  const api = useStaffApi();
  const {files, serverUrl} = usePorts();
  return useMutation({
    mutationFn: async (path: string) => {
      const link = await api.post<DownloadLink>('/downloads', {path});
      await files.download(serverUrl + link.data.path);
    },
  });
};
