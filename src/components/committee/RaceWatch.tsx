import {NavigationContainerRefContext} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {use, useEffect, useSyncExternalStore} from 'react';
import type {ReactElement} from 'react';
import {SECOND_MS} from '../../../core/clock';
import {useEvents, useWatchedEvent} from '../../api/eventQueries';
import {usePorts} from '../../contexts/PortsContext';
import {useStaffApi} from '../../contexts/StaffApiContext';
import {useFieldStore} from '../../live/fieldStore';
import {useNoticeStore} from '../../live/noticeStore';
import {useViewStore} from '../../live/viewStore';
import {watchEvent} from '../../stores/staffStore';
import RaceFeed from './RaceFeed';

const RETRY_EVENTS_MS = 5 * SECOND_MS;

/** Watches the event that a link names, or the only one there is. */
const useEventChoice = (): void => {
  const ports = usePorts();
  const navigation = use(NavigationContainerRefContext)!;
  const {data, isError, errorUpdatedAt, refetch} = useEvents();
  const linkedId = useSyncExternalStore(
    onChange => navigation.addListener('state', onChange),
    () => {
      const route = navigation.isReady() ? navigation.getCurrentRoute() : null;
      return (route?.params as {eventId?: string} | undefined)?.eventId;
    },
  );
  const events = data?.items ?? [];
  const chosenId = events.find(
    ({id}) => id === linkedId || events.length === 1,
  )?.id;

  useEffect(() => {
    if (chosenId !== undefined) {
      void watchEvent(ports, chosenId);
    }
  }, [ports, chosenId]);

  // Nobody stands at a wall screen to press "Try again".
  useEffect(() => {
    const timer = isError
      ? setTimeout(() => refetch(), RETRY_EVENTS_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [isError, errorUpdatedAt, refetch]);
};

const usePush = (): void => {
  const ports = usePorts();
  const api = useStaffApi();
  const navigation = use(NavigationContainerRefContext)!;
  const {push} = ports;

  // A query, so that it is tried until it succeeds, once for each sign-in.
  useQuery({
    queryKey: ['push endpoint'],
    queryFn: async () => {
      const pushEndpoint = await push!.register();
      await api.put('/auth/push', {pushEndpoint});
      return pushEndpoint;
    },
    enabled: push !== undefined,
    staleTime: 'static',
    retry: true,
  });

  useEffect(
    () =>
      push?.onMessage(({eventId, alertId}) => {
        const alert = useFieldStore
          .getState()
          .board?.all.find(({id}) => id === alertId);
        useViewStore.setState({
          alertsTab: alert?.type === 'stale' ? 'stale' : 'urgent',
        });
        navigation.navigate('Alerts', {eventId}, {pop: true});
      }),
    [push, navigation],
  );
};

/** Keeps watch for as long as someone is signed in, whichever screen is open. */
const RaceWatch = (): ReactElement | undefined => {
  const event = useWatchedEvent();
  useEventChoice();
  usePush();
  useEffect(
    () => () => useNoticeStore.setState(useNoticeStore.getInitialState()),
    [],
  );
  return event && <RaceFeed key={event.id} event={event} />;
};

export default RaceWatch;
