import {useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {numberText} from '../../../../core/format';
import type {Runner} from '../../../live/field';
import {
  countOf,
  everyone,
  lowBattery,
  markerCounts,
  stoppedMidCourse,
  withMarker,
} from '../../../live/filters';
import type {FieldFilter} from '../../../live/filters';
import {showList} from '../../../live/viewStore';
import {MARKERS_BY_URGENCY} from '../../../live/words';
import {space} from '../../../theme';
import ChoiceChips from '../../ChoiceChips';
import IconButton from '../../IconButton';

type FilterChipsProps = {runners: readonly Runner[]; chosen: FieldFilter};

const FilterChips = ({runners, chosen}: FilterChipsProps): ReactElement => {
  const [unfolded, setUnfolded] = useState(false);

  const options = useMemo(() => {
    const counts = markerCounts(runners);
    const counted: [FieldFilter, number][] = [
      [everyone, runners.length],
      ...MARKERS_BY_URGENCY.map((marker): [FieldFilter, number] => [
        withMarker[marker],
        counts[marker],
      ]),
      [lowBattery, countOf(runners, lowBattery)],
      [stoppedMidCourse, countOf(runners, stoppedMidCourse)],
    ];
    return counted.map(([value, count]) => ({
      value,
      label: `${value.label} ${numberText(count)}`,
    }));
  }, [runners]);

  const handleChange = (filter: FieldFilter): void => {
    setUnfolded(false);
    showList(filter);
  };

  return (
    <View style={styles.line}>
      <View style={styles.chips}>
        <ChoiceChips
          label="Filter by state"
          options={options}
          value={chosen}
          onChange={handleChange}
          wrap={unfolded}
        />
      </View>
      <IconButton
        icon={unfolded ? 'chevron-up' : 'chevron-down'}
        label={unfolded ? 'Fold the filters' : 'Show every filter'}
        onPress={() => setUnfolded(!unfolded)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'flex-start', gap: space.s},
  chips: {flex: 1},
});

export default FilterChips;
