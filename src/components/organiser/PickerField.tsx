import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, space} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import type {IconName} from '../Icon';
import Tappable from '../Tappable';

type PickerFieldProps = {
  label: string;
  icon: IconName;
  value: string;
  error?: string;
  onPress(): void;
};

/** Looks like a text field, and opens a dialog in which to choose its value. */
const PickerField = ({
  label,
  icon,
  value,
  error,
  onPress,
}: PickerFieldProps): ReactElement => (
  <View style={styles.field}>
    <AppText variant="label">{label}</AppText>
    <Tappable
      aria-label={`${label}: ${value || 'Choose'}`}
      onPress={() => onPress()}
      style={[styles.box, error !== undefined && styles.wrong]}>
      <AppText color={value ? colors.title : colors.muted} style={styles.value}>
        {value || 'Choose'}
      </AppText>
      <Icon name={icon} />
    </Tappable>
    {error !== undefined && (
      <AppText role="alert" variant="label" color={colors.danger}>
        {error}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  field: {gap: space.xs},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 48,
    paddingLeft: 15,
    paddingRight: space.m,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  wrong: {borderColor: colors.danger},
  value: {flex: 1, fontSize: 17},
});

export default PickerField;
