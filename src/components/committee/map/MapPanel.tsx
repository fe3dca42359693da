import {useEffect, useMemo, useRef} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StaffEvent} from '../../../../core/api/events';
import type {Marker} from '../../../../core/api/participants';
import {useCourseRoutes} from '../../../live/courseQueries';
import type {Runner} from '../../../live/field';
import {everyone, onCourse, withMarker} from '../../../live/filters';
import {isAlwaysVisible} from '../../../live/map/buildPins';
import {useTrail} from '../../../live/participantQueries';
import {useField, useRunner} from '../../../live/useField';
import {useRoster} from '../../../live/useRoster';
import {
  centreOn,
  showList,
  useCourseId,
  useViewStore,
} from '../../../live/viewStore';
import {markerWords} from '../../../live/words';
import {colors, space} from '../../../theme';
import AppText from '../../AppText';
import IconButton from '../../IconButton';
import {useWide} from '../../useWide';
import CourseFilter from '../CourseFilter';
import FieldLoading from '../FieldLoading';
import {useOpenParticipant} from '../useOpenParticipant';
import OutOfViewButton from './OutOfViewButton';
import RaceMap from './RaceMap';
import StateCounts from './StateCounts';
import {useMapFocus} from './useMapFocus';

type MapPanelProps = {event: StaffEvent; selectedId?: string};

/** Explains an empty or filtered map. */
const getHint = (
  event: StaffEvent,
  runners: readonly Runner[] | null,
  filter: Marker | null,
): string | null => {
  if (event.erasedAt) {
    return 'The positions of this event have been erased.';
  }
  if (filter) {
    return `Showing “${markerWords[filter]}” and anyone who needs attention`;
  }
  if (!event.courses.some(course => course.route)) {
    return 'No route yet. An organiser uploads the GPX file under Events.';
  }
  return runners?.every(runner => !runner.fix)
    ? 'Participants appear here once they press START.'
    : null;
};

const MapPanel = ({event, selectedId}: MapPanelProps): ReactElement => {
  const wide = useWide();
  const openParticipant = useOpenParticipant();
  const {runners} = useField();
  const hasRosterFailed = useRoster(event.id).isError;
  const courseId = useCourseId(event);
  const courses = useCourseRoutes(event, courseId);
  const filter = useViewStore(state => state.mapFilter);
  const centredId = useViewStore(state => state.centred?.participantId);
  const highlightedId = selectedId ?? centredId;
  const trail = useTrail(useRunner(highlightedId));

  const visibleRunners = useMemo(() => {
    if (!runners || (courseId === null && filter === null)) {
      return runners ?? [];
    }
    return runners.filter(
      runner =>
        isAlwaysVisible(runner) ||
        runner.id === highlightedId ||
        ((courseId === null || runner.courseId === courseId) &&
          (filter === null || runner.marker === filter)),
    );
  }, [runners, courseId, filter, highlightedId]);
  const {focus, viewport, setViewport, showWholeRace} = useMapFocus(
    courses,
    visibleRunners,
  );

  // A runner selected by pressing their pin is already in the viewport.
  const pressedId = useRef<string>(null);
  useEffect(() => {
    if (selectedId === undefined || selectedId === pressedId.current) {
      pressedId.current = null;
      return;
    }
    centreOn(selectedId);
  }, [selectedId]);

  const handlePinPress = (participantId: string): void => {
    pressedId.current = participantId;
    openParticipant(participantId);
  };

  const handleFilterChange = (mapFilter: Marker | null): void => {
    useViewStore.setState({mapFilter});
    if (wide) {
      showList(mapFilter ? withMarker[mapFilter] : everyone);
    }
  };

  const hint = getHint(event, runners, filter);

  return (
    <View role="region" aria-label="Live map" style={styles.fill}>
      {/* Not an overlay, which could cover an SOS marker on a small screen. */}
      {(event.courses.length > 1 || hint !== null) && (
        <View style={styles.toolbar}>
          <CourseFilter event={event} />
          {hint !== null && <AppText variant="label">{hint}</AppText>}
        </View>
      )}
      <View style={styles.fill}>
        <RaceMap
          eventId={event.id}
          courses={courses}
          runners={visibleRunners}
          selectedId={highlightedId}
          trail={trail}
          focus={focus}
          onViewportChange={setViewport}
          onPinPress={handlePinPress}
        />
        <View style={styles.overlay}>
          <View style={styles.overlayStart}>
            {viewport && (
              <OutOfViewButton
                runners={visibleRunners}
                viewport={viewport}
                onPress={showWholeRace}
              />
            )}
          </View>
          <IconButton
            icon="arrows-alt"
            label="Show the whole course"
            onPress={showWholeRace}
          />
        </View>
      </View>
      <View style={[styles.panel, !wide && styles.sheet]}>
        {runners || !hasRosterFailed ? (
          <StateCounts
            runners={runners && onCourse(runners, courseId)}
            chosen={filter}
            onChoose={handleFilterChange}
          />
        ) : (
          <FieldLoading eventId={event.id} />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  overlay: {
    position: 'absolute',
    top: space.m,
    left: space.m,
    right: space.m,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: space.s,
    pointerEvents: 'box-none',
  },
  overlayStart: {flexShrink: 1, pointerEvents: 'box-none'},
  toolbar: {
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.white,
  },
  panel: {
    padding: 10,
    borderTopWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.white,
  },
  sheet: {
    marginBottom: space.xs,
    paddingVertical: space.s,
    borderBottomWidth: 1,
  },
});

export default MapPanel;
