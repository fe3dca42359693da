import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import type {Control} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {EVENT_DEFAULTS} from '../../../../core/api/events';
import type {EventInput} from '../../../../core/api/events';
import {numberText} from '../../../../core/format';
import {space} from '../../../theme';
import AppText from '../../AppText';
import IconButton from '../../IconButton';

type StepperFieldProps = {
  control: Control<EventInput>;
  name: keyof typeof EVENT_DEFAULTS;
  label: string;
  hint: string;
  unit: string;
  /** The values that minus and plus move between, smallest first. */
  stops: number[];
};

const StepperField = ({
  control,
  name,
  label,
  hint,
  unit,
  stops,
}: StepperFieldProps): ReactElement => {
  const {field} = useController({control, name});
  const value = field.value ?? EVENT_DEFAULTS[name];
  const lower = stops.findLast(stop => stop < value);
  const higher = stops.find(stop => stop > value);
  return (
    <View role="group" aria-label={label} style={styles.field}>
      <View style={styles.line}>
        <AppText variant="strong" style={styles.label}>
          {label}
        </AppText>
        <IconButton
          icon="minus"
          label={`Decrease ${label.toLowerCase()}`}
          disabled={lower === undefined}
          onPress={() => field.onChange(lower)}
        />
        <AppText
          variant="heading"
          centred
          aria-live="polite"
          style={styles.value}>
          {numberText(value)} {unit}
        </AppText>
        <IconButton
          icon="plus"
          label={`Increase ${label.toLowerCase()}`}
          disabled={higher === undefined}
          onPress={() => field.onChange(higher)}
        />
      </View>
      <AppText variant="caption">{hint}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: space.xs},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  label: {flex: 1},
  value: {minWidth: 68},
});

export default StepperField;
