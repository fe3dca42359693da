import type {ReactElement} from 'react';
import EventFrame from '../../components/organiser/EventFrame';
import ReadinessBoard from '../../components/organiser/readiness/ReadinessBoard';
import type {ScreenProps} from '../../navigation/routes';

const ReadinessScreen = ({route}: ScreenProps<'Readiness'>): ReactElement => (
  <EventFrame id={route.params.id} section="Readiness" layout="list">
    {event => <ReadinessBoard event={event} />}
  </EventFrame>
);

export default ReadinessScreen;
