import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {StaffEvent} from '../../../core/api/events';
import {colors, radii, shadow, space} from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import Cluster from '../Cluster';
import Icon from '../Icon';
import Tappable from '../Tappable';
import EventStatusChip from './EventStatusChip';
import {getSections} from './sections';
import type {Section, SectionName} from './sections';

type EventSidebarProps = {event: StaffEvent; current: SectionName};

const EventSidebar = ({event, current}: EventSidebarProps): ReactElement => {
  const navigation = useNavigation();

  const renderLink = ({name, label, icon}: Section): ReactElement => {
    const chosen = name === current;
    const color = chosen ? colors.white : colors.navy;
    return (
      <Tappable
        key={name}
        onPress={() => navigation.navigate(name, {id: event.id}, {pop: true})}
        style={[styles.link, chosen && styles.chosen]}>
        <View style={styles.icon}>
          <Icon name={icon} color={color} />
        </View>
        <AppText variant="strong" color={color}>
          {label}
        </AppText>
      </Tappable>
    );
  };

  return (
    <View role="navigation" aria-label="This event" style={styles.sidebar}>
      <ScrollView contentContainerStyle={styles.content}>
        <Cluster>
          <Button
            kind="link"
            icon="arrow-left"
            label="All events"
            onPress={() =>
              navigation.navigate('Events', undefined, {pop: true})
            }
          />
        </Cluster>
        <View style={styles.event}>
          <AppText variant="heading" numberOfLines={3} style={styles.name}>
            {event.name}
          </AppText>
          <EventStatusChip status={event.status} />
        </View>
        {getSections(event).map(renderLink)}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  sidebar: {
    width: 248,
    margin: space.l,
    marginRight: space.xs,
    borderRadius: radii.card,
    backgroundColor: colors.white,
    ...shadow,
  },
  content: {padding: space.s, gap: space.xs},
  event: {
    alignItems: 'flex-start',
    gap: space.s,
    padding: space.s,
    paddingBottom: space.l,
  },
  name: {alignSelf: 'stretch'},
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.s,
    borderRadius: radii.tab,
  },
  chosen: {backgroundColor: colors.navy},
  icon: {width: 24, alignItems: 'center'},
});

export default EventSidebar;
