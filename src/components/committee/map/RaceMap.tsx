import {useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import {splitAtGaps} from '../../../../core/route/buildRoute';
import type {LatLon} from '../../../../core/geo';
import {usePorts} from '../../../contexts/PortsContext';
import {useCheckpoints} from '../../../live/courseQueries';
import type {Runner} from '../../../live/field';
import {buildCourseSigns} from '../../../live/map/courseSigns';
import type {CourseRoute} from '../../../live/map/courseSigns';
import {placeSigns, rankSignPlacements} from '../../../live/map/placeSigns';
import {buildPins} from '../../../live/map/buildPins';
import type {Bounds, MapLine, Viewport} from '../../../platform/mapPort';

type RaceMapProps = {
  eventId: string;
  courses: CourseRoute[];
  runners: readonly Runner[];
  selectedId: string | undefined;
  trail: LatLon[] | undefined;
  focus: Bounds | null;
  onViewportChange?(viewport: Viewport): void;
  onPinPress(participantId: string): void;
};

/** Decides what to draw, for whichever map the platform has. */
const RaceMap = ({
  eventId,
  courses,
  runners,
  selectedId,
  trail,
  focus,
  onViewportChange,
  onPinPress,
}: RaceMapProps): ReactElement => {
  const {MapSurface} = usePorts();
  const [viewport, setViewport] = useState<Viewport>();
  const checkpoints = useCheckpoints(eventId).data?.items;

  const lines = useMemo(
    (): MapLine[] => [
      ...courses.flatMap(({route}) =>
        splitAtGaps(route.points).map((points, part): MapLine => ({
          key: `${route.id}.${part}`,
          kind: 'route',
          points,
        })),
      ),
      ...(trail ? [{key: 'trail', kind: 'trail', points: trail} as const] : []),
    ],
    [courses, trail],
  );

  const pins = useMemo(
    () => (viewport ? buildPins(runners, viewport, selectedId) : []),
    [runners, viewport, selectedId],
  );

  const signPlacements = useMemo(() => {
    if (!viewport) {
      return [];
    }
    const courseCheckpoints = (checkpoints ?? []).filter(({courseId}) =>
      courses.some(({course}) => course.id === courseId),
    );
    const courseSigns = buildCourseSigns(courses, courseCheckpoints, viewport);
    return rankSignPlacements(courseSigns, courses, viewport);
  }, [courses, checkpoints, viewport]);

  const signs = useMemo(
    () => (viewport ? placeSigns(signPlacements, pins, viewport) : []),
    [signPlacements, pins, viewport],
  );

  const handleViewportChange = (next: Viewport): void => {
    if (next.width > 0 && next.north > next.south) {
      setViewport(next);
      onViewportChange?.(next);
    }
  };

  return (
    <MapSurface
      lines={lines}
      signs={signs}
      pins={pins}
      focus={focus}
      onViewportChange={handleViewportChange}
      onPinPress={onPinPress}
    />
  );
};

export default RaceMap;
