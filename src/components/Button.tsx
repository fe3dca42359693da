import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {colors, fonts, radii, shadow, space} from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import type {IconName} from './Icon';
import Tappable from './Tappable';

type ButtonProps = {
  label: string;
  onPress(): void;
  /** `main` is a screen's one large action. The others are pills, but for `link`. */
  kind?: 'main' | 'primary' | 'secondary' | 'danger' | 'link';
  icon?: IconName;
  /** For screen readers, where the label alone does not say enough. */
  spokenLabel?: string;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const Button = ({
  label,
  onPress,
  kind = 'primary',
  icon,
  spokenLabel,
  busy,
  disabled,
  style,
}: ButtonProps): ReactElement => {
  const color =
    kind === 'secondary' || kind === 'link' ? colors.navy : colors.white;
  return (
    <Tappable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={spokenLabel}
      style={[styles.button, styles[kind], style]}>
      {busy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={16} color={color} />
      )}
      <AppText
        color={color}
        centred
        style={[
          styles.label,
          kind === 'main' && styles.mainLabel,
          kind === 'link' && styles.linkLabel,
        ]}>
        {label}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radii.pill,
  },
  main: {backgroundColor: colors.navy, minHeight: 56, borderRadius: radii.card},
  primary: {backgroundColor: colors.navy},
  secondary: {
    borderWidth: 1,
    borderColor: colors.track,
    paddingHorizontal: space.l - 1,
    backgroundColor: colors.white,
    ...shadow,
  },
  danger: {backgroundColor: colors.danger},
  link: {paddingHorizontal: space.s},
  label: {fontFamily: fonts.bold, flexShrink: 1},
  mainLabel: {fontSize: 20, lineHeight: 26, textTransform: 'uppercase'},
  linkLabel: {fontFamily: fonts.semibold, textDecorationLine: 'underline'},
});

export default Button;
