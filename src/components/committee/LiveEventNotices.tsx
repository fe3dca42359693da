import type {ReactElement} from 'react';
import {useWatchedEvent} from '../../api/eventQueries';
import {useLiveEvents} from '../../live/useLiveEvents';
import WatchButton from '../organiser/events/WatchButton';
import NoticeStrip from './NoticeStrip';

/** One notice per live event, while the watched event is not live. */
const LiveEventNotices = (): ReactElement[] | null => {
  const watchedEvent = useWatchedEvent();
  const liveEvents = useLiveEvents();
  if (!watchedEvent || liveEvents.some(({id}) => id === watchedEvent.id)) {
    return null;
  }
  return liveEvents.map(event => (
    <NoticeStrip
      key={event.id}
      tone="danger"
      icon="bell-slash"
      text={`${event.name} is live, and its alarms do not sound here.`}>
      <WatchButton event={event} kind="link" />
    </NoticeStrip>
  ));
};

export default LiveEventNotices;
