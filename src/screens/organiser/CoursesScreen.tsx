import {useState} from 'react';
import type {ReactElement} from 'react';
import InfoRow from '../../components/InfoRow';
import CardGrid from '../../components/organiser/CardGrid';
import CourseCard from '../../components/organiser/courses/CourseCard';
import CourseDialog from '../../components/organiser/courses/CourseDialog';
import EventFrame from '../../components/organiser/EventFrame';
import type {ScreenProps} from '../../navigation/routes';

const CoursesScreen = ({route}: ScreenProps<'Courses'>): ReactElement => {
  const [adding, setAdding] = useState(false);
  return (
    <EventFrame id={route.params.id} section="Courses">
      {event => (
        <>
          <CardGrid>
            {event.courses.map(course => (
              <CourseCard key={course.id} event={event} course={course} />
            ))}
            <InfoRow
              icon="plus"
              text="Add a course"
              detail="For another distance, with its own route and start time"
              onPress={() => setAdding(true)}
            />
          </CardGrid>
          {adding && (
            <CourseDialog event={event} onClose={() => setAdding(false)} />
          )}
        </>
      )}
    </EventFrame>
  );
};

export default CoursesScreen;
