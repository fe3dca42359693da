import {createNotifeeNotifier} from '../../../dev/phone/notifeeNotifier';
import {bootPhone} from './nativeSide';

const payload = {eventId: '1', alertId: '9', title: 'SOS', body: 'Bib 12'};
const FOREGROUND = 'app.notifee.notification-event';
const BACKGROUND = 'app.notifee.notification-event-background';

const showAlert = async () => {
  const {native, emit} = bootPhone('ios');
  const library = require('@notifee/react-native');
  const notifier = createNotifeeNotifier('ios', library);
  await notifier.show(payload);
  const [shown] = native.NotifeeApiModule.displayNotification.mock.calls[0];
  const report = (channel, type, notification = shown) =>
    emit(channel, {type: library.EventType[type], detail: {notification}});
  return {notifier, report};
};

test.each([FOREGROUND, BACKGROUND])(
  'only a tap on an alert opens it (%s)',
  async channel => {
    const {notifier, report} = await showAlert();
    const listener = jest.fn();
    notifier.onOpen(listener);
    report(channel, 'DELIVERED');
    report(channel, 'PRESS', {id: 'no-gps'});
    report(channel, 'PRESS');
    expect(listener.mock.calls).toEqual([[payload]]);
  },
);

test('a tap that comes before any screen listens is delivered once', async () => {
  const {notifier, report} = await showAlert();
  const listener = jest.fn();
  report(BACKGROUND, 'PRESS');
  notifier.onOpen(listener)();
  notifier.onOpen(listener);
  expect(listener.mock.calls).toEqual([[payload]]);
});
