import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StaffEvent} from '../../../../core/api/events';
import {eventDateText, formatEventTime} from '../../../../core/format';
import {useStaffStore} from '../../../stores/staffStore';
import {colors, radii, shadow, space} from '../../../theme';
import AppText from '../../AppText';
import Chip from '../../Chip';
import Cluster from '../../Cluster';
import Icon from '../../Icon';
import Tappable from '../../Tappable';
import EventStatusChip from '../EventStatusChip';
import WatchButton from './WatchButton';

type EventRowProps = {event: StaffEvent};

const EventRow = ({event}: EventRowProps): ReactElement => {
  const navigation = useNavigation();
  const watched = useStaffStore(state => state.eventId === event.id);
  return (
    <View style={styles.row}>
      <Tappable
        onPress={() => navigation.navigate('Event', {id: event.id})}
        style={styles.opener}>
        <View aria-hidden style={styles.day}>
          <AppText variant="title" color={colors.white}>
            {formatEventTime(event, event.startsAt, 'd')}
          </AppText>
          <AppText variant="label" color={colors.aqua}>
            {formatEventTime(event, event.startsAt, 'MMM')}
          </AppText>
        </View>
        <View style={styles.words}>
          <AppText variant="heading">{event.name}</AppText>
          <AppText variant="caption">
            {eventDateText(event, event.startsAt)}
          </AppText>
        </View>
        <Icon name="angle-right" size={22} />
      </Tappable>
      <Cluster style={styles.foot}>
        <Cluster>
          <EventStatusChip status={event.status} />
          {watched && <Chip tone="plain" icon="eye" label="Watching" />}
        </Cluster>
        {!watched && <WatchButton event={event} />}
      </Cluster>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    gap: space.s,
    padding: space.m,
    borderRadius: radii.row,
    backgroundColor: colors.row,
    ...shadow,
  },
  opener: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  day: {
    alignItems: 'center',
    minWidth: 56,
    padding: space.xs,
    borderRadius: radii.card,
    backgroundColor: colors.hero,
  },
  words: {flex: 1},
  foot: {alignItems: 'center', justifyContent: 'space-between'},
});

export default EventRow;
