import type * as Notifee from '@notifee/react-native';
import type {PushPayload} from '../../core/pushChannel';
import {soundingNotification} from '../../src/platform/phone/notices';
import type {Device} from '../../src/platform/trackerPorts';
import type {Notifier} from '../push/localPushChannel';

export const createNotifeeNotifier = (
  os: Device['os'],
  library: typeof Notifee,
): Notifier => {
  const notifee = library.default;
  const listeners = new Set<(payload: PushPayload) => void>();
  // A tap can start the app, and then comes before any screen listens.
  let unheard: PushPayload | undefined;

  const deliver = (payload: PushPayload | undefined): void => {
    if (payload) {
      unheard = listeners.size === 0 ? payload : undefined;
      listeners.forEach(listener => listener(payload));
    }
  };
  const open = (notification?: Notifee.Notification): void =>
    deliver(notification?.data?.payload as PushPayload | undefined);
  const handleEvent = async ({type, detail}: Notifee.Event): Promise<void> => {
    if (type === library.EventType.PRESS) {
      open(detail.notification);
    }
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  void notifee
    .getInitialNotification()
    .then(launch => open(launch?.notification));

  return {
    async show(payload) {
      const notice = {...payload, id: `alert-${payload.alertId}`};
      await notifee.displayNotification({
        ...soundingNotification({os, library}, notice),
        data: {payload},
      });
    },
    onOpen(listener) {
      listeners.add(listener);
      deliver(unheard);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
