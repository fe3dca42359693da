import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, space} from '../theme';
import AppText from './AppText';
import Tappable from './Tappable';

export type ChoiceProps<Value> = {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
};

const SegmentedTabs = <Value,>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement => (
  <View role="tablist" style={styles.track}>
    {options.map(option => {
      const chosen = option.value === value;
      return (
        <Tappable
          key={String(option.value)}
          role="tab"
          aria-selected={chosen}
          onPress={() => onChange(option.value)}
          style={[styles.cell, chosen && styles.chosen]}>
          <AppText
            variant="label"
            color={chosen ? colors.white : colors.body}
            centred>
            {option.label}
          </AppText>
        </Tappable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radii.tab,
    backgroundColor: colors.track,
  },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.tab,
  },
  chosen: {backgroundColor: colors.navy},
});

export default SegmentedTabs;
