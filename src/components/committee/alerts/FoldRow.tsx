import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, space, tones} from '../../../theme';
import AppText from '../../AppText';
import Icon from '../../Icon';
import Tappable from '../../Tappable';

type FoldRowProps = {
  title: string;
  detail: string;
  open: boolean;
  onPress(): void;
};

/** Stands for many alerts, and unfolds to show them. */
const FoldRow = ({
  title,
  detail,
  open,
  onPress,
}: FoldRowProps): ReactElement => (
  <Tappable aria-expanded={open} onPress={() => onPress()} style={styles.row}>
    <View style={styles.words}>
      <AppText variant="heading">{title}</AppText>
      <AppText variant="caption">{detail}</AppText>
    </View>
    <Icon name={open ? 'chevron-up' : 'chevron-down'} />
  </Tappable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    margin: space.xs,
    padding: space.m,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: tones.quiet.ink,
    backgroundColor: tones.quiet.tint,
  },
  words: {flex: 1},
});

export default FoldRow;
