import {useState} from 'react';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import type {Control} from 'react-hook-form';
import type {EventInput} from '../../../../core/api/events';
import PickerField from '../PickerField';
import {formatTimeZone} from '../timeZones';
import TimeZoneDialog from './TimeZoneDialog';

type TimeZoneFieldProps = {control: Control<EventInput>};

const TimeZoneField = ({control}: TimeZoneFieldProps): ReactElement => {
  const {field, fieldState} = useController({control, name: 'timeZone'});
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <PickerField
        label="Time zone"
        icon="globe"
        value={formatTimeZone(field.value)}
        error={fieldState.error?.message}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <TimeZoneDialog
          onChoose={field.onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
};

export default TimeZoneField;
