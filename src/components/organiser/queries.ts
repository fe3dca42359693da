import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import type {UseQueryResult} from '@tanstack/react-query';
import type {List} from '../../../core/api/common';
import type {EventSummary} from '../../../core/api/events';
import type {CodeRow} from '../../../core/api/participants';
import type {StaffMember} from '../../../core/api/staff';
import {MINUTE_MS, SECOND_MS} from '../../../core/clock';
import {useStaffQuery} from '../../api/staffQueries';
import {useStaffApi} from '../../contexts/StaffApiContext';

export const POLL_MS = 5 * SECOND_MS;

/** A list of 60,000 is read every 30 s. */
export const pollMsFor = (rows: number): number => Math.max(POLL_MS, rows / 2);

/** For calls that carry a file or touch the whole field. */
export const PATIENTLY = {timeout: 5 * MINUTE_MS} as const;

/** Keeps an answer fresh while its screen is the one in front. */
export const usePolled = <Answer>(
  path: string | null,
  everyMs: number = POLL_MS,
): UseQueryResult<Answer> =>
  useStaffQuery(path, {refetchInterval: everyMs, subscribed: useIsFocused()});

/** Reads a list with a row for each participant, too long to compare with its last copy. */
export const useWholeField = <Row, Shaped>(
  path: string,
  shape: (rows: Row[]) => Shaped,
  refetchInterval?: number,
): UseQueryResult<Shaped> => {
  const api = useStaffApi();
  return useQuery({
    queryKey: [path],
    queryFn: async ({signal}) => {
      const answer = await api.get<List<Row>>(path, {
        signal,
        timeout: MINUTE_MS,
      });
      return shape(answer.data.items);
    },
    structuralSharing: false,
    refetchInterval,
    subscribed: useIsFocused(),
  });
};

export const useAccount = (): UseQueryResult<StaffMember> =>
  useStaffQuery('/auth/session');

export const useSummary = (eventId: string): UseQueryResult<EventSummary> =>
  usePolled(`/events/${eventId}/summary`, 6 * POLL_MS);

/** Each code by its participant's id. */
export const useCodes = (
  eventId: string,
): UseQueryResult<Map<string, string>> =>
  useWholeField(`/events/${eventId}/codes`, (rows: CodeRow[]) => new Map(rows));
