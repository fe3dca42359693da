import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StaffEvent} from '../../../../core/api/events';
import {useCourseRoutes} from '../../../live/courseQueries';
import type {Runner} from '../../../live/field';
import {surroundingsOf} from '../../../live/map/viewport';
import {useTrail} from '../../../live/participantQueries';
import {usePosition} from '../../../live/useField';
import {colors, radii} from '../../../theme';
import Tappable from '../../Tappable';
import RaceMap from '../map/RaceMap';

type TrailMapProps = {event: StaffEvent; runner: Runner; onPress(): void};

/** Where one runner is and how they got there, for a screen with no room for the live map. */
const TrailMap = ({event, runner, onPress}: TrailMapProps): ReactElement => {
  const courses = useCourseRoutes(event, runner.courseId);
  const trail = useTrail(runner);
  const position = usePosition(runner);
  const focus = useMemo(() => position && surroundingsOf(position), [position]);
  return (
    <View style={styles.frame}>
      <RaceMap
        eventId={event.id}
        courses={courses}
        runners={[runner]}
        selectedId={runner.id}
        trail={trail}
        focus={focus}
        onPinPress={() => onPress()}
      />
      {/* This overlay also stops the map from capturing the drag that scrolls the page. */}
      <Tappable
        aria-label="Open the trail on the map"
        onPress={() => onPress()}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    height: 220,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.tabBar,
  },
});

export default TrailMap;
