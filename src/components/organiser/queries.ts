import {useIsFocused} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import type {EventSummary} from '../../../core/api/events';
import type {StaffMember} from '../../../core/api/staff';
import {SECOND_MS} from '../../../core/clock';
import {useStaffQuery} from '../../api/staffQueries';

export const POLL_MS = 5 * SECOND_MS;

/** Keeps an answer fresh while its screen is the one in front. */
export const usePolled = <Answer>(
  path: string | null,
  everyMs: number = POLL_MS,
): UseQueryResult<Answer> =>
  useStaffQuery(path, {refetchInterval: everyMs, subscribed: useIsFocused()});

export const useAccount = (): UseQueryResult<StaffMember> =>
  useStaffQuery('/auth/session');

export const useSummary = (eventId: string): UseQueryResult<EventSummary> =>
  usePolled(`/events/${eventId}/summary`, 6 * POLL_MS);
