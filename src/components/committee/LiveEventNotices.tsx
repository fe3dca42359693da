import type {ReactElement} from 'react';
import {useWatchedEvent} from '../../api/eventQueries';
import {useLiveEvents} from '../../live/useLiveEvents';
import LiveEventNotice from './LiveEventNotice';

const LiveEventNotices = (): ReactElement[] => {
  const watchedEvent = useWatchedEvent();
  const liveEvents = useLiveEvents();
  const watchedStatus = liveEvents.some(({id}) => id === watchedEvent?.id)
    ? 'live'
    : 'not_live';
  return liveEvents
    .filter(({id}) => id !== watchedEvent?.id)
    .map(event => (
      <LiveEventNotice
        key={event.id}
        event={event}
        watchedStatus={watchedEvent ? watchedStatus : 'none'}
      />
    ));
};

export default LiveEventNotices;
