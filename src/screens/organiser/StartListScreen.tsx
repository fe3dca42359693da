import type {ReactElement} from 'react';
import EventFrame from '../../components/organiser/EventFrame';
import StartList from '../../components/organiser/startList/StartList';
import type {ScreenProps} from '../../navigation/routes';

const StartListScreen = ({route}: ScreenProps<'StartList'>): ReactElement => (
  <EventFrame id={route.params.id} section="StartList" layout="list">
    {event => <StartList event={event} />}
  </EventFrame>
);

export default StartListScreen;
