import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, shadow, space} from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import type {IconName} from './Icon';
import Tappable from './Tappable';

type StatTileProps = {
  icon?: IconName;
  value: string;
  label: string;
  /** How many share a line of a Cluster. */
  across?: 2 | 3;
  onPress?(): void;
  selected?: boolean;
};

const StatTile = ({
  icon,
  value,
  label,
  across = 2,
  onPress,
  selected,
}: StatTileProps): ReactElement => {
  const color = selected ? colors.white : undefined;
  const tile = {
    'aria-label': `${label}: ${value}`,
    style: [
      styles.tile,
      across === 3 && styles.third,
      selected && styles.selected,
    ],
    children: (
      <>
        {icon && <Icon name={icon} size={20} color={color} />}
        <AppText variant="heading" color={color} centred>
          {value}
        </AppText>
        <AppText variant="caption" color={color} centred>
          {label}
        </AppText>
      </>
    ),
  };
  return onPress ? (
    <Tappable {...tile} onPress={() => onPress()} />
  ) : (
    <View {...tile} accessible role="group" />
  );
};

const styles = StyleSheet.create({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.s,
    borderRadius: radii.card,
    backgroundColor: colors.white,
    ...shadow,
  },
  third: {flexBasis: '28%'},
  selected: {backgroundColor: colors.navy},
});

export default StatTile;
