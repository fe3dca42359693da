import {useSyncExternalStore} from 'react';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatEventTime} from '../../../core/format';
import {useWatchedEvent} from '../../api/eventQueries';
import {usePorts} from '../../contexts/PortsContext';
import {useFieldStore} from '../../live/fieldStore';
import {useNoticeStore} from '../../live/noticeStore';
import {useOpenSos} from '../../live/useOpenSos';
import LiveEventNotices from './LiveEventNotices';
import NoticeStrip from './NoticeStrip';
import SosBanners from './SosBanners';
import {useWide} from '../useWide';

/** An SOS, and every reason why this screen might miss one. */
const Notices = (): ReactElement => {
  const {alarm, push} = usePorts();
  const wide = useWide();
  const event = useWatchedEvent();
  const openSos = useOpenSos();
  const status = useFieldStore(state => state.status);
  const lostAt = useFieldStore(state =>
    state.status === 'lost' ? state.heardAt : null,
  );
  const {lostEvent, knowsToStayOpen} = useNoticeStore();
  const blocked = useSyncExternalStore(alarm.onBlockedChange, alarm.isBlocked);
  const mayAlarm = event !== undefined && event.status !== 'closed';
  const needsStayOpenNotice =
    mayAlarm && !blocked && !push && !wide && !knowsToStayOpen;

  return (
    <View
      role="region"
      aria-label="Alarms and notices"
      onLayout={({nativeEvent}) =>
        useNoticeStore.setState({height: nativeEvent.layout.height})
      }>
      <SosBanners />
      <LiveEventNotices />
      {event && status === 'lost' && (
        <NoticeStrip
          tone="danger"
          icon="chain-broken"
          text={
            lostAt === null
              ? 'No live feed, so no positions or alarms. Reconnecting…'
              : `Live feed lost. No positions or alarms since ${formatEventTime(event, lostAt, 'HH:mm:ss')}. Reconnecting…`
          }
        />
      )}
      {status === 'polling' && (
        <NoticeStrip
          tone="warn"
          icon="refresh"
          text="Live feed lost. Checking every 15 s instead, so alarms can be late."
        />
      )}
      {lostEvent !== null && (
        <NoticeStrip
          tone="danger"
          icon="lock"
          text={`You no longer have access to ${lostEvent}.`}
          onDismiss={() => useNoticeStore.setState({lostEvent: null})}
        />
      )}
      {mayAlarm && blocked && (
        <NoticeStrip
          tone="warn"
          icon="volume-off"
          text={`Sound is blocked. ${wide ? 'Click' : 'Tap'} anywhere to hear alarms.`}
        />
      )}
      {needsStayOpenNotice && openSos.length === 0 && (
        <NoticeStrip
          tone="info"
          icon="bell-o"
          text="Keep Sweepline open: alarms sound only while it is on screen."
          onDismiss={() => useNoticeStore.setState({knowsToStayOpen: true})}
        />
      )}
    </View>
  );
};

export default Notices;
