import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {courseInput} from '../../../../core/api/events';
import type {Course, StaffEvent} from '../../../../core/api/events';
import FormField from '../../FormField';
import FormDialog from '../FormDialog';
import OptionalTimeField from '../OptionalTimeField';
import RemoveButton from '../RemoveButton';
import {wallClock} from '../wallClock';

/** With no course, the dialog adds one. */
type CourseDialogProps = {event: StaffEvent; course?: Course; onClose(): void};

const CourseDialog = ({
  event,
  course,
  onClose,
}: CourseDialogProps): ReactElement => {
  const form = useForm({
    resolver: zodResolver(courseInput),
    defaultValues: {
      name: course?.name ?? '',
      startsAt: course?.startsAt ? wallClock(event, course.startsAt) : null,
    },
  });
  const path = course ? `/courses/${course.id}` : `/events/${event.id}/courses`;
  return (
    <FormDialog
      what="course"
      isNew={!course}
      path={path}
      form={form}
      onClose={onClose}>
      <FormField
        control={form.control}
        name="name"
        label="Course name"
        hint="As your start list names it, such as Half marathon."
        autoFocus={!course}
      />
      <OptionalTimeField
        control={form.control}
        name="startsAt"
        event={event}
        option="Has its own start time"
        label="Start"
      />
      {course && event.courses.length > 1 && (
        <RemoveButton
          what="course"
          path={path}
          consequence={`${course.name} goes with its route and checkpoints. Move its participants to another course first.`}
          onRemoved={onClose}
        />
      )}
    </FormDialog>
  );
};

export default CourseDialog;
