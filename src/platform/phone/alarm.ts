import type {Vibration} from 'react-native';
import type {Alarm} from '../ports';
import type {Device} from '../trackerPorts';

/** Android's numbers are a pause and a buzz in turn. On iOS each is a pause before a 400 ms buzz. */
const PATTERNS_MS = {
  android: {sos: [0, 400, 200, 400, 200, 400], alert: [0, 400]},
  ios: {sos: [0, 600, 600], alert: [0]},
};

export const createAlarm = (
  os: Device['os'],
  vibration: Pick<Vibration, 'vibrate'>,
): Alarm => ({
  sound: kind => vibration.vibrate(PATTERNS_MS[os][kind]),
  isBlocked: () => false,
  onBlockedChange: () => () => {},
});
