import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../core/api/events';
import {useWatchedEvent} from '../../api/eventQueries';
import EventChooser from '../organiser/EventChooser';
import {useWide} from '../useWide';

type LiveTabProps = {children(event: StaffEvent): ReactElement};

/** A tab's own layout, once an event is watched. On a wide screen the wall shows its panels. */
const LiveTab = ({children}: LiveTabProps): ReactElement | null => {
  const event = useWatchedEvent();
  const wide = useWide();
  if (!event) {
    return <EventChooser />;
  }
  return wide ? null : children(event);
};

export default LiveTab;
