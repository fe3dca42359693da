import type {ReactElement} from 'react';
import CodeDesk from '../../components/organiser/codes/CodeDesk';
import EventFrame from '../../components/organiser/EventFrame';
import type {ScreenProps} from '../../navigation/routes';

const CodesScreen = ({route}: ScreenProps<'Codes'>): ReactElement => (
  <EventFrame id={route.params.id} section="Codes" layout="list">
    {event => <CodeDesk event={event} />}
  </EventFrame>
);

export default CodesScreen;
