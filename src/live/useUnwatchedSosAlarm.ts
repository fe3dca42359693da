import {useEffect, useMemo} from 'react';
import type {Alert} from '../../core/api/alerts';
import type {List} from '../../core/api/common';
import {SECOND_MS} from '../../core/clock';
import {useEvents} from '../api/eventQueries';
import {useStaffQuery} from '../api/staffQueries';
import {usePorts} from '../contexts/PortsContext';
import {useStaffStore} from '../stores/staffStore';
import {SOS_REPEAT_MS} from './followRace';
import {useNoticeStore} from './noticeStore';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

const usePolledUnwatchedSos = (): Alert[] => {
  const events = useEvents().data?.items;
  const watchedEventId = useStaffStore(state => state.eventId);
  const eventIds = useMemo(
    () =>
      (events ?? [])
        .filter(({id, status}) => id !== watchedEventId && status !== 'closed')
        .map(({id}) => id),
    [events, watchedEventId],
  );
  const alerts = useStaffQuery<List<Alert>>(
    eventIds.length > 0 ? '/alerts/open-sos' : null,
    {
      refetchInterval: POLL_INTERVAL_MS,
      refetchIntervalInBackground: true,
      // A response from before polling stopped may list an SOS that has been acknowledged since.
      gcTime: 0,
    },
  ).data?.items;
  return useMemo(
    () => (alerts ?? []).filter(({eventId}) => eventIds.includes(eventId)),
    [alerts, eventIds],
  );
};

/** Publishes and sounds the open SOS alerts of the events that the live feed does not cover. */
export const useUnwatchedSosAlarm = (): void => {
  const {alarm} = usePorts();
  const unwatchedSos = usePolledUnwatchedSos();

  useEffect(() => {
    useNoticeStore.setState({unwatchedSos});
    if (unwatchedSos.length === 0) {
      return;
    }
    alarm.sound('sos');
    const timer = setInterval(() => alarm.sound('sos'), SOS_REPEAT_MS);
    return () => clearInterval(timer);
  }, [alarm, unwatchedSos]);
};
