import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../core/api/events';
import {eventDateText} from '../../../core/format';
import {useEvents} from '../../api/eventQueries';
import {usePorts} from '../../contexts/PortsContext';
import {watchEvent} from '../../stores/staffStore';
import InfoRow from '../InfoRow';
import Page from '../Page';
import EventList from './EventList';
import EventStatusChip from './EventStatusChip';
import SignOutButton from './SignOutButton';

/** Replaces a live screen while no event is watched. */
const EventChooser = (): ReactElement => {
  const ports = usePorts();
  const events = useEvents().data?.items ?? [];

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
    <Page title={events.length > 0 ? 'Choose an event to watch' : 'Welcome'}>
      <EventList renderEvent={renderChoice} />
      <SignOutButton />
    </Page>
  );
};

export default EventChooser;
