import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ViewProps} from 'react-native';
import {space} from '../theme';

/** Tiles, chips or buttons side by side, wrapping when the text is large. */
const Cluster = ({style, ...view}: ViewProps): ReactElement => (
  <View {...view} style={[styles.cluster, style]} />
);

const styles = StyleSheet.create({
  cluster: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
});

export default Cluster;
