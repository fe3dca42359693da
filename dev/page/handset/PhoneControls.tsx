import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import Choices from '../Choices';
import type {Motion} from './runnerMotion';
import ControlButton from './ControlButton';
import type {Handset} from './handset';

type PhoneControlsProps = {handset: Handset; onFind?(): void};

const MOTIONS: Record<Motion, string> = {
  run: 'Run',
  stand: 'Stand still',
  leave_route: 'Leave the route',
};

const PhoneControls = ({handset, onFind}: PhoneControlsProps): ReactElement => {
  const {phone, state} = handset;
  const {airplaneMode, battery} = useStore(phone);
  const {motion, overlay, process, entry} = useStore(state);
  return (
    <section aria-label="Phone controls" className="card controls">
      <Choices
        label="The runner"
        options={MOTIONS}
        value={motion}
        onChange={chosen => state.setState({motion: chosen})}
      />
      <div className="switches">
        <ControlButton
          icon="plane"
          label="Airplane"
          on={airplaneMode}
          onPress={() => phone.setState({airplaneMode: !airplaneMode})}
        />
        <ControlButton
          icon="lock"
          label="Lock"
          on={overlay?.kind === 'lock'}
          onPress={() => handset.toggle('lock')}
        />
        <ControlButton
          icon="sliders"
          label="Permissions"
          on={overlay?.kind === 'settings'}
          onPress={() => handset.toggle('settings')}
        />
        {process ? (
          <ControlButton
            icon="power-off"
            label="Kill app"
            onPress={handset.killApp}
          />
        ) : (
          <ControlButton
            icon="refresh"
            label="Restart"
            onPress={handset.openApp}
          />
        )}
        {onFind && (
          <ControlButton
            icon="crosshairs"
            label="Find"
            disabled={!entry}
            onPress={onFind}
          />
        )}
      </div>
      <label>
        Battery
        <input
          type="range"
          min={1}
          max={100}
          value={battery ?? 0}
          onChange={({target}) =>
            phone.setState({battery: target.valueAsNumber})
          }
        />
        <strong aria-hidden>{battery}%</strong>
      </label>
    </section>
  );
};

export default PhoneControls;
