import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {CodeField, Cursor} from 'react-native-confirmation-code-field';
import type {RenderCellOptions} from 'react-native-confirmation-code-field';
import {JOIN_CODE_LENGTH, plainJoinCode} from '../../../core/api/phone';
import {colors, radii, shadow, space} from '../../theme';
import AppText from '../AppText';

const LONGEST_CODE = 10;

/** Leaves room for the spaces and dashes of a pasted code. */
const LONGEST_PASTE = 64;

export const tidyCode = (typed: string): string =>
  plainJoinCode(typed).slice(0, LONGEST_CODE);

type JoinCodeFieldProps = {
  value: string;
  error?: string;
  onChange(code: string): void;
  onSubmit(): void;
};

const JoinCodeField = ({
  value,
  error,
  onChange,
  onSubmit,
}: JoinCodeFieldProps): ReactElement => {
  const renderCell = ({
    index,
    symbol,
    isFocused,
  }: RenderCellOptions): ReactElement => (
    <View
      key={index}
      aria-hidden
      style={[
        styles.cell,
        error !== undefined && styles.wrong,
        isFocused && styles.focused,
      ]}>
      <AppText variant="title" maxFontSizeMultiplier={1.2}>
        {symbol || (isFocused ? <Cursor /> : null)}
      </AppText>
    </View>
  );

  return (
    <View style={styles.field}>
      <AppText variant="label">Registration code</AppText>
      <CodeField
        aria-label="Registration code"
        value={value}
        onChangeText={typed => onChange(tidyCode(typed))}
        onSubmitEditing={() => onSubmit()}
        cellCount={Math.max(JOIN_CODE_LENGTH, value.length)}
        maxLength={LONGEST_PASTE}
        autoComplete="off"
        keyboardType="ascii-capable"
        enterKeyHint="go"
        rootStyle={styles.cells}
        renderCell={renderCell}
      />
      {error === undefined ? (
        <AppText variant="caption">
          It is in your e-mail from the organiser, or on your race card.
        </AppText>
      ) : (
        <AppText
          role="alert"
          aria-live="polite"
          variant="strong"
          color={colors.danger}>
          {error}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: space.s},
  cells: {gap: space.xs},
  cell: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
    ...shadow,
  },
  focused: {borderWidth: 2, borderColor: colors.navy},
  wrong: {borderColor: colors.danger},
});

export default JoinCodeField;
