import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {colors, radii} from '../theme';
import AppText from './AppText';
import Cluster from './Cluster';
import type {ChoiceProps} from './SegmentedTabs';
import Tappable from './Tappable';

type ChoiceChipsProps<Value> = ChoiceProps<Value> & {
  /** Tells screen readers what is being chosen. */
  label: string;
  /** Wraps onto more lines where it would otherwise scroll sideways. */
  wrap?: boolean;
};

const ChoiceChips = <Value,>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChoiceChipsProps<Value>): ReactElement => {
  const chips = (
    <Cluster role="radiogroup" aria-label={label} style={!wrap && styles.line}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.chip, chosen && styles.chosen]}>
            <AppText
              variant="label"
              color={chosen ? colors.white : colors.body}>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </Cluster>
  );
  return wrap ? (
    chips
  ) : (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}>
      {chips}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 0},
  line: {flexWrap: 'nowrap'},
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: 15,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.tabBar,
    backgroundColor: colors.white,
  },
  chosen: {backgroundColor: colors.navy, borderColor: colors.navy},
});

export default ChoiceChips;
