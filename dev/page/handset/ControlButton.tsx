import type {ReactElement} from 'react';
import Icon from '../../../src/components/Icon';
import type {IconName} from '../../../src/components/Icon';
import {colors} from '../../../src/theme';

type ControlButtonProps = {
  icon: IconName;
  label: string;
  onPress(): void;
  /** For a switch. */
  on?: boolean;
  disabled?: boolean;
};

const ControlButton = ({
  icon,
  label,
  onPress,
  on,
  disabled,
}: ControlButtonProps): ReactElement => (
  <button aria-pressed={on} disabled={disabled} onClick={() => onPress()}>
    <Icon name={icon} size={16} color={on ? colors.white : colors.navy} />
    {label}
  </button>
);

export default ControlButton;
