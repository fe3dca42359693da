import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../core/api/events';
import {useEvents} from '../../api/eventQueries';
import Button from '../Button';
import Loading from '../Loading';
import Page from '../Page';
import EmptyState from './EmptyState';

type EventLoaderProps = {
  id: string;
  isAllowed(event: StaffEvent): boolean;
  children(event: StaffEvent): ReactElement;
};

const describeDenial = (
  event: StaffEvent | undefined,
): {title: string; text: string} => {
  if (event?.status === 'closed') {
    return {
      title: 'This event is closed',
      text: `${event.name} can no longer be set up.`,
    };
  }
  return {
    title: 'Ask an organiser for access',
    text: event
      ? `Only organisers of ${event.name} can open this page.`
      : 'You are not on the staff of this event.',
  };
};

/** Renders `children` with event `id`, or an explanation if it is missing or fails `isAllowed`. */
const EventLoader = ({
  id,
  isAllowed,
  children,
}: EventLoaderProps): ReactElement => {
  const navigation = useNavigation();
  const events = useEvents();
  const event = events.data?.items.find(item => item.id === id);

  if (event && isAllowed(event)) {
    return children(event);
  }
  return (
    <Page title="Events">
      {events.isSuccess &&
      (events.isFetchedAfterMount || !events.isFetching) ? (
        <EmptyState icon="lock" {...describeDenial(event)}>
          <Button
            label="See your events"
            onPress={() => navigation.dispatch(StackActions.popTo('Events'))}
          />
        </EmptyState>
      ) : (
        <Loading what="the event" query={events} />
      )}
    </Page>
  );
};

export default EventLoader;
