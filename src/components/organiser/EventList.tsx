import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {EventStatus, StaffEvent} from '../../../core/api/events';
import {useEvents} from '../../api/eventQueries';
import Button from '../Button';
import Failure from '../Failure';
import Loading from '../Loading';
import EmptyState from './EmptyState';
import {useAccount} from './queries';

type EventListProps = {renderEvent(event: StaffEvent): ReactElement};

const statusOrder: EventStatus[] = ['live', 'draft', 'closed'];

/** Live events, then the next to come, then the last to have closed. */
const byUrgency = (a: StaffEvent, b: StaffEvent): number =>
  statusOrder.indexOf(a.status) - statusOrder.indexOf(b.status) ||
  (Date.parse(a.startsAt) - Date.parse(b.startsAt)) *
    (a.status === 'closed' ? -1 : 1);

/** The signed-in person's events, or what to do when they have none. */
const EventList = ({renderEvent}: EventListProps): ReactElement => {
  const navigation = useNavigation();
  const events = useEvents();
  const account = useAccount();

  if (events.data?.items.length) {
    return (
      <>
        <Failure error={events.error} onRetry={events.refetch} />
        {[...events.data.items].sort(byUrgency).map(renderEvent)}
      </>
    );
  }
  if (!events.isSuccess || !account.data) {
    return (
      <Loading what="your events" query={events.isSuccess ? account : events} />
    );
  }
  return account.data.role === 'organiser' ? (
    <EmptyState
      icon="flag-checkered"
      title="Create your first event"
      text="Give it a name and a date. The route, the start list and the codes come next.">
      <Button
        icon="plus"
        label="Create an event"
        onPress={() => navigation.navigate('NewEvent')}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="lock"
      title="Ask an organiser for access"
      text={`No event lists ${account.data.email} among its staff yet.`}>
      <Button
        icon="refresh"
        label="Check again"
        busy={events.isFetching}
        onPress={events.refetch}
      />
    </EmptyState>
  );
};

export default EventList;
