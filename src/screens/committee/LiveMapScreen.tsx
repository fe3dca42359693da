import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import FeedChip from '../../components/committee/FeedChip';
import LiveTab from '../../components/committee/LiveTab';
import MapPanel from '../../components/committee/map/MapPanel';
import {colors, space} from '../../theme';

const LiveMapScreen = (): ReactElement => (
  <LiveTab>
    {event => (
      <View role="main" style={styles.fill}>
        <View style={styles.title}>
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={1}
            style={styles.fill}>
            {event.name}
          </AppText>
          <FeedChip event={event} />
        </View>
        <MapPanel key={event.id} event={event} />
      </View>
    )}
  </LiveTab>
);

const styles = StyleSheet.create({
  fill: {flex: 1},
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderColor: colors.track,
  },
});

export default LiveMapScreen;
