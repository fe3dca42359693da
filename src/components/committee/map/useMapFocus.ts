import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {Runner} from '../../../live/field';
import type {CourseRoute} from '../../../live/map/courseSigns';
import {boundsOf, isInside, surroundingsOf} from '../../../live/map/viewport';
import {stillOut} from '../../../live/filters';
import {useViewStore} from '../../../live/viewStore';
import type {Bounds, Viewport} from '../../../platform/mapPort';

type MapFocus = {
  focus: Bounds | null;
  onViewportChange(viewport: Viewport): void;
  showWholeRace(): void;
};

/** The routes, and anyone in trouble beyond them. With no route, the whole field. */
const wholeRace = (
  courses: CourseRoute[],
  runners: readonly Runner[],
): Bounds | null =>
  boundsOf([
    ...courses.flatMap(({route}) => route.points),
    ...runners
      .filter(
        runner =>
          courses.length === 0 ||
          runner.marker === 'sos' ||
          (runner.routeStatus === 'off' && stillOut.includes(runner)),
      )
      .flatMap(({fix}) => fix ?? []),
  ]);

/** Where the map looks. It moves when asked to, and to keep up with the runner it is centred on. */
export const useMapFocus = (
  courses: CourseRoute[],
  runners: readonly Runner[],
): MapFocus => {
  const [focus, setFocus] = useState<Bounds | null>(null);
  const view = useRef<Viewport>(null);
  const lastFix = useRef<Runner['fix']>(null);
  const centred = useViewStore(state => state.centred);
  const fix =
    (centred && runners.find(({id}) => id === centred.participantId)?.fix) ??
    null;

  const routeIds = courses.map(({route}) => route.id).join();
  const canCentre = fix !== null;
  const hasAnyone = routeIds !== '' || runners.some(runner => runner.fix);
  const refocus = useEffectEvent(() =>
    setFocus(fix ? surroundingsOf(fix) : wholeRace(courses, runners)),
  );
  useEffect(() => refocus(), [centred, canCentre, routeIds, hasAnyone]);

  useEffect(() => {
    const [shown, before] = [view.current, lastFix.current];
    if (
      fix &&
      shown &&
      before &&
      isInside(shown, before) &&
      !isInside(shown, fix)
    ) {
      setFocus(surroundingsOf(fix));
    }
    lastFix.current = fix;
  }, [fix]);

  return {
    focus,
    onViewportChange(viewport) {
      view.current = viewport;
    },
    showWholeRace() {
      useViewStore.setState({centred: null});
      setFocus(wholeRace(courses, runners));
    },
  };
};
