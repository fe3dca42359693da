import type {UseMutationResult} from '@tanstack/react-query';
import {useStaffAction} from '../../../api/staffQueries';
import {PATIENTLY} from '../queries';

/** Mails these participants their codes or, with none named, all who have not had theirs. */
export const useCodeMailing = (
  eventId: string,
): UseMutationResult<unknown, Error, string[] | void> =>
  useStaffAction((api, participantIds) =>
    api.post(`/events/${eventId}/codes/send`, {participantIds}, PATIENTLY),
  );
