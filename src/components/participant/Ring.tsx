import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {colors} from '../../theme';

type RingProps = {
  size: number;
  stroke: number;
  color: string;
  /** How much is drawn, clockwise from the top: 0 to 1. */
  share: number;
  children: ReactNode;
};

const Ring = ({
  size,
  stroke,
  color,
  share,
  children,
}: RingProps): ReactElement => {
  const middle = size / 2;
  const r = middle - stroke / 2;
  const around = 2 * Math.PI * r;
  const circle = {cx: middle, cy: middle, r, strokeWidth: stroke};
  return (
    <View style={[styles.ring, {width: size, height: size}]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.ringTrack} fill={colors.white} />
          <Circle
            {...circle}
            stroke={color}
            fill="none"
            strokeDasharray={[around, around]}
            strokeDashoffset={around * (1 - share)}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
  drawing: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});

export default Ring;
