import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../../core/api/events';
import {numberText} from '../../../../core/format';
import Cluster from '../../Cluster';
import Failure from '../../Failure';
import InfoRow from '../../InfoRow';
import Loading from '../../Loading';
import StatTile from '../../StatTile';
import Columns from '../Columns';
import {useSummary} from '../queries';
import {getSections} from '../sections';
import EventHeader from './EventHeader';
import ExportsCard from './ExportsCard';
import {preparationOf} from './preparation';
import StatusCard from './StatusCard';
import ToDoList from './ToDoList';

type EventOverviewProps = {event: StaffEvent};

const EventOverview = ({event}: EventOverviewProps): ReactElement => {
  const navigation = useNavigation();
  const summary = useSummary(event.id);

  if (!summary.data) {
    return <Loading what="the event" query={summary} />;
  }

  const {id, role, status} = event;
  const {participants, joined, tracking} = summary.data;
  const steps =
    role === 'organiser' && status !== 'closed'
      ? preparationOf(event, summary.data)
      : [];
  const sectionsWithoutStep = getSections(event).filter(
    ({name}) => name !== 'Event' && !steps.some(({screen}) => screen === name),
  );

  return (
    <>
      <EventHeader event={event} />
      <Failure error={summary.error} onRetry={summary.refetch} />
      <Columns
        first={
          <>
            {steps.length > 0 && <ToDoList eventId={id} steps={steps} />}
            {sectionsWithoutStep.map(({name, label, description, icon}) => (
              <InfoRow
                key={name}
                icon={icon}
                text={label}
                detail={description}
                onPress={() => navigation.navigate(name, {id})}
              />
            ))}
          </>
        }
        second={
          <>
            <Cluster>
              <StatTile
                across={3}
                icon="users"
                label="Entered"
                value={numberText(participants)}
              />
              <StatTile
                across={3}
                icon="mobile"
                label="Joined"
                value={numberText(joined)}
              />
              <StatTile
                across={3}
                icon="location-arrow"
                label="Tracking"
                value={numberText(tracking)}
              />
            </Cluster>
            <StatusCard event={event} />
            {status !== 'draft' && <ExportsCard eventId={id} />}
          </>
        }
      />
    </>
  );
};

export default EventOverview;
