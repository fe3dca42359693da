import {useEffect, useEffectEvent, useState} from 'react';
import {AppState} from 'react-native';
import type {StaffEvent} from '../../../core/api/events';
import {usePorts} from '../../contexts/PortsContext';
import {useStaffApi} from '../../contexts/StaffApiContext';
import {followRace} from '../../live/followRace';
import type {FollowedRace} from '../../live/followRace';
import {httpFeedSource} from '../../live/httpFeedSource';
import {useNoticeStore} from '../../live/noticeStore';
import {refreshTopic} from '../../live/refreshQueries';
import {useRoster} from '../../live/useRoster';
import {useViewStore} from '../../live/viewStore';
import {useStaffStore} from '../../stores/staffStore';

type RaceFeedProps = {event: StaffEvent};

/** Follows one event for as long as it is mounted. */
const RaceFeed = ({event}: RaceFeedProps): null => {
  const {clock, alarm} = usePorts();
  const api = useStaffApi();
  const token = useStaffStore(state => state.token)!;
  const roster = useRoster(event.id).data;
  const [race, setRace] = useState<FollowedRace>();

  const handleRefused = useEffectEvent(() => {
    useNoticeStore.setState({lostEvent: event.name});
    void refreshTopic('event');
  });

  useEffect(() => {
    const followed = followRace({
      clock,
      alarm,
      source: httpFeedSource(api, token, event.id),
      onChanged: refreshTopic,
      onRefused: () => handleRefused(),
    });
    const waking = AppState.addEventListener('change', state => {
      if (state === 'active') {
        followed.wake();
      }
    });
    setRace(followed);
    return () => {
      waking.remove();
      followed.stop();
      useViewStore.setState(useViewStore.getInitialState());
    };
  }, [clock, alarm, api, token, event.id]);

  useEffect(() => {
    if (roster) {
      race?.applyRoster(roster);
    }
  }, [race, roster]);

  return null;
};

export default RaceFeed;
