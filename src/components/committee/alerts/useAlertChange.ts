import {useMutation} from '@tanstack/react-query';
import type {UseMutationResult} from '@tanstack/react-query';
import type {Alert, AlertChange} from '../../../../core/api/alerts';
import {useStaffApi} from '../../../contexts/StaffApiContext';
import {useFieldStore} from '../../../live/fieldStore';
import {refreshPaths} from '../../../live/refreshQueries';

/** With `raisedAt`, the server refuses to close a call that came after the one on screen. */
export const useAlertChange = (
  alertId: string,
): UseMutationResult<void, Error, Required<AlertChange>> => {
  const api = useStaffApi();
  return useMutation({
    mutationFn: async change => {
      const {takeAlert} = useFieldStore.getState();
      takeAlert((await api.patch<Alert>(`/alerts/${alertId}`, change)).data);
      void refreshPaths(/^\/alerts|^\/participants\/\d+$|\/log/);
    },
  });
};
