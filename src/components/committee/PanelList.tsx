import {FlashList} from '@shopify/flash-list';
import type {FlashListProps, FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {useVisibleListData} from '../useVisibleListData';

// FlashList would keep the first row in place, and so hide a new SOS above it.
const SCROLL_ANCHORING = {disabled: true};

type PanelListProps<Item> = FlashListProps<Item> & {
  /** The list goes back to its top when this changes. */
  topKey?: string;
};

const PanelList = <Item,>({
  topKey,
  data,
  ...props
}: PanelListProps<Item>): ReactElement => {
  const list = useRef<FlashListRef<Item>>(null);
  const visibleData = useVisibleListData(data);
  useEffect(() => {
    list.current?.scrollToTop({animated: false});
  }, [topKey]);

  return (
    <View style={styles.frame}>
      <FlashList
        ref={list}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={styles.content}
        data={visibleData}
        {...props}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1, marginHorizontal: -space.xs},
  content: {paddingBottom: space.m},
});

export default PanelList;
