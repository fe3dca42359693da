import {useEffect} from 'react';
import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../core/api/events';
import {useEvents} from '../../api/eventQueries';
import {usePorts} from '../../contexts/PortsContext';
import {eventDateText} from '../../format';
import {watchEvent} from '../../stores/staffStore';
import InfoRow from '../InfoRow';
import Page from '../Page';
import EventList from './EventList';
import EventStatusChip from './EventStatusChip';
import SignOutButton from './SignOutButton';

/** Stands in place of a live screen while no event is watched. */
const EventChooser = (): ReactElement => {
  const ports = usePorts();
  const events = useEvents().data?.items ?? [];
  const onlyEventId = events.length === 1 ? events[0].id : null;

  useEffect(() => {
    if (onlyEventId) {
      void watchEvent(ports, onlyEventId);
    }
  }, [ports, onlyEventId]);

  const renderChoice = (event: StaffEvent): ReactElement => (
    <InfoRow
      key={event.id}
      icon="flag-checkered"
      text={event.name}
      detail={eventDateText(event, event.startsAt)}
      onPress={() => watchEvent(ports, event.id)}>
      <EventStatusChip status={event.status} />
    </InfoRow>
  );

  return (
    <Page title={events.length > 0 ? 'Choose an event to watch' : 'Sweepline'}>
      <EventList renderEvent={renderChoice} />
      <SignOutButton />
    </Page>
  );
};

export default EventChooser;
