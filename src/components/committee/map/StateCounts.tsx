import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import type {Marker} from '../../../../core/api/participants';
import {numberText} from '../../../../core/format';
import type {Runner} from '../../../live/field';
import {countMarkers} from '../../../live/filters';
import {isUrgent} from '../../../live/map/buildPins';
import {MARKERS_BY_URGENCY, markerWords} from '../../../live/words';
import {colors, markerTones, radii, space, tones} from '../../../theme';
import AppText from '../../AppText';
import Tappable from '../../Tappable';
import MarkerShape from '../MarkerShape';

const ONE_LINE_FROM = 560;

type StateCountsProps = {
  /** Null while loading. The tiles already take their space, so that the map is not resized. */
  runners: readonly Runner[] | null;
  chosen: Marker | null;
  onChoose(marker: Marker | null): void;
};

/** The map's key, its counts and its filter in one. */
const StateCounts = ({
  runners,
  chosen,
  onChoose,
}: StateCountsProps): ReactElement => {
  const [oneLine, setOneLine] = useState(false);
  const counts = countMarkers(runners ?? []);

  const renderCount = (marker: Marker): ReactElement => {
    const checked = marker === chosen;
    const tone =
      isUrgent(marker) && counts[marker] > 0
        ? tones[markerTones[marker]]
        : undefined;
    const count = runners && numberText(counts[marker]);
    return (
      <Tappable
        key={marker}
        role="checkbox"
        aria-checked={checked}
        aria-label={`${markerWords[marker]}: ${count ?? 'loading'}`}
        onPress={() => onChoose(checked ? null : marker)}
        style={[
          styles.count,
          oneLine && styles.sixth,
          tone && {backgroundColor: tone.tint},
          checked && styles.checked,
        ]}>
        <View style={styles.figure}>
          <Svg width={20} height={20}>
            <MarkerShape
              marker={marker}
              x={10}
              y={10}
              scale={isUrgent(marker) ? 0.66 : 1}
            />
          </Svg>
          <AppText
            variant={oneLine ? 'title' : 'heading'}
            color={tone?.ink}
            maxFontSizeMultiplier={1.2}>
            {count ?? '…'}
          </AppText>
        </View>
        <AppText
          variant="label"
          color={tone?.ink ?? colors.muted}
          centred
          maxFontSizeMultiplier={1.2}>
          {markerWords[marker]}
        </AppText>
      </Tappable>
    );
  };

  return (
    <View
      role="group"
      aria-label="Show only"
      style={styles.counts}
      onLayout={({nativeEvent}) =>
        setOneLine(nativeEvent.layout.width >= ONE_LINE_FROM)
      }>
      {MARKERS_BY_URGENCY.map(renderCount)}
    </View>
  );
};

const styles = StyleSheet.create({
  counts: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  count: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.row,
  },
  sixth: {flexBasis: '14%', paddingVertical: space.xs},
  checked: {borderColor: colors.navy},
  figure: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
});

export default StateCounts;
