import {useIsFocused} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {Checkpoint, Passage} from '../../../../core/api/checkpoints';
import type {List} from '../../../../core/api/common';
import {SECOND_MS} from '../../../../core/clock';
import {useStaffQuery} from '../../../api/staffQueries';
import {checkpointLists, passageTimes} from '../../../live/checkpointLists';
import type {CheckpointList, PassageTimes} from '../../../live/checkpointLists';
import type {Runner} from '../../../live/field';

type CheckpointLists = {
  query: UseQueryResult<List<Passage>>;
  times?: PassageTimes;
  lists?: Record<CheckpointList, Runner[]>;
};

export const useCheckpointLists = (
  checkpoint: Checkpoint,
  runners: readonly Runner[],
  now: number,
): CheckpointLists => {
  // Live positions keep the counts right in between, so a large field asks less often.
  const everyMs = 10 * SECOND_MS + 2 * runners.length;
  const query = useStaffQuery<List<Passage>>(
    `/checkpoints/${checkpoint.id}/passages`,
    {
      refetchInterval: everyMs,
      structuralSharing: false,
      subscribed: useIsFocused(),
    },
  );
  const {data} = query;
  const times = useMemo(() => data && passageTimes(data), [data]);
  const lists = useMemo(
    () => times && checkpointLists(checkpoint, runners, times, now),
    [checkpoint, runners, times, now],
  );
  return {query, times, lists};
};
