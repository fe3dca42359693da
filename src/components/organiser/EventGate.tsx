import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../core/api/events';
import {useEvents} from '../../api/eventQueries';
import Button from '../Button';
import Loading from '../Loading';
import Page from '../Page';
import EmptyState from './EmptyState';

type EventGateProps = {
  id: string;
  admits(event: StaffEvent): boolean;
  children(event: StaffEvent): ReactElement;
};

/** Loads the event that a screen is about, or says why that screen cannot open. */
const EventGate = ({id, admits, children}: EventGateProps): ReactElement => {
  const navigation = useNavigation();
  const events = useEvents();
  const event = events.data?.items.find(item => item.id === id);

  if (event && admits(event)) {
    return children(event);
  }
  return (
    <Page title="Events">
      {events.isSuccess && !events.isFetching ? (
        <EmptyState
          icon="lock"
          title="Ask an organiser for access"
          text={
            event
              ? `Only organisers of ${event.name} can open this page.`
              : 'You are not on the staff of this event.'
          }>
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

export default EventGate;
