import {NavigationContainerRefContext} from '@react-navigation/native';
import {use, useEffect, useEffectEvent, useSyncExternalStore} from 'react';
import {usePolledEvents, useWatchedEvent} from '../../api/eventQueries';
import {usePorts} from '../../contexts/PortsContext';
import {useLiveEvents} from '../../live/useLiveEvents';
import {watchEvent} from '../../stores/staffStore';

/**
 * Watches the event that a link names. Otherwise replaces a missing or closed event
 * with the only live one. An event that is not closed is kept: it can still receive an SOS.
 */
export const useEventChoice = (): void => {
  const ports = usePorts();
  const navigation = use(NavigationContainerRefContext)!;
  const events = usePolledEvents().data?.items ?? [];
  const liveEvents = useLiveEvents();
  const watchedEvent = useWatchedEvent();
  const eventIdParam = useSyncExternalStore(
    onChange => navigation.addListener('state', onChange),
    () => {
      const route = navigation.isReady() ? navigation.getCurrentRoute() : null;
      return (route?.params as {eventId?: string} | undefined)?.eventId;
    },
  );
  const linkedEventId = events.find(({id}) => id === eventIdParam)?.id;
  const candidates = liveEvents.length > 0 ? liveEvents : events;
  const defaultEventId = candidates.length === 1 ? candidates[0].id : undefined;

  const canReplaceWatchedEvent = useEffectEvent(
    (): boolean =>
      linkedEventId === undefined &&
      (watchedEvent === undefined ||
        (watchedEvent.status === 'closed' &&
          // That screen requires its participant's event to be the watched one.
          navigation.getCurrentRoute()?.name !== 'ParticipantDetail')),
  );

  useEffect(() => {
    if (linkedEventId !== undefined) {
      void watchEvent(ports, linkedEventId);
    }
  }, [ports, linkedEventId]);

  // `watchedEvent` is not a dependency, so that the user can select a closed event.
  useEffect(() => {
    if (defaultEventId !== undefined && canReplaceWatchedEvent()) {
      void watchEvent(ports, defaultEventId);
    }
  }, [ports, defaultEventId]);
};
