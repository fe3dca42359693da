import {NavigationContainerRefContext} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {use, useEffect} from 'react';
import type {ReactElement} from 'react';
import {useWatchedEvent} from '../../api/eventQueries';
import {usePorts} from '../../contexts/PortsContext';
import {useStaffApi} from '../../contexts/StaffApiContext';
import {useFieldStore} from '../../live/fieldStore';
import {useNoticeStore} from '../../live/noticeStore';
import {useUnwatchedSosAlarm} from '../../live/useUnwatchedSosAlarm';
import {useViewStore} from '../../live/viewStore';
import RaceFeed from './RaceFeed';
import {useEventChoice} from './useEventChoice';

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
  useUnwatchedSosAlarm();
  useEffect(
    () => () => useNoticeStore.setState(useNoticeStore.getInitialState()),
    [],
  );
  return event && <RaceFeed key={event.id} event={event} />;
};

export default RaceWatch;
