import {useEffect, useRef} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, radii, shadow, space} from '../../theme';

type TrackingLayoutProps = {
  /** The content scrolls to the top whenever this value changes. */
  scrollResetKey: string;
  /** Pinned below the scrolling content. */
  controls: ReactNode;
  children: ReactNode;
};

const TrackingLayout = ({
  scrollResetKey,
  controls,
  children,
}: TrackingLayoutProps): ReactElement => {
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({y: 0, animated: false});
  }, [scrollResetKey]);

  return (
    <View role="main" style={styles.page}>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={styles.controls}>{controls}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1, width: '100%', maxWidth: 760, alignSelf: 'center'},
  content: {paddingHorizontal: space.l, paddingBottom: space.m, gap: space.m},
  controls: {
    gap: space.s,
    marginHorizontal: space.s,
    marginBottom: space.s,
    padding: space.s,
    borderRadius: radii.row,
    backgroundColor: colors.white,
    ...shadow,
  },
});

export default TrackingLayout;
