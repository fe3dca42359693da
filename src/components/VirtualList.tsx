import {useIsFocused} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import type {FlashListProps, FlashListRef} from '@shopify/flash-list';
import {useEffect, useLayoutEffect, useRef, useState} from 'react';
import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import VirtualListCell from './VirtualListCell';

// FlashList would keep the first row in place, and so hide a new SOS above it.
const SCROLL_ANCHORING = {disabled: true};
/** FlashList builds a layout for every row whenever their count grows, so it gets a long list only as the user scrolls. */
const INITIAL_ROW_LIMIT = 1000;
/** FlashList's default on a phone. Its web default renders twice as many hidden rows. */
const DRAW_DISTANCE = 250;

export type VirtualListProps<Item> = FlashListProps<Item> & {
  data: readonly Item[];
  /** The list scrolls to its top when this changes. */
  topKey?: string;
};

/**
 * Keeps `children` out of transitions. FlashList mutates its layouts while it renders, so
 * an interrupted render leaves them inconsistent with the mounted rows, and it then throws.
 */
const SynchronousRender = ({
  children,
}: {
  children: ReactElement;
}): ReactElement => {
  const [committedChildren, setCommittedChildren] = useState(children);
  useLayoutEffect(() => setCommittedChildren(children), [children]);
  return committedChildren;
};

const VirtualList = <Item,>({
  topKey,
  data,
  ...props
}: VirtualListProps<Item>): ReactElement => {
  const list = useRef<FlashListRef<Item>>(null);
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  // In a browser, the rows of a covered screen have zero height, so FlashList would mount them all.
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  const rows = isHidden ? [] : data.slice(0, rowLimit);

  // A hidden list cannot scroll, so a new `topKey` is applied when it is shown again.
  const appliedTopKey = useRef(topKey);
  useEffect(() => {
    if (!isHidden && appliedTopKey.current !== topKey) {
      appliedTopKey.current = topKey;
      list.current?.scrollToTop({animated: false});
      setRowLimit(INITIAL_ROW_LIMIT);
    }
  }, [isHidden, topKey]);

  const handleEndReached = (): void => {
    if (rows.length === rowLimit) {
      setRowLimit(2 * rowLimit);
    }
  };

  return (
    <SynchronousRender>
      <FlashList
        ref={list}
        CellRendererComponent={VirtualListCell}
        drawDistance={DRAW_DISTANCE}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        data={rows}
        onEndReached={handleEndReached}
        {...props}
      />
    </SynchronousRender>
  );
};

export default VirtualList;
