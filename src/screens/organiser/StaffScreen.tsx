import type {ReactElement} from 'react';
import EventFrame from '../../components/organiser/EventFrame';
import StaffEditor from '../../components/organiser/events/StaffEditor';
import type {ScreenProps} from '../../navigation/routes';

const StaffScreen = ({route}: ScreenProps<'Staff'>): ReactElement => (
  <EventFrame id={route.params.id} section="Staff">
    {event => <StaffEditor event={event} />}
  </EventFrame>
);

export default StaffScreen;
