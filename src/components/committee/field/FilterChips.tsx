import {useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {numberText} from '../../../../core/format';
import type {Runner} from '../../../live/field';
import {
  countOf,
  everyone,
  lowBattery,
  countMarkers,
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
  const [expanded, setExpanded] = useState(false);

  const options = useMemo(() => {
    const counts = countMarkers(runners);
    const filterCounts: [FieldFilter, number][] = [
      [everyone, runners.length],
      ...MARKERS_BY_URGENCY.map((marker): [FieldFilter, number] => [
        withMarker[marker],
        counts[marker],
      ]),
      [lowBattery, countOf(runners, lowBattery)],
      [stoppedMidCourse, countOf(runners, stoppedMidCourse)],
    ];
    return filterCounts.map(([filter, count]) => ({
      filter,
      value: filter.label,
      label: `${filter.label} ${numberText(count)}`,
    }));
  }, [runners]);

  const handleChange = (label: string): void => {
    setExpanded(false);
    showList(options.find(({value}) => value === label)!.filter);
  };

  return (
    <View style={styles.line}>
      <View style={styles.chips}>
        <ChoiceChips
          label="Filter by state"
          options={options}
          value={chosen.label}
          onChange={handleChange}
          wrap={expanded}
        />
      </View>
      <IconButton
        icon={expanded ? 'chevron-up' : 'chevron-down'}
        label={expanded ? 'Fold the filters' : 'Show every filter'}
        onPress={() => setExpanded(!expanded)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'flex-start', gap: space.s},
  chips: {flex: 1},
});

export default FilterChips;
