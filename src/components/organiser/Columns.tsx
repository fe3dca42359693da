import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {useWide} from '../useWide';

type ColumnsProps = {first: ReactNode; second: ReactNode};

/** Side by side on a laptop, and one after the other on a phone. */
const Columns = ({first, second}: ColumnsProps): ReactElement => {
  const wide = useWide();
  const column = [styles.stack, wide && styles.half];
  return (
    <View style={wide ? styles.row : styles.stack}>
      <View style={column}>{first}</View>
      <View style={column}>{second}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  stack: {gap: space.m},
  row: {flexDirection: 'row', gap: space.l},
  half: {flex: 1},
});

export default Columns;
