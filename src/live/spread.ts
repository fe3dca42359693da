import type {Marker} from '../../core/api/participants';
import type {Runner} from './field';
import {URGENCY} from './map/buildPins';

/** The runners in one of a course's equal stretches, and the most urgent among them. */
type Stretch = {at: number; count: number; marker: Marker; progressM: number};

/** The stretches that hold anyone, the most urgent last. */
export const spreadAlong = (
  runners: readonly Runner[],
  lengthM: number,
  stretchCount: number,
): Stretch[] => {
  const stretches: Stretch[] = [];
  for (const {fix, marker} of runners) {
    const progressM = fix?.progressM ?? null;
    if (progressM !== null) {
      const at = Math.min(
        stretchCount - 1,
        Math.floor((progressM / lengthM) * stretchCount),
      );
      const stretch = (stretches[at] ??= {at, count: 0, marker, progressM});
      stretch.count += 1;
      if (
        marker !== stretch.marker &&
        URGENCY[marker] > URGENCY[stretch.marker]
      ) {
        Object.assign(stretch, {marker, progressM});
      }
    }
  }
  return stretches
    .filter(Boolean)
    .sort((a, b) => URGENCY[a.marker] - URGENCY[b.marker]);
};
