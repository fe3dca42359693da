import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import type {RaceEvent} from '../../../core/api/events';
import {formatEventTime} from '../../../core/format';
import CheckRow from './CheckRow';
import DateTimeField from './DateTimeField';
import {formatTimeZone} from './timeZones';

type OptionalTimeFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  event: RaceEvent;
  /** The words beside the tick box. */
  option: string;
  label: string;
};

/** A time during the event, which is null until its box is ticked. */
const OptionalTimeField = <Values extends FieldValues, Output>({
  control,
  name,
  event,
  option,
  label,
}: OptionalTimeFieldProps<Values, Output>): ReactElement => {
  const {field} = useController({control, name});
  const raceDay = formatEventTime(event, event.startsAt, 'yyyy-MM-dd');
  return (
    <>
      <CheckRow
        label={option}
        checked={field.value !== null}
        onChange={checked => field.onChange(checked ? raceDay : null)}
      />
      {field.value !== null && (
        <DateTimeField
          control={control}
          name={name}
          label={label}
          hint={`By the clocks in ${formatTimeZone(event.timeZone)}.`}
        />
      )}
    </>
  );
};

export default OptionalTimeField;
