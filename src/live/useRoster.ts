import {useQuery} from '@tanstack/react-query';
import type {UseQueryResult} from '@tanstack/react-query';
import type {List} from '../../core/api/common';
import type {RosterRow} from '../../core/api/participants';
import {MINUTE_MS, SECOND_MS} from '../../core/clock';
import {useStaffApi} from '../contexts/StaffApiContext';
import {rosterOf} from './roster';
import type {Roster} from './roster';

/** Sorted and indexed once for each download, however many screens read it. */
export const useRoster = (eventId: string): UseQueryResult<Roster> => {
  const api = useStaffApi();
  const path = `/events/${eventId}/roster`;
  return useQuery({
    queryKey: [path],
    queryFn: async ({signal}) => {
      const options = {signal, timeout: MINUTE_MS};
      const answer = await api.get<List<RosterRow>>(path, options);
      return rosterOf(answer.data.items);
    },
    structuralSharing: false,
    staleTime: 5 * MINUTE_MS,
    refetchInterval: ({state}) => state.status === 'error' && 5 * SECOND_MS,
  });
};
