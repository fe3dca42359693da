import {bootPhone} from './nativeSide';

test("the server's address comes from the build, with no trailing slash", () => {
  expect(bootPhone('ios').ports.serverUrl).toBe('https://race.example');
});

test('the device gives its system and id', async () => {
  const {device} = bootPhone('android').ports;
  expect([device.os, await device.id()]).toEqual(['android', 'phone-1']);
});

test.each([
  [1, 100],
  [0.189999, 19],
  [0.01, 1],
  [0, null],
  [-1, null],
])('battery level %d reads as %s', async (level, percent) => {
  const {ports, native} = bootPhone('android');
  native.RNDeviceInfo.getBatteryLevel.mockResolvedValue(level);
  expect(await ports.device.battery()).toBe(percent);
});

test('copied text, links and downloads go to the system', async () => {
  const {ports, native, reactNative} = bootPhone('ios');
  await ports.clipboard.copy('45.9, 6.87');
  await ports.openLink('tel:+33450000000');
  await ports.files.download('https://race.example/codes.csv');
  expect(native.RNCClipboard.setString).toHaveBeenCalledWith('45.9, 6.87');
  expect(reactNative.Linking.openURL.mock.calls.flat()).toEqual([
    'tel:+33450000000',
    'https://race.example/codes.csv',
  ]);
});

test.each([
  ['android', 2],
  ['ios', 1],
])(
  'on %s an SOS buzzes three times and an alert once',
  (os, numbersPerBuzz) => {
    const {ports, reactNative} = bootPhone(os);
    ports.alarm.sound('sos');
    ports.alarm.sound('alert');
    const buzzes = reactNative.Vibration.vibrate.mock.calls.map(
      ([pattern]) => pattern.length / numbersPerBuzz,
    );
    expect(buzzes).toEqual([3, 1]);
  },
);
