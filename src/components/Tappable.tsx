import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import type {PressableProps, StyleProp, ViewStyle} from 'react-native';
import {MIN_TARGET} from '../theme';

type TappableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** Large enough for a thumb, and shows that it was pressed. */
const Tappable = ({style, ...pressable}: TappableProps): ReactElement => (
  <Pressable
    role="button"
    {...pressable}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      pressable.disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: MIN_TARGET, minWidth: MIN_TARGET},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});

export default Tappable;
