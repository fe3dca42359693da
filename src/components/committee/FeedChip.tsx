import type {ComponentProps, ReactElement} from 'react';
import type {StaffEvent} from '../../../core/api/events';
import {useFieldStore} from '../../live/fieldStore';
import type {FeedStatus} from '../../live/liveFeed';
import Chip from '../Chip';
import EventStatusChip from '../organiser/EventStatusChip';

const CHIPS: Record<FeedStatus, ComponentProps<typeof Chip>> = {
  connecting: {label: 'Connecting', tone: 'quiet', icon: 'circle-o'},
  live: {label: 'Live', tone: 'good', icon: 'circle'},
  polling: {label: 'Delayed', tone: 'warn', icon: 'refresh'},
  lost: {label: 'Offline', tone: 'danger', icon: 'chain-broken'},
  refused: {label: 'No access', tone: 'danger', icon: 'lock'},
};

type FeedChipProps = {event: StaffEvent};

/** Says "Live" only when both the event and the feed are. */
const FeedChip = ({event}: FeedChipProps): ReactElement => {
  const status = useFieldStore(state => state.status);
  return status === 'live' && event.status !== 'live' ? (
    <EventStatusChip status={event.status} />
  ) : (
    <Chip {...CHIPS[status]} />
  );
};

export default FeedChip;
