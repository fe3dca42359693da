import type {ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';
import type {TextProps} from 'react-native';
import {colors, fonts} from '../theme';

type AppTextProps = TextProps & {
  variant?: keyof typeof variants;
  color?: string;
  centred?: boolean;
};

const AppText = ({
  variant = 'body',
  color,
  centred,
  style,
  ...text
}: AppTextProps): ReactElement => (
  <Text
    {...text}
    style={[
      styles.base,
      variants[variant],
      color !== undefined && {color},
      centred && styles.centred,
      style,
    ]}
  />
);

const variants = StyleSheet.create({
  figure: {
    fontFamily: fonts.bold,
    fontSize: 45,
    lineHeight: 54,
    color: colors.title,
  },
  greeting: {
    fontFamily: fonts.bold,
    fontSize: 31,
    lineHeight: 38,
    color: colors.title,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 24,
    lineHeight: 30,
    color: colors.title,
  },
  heading: {
    fontFamily: fonts.bold,
    fontSize: 18,
    lineHeight: 24,
    color: colors.title,
  },
  strong: {fontFamily: fonts.semibold},
  body: {},
  label: {fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19},
  caption: {fontSize: 14, lineHeight: 19, color: colors.muted},
  empty: {fontFamily: fonts.italic, color: colors.muted, textAlign: 'center'},
});

const styles = StyleSheet.create({
  base: {
    fontFamily: fonts.regular,
    fontSize: 16,
    lineHeight: 22,
    color: colors.body,
  },
  centred: {textAlign: 'center'},
});

export default AppText;
