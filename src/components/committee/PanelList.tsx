import {useIsFocused} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import type {FlashListProps, FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import type {ReactElement} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {space} from '../../theme';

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
  // A browser gives a covered screen's rows zero height, so FlashList would mount all of them.
  // A phone keeps its rows, and with them the scroll position.
  const isHidden = !useIsFocused() && Platform.OS === 'web';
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
        data={isHidden ? [] : data}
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
