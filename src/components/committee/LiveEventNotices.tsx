import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../core/api/events';
import {useWatchedEvent} from '../../api/eventQueries';
import {useNoticeStore} from '../../live/noticeStore';
import {useLiveEvents} from '../../live/useLiveEvents';
import WatchButton from '../organiser/events/WatchButton';
import NoticeStrip from './NoticeStrip';

const formatNotice = ({name}: StaffEvent): string =>
  `${name} is live, and this screen is not watching it.`;

/** One notice per unwatched live event. It can be dismissed only while the watched event is live too. */
const LiveEventNotices = (): ReactElement[] | null => {
  const watchedEvent = useWatchedEvent();
  const liveEvents = useLiveEvents();
  const dismissedEventIds = useNoticeStore(state => state.dismissedEventIds);
  if (!watchedEvent) {
    return null;
  }
  if (!liveEvents.some(({id}) => id === watchedEvent.id)) {
    return liveEvents.map(event => (
      <NoticeStrip
        key={event.id}
        tone="danger"
        icon="eye-slash"
        text={formatNotice(event)}>
        <WatchButton event={event} kind="link" />
      </NoticeStrip>
    ));
  }
  return liveEvents
    .filter(({id}) => id !== watchedEvent.id && !dismissedEventIds.includes(id))
    .map(event => (
      <NoticeStrip
        key={event.id}
        tone="warn"
        icon="eye-slash"
        text={formatNotice(event)}
        onDismiss={() =>
          useNoticeStore.setState({
            dismissedEventIds: [...dismissedEventIds, event.id],
          })
        }
      />
    ));
};

export default LiveEventNotices;
