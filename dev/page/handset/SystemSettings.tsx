import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type {Handset} from './handset';

type SystemSettingsProps = {handset: Handset; onClose(): void};

const LOCATION_LEVELS = [
  ['always', 'Allow all the time'],
  ['while_using', 'Allow only while using the app'],
  ['denied', 'Don’t allow'],
] as const;

const SWITCHES = [
  ['precise', 'Use precise location'],
  ['locationOn', 'Location services'],
  ['notifications', 'Notifications'],
  ['batterySaver', 'Battery Saver'],
  ['batteryOptimised', 'Battery optimisation'],
] as const;

const SystemSettings = ({
  handset: {phone},
  onClose,
}: SystemSettingsProps): ReactElement => {
  const settings = useStore(phone);
  return (
    <section aria-label="System settings" className="system-settings">
      <h3>System settings</h3>
      <fieldset>
        <legend>Sweepline’s location permission</legend>
        {LOCATION_LEVELS.map(([location, label]) => (
          <label key={location}>
            {label}
            <input
              type="radio"
              name="location"
              checked={settings.location === location}
              onChange={() => phone.setState({location})}
            />
          </label>
        ))}
      </fieldset>
      <fieldset>
        <legend>This phone</legend>
        {SWITCHES.map(([setting, label]) => (
          <label key={setting}>
            {label}
            <input
              type="checkbox"
              checked={settings[setting]}
              onChange={({target}) =>
                phone.setState({[setting]: target.checked})
              }
            />
          </label>
        ))}
      </fieldset>
      <button className="pill primary" onClick={onClose}>
        Back to Sweepline
      </button>
    </section>
  );
};

export default SystemSettings;
