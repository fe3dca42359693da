import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StaffEvent} from '../../../core/api/events';
import {formatEventTime, numberText} from '../../../core/format';
import {useFieldStore} from '../../live/fieldStore';
import {countOf, stillOut} from '../../live/filters';
import {showList, useViewStore} from '../../live/viewStore';
import {colors, space} from '../../theme';
import AppText from '../AppText';
import Logo from '../Logo';
import Tappable from '../Tappable';
import FeedChip from './FeedChip';
import TabBar from './TabBar';
import type {Tab} from './TabBar';

type WallHeaderProps = {event: StaffEvent | undefined; tab: Tab};

const WallHeader = ({event, tab}: WallHeaderProps): ReactElement => {
  const navigation = useNavigation();
  const {now, runners} = useFieldStore();

  const handleStillOutPress = (): void => {
    useViewStore.setState({courseId: null});
    showList(stillOut);
    navigation.navigate('Participants', undefined, {pop: true});
  };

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
        {runners && (
          <Tappable onPress={handleStillOutPress} style={styles.stillOut}>
            <AppText variant="heading">
              {numberText(countOf(runners, stillOut))}
            </AppText>
            <AppText variant="caption">still out</AppText>
          </Tappable>
        )}
        {event && <FeedChip event={event} />}
        {event && now > 0 && (
          <AppText variant="title" color={colors.navy}>
            {formatEventTime(event, now, 'HH:mm:ss')}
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
  stillOut: {alignItems: 'center'},
});

export default WallHeader;
