import {marker, raceStatus} from '../../core/api/participants';
import type {Marker, RaceStatus} from '../../core/api/participants';
import {isLowBattery} from '../../core/rules/battery';
import {isStillOut} from '../../core/rules/raceStatus';
import {hasStoppedMidCourse} from '../../core/rules/rollCall';
import type {Runner} from './field';
import {isStaleOffRoute} from './map/buildPins';
import {markerWords, raceStatusWords} from './words';

export type FieldFilter = {label: string; includes(runner: Runner): boolean};

export const everyone: FieldFilter = {label: 'All', includes: () => true};

export const stillOut: FieldFilter = {
  label: 'Still out',
  includes: runner => isStillOut(runner.raceStatus),
};

/** A finisher's battery no longer matters. */
export const lowBattery: FieldFilter = {
  label: 'Low battery',
  includes: runner =>
    isLowBattery(runner.fix?.battery) &&
    (isStillOut(runner.raceStatus) || runner.raceStatus === 'not_started'),
};

export const stoppedMidCourse: FieldFilter = {
  label: 'Stopped mid-course',
  includes: hasStoppedMidCourse,
};

/** A runner who went stale while off route matches both filters. */
export const withMarker = Object.fromEntries(
  marker.options.map(state => [
    state,
    {
      label: markerWords[state],
      includes: (runner: Runner) =>
        runner.marker === state ||
        (state === 'off_route' && isStaleOffRoute(runner)),
    },
  ]),
) as Record<Marker, FieldFilter>;

export const withStatus = Object.fromEntries(
  raceStatus.options.map(wanted => [
    wanted,
    {
      label: raceStatusWords[wanted],
      includes: (runner: Runner) => runner.raceStatus === wanted,
    },
  ]),
) as Record<RaceStatus, FieldFilter>;

export const countOf = (
  runners: readonly Runner[],
  {includes}: FieldFilter,
): number => {
  let count = 0;
  for (const runner of runners) {
    count += Number(includes(runner));
  }
  return count;
};

/** A null course stands for all of them. */
export const onCourse = <Item extends {courseId: string}>(
  items: readonly Item[],
  courseId: string | null,
): readonly Item[] =>
  courseId === null ? items : items.filter(item => item.courseId === courseId);

/** The match count of each `withMarker` filter, in one pass. */
export const countMarkers = (
  runners: readonly Runner[],
): Record<Marker, number> => {
  const counts = {
    sos: 0,
    off_route: 0,
    not_moving: 0,
    stale: 0,
    active: 0,
    idle: 0,
  };
  for (const runner of runners) {
    counts[runner.marker] += 1;
    if (isStaleOffRoute(runner)) {
      counts.off_route += 1;
    }
  }
  return counts;
};
