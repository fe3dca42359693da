import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StaffEvent} from '../../../../core/api/events';
import {eventDateText, formatEventTime} from '../../../../core/format';
import {colors, radii, space} from '../../../theme';
import AppText from '../../AppText';
import Button from '../../Button';
import Cluster from '../../Cluster';
import EventStatusChip from '../EventStatusChip';
import {formatTimeZone} from '../timeZones';
import WatchButton from './WatchButton';

type EventHeaderProps = {event: StaffEvent};

const formatTimeRange = (event: StaffEvent): string => {
  const {startsAt, endsAt} = event;
  const isSingleDay =
    formatEventTime(event, startsAt, 'yyyy-MM-dd') ===
    formatEventTime(event, endsAt, 'yyyy-MM-dd');
  const end = isSingleDay
    ? formatEventTime(event, endsAt)
    : eventDateText(event, endsAt);
  return `${eventDateText(event, startsAt)} to ${end}`;
};

const EventHeader = ({event}: EventHeaderProps): ReactElement => {
  const navigation = useNavigation();
  return (
    <Cluster style={styles.card}>
      <View style={styles.text}>
        <AppText
          role="heading"
          aria-level={2}
          variant="title"
          color={colors.white}>
          {event.name}
        </AppText>
        <AppText variant="strong" color={colors.aqua}>
          {formatTimeRange(event)}
        </AppText>
        <Cluster style={styles.statusRow}>
          <EventStatusChip status={event.status} />
          <AppText variant="caption" color={colors.aqua}>
            {formatTimeZone(event.timeZone)}
          </AppText>
        </Cluster>
      </View>
      <Cluster style={styles.buttons}>
        {event.role === 'organiser' && (
          <Button
            kind="secondary"
            icon="pencil"
            label="Edit"
            spokenLabel="Edit event"
            onPress={() => navigation.navigate('EditEvent', {id: event.id})}
          />
        )}
        <WatchButton event={event} />
      </Cluster>
    </Cluster>
  );
};

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: space.m,
    padding: space.l,
    borderRadius: radii.row,
    backgroundColor: colors.hero,
  },
  text: {flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: 2},
  statusRow: {alignItems: 'center', marginTop: space.xs},
  buttons: {flexShrink: 1},
});

export default EventHeader;
