import {useState} from 'react';
import type {ReactElement} from 'react';
import ChoiceChips from '../../components/ChoiceChips';
import {courseOptions} from '../../components/organiser/courseOptions';
import CheckpointEditor from '../../components/organiser/courses/CheckpointEditor';
import EventFrame from '../../components/organiser/EventFrame';
import type {ScreenProps} from '../../navigation/routes';

const EventCheckpointsScreen = ({
  route,
}: ScreenProps<'EventCheckpoints'>): ReactElement => {
  const [courseId, setCourseId] = useState<string>();
  return (
    <EventFrame id={route.params.id} section="EventCheckpoints">
      {event => {
        const {courses} = event;
        const course = courses.find(({id}) => id === courseId) ?? courses[0];
        return (
          <>
            {courses.length > 1 && (
              <ChoiceChips
                wrap
                label="Course"
                options={courseOptions(event)}
                value={course.id}
                onChange={setCourseId}
              />
            )}
            <CheckpointEditor event={event} course={course} />
          </>
        );
      }}
    </EventFrame>
  );
};

export default EventCheckpointsScreen;
