import type {ReactElement, Ref} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import type {TextInputProps} from 'react-native';
import {colors, fonts, radii, space} from '../theme';
import AppText from './AppText';

export type TextFieldProps = TextInputProps & {
  label: string;
  hint?: string;
  error?: string;
  /** A search box: its label shows inside it, and nothing is auto-corrected. */
  search?: boolean;
  ref?: Ref<TextInput>;
};

const TextField = ({
  label,
  hint,
  error,
  search,
  ...input
}: TextFieldProps): ReactElement => (
  <View style={styles.field}>
    {!search && <AppText variant="label">{label}</AppText>}
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      {...(search && {
        placeholder: label,
        autoCorrect: false,
        autoCapitalize: 'none',
        enterKeyHint: 'search',
      })}
      {...input}
      style={[
        styles.input,
        search && styles.search,
        input.multiline && styles.multiline,
        error !== undefined && styles.wrong,
      ]}
    />
    {error !== undefined && (
      <AppText
        role="alert"
        aria-live="polite"
        variant="label"
        color={colors.danger}>
        {error}
      </AppText>
    )}
    {hint !== undefined && <AppText variant="caption">{hint}</AppText>}
  </View>
);

const styles = StyleSheet.create({
  field: {gap: space.xs},
  input: {
    minHeight: 48,
    paddingHorizontal: 15,
    paddingVertical: 10,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
    fontFamily: fonts.regular,
    fontSize: 17,
    color: colors.title,
  },
  search: {borderRadius: radii.tab},
  multiline: {minHeight: 88, textAlignVertical: 'top'},
  wrong: {borderColor: colors.danger},
});

export default TextField;
