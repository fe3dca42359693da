import {useLayoutEffect, useRef} from 'react';
import type {ComponentProps, ReactElement, Ref} from 'react';
import {View} from 'react-native';

type VirtualListCellProps = Pick<
  ComponentProps<typeof View>,
  'style' | 'onLayout' | 'children'
> & {ref: Ref<View>};

/**
 * Layout events are asynchronous, and FlashList's `onLayout` throws once the index that
 * it captured has left the list (Shopify/flash-list#2291). Only the current one is called.
 */
const VirtualListCell = ({
  ref,
  style,
  onLayout,
  children,
}: VirtualListCellProps): ReactElement => {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);

  return (
    <View
      ref={ref}
      style={style}
      onLayout={event => currentOnLayout.current?.(event)}>
      {children}
    </View>
  );
};

export default VirtualListCell;
