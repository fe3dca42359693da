import type {ReactElement} from 'react';
import IconButton from '../../components/IconButton';
import EventList from '../../components/organiser/EventList';
import EventRow from '../../components/organiser/events/EventRow';
import {useAccount} from '../../components/organiser/queries';
import SignOutButton from '../../components/organiser/SignOutButton';
import Page from '../../components/Page';
import type {ScreenProps} from '../../navigation/routes';

const EventsScreen = ({navigation}: ScreenProps<'Events'>): ReactElement => {
  const mayCreate = useAccount().data?.role === 'organiser';
  return (
    <Page
      title="Events"
      right={
        mayCreate && (
          <IconButton
            filled
            icon="plus"
            label="New event"
            onPress={() => navigation.navigate('NewEvent')}
          />
        )
      }>
      <EventList
        renderEvent={event => <EventRow key={event.id} event={event} />}
      />
      <SignOutButton />
    </Page>
  );
};

export default EventsScreen;
