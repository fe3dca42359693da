import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import Icon from '../../../src/components/Icon';
import {colors} from '../../../src/theme';
import type {Handset} from './handset';
import {useTimeOfDay} from './useTimeOfDay';

type PhoneStatusBarProps = {handset: Handset};

const BATTERY_ICONS = [
  'battery-0',
  'battery-1',
  'battery-2',
  'battery-3',
  'battery-4',
] as const;

const PhoneStatusBar = ({handset}: PhoneStatusBarProps): ReactElement => {
  const {battery, airplaneMode, watchIntervalMs, shown, ongoing} = useStore(
    handset.phone,
  );
  const count = shown.length + (ongoing ? 1 : 0);
  const icon = {size: 14, color: colors.body};
  return (
    <button
      className="status-bar"
      aria-label={`Notifications: ${count}`}
      onClick={() => handset.toggle('notifications')}>
      <strong>{useTimeOfDay()}</strong>
      <span>
        {count > 0 && (
          <>
            <Icon name="bell" {...icon} /> {count}
          </>
        )}
      </span>
      {watchIntervalMs !== null && <Icon name="map-marker" {...icon} />}
      <Icon name={airplaneMode ? 'plane' : 'signal'} {...icon} />
      <Icon name={BATTERY_ICONS[Math.round((battery ?? 0) / 25)]} {...icon} />
      {battery}%
    </button>
  );
};

export default PhoneStatusBar;
