import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, MIN_TARGET, shadow} from '../theme';
import Icon from './Icon';
import type {IconName} from './Icon';
import Tappable from './Tappable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress(): void;
  filled?: boolean;
  disabled?: boolean;
};

const IconButton = ({
  icon,
  label,
  onPress,
  filled,
  disabled,
}: IconButtonProps): ReactElement => (
  <Tappable
    aria-label={label}
    onPress={() => onPress()}
    disabled={disabled}
    style={[styles.disc, filled && styles.filled]}>
    <Icon name={icon} color={filled ? colors.white : colors.navy} />
  </Tappable>
);

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TARGET / 2,
    backgroundColor: colors.white,
    ...shadow,
  },
  filled: {backgroundColor: colors.navy},
});

export default IconButton;
