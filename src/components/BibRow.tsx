import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, shadow, space} from '../theme';
import AppText from './AppText';
import Tappable from './Tappable';

type BibRowProps = {
  bib: string;
  name: string;
  detail: string;
  onPress(): void;
  selected?: boolean;
  /** Shown at the right. */
  children?: ReactNode;
};

/** One participant in a list. */
const BibRow = ({
  bib,
  name,
  detail,
  onPress,
  selected,
  children,
}: BibRowProps): ReactElement => (
  <Tappable
    onPress={() => onPress()}
    style={[styles.row, selected && styles.selected]}>
    <AppText variant="heading" color={colors.navy} style={styles.bib}>
      {bib}
    </AppText>
    <View style={styles.words}>
      <AppText variant="strong" numberOfLines={1}>
        {name}
      </AppText>
      <AppText variant="caption">{detail}</AppText>
    </View>
    <View style={styles.end}>{children}</View>
  </Tappable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    margin: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: colors.row,
    backgroundColor: colors.row,
    ...shadow,
  },
  selected: {borderColor: colors.navy},
  bib: {minWidth: 36, maxWidth: '30%'},
  words: {flex: 1},
  end: {alignItems: 'flex-end', gap: space.xs, maxWidth: '45%'},
});

export default BibRow;
