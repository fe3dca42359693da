import type {ComponentType, ReactElement} from 'react';
import type {LinearGradientProps} from 'react-native-linear-gradient';
import type {GradientProps} from '../ports';

const TOP_LEFT = {x: 0, y: 0};
const BOTTOM_RIGHT = {x: 1, y: 1};

export const createGradient =
  (LinearGradient: ComponentType<LinearGradientProps>) =>
  ({colors, ...view}: GradientProps): ReactElement => (
    <LinearGradient
      {...view}
      colors={[...colors]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
    />
  );
