import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_TARGET, space} from '../theme';
import AppText from './AppText';

export type TitleBarProps = {
  title: string;
  left?: ReactNode;
  right?: ReactNode;
};

const TitleBar = ({title, left, right}: TitleBarProps): ReactElement => (
  <View style={styles.bar}>
    <View style={styles.corner}>{left}</View>
    <AppText
      role="heading"
      variant="title"
      centred
      numberOfLines={2}
      style={styles.title}>
      {title}
    </AppText>
    <View style={styles.corner}>{right}</View>
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.s,
  },
  corner: {minWidth: MIN_TARGET, minHeight: MIN_TARGET},
  title: {flex: 1},
});

export default TitleBar;
