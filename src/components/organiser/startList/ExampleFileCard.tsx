import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, space} from '../../../theme';
import AppText from '../../AppText';
import Card from '../../Card';

const EXAMPLE_ROWS = [
  ['Bib', 'Name', 'Emergency contact'],
  ['101', 'Ada Moss', 'Jo, 07700 900123'],
  ['102', 'Ben Okoro', 'Sam, 07700 900456'],
];
const COLUMN_WIDTHS = ['17%', '32%', '51%'] as const;

const renderRow = (cells: string[], rowIndex: number): ReactElement => {
  const isHeader = rowIndex === 0;
  return (
    <View key={rowIndex} style={[styles.row, isHeader && styles.headerRow]}>
      {cells.map((cell, columnIndex) => (
        <AppText
          key={cell}
          variant={isHeader ? 'label' : 'caption'}
          style={[styles.cell, {width: COLUMN_WIDTHS[columnIndex]}]}>
          {cell}
        </AppText>
      ))}
    </View>
  );
};

const ExampleFileCard = (): ReactElement => (
  <Card title="What the file needs">
    <View style={styles.table}>{EXAMPLE_ROWS.map(renderRow)}</View>
    <AppText>
      Only the bib and the name are required, in any order. First and last name
      may be two columns. Email, Mobile and Course are read too, and other
      columns are ignored.
    </AppText>
  </Card>
);

const styles = StyleSheet.create({
  table: {
    overflow: 'hidden',
    borderRadius: radii.tab,
    borderWidth: 1,
    borderColor: colors.track,
  },
  row: {flexDirection: 'row', borderTopWidth: 1, borderColor: colors.track},
  headerRow: {borderTopWidth: 0, backgroundColor: colors.row},
  cell: {padding: space.s},
});

export default ExampleFileCard;
