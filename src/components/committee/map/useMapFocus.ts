import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {Runner} from '../../../live/field';
import type {CourseRoute} from '../../../live/map/courseSigns';
import {boundsOf, isInside, surroundingsOf} from '../../../live/map/viewport';
import {isAlwaysVisible} from '../../../live/map/thinCrowd';
import {useRunner} from '../../../live/useField';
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
      .flatMap(({fix}) => fix ?? []),
  ]);

/** The map's focus changes on request, and when the centred runner leaves the viewport. */
export const useMapFocus = (
  courses: CourseRoute[],
  runners: readonly Runner[],
): MapFocus => {
  const [focus, setFocus] = useState<Bounds | null>(null);
  const [viewport, setViewport] = useState<Viewport>();
  const previousFix = useRef<Runner['fix']>(null);
  const centred = useViewStore(state => state.centred);
  const fix = useRunner(centred?.participantId)?.fix ?? null;

  const routeIds = courses.map(({route}) => route.id).join();
  const canCentre = fix !== null;
  const hasContent = routeIds !== '' || runners.some(runner => runner.fix);
  const resetFocus = useEffectEvent(() =>
    setFocus(fix ? surroundingsOf(fix) : getRaceBounds(courses, runners)),
  );
  useEffect(() => resetFocus(), [centred, canCentre, routeIds, hasContent]);

  useEffect(() => {
    const wasVisible =
      viewport &&
      previousFix.current &&
      isInside(viewport, previousFix.current);
    if (fix && wasVisible && !isInside(viewport, fix)) {
      setFocus(surroundingsOf(fix));
    }
    previousFix.current = fix;
  }, [fix, viewport]);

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
