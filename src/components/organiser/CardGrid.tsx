import {Children} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {useWide} from '../useWide';

type CardGridProps = {children: ReactNode};

/** Two across on a laptop. */
const CardGrid = ({children}: CardGridProps): ReactElement => {
  const wide = useWide();
  return (
    <View style={styles.grid}>
      {Children.map(children, card => (
        <View style={[styles.cell, wide && styles.half]}>{card}</View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -space.m / 2},
  cell: {width: '100%', padding: space.m / 2},
  half: {width: '50%'},
});

export default CardGrid;
