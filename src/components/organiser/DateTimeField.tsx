import {format, parseISO} from 'date-fns';
import {lazy, Suspense, useState} from 'react';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {space} from '../../theme';
import AppText from '../AppText';
import Cluster from '../Cluster';
import TextField from '../TextField';
import PickerField from './PickerField';
import {clockTimeOf} from './wallClock';

// The date picker and its locales are slow to evaluate, which would delay the live map.
const CalendarDialog = lazy(() => import('./CalendarDialog'));

type DateTimeFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  onDayChange?(day: string): void;
};

// Multiplied by `fontScale`, so that the two inputs wrap instead of clipping large text.
const DAY_WIDTH = 180;
const TIME_WIDTH = 90;

/** Edits a wall-clock time such as 2027-10-30T22:00. */
const DateTimeField = <Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  onDayChange,
}: DateTimeFieldProps<Values, Output>): ReactElement => {
  const {fontScale} = useWindowDimensions();
  const {field, fieldState} = useController({control, name});
  const [day, time = ''] = (field.value ?? '').split('T');
  const [typedTime, setTypedTime] = useState(time);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  const handleDayChange = (selectedDay: string): void => {
    field.onChange(`${selectedDay}T${time}`);
    onDayChange?.(selectedDay);
  };

  const handleTimeChange = (text: string): void => {
    setTypedTime(text);
    field.onChange(`${day}T${clockTimeOf(text)}`);
  };

  const getTimeError = (): string | undefined => {
    const {error} = fieldState;
    const isOnlyDayMissing = !day && time !== '';
    if (!error || isOnlyDayMissing) {
      return undefined;
    }
    if (error.type === 'custom') {
      return error.message;
    }
    return typedTime ? 'Use 00:00 to 23:59' : 'Enter a time';
  };

  return (
    <View style={styles.field}>
      <Cluster>
        <View style={[styles.day, {flexBasis: DAY_WIDTH * fontScale}]}>
          <PickerField
            label={`${label} date`}
            icon="calendar"
            value={day && format(parseISO(day), 'EEE d MMM yyyy')}
            error={fieldState.invalid && !day ? 'Choose a date' : undefined}
            onPress={() => setIsCalendarOpen(true)}
          />
        </View>
        <View style={[styles.time, {flexBasis: TIME_WIDTH * fontScale}]}>
          <TextField
            ref={field.ref}
            label={`${label} time`}
            placeholder="hh:mm"
            inputMode="numeric"
            selectTextOnFocus
            value={typedTime}
            error={getTimeError()}
            onChangeText={handleTimeChange}
            onBlur={() => setTypedTime(time || typedTime)}
          />
        </View>
      </Cluster>
      {hint !== undefined && <AppText variant="caption">{hint}</AppText>}
      {isCalendarOpen && (
        <Suspense>
          <CalendarDialog
            title={`${label} date`}
            day={day}
            onChoose={handleDayChange}
            onClose={() => setIsCalendarOpen(false)}
          />
        </Suspense>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: space.xs},
  day: {flexGrow: 2, flexShrink: 1},
  time: {flexGrow: 1},
});

export default DateTimeField;
