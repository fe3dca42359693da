import {useState} from 'react';
import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../../core/api/events';
import type {ParticipantDetail} from '../../../../core/api/participants';
import {useParticipantChange} from '../../../live/participantQueries';
import {courseText} from '../../../live/words';
import Card from '../../Card';
import ChoiceChips from '../../ChoiceChips';
import ConfirmDialog from '../../ConfirmDialog';
import {courseOptions} from '../../organiser/courseOptions';

type CourseCardProps = {event: StaffEvent; person: ParticipantDetail};

const CourseCard = ({event, person}: CourseCardProps): ReactElement => {
  const change = useParticipantChange(person.id);
  const [courseId, setCourseId] = useState<string>();
  return (
    <Card title="Course">
      <ChoiceChips
        wrap
        label="Their course"
        options={courseOptions(event)}
        value={person.courseId}
        onChange={chosen =>
          setCourseId(chosen === person.courseId ? undefined : chosen)
        }
      />
      {courseId && (
        <ConfirmDialog
          title={`Move to ${courseText(event, courseId)}?`}
          text={`${person.name} keeps their code, and their phone gets the new route by itself.`}
          confirmLabel="Move"
          onConfirm={() => change.mutateAsync({courseId})}
          onClose={() => setCourseId(undefined)}
        />
      )}
    </Card>
  );
};

export default CourseCard;
