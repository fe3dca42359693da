import {bootPhone} from './nativeSide';

const notice = {id: 'no-gps', title: 'No GPS', body: 'Turn location on.'};
const shown = ({NotifeeApiModule}) =>
  NotifeeApiModule.displayNotification.mock.calls.flat();

test("the ongoing words replace the service's notification, and start no service of notifee's", async () => {
  const {ports, native} = bootPhone('android');
  await ports.notices.showOngoing({title: 'Tracking', body: 'On route'});
  expect(shown(native)).toMatchObject([
    {
      id: 'tracking',
      title: 'Tracking',
      body: 'On route',
      android: {
        channelId: 'tracking',
        ongoing: true,
        autoCancel: false,
        asForegroundService: false,
        pressAction: {launchActivity: 'default'},
      },
    },
  ]);
});

test.each([
  ['android', false],
  ['ios', true],
])(
  'no ongoing notification is posted on %s with running %s',
  async (os, running) => {
    const {ports, native, keeper} = bootPhone(os);
    keeper.status.running = running;
    await ports.notices.showOngoing(notice);
    expect(shown(native)).toEqual([]);
  },
);

test.each([
  ['android', {android: {channelId: 'race-notices', sound: 'default'}}],
  ['ios', {ios: {sound: 'default', interruptionLevel: 'timeSensitive'}}],
])('a notice sounds on %s', async (os, loudness) => {
  const {ports, native} = bootPhone(os);
  await ports.notices.show(notice);
  expect(shown(native)).toMatchObject([{...notice, ...loudness}]);
});

test.each([
  ['android', 'Fog &amp; ice<br>Stop at &lt;Col Nord>'],
  ['ios', 'Fog & ice\nStop at <Col Nord>'],
])("a committee's message stays text on %s", async (os, body) => {
  const {ports, native} = bootPhone(os);
  await ports.notices.show({...notice, body: 'Fog & ice\nStop at <Col Nord>'});
  expect(shown(native)).toMatchObject([{body}]);
});

test('a scheduled notice uses an inexact alarm that fires in Doze, and can be called off', async () => {
  const {ports, native} = bootPhone('android');
  const {AlarmType} = require('@notifee/react-native');
  const timestamp = Date.now() + 240_000;
  await ports.notices.schedule(notice, timestamp);
  await ports.notices.cancel(notice.id);

  const {createTriggerNotification, cancelAllNotificationsWithIds} =
    native.NotifeeApiModule;
  expect(createTriggerNotification.mock.calls).toMatchObject([
    [
      notice,
      {timestamp, alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE}},
    ],
  ]);
  expect(cancelAllNotificationsWithIds.mock.calls[0][0]).toEqual([notice.id]);
});
