import {zodResolver} from '@hookform/resolvers/zod';
import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {EVENT_DEFAULTS, eventInput} from '../../../../core/api/events';
import type {
  EventChange,
  EventInput,
  StaffEvent,
} from '../../../../core/api/events';
import {useStaffAction} from '../../../api/staffQueries';
import Button from '../../Button';
import Card from '../../Card';
import Failure from '../../Failure';
import FormField from '../../FormField';
import IconButton from '../../IconButton';
import Page from '../../Page';
import {useWide} from '../../useWide';
import {changedFields} from '../changedFields';
import Columns from '../Columns';
import DateTimeField from '../DateTimeField';
import DiscardDialog from '../DiscardDialog';
import {useBlockedExit} from '../useBlockedExit';
import {wallClock} from '../wallClock';
import SafetyFields from './SafetyFields';
import TimeZoneField from './TimeZoneField';

/** With no event, the form creates one. */
type EventFormProps = {event?: StaffEvent};

// Both times are local ISO strings in one zone, so string order is time order.
const eventFormSchema = eventInput.refine(
  ({startsAt, endsAt}) => endsAt > startsAt,
  {
    path: ['endsAt'],
    error: 'Must be after the start',
  },
);

const getInitialValues = (event: StaffEvent | undefined): EventInput =>
  event
    ? {
        ...eventInput.parse(event),
        startsAt: wallClock(event, event.startsAt),
        endsAt: wallClock(event, event.endsAt),
      }
    : {
        ...EVENT_DEFAULTS,
        name: '',
        startsAt: '',
        endsAt: '',
        timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
        raceControlPhone: '',
      };

const getEventChange = (before: EventInput, after: EventInput): EventChange => {
  const change = changedFields(before, after);
  // The server must convert both local times again when `timeZone` changes.
  return change.timeZone
    ? {...change, startsAt: after.startsAt, endsAt: after.endsAt}
    : change;
};

const EventForm = ({event}: EventFormProps): ReactElement => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const wide = useWide();
  const [initialValues] = useState(() => getInitialValues(event));
  const form = useForm({
    resolver: zodResolver(eventFormSchema),
    defaultValues: initialValues,
  });
  const saveMutation = useStaffAction((api, input: EventInput) =>
    event
      ? api.patch<StaffEvent>(
          `/events/${event.id}`,
          getEventChange(initialValues, input),
        )
      : api.post<StaffEvent>('/events', input),
  );
  const savedId = saveMutation.data?.id;
  const blockedExit = useBlockedExit(form.formState.isDirty && !savedId);

  // While unfocused, `popTo` would remove the screen that covers the form, such as an SOS.
  useEffect(() => {
    if (savedId && isFocused) {
      navigation.dispatch(StackActions.popTo('Event', {id: savedId}));
    }
  }, [navigation, savedId, isFocused]);

  const handleSave = form.handleSubmit(input => saveMutation.mutate(input));

  const handleCancel = (): void =>
    navigation.dispatch(
      event
        ? StackActions.popTo('Event', {id: event.id})
        : StackActions.popTo('Events'),
    );

  // Most races end on the day that they start.
  const handleStartDay = (day: string): void => {
    const [endDay, endTime = ''] = form.getValues('endsAt').split('T');
    if (endDay < day) {
      form.setValue('endsAt', `${day}T${endTime}`, {
        shouldValidate: form.formState.isSubmitted,
      });
    }
  };

  return (
    <Page
      wide={wide}
      title={event ? 'Edit event' : 'New event'}
      left={<IconButton icon="times" label="Cancel" onPress={handleCancel} />}
      right={
        <IconButton
          filled
          icon="check"
          label="Save"
          disabled={saveMutation.isPending}
          onPress={handleSave}
        />
      }
      footer={saveMutation.error && <Failure error={saveMutation.error} />}>
      <Columns
        first={
          <Card title="Name and time">
            <FormField
              control={form.control}
              name="name"
              label="Event name"
              autoCapitalize="words"
              autoComplete="off"
            />
            <TimeZoneField control={form.control} />
            <DateTimeField
              control={form.control}
              name="startsAt"
              label="Start"
              onDayChange={handleStartDay}
            />
            <DateTimeField
              control={form.control}
              name="endsAt"
              label="End"
              hint="Allow for the slowest finisher: phones stop tracking 2 hours after the end."
            />
          </Card>
        }
        second={
          <>
            <SafetyFields control={form.control} />
            <Button
              kind="main"
              label={event ? 'Save changes' : 'Create event'}
              busy={saveMutation.isPending}
              onPress={handleSave}
            />
          </>
        }
      />
      {blockedExit && (
        <DiscardDialog
          onDiscard={blockedExit.proceed}
          onClose={blockedExit.cancel}
        />
      )}
    </Page>
  );
};

export default EventForm;
