import {useEffect} from 'react';
import type {Alert} from '../../core/api/alerts';
import type {List} from '../../core/api/common';
import {SECOND_MS} from '../../core/clock';
import {useStaffQuery} from '../api/staffQueries';
import {usePorts} from '../contexts/PortsContext';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

/**
 * Polls an event that the live feed does not cover, and sounds the alarm after each
 * response that has an open SOS. Returns those alerts.
 */
export const useUnwatchedSosAlarm = (eventId: string): Alert[] => {
  const {alarm} = usePorts();
  const {data, dataUpdatedAt} = useStaffQuery<List<Alert>>(
    `/alerts?eventId=${eventId}&state=open&type=sos`,
    {
      refetchInterval: POLL_INTERVAL_MS,
      refetchIntervalInBackground: true,
      // A cached response may hold an SOS that was acknowledged while the event was watched.
      gcTime: 0,
    },
  );
  const openSos = data?.items ?? [];

  useEffect(() => {
    if (openSos.length > 0) {
      alarm.sound('sos');
    }
  }, [alarm, openSos.length, dataUpdatedAt]);

  return openSos;
};
