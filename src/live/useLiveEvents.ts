import {useShallow} from 'zustand/react/shallow';
import type {StaffEvent} from '../../core/api/events';
import {isTrackingOver, raceWindowOf} from '../../core/rules/raceWindow';
import {useEvents} from '../api/eventQueries';
import {usePorts} from '../contexts/PortsContext';
import {useFieldStore} from './fieldStore';

const isLive = (event: StaffEvent, now: number): boolean =>
  event.status === 'live' && !isTrackingOver(raceWindowOf(event), now);

/** The signed-in user's live events, excluding those whose tracking has ended. */
export const useLiveEvents = (): StaffEvent[] => {
  const {clock} = usePorts();
  const events = useEvents().data?.items ?? [];
  return useFieldStore(
    // `now` is 0 until the feed has delivered the server's time.
    useShallow(({now}) =>
      events.filter(event => isLive(event, now || clock.now())),
    ),
  );
};
