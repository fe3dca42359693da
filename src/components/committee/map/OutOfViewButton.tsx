import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {numberText} from '../../../../core/format';
import type {Runner} from '../../../live/field';
import {countMarkers} from '../../../live/filters';
import {isAlwaysVisible} from '../../../live/map/buildPins';
import {isInside} from '../../../live/map/viewport';
import type {Viewport} from '../../../platform/mapPort';
import Chip from '../../Chip';
import Tappable from '../../Tappable';

type OutOfViewButtonProps = {
  runners: readonly Runner[];
  viewport: Viewport;
  onPress(): void;
};

/** Counts the urgent runners outside `viewport`, so that zooming in cannot hide one. */
const OutOfViewButton = ({
  runners,
  viewport,
  onPress,
}: OutOfViewButtonProps): ReactElement | null => {
  const outside = runners.filter(
    runner =>
      isAlwaysVisible(runner) && runner.fix && !isInside(viewport, runner.fix),
  );
  if (outside.length === 0) {
    return null;
  }
  const counts = countMarkers(outside);
  const summary = [
    counts.sos > 0 && `${numberText(counts.sos)} SOS`,
    counts.off_route > 0 && `${numberText(counts.off_route)} off route`,
    counts.not_moving > 0 && `${numberText(counts.not_moving)} not moving`,
  ];
  return (
    <Tappable onPress={() => onPress()} style={styles.button}>
      <Chip
        icon="search-minus"
        tone={counts.sos > 0 ? 'danger' : 'warn'}
        label={`Out of view: ${summary.filter(Boolean).join(', ')}`}
      />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {alignSelf: 'flex-start', maxWidth: '100%', justifyContent: 'center'},
});

export default OutOfViewButton;
