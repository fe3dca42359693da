import {useIsFocused} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import {useDeferredValue, useMemo} from 'react';
import type {
  Checkpoint,
  PassageColumns,
} from '../../../../core/api/checkpoints';
import {SECOND_MS} from '../../../../core/clock';
import {useStaffQuery} from '../../../api/staffQueries';
import {
  buildCheckpointLists,
  buildPassageTimes,
} from '../../../live/checkpointLists';
import type {CheckpointList, PassageTimes} from '../../../live/checkpointLists';
import type {Runner} from '../../../live/field';
import {useFieldStore} from '../../../live/fieldStore';

type CheckpointLists = {
  query: UseQueryResult<PassageColumns>;
  times?: PassageTimes;
  lists?: Record<CheckpointList, Runner[]>;
};

export const useCheckpointLists = (
  checkpoint: Checkpoint,
  runners: readonly Runner[],
  now: number,
): CheckpointLists => {
  // Live positions update the counts between fetches, so a large field can refetch less often.
  const refetchIntervalMs = 10 * SECOND_MS + 2 * runners.length;
  const query = useStaffQuery<PassageColumns>(
    `/checkpoints/${checkpoint.id}/passage-columns`,
    {
      refetchInterval: refetchIntervalMs,
      structuralSharing: false,
      subscribed: useIsFocused(),
    },
  );
  // Deferred, so that responses that arrive together are indexed in separate tasks.
  const data = useDeferredValue(query.data);
  const runnersById = useFieldStore(state => state.runnersById);
  const times = useMemo(
    () => data && buildPassageTimes(data, runnersById),
    [data, runnersById],
  );
  const lists = useMemo(
    () => times && buildCheckpointLists(checkpoint, runners, times, now),
    [checkpoint, runners, times, now],
  );
  return {query, times, lists};
};
