import type {ReactElement} from 'react';
import EventFrame from '../../components/organiser/EventFrame';
import EventOverview from '../../components/organiser/events/EventOverview';
import type {ScreenProps} from '../../navigation/routes';

const EventScreen = ({route}: ScreenProps<'Event'>): ReactElement => (
  <EventFrame id={route.params.id} section="Event">
    {event => <EventOverview event={event} />}
  </EventFrame>
);

export default EventScreen;
