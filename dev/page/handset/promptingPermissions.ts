import type {StoreApi} from 'zustand/vanilla';
import type {Permissions} from '../../../src/platform/trackerPorts';
import type {PhoneState} from '../../standIns/phoneState';
import type {HandsetState, Question} from './handsetState';

/** Lets the person at the page give the answers that the stand-in phone then applies. */
export const promptingPermissions = (
  permissions: Permissions,
  phone: StoreApi<PhoneState>,
  handset: StoreApi<HandsetState>,
): Permissions => {
  const ask = async (question: Question): Promise<boolean> => {
    const granted = await new Promise<boolean>(answer =>
      handset.setState({prompt: {question, answer}}),
    );
    handset.setState({prompt: null});
    return granted;
  };

  const askToRaise = async (
    from: PhoneState['location'],
    to: 'while_using' | 'always',
  ): Promise<void> => {
    if (phone.getState().location === from) {
      phone.setState({locationAnswer: (await ask(to)) ? to : from});
    }
  };

  return {
    check: permissions.check,
    askWhileUsing: () =>
      askToRaise('denied', 'while_using').then(permissions.askWhileUsing),
    askAlways: () =>
      askToRaise('while_using', 'always').then(permissions.askAlways),
    askNotifications: async () => {
      if (!phone.getState().notifications) {
        phone.setState({notificationsAnswer: await ask('notifications')});
      }
      await permissions.askNotifications();
    },
    openSettings: async () => handset.setState({overlay: {kind: 'settings'}}),
  };
};
