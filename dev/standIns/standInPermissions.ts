import type {StoreApi} from 'zustand/vanilla';
import type {Permissions} from '../../src/platform/trackerPorts';
import type {PhoneState} from './phoneState';

export const createStandInPermissions = ({
  getState,
  setState,
}: StoreApi<PhoneState>): Permissions => ({
  check: async () => {
    const phone = getState();
    return {
      location: phone.location,
      precise: phone.precise,
      locationOn: phone.locationOn,
      notifications: phone.notifications,
      batterySaver: phone.batterySaver,
      batteryOptimised: phone.batteryOptimised,
    };
  },
  askWhileUsing: async () =>
    setState(({prompts, location, locationAnswer}) => ({
      prompts: [...prompts, 'while_using'],
      location:
        location === 'denied' && locationAnswer !== 'denied'
          ? 'while_using'
          : location,
    })),
  askAlways: async () =>
    setState(({prompts, location, locationAnswer}) => ({
      prompts: [...prompts, 'always'],
      location:
        location === 'while_using' && locationAnswer === 'always'
          ? 'always'
          : location,
    })),
  askNotifications: async () =>
    setState(({prompts, notifications, notificationsAnswer}) => ({
      prompts: [...prompts, 'notifications'],
      notifications: notifications || notificationsAnswer,
    })),
  openSettings: async openedSettings => setState({openedSettings}),
});
