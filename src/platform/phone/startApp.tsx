import type {ReactElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from '../../../app.json';
import {createParticipantApi} from '../../api/participantApi';
import App from '../../App';
import {createTracker} from '../../tasks/tracker';
import type {PhonePorts} from './phonePorts';

/** The tracker starts here and not in a component, since the system may start the app with no screen. */
export const startApp = (ports: PhonePorts): void => {
  const tracker = createTracker(ports, createParticipantApi(ports.serverUrl));
  void tracker.resume();

  const PhoneApp = (): ReactElement => <App ports={ports} tracker={tracker} />;
  AppRegistry.registerComponent(appName, () => PhoneApp);
};
