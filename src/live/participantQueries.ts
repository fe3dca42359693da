import {useMutation} from '@tanstack/react-query';
import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {List} from '../../core/api/common';
import type {
  ParticipantChange,
  ParticipantDetail,
} from '../../core/api/participants';
import type {LocationPoint} from '../../core/api/points';
import {queryClient, useStaffQuery} from '../api/staffQueries';
import {useStaffApi} from '../contexts/StaffApiContext';
import type {Runner} from './field';
import {POLL_MS} from './liveFeed';
import {refreshPaths} from './refreshQueries';

/** An hour at the usual interval. */
const TRAIL_POINTS = 240;

/** Reads a path again whenever the feed has news of the runner. */
const useFollowingQuery = <Answer>(
  path: string | null,
  runner: Runner | undefined,
): UseQueryResult<Answer> => {
  const query = useStaffQuery<Answer>(path, {refetchInterval: POLL_MS});
  const {refetch} = query;
  const updatedAt = runner?.updatedAt;
  useEffect(() => {
    if (path !== null && updatedAt !== undefined) {
      void refetch({cancelRefetch: false});
    }
  }, [path, updatedAt, refetch]);
  return query;
};

export const useParticipant = (
  participantId: string,
  runner: Runner | undefined,
): UseQueryResult<ParticipantDetail> =>
  useFollowingQuery(
    `/participants/${encodeURIComponent(participantId)}`,
    runner,
  );

export const useTrail = (
  runner: Runner | undefined,
): LocationPoint[] | undefined =>
  useFollowingQuery<List<LocationPoint>>(
    runner ? `/participants/${runner.id}/points?limit=${TRAIL_POINTS}` : null,
    runner,
  ).data?.items;

export const useParticipantChange = (
  participantId: string,
): UseMutationResult<ParticipantDetail, Error, ParticipantChange> => {
  const api = useStaffApi();
  const path = `/participants/${participantId}`;
  return useMutation({
    mutationFn: async (change: ParticipantChange) =>
      (await api.patch<ParticipantDetail>(path, change)).data,
    // The feed brings the rest, which spares a large field's roster a download.
    onSuccess: detail => {
      queryClient.setQueryData([path], detail);
      void refreshPaths(/\/log/);
    },
  });
};
