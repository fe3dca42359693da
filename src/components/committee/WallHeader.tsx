import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StaffEvent} from '../../../core/api/events';
import {eventTimeText} from '../../../core/format';
import {useFieldStore} from '../../live/fieldStore';
import {colors, space} from '../../theme';
import AppText from '../AppText';
import Logo from '../Logo';
import FeedChip from './FeedChip';
import TabBar from './TabBar';
import type {Tab} from './TabBar';

type WallHeaderProps = {event: StaffEvent | undefined; tab: Tab};

const WallHeader = ({event, tab}: WallHeaderProps): ReactElement => {
  const now = useFieldStore(state => state.now);
  return (
    <View role="banner" style={styles.header}>
      <View style={styles.side}>
        <Logo size={40} />
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          style={styles.name}>
          {event?.name ?? 'Sweepline'}
        </AppText>
      </View>
      <TabBar current={tab} inline />
      <View style={[styles.side, styles.end]}>
        {event && <FeedChip event={event} />}
        {event && now > 0 && (
          <AppText variant="title" color={colors.navy}>
            {eventTimeText(event, now, 'HH:mm:ss')}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.white,
  },
  side: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.m},
  end: {justifyContent: 'flex-end'},
  name: {flexShrink: 1},
});

export default WallHeader;
