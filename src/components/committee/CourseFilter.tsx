import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../core/api/events';
import {useCourseId, useViewStore} from '../../live/viewStore';
import ChoiceChips from '../ChoiceChips';
import {courseOptions} from '../organiser/courseOptions';

type CourseFilterProps = {event: StaffEvent};

const CourseFilter = ({event}: CourseFilterProps): ReactElement | null => {
  const chosen = useCourseId(event);
  return event.courses.length < 2 ? null : (
    <ChoiceChips
      label="Course to show"
      options={[{value: null, label: 'All courses'}, ...courseOptions(event)]}
      value={chosen}
      onChange={courseId => useViewStore.setState({courseId})}
    />
  );
};

export default CourseFilter;
