import type DeviceInfo from 'react-native-device-info';
import type {Device} from '../trackerPorts';

export const createDevice = (
  os: Device['os'],
  info: Pick<typeof DeviceInfo, 'getUniqueId' | 'getBatteryLevel'>,
): Device => ({
  os,
  id: () => info.getUniqueId(),
  async battery() {
    // Unknown is -1 on iOS and 0 on Android, and neither may pass for a flat battery.
    const level = await info.getBatteryLevel();
    return level > 0 && level <= 1 ? Math.round(level * 100) : null;
  },
});
