import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement, ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import type {TextInputProps} from 'react-native';
import type {StaffEvent} from '../../../../core/api/events';
import {participantInput} from '../../../../core/api/participants';
import type {
  Participant,
  ParticipantInput,
} from '../../../../core/api/participants';
import AppText from '../../AppText';
import ChoiceChips from '../../ChoiceChips';
import FormField from '../../FormField';
import {courseOptions} from '../courseOptions';
import FormDialog from '../FormDialog';

type EntryDialogProps = {
  event: StaffEvent;
  /** Omit to add a participant. */
  participant?: Participant;
  onClose(): void;
  /** Rendered above the fields. */
  header?: ReactNode;
  /** Rendered below the fields. */
  children?: ReactNode;
};

const EntryDialog = ({
  event,
  participant,
  onClose,
  header,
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
  // Autocomplete would suggest the organiser's own name and number.
  const commonProps = {
    control: form.control,
    autoComplete: 'off',
    autoCorrect: false,
  } as const;
  const getNextFieldProps = (
    nextField: keyof ParticipantInput,
  ): TextInputProps => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextField),
  });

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
      {header}
      <FormField
        {...commonProps}
        {...getNextFieldProps('bib')}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoFocus={!participant}
      />
      <FormField
        {...commonProps}
        {...getNextFieldProps('emergencyContact')}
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
        {...commonProps}
        {...getNextFieldProps('email')}
        name="emergencyContact"
        label="Emergency contact"
        placeholder="Name and phone number"
      />
      <FormField
        {...commonProps}
        {...getNextFieldProps('phone')}
        name="email"
        label="E-mail address (optional)"
        inputMode="email"
        autoCapitalize="none"
      />
      <FormField
        {...commonProps}
        name="phone"
        label="Mobile number (optional)"
        inputMode="tel"
      />
      {children}
    </FormDialog>
  );
};

export default EntryDialog;
