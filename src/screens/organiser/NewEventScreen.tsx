import type {ReactElement} from 'react';
import EventForm from '../../components/organiser/events/EventForm';

const NewEventScreen = (): ReactElement => <EventForm />;

export default NewEventScreen;
