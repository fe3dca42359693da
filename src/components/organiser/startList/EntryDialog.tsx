import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement, ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import type {StaffEvent} from '../../../../core/api/events';
import {participantInput} from '../../../../core/api/participants';
import type {Participant} from '../../../../core/api/participants';
import AppText from '../../AppText';
import ChoiceChips from '../../ChoiceChips';
import FormField from '../../FormField';
import {courseOptions} from '../courseOptions';
import FormDialog from '../FormDialog';

type EntryDialogProps = {
  event: StaffEvent;
  /** With none, the dialog adds one. */
  participant?: Participant;
  onClose(): void;
  /** Shown below the fields. */
  children?: ReactNode;
};

const EntryDialog = ({
  event,
  participant,
  onClose,
  children,
}: EntryDialogProps): ReactElement => {
  const form = useForm({
    resolver: zodResolver(participantInput),
    defaultValues: participant ?? {
      name: '',
      bib: '',
      emergencyContact: '',
      email: '',
      phone: '',
      courseId: event.courses[0].id,
    },
  });
  const course = useController({control: form.control, name: 'courseId'}).field;
  // The browser would offer the organiser's own name and number.
  const field = {
    control: form.control,
    autoComplete: 'off',
    autoCorrect: false,
  } as const;

  return (
    <FormDialog
      what="participant"
      isNew={!participant}
      path={
        participant
          ? `/participants/${participant.id}`
          : `/events/${event.id}/participants`
      }
      form={form}
      onClose={onClose}>
      <FormField
        {...field}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoFocus={!participant}
      />
      <FormField
        {...field}
        name="bib"
        label="Bib"
        autoCapitalize="characters"
      />
      {event.courses.length > 1 && (
        <>
          <AppText variant="label">Course</AppText>
          <ChoiceChips
            wrap
            label="Course"
            options={courseOptions(event)}
            value={course.value}
            onChange={course.onChange}
          />
        </>
      )}
      <FormField
        {...field}
        name="emergencyContact"
        label="Emergency contact"
        placeholder="Name and phone number"
      />
      <FormField
        {...field}
        name="email"
        label="E-mail address (optional)"
        inputMode="email"
        autoCapitalize="none"
      />
      <FormField
        {...field}
        name="phone"
        label="Mobile number (optional)"
        inputMode="tel"
      />
      {children}
    </FormDialog>
  );
};

export default EntryDialog;
