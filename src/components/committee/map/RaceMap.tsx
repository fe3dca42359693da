import {useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import {splitAtGaps} from '../../../../core/route/buildRoute';
import type {LatLon} from '../../../../core/geo';
import {usePorts} from '../../../contexts/PortsContext';
import {useCheckpoints} from '../../../live/courseQueries';
import type {Runner} from '../../../live/field';
import {buildCourseSigns} from '../../../live/map/courseSigns';
import type {CourseRoute} from '../../../live/map/courseSigns';
import {thinCrowd} from '../../../live/map/thinCrowd';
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
  const [view, setView] = useState<Viewport>();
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

  const signs = useMemo(() => {
    const onTheseCourses = checkpoints?.filter(({courseId}) =>
      courses.some(({course}) => course.id === courseId),
    );
    return view ? buildCourseSigns(courses, onTheseCourses ?? [], view) : [];
  }, [courses, checkpoints, view]);

  const pins = useMemo(
    () => (view ? thinCrowd(runners, view, selectedId) : []),
    [runners, view, selectedId],
  );

  const handleViewportChange = (viewport: Viewport): void => {
    if (viewport.width > 0 && viewport.north > viewport.south) {
      setView(viewport);
      onViewportChange?.(viewport);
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
