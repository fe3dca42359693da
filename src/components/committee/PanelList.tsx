import {FlashList} from '@shopify/flash-list';
import type {FlashListProps, FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {useVisibleListData} from '../useVisibleListData';

// FlashList would keep the first row in place, and so hide a new SOS above it.
const SCROLL_ANCHORING = {disabled: true};
/** FlashList builds a layout for every row whenever their count grows, so it gets a long list only as the user scrolls. */
const INITIAL_ROW_LIMIT = 1000;
/** FlashList's default on a phone. Its web default renders twice as many hidden rows. */
const DRAW_DISTANCE = 250;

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
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  const visibleData = useVisibleListData(data?.slice(0, rowLimit) ?? []);
  useEffect(() => {
    list.current?.scrollToTop({animated: false});
    setRowLimit(INITIAL_ROW_LIMIT);
  }, [topKey]);

  const handleEndReached = (): void => {
    if (visibleData.length === rowLimit) {
      setRowLimit(2 * rowLimit);
    }
  };

  return (
    <View style={styles.frame}>
      <FlashList
        ref={list}
        drawDistance={DRAW_DISTANCE}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={styles.content}
        data={visibleData}
        onEndReached={handleEndReached}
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
