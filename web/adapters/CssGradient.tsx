import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ViewStyle} from 'react-native';
import type {GradientProps} from '../../src/platform/ports';

const CssGradient = ({
  colors,
  style,
  children,
}: GradientProps): ReactElement => {
  const backgroundImage = `linear-gradient(to bottom right, ${colors.join()})`;
  return (
    <View style={[style, {backgroundImage} as ViewStyle]}>{children}</View>
  );
};

export default CssGradient;
