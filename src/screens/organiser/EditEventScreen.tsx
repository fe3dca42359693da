import type {ReactElement} from 'react';
import EventGate from '../../components/organiser/EventGate';
import EventForm from '../../components/organiser/events/EventForm';
import type {ScreenProps} from '../../navigation/routes';

const EditEventScreen = ({route}: ScreenProps<'EditEvent'>): ReactElement => (
  <EventGate id={route.params.id} admits={({role}) => role === 'organiser'}>
    {event => <EventForm key={event.id} event={event} />}
  </EventGate>
);

export default EditEventScreen;
