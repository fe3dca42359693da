import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../core/api/events';
import {useNoticeStore} from '../../live/noticeStore';
import {useUnwatchedSosAlarm} from '../../live/useUnwatchedSosAlarm';
import WatchButton from '../organiser/events/WatchButton';
import NoticeStrip from './NoticeStrip';
import SosBanner from './SosBanner';

type LiveEventNoticeProps = {
  /** A live event that is not the watched one. */
  event: StaffEvent;
  watchedStatus: 'none' | 'live' | 'not_live';
};

const LiveEventNotice = ({
  event,
  watchedStatus,
}: LiveEventNoticeProps): ReactElement | null => {
  const openSos = useUnwatchedSosAlarm(event.id);
  const dismissedEventIds = useNoticeStore(state => state.dismissedEventIds);
  const unwatchedText = `${event.name} is live, and this screen is not watching it.`;

  if (openSos.length > 0) {
    return <SosBanner alerts={openSos} eventName={event.name} />;
  }
  if (watchedStatus === 'not_live') {
    return (
      <NoticeStrip tone="danger" icon="eye-slash" text={unwatchedText}>
        <WatchButton event={event} kind="link" />
      </NoticeStrip>
    );
  }
  if (watchedStatus === 'live' && !dismissedEventIds.includes(event.id)) {
    return (
      <NoticeStrip
        tone="warn"
        icon="eye-slash"
        text={unwatchedText}
        onDismiss={() =>
          useNoticeStore.setState({
            dismissedEventIds: [...dismissedEventIds, event.id],
          })
        }
      />
    );
  }
  return null;
};

export default LiveEventNotice;
