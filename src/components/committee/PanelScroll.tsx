import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {space} from '../../theme';

type PanelScrollProps = {children: ReactNode};

const PanelScroll = ({children}: PanelScrollProps): ReactElement => (
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    style={styles.scroller}
    contentContainerStyle={styles.content}>
    {children}
  </ScrollView>
);

// It reaches into the gutters, so that it cuts off no card's shadow.
const styles = StyleSheet.create({
  scroller: {marginHorizontal: -space.xs},
  content: {gap: space.m, padding: space.xs, paddingBottom: space.l},
});

export default PanelScroll;
