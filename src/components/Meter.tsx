import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, space, tones} from '../theme';
import AppText from './AppText';

type MeterProps = {label: string; value: number; total: number};

const Meter = ({label, value, total}: MeterProps): ReactElement => {
  const percent =
    total > 0 ? Math.min(100, Math.round((value / total) * 100)) : 0;
  return (
    <View style={styles.meter}>
      <AppText variant="label">{label}</AppText>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}>
        <View style={[styles.fill, {width: `${percent}%`}]} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  meter: {gap: space.xs},
  track: {
    height: 10,
    borderRadius: radii.small,
    overflow: 'hidden',
    backgroundColor: colors.tabBar,
  },
  fill: {height: '100%', backgroundColor: tones.good.ink},
});

export default Meter;
