import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, space, tones} from '../theme';
import type {ToneName} from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import type {IconName} from './Icon';

type ChipProps = {
  label: string;
  tone: ToneName;
  icon?: IconName;
  large?: boolean;
};

const Chip = ({label, tone, icon, large}: ChipProps): ReactElement => {
  const {ink, tint} = tones[tone];
  return (
    <View
      style={[
        styles.chip,
        large && styles.large,
        {backgroundColor: tint, borderColor: ink},
      ]}>
      {icon && <Icon name={icon} size={large ? 20 : 12} color={ink} />}
      <AppText
        variant={large ? 'title' : 'label'}
        color={ink}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  large: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderWidth: 2,
  },
  label: {flexShrink: 1},
});

export default Chip;
