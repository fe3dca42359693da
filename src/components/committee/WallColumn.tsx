import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import AppText from '../AppText';

type WallColumnProps = {
  title: string;
  /** Without one, it shares what the others leave. */
  width?: number;
  children: ReactNode;
};

const WallColumn = ({
  title,
  width,
  children,
}: WallColumnProps): ReactElement => (
  <View
    role="region"
    aria-label={title}
    style={[styles.column, width === undefined ? styles.fill : {width}]}>
    <AppText role="heading" aria-level={2} variant="heading">
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  column: {gap: space.s, paddingHorizontal: space.m, paddingTop: space.m},
  fill: {flex: 1},
});

export default WallColumn;
