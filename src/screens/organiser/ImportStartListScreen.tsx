import type {ReactElement} from 'react';
import EventFrame from '../../components/organiser/EventFrame';
import StartListImport from '../../components/organiser/startList/StartListImport';
import type {ScreenProps} from '../../navigation/routes';

const ImportStartListScreen = ({
  route,
}: ScreenProps<'ImportStartList'>): ReactElement => (
  <EventFrame
    id={route.params.id}
    section="StartList"
    subpage="Import a start list">
    {event => <StartListImport event={event} />}
  </EventFrame>
);

export default ImportStartListScreen;
