import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {StaffEvent} from '../../../../core/api/events';
import {eventDateText, numberText, spanText} from '../../../../core/format';
import AppText from '../../AppText';
import Button from '../../Button';
import Card from '../../Card';
import Cluster from '../../Cluster';
import Failure from '../../Failure';
import InfoRow from '../../InfoRow';
import Loading from '../../Loading';
import StatTile from '../../StatTile';
import Columns from '../Columns';
import {useSummary} from '../queries';
import {sectionsOf} from '../sections';
import {zoneText} from '../wallClock';
import {preparationOf} from './preparation';
import StatusCard from './StatusCard';
import ToDoList from './ToDoList';
import WatchButton from './WatchButton';

type EventOverviewProps = {event: StaffEvent};

const EventOverview = ({event}: EventOverviewProps): ReactElement => {
  const navigation = useNavigation();
  const summary = useSummary(event.id);

  if (!summary.data) {
    return <Loading what="the event" query={summary} />;
  }
  const {id} = event;
  const {participants, joined, tracking} = summary.data;
  const organising = event.role === 'organiser';
  const steps =
    organising && event.status !== 'closed'
      ? preparationOf(event, summary.data)
      : [];
  const otherSections = sectionsOf(event).filter(
    ({name}) => name !== 'Event' && !steps.some(({screen}) => screen === name),
  );

  return (
    <Columns
      first={
        <>
          <Failure error={summary.error} onRetry={summary.refetch} />
          {steps.length > 0 && <ToDoList eventId={id} steps={steps} />}
          {otherSections.map(({name, label, icon}) => (
            <InfoRow
              key={name}
              icon={icon}
              text={label}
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
          <Card title="Details">
            <View>
              <AppText>Starts {eventDateText(event, event.startsAt)}</AppText>
              <AppText>Ends {eventDateText(event, event.endsAt)}</AppText>
              <AppText variant="caption">
                {spanText(
                  Date.parse(event.endsAt) - Date.parse(event.startsAt),
                )}{' '}
                · {zoneText(event.timeZone)}
              </AppText>
            </View>
            <Cluster>
              {organising && (
                <Button
                  kind="secondary"
                  icon="pencil"
                  label="Edit event"
                  onPress={() => navigation.navigate('EditEvent', {id})}
                />
              )}
              <WatchButton event={event} />
            </Cluster>
          </Card>
          <StatusCard event={event} />
        </>
      }
    />
  );
};

export default EventOverview;
