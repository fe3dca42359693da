import type {ReactElement} from 'react';
import EventLoader from '../../components/organiser/EventLoader';
import EventForm from '../../components/organiser/events/EventForm';
import type {ScreenProps} from '../../navigation/routes';

const EditEventScreen = ({route}: ScreenProps<'EditEvent'>): ReactElement => (
  <EventLoader
    id={route.params.id}
    isAllowed={({role}) => role === 'organiser'}>
    {event => <EventForm key={event.id} event={event} />}
  </EventLoader>
);

export default EditEventScreen;
