import {FontAwesome} from '@react-native-vector-icons/fontawesome/static';
import type {FontAwesomeIconName} from '@react-native-vector-icons/fontawesome/static';
import type {ReactElement} from 'react';
import {colors} from '../theme';

export type IconName = FontAwesomeIconName;

type IconProps = {name: IconName; size?: number; color?: string};

/** Hidden from screen readers: the words beside it carry the meaning. */
const Icon = ({
  name,
  size = 18,
  color = colors.navy,
}: IconProps): ReactElement => (
  <FontAwesome name={name} size={size} color={color} aria-hidden />
);

export default Icon;
