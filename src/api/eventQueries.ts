import {useMutation} from '@tanstack/react-query';
import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';
import type {List} from '../../core/api/common';
import type {StaffEvent} from '../../core/api/events';
import type {DownloadLink} from '../../core/api/staff';
import {usePorts} from '../contexts/PortsContext';
import {useStaffApi} from '../contexts/StaffApiContext';
import {useStaffStore} from '../stores/staffStore';
import {useStaffQuery} from './staffQueries';

export const useEvents = (): UseQueryResult<List<StaffEvent>> => {
  const isSignedIn = useStaffStore(({token}) => token !== null);
  return useStaffQuery(isSignedIn ? '/events' : null, {staleTime: 10_000});
};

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
