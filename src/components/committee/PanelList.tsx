import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import VirtualList from '../VirtualList';
import type {VirtualListProps} from '../VirtualList';

const PanelList = <Item,>(props: VirtualListProps<Item>): ReactElement => (
  <View style={styles.frame}>
    <VirtualList
      tabIndex={0}
      contentContainerStyle={styles.content}
      {...props}
    />
  </View>
);

const styles = StyleSheet.create({
  frame: {flex: 1, marginHorizontal: -space.xs},
  content: {paddingBottom: space.m},
});

export default PanelList;
