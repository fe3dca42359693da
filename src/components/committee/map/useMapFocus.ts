import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {LatLon} from '../../../../core/geo';
import type {Runner} from '../../../live/field';
import type {CourseRoute} from '../../../live/map/courseSigns';
import {boundsOf, isInside, surroundingsOf} from '../../../live/map/viewport';
import {isAlwaysVisible} from '../../../live/map/buildPins';
import {usePosition, useRunner} from '../../../live/useField';
import {useViewStore} from '../../../live/viewStore';
import type {Bounds, Viewport} from '../../../platform/mapPort';

type MapFocus = {
  focus: Bounds | null;
  viewport: Viewport | undefined;
  setViewport(viewport: Viewport): void;
  showWholeRace(): void;
};

/** Covers the routes and all urgent runners, or all runners when there is no route. */
const getRaceBounds = (
  courses: CourseRoute[],
  runners: readonly Runner[],
): Bounds | null =>
  boundsOf([
    ...courses.flatMap(({route}) => route.points),
    ...runners
      .filter(runner => courses.length === 0 || isAlwaysVisible(runner))
      .map(({fix}) => fix)
      .filter(fix => fix !== null),
  ]);

/** The map's focus changes on request, and when the centred runner leaves the viewport. */
export const useMapFocus = (
  courses: CourseRoute[],
  runners: readonly Runner[],
): MapFocus => {
  const [focus, setFocus] = useState<Bounds | null>(null);
  const [viewport, setViewport] = useState<Viewport>();
  const previousPosition = useRef<LatLon>(null);
  const centred = useViewStore(state => state.centred);
  const position = usePosition(useRunner(centred?.participantId));

  const routeIds = courses.map(({route}) => route.id).join();
  const canCentre = position !== null;
  const hasContent = routeIds !== '' || runners.some(runner => runner.fix);
  const resetFocus = useEffectEvent(() =>
    setFocus(
      position ? surroundingsOf(position) : getRaceBounds(courses, runners),
    ),
  );
  useEffect(() => resetFocus(), [centred, canCentre, routeIds, hasContent]);

  useEffect(() => {
    const wasVisible =
      viewport &&
      previousPosition.current &&
      isInside(viewport, previousPosition.current);
    if (position && wasVisible && !isInside(viewport, position)) {
      setFocus(surroundingsOf(position));
    }
    previousPosition.current = position;
  }, [position, viewport]);

  return {
    focus,
    viewport,
    setViewport,
    showWholeRace() {
      useViewStore.setState({centred: null});
      setFocus(getRaceBounds(courses, runners));
    },
  };
};
