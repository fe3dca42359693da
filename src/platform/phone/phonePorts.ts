import * as notifee from '@notifee/react-native';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import geolocation from '@react-native-community/geolocation';
import * as picker from '@react-native-documents/picker';
import {AppRegistry, Linking, Platform, Vibration} from 'react-native';
import DeviceInfo from 'react-native-device-info';
import * as keychain from 'react-native-keychain';
import LinearGradient from 'react-native-linear-gradient';
import MapView, {Marker, Polyline} from 'react-native-maps';
import * as permissionsLibrary from 'react-native-permissions';
import {systemClock} from '../../../core/clock';
import type {AppPorts} from '../ports';
import keeper from '../specs/NativeRaceKeeper';
import type {TrackerPorts} from '../trackerPorts';
import {createAlarm} from './alarm';
import {createBackgroundService} from './backgroundService';
import {createDevice} from './device';
import {createFiles} from './files';
import {createGradient} from './gradient';
import {createLocationSource} from './locationSource';
import {createMapSurface} from './map/mapSurface';
import {createNotices} from './notices';
import {createPermissions} from './permissions';
import {createTokenStore} from './tokenStore';

export type PhonePorts = AppPorts & TrackerPorts;

const openLink = (url: string): Promise<void> => Linking.openURL(url);

/** The one place that imports the phone's libraries. Each adapter is handed its own. */
export const createPhonePorts = (): PhonePorts => {
  const os = Platform.OS === 'android' ? 'android' : 'ios';
  const {serverUrl, canShowMap} = keeper.getBuildSettings();
  const permissions = createPermissions({
    os,
    library: permissionsLibrary,
    notifee: notifee.default,
    keeper,
    linking: Linking,
  });
  // notifee requires a handler. A tap only opens the app, which the system does.
  notifee.default.onBackgroundEvent(async () => {});

  return {
    serverUrl: serverUrl.replace(/\/+$/, ''),
    clock: systemClock,
    // Only a named store is SQLite, where each call is atomic.
    storage: createAsyncStorage('sweepline'),
    tokens: createTokenStore(keychain, createAsyncStorage('own-tokens')),
    location: createLocationSource({os, geolocation, keeper, permissions}),
    permissions,
    background: createBackgroundService(keeper, AppRegistry),
    notices: createNotices({os, library: notifee, keeper}),
    device: createDevice(os, DeviceInfo),
    files: createFiles({picker, fetchFile: fetch, openLink}),
    clipboard: {copy: async text => Clipboard.setString(text)},
    alarm: createAlarm(os, Vibration),
    openLink,
    Gradient: createGradient(LinearGradient),
    MapSurface: createMapSurface({MapView, Marker, Polyline}, canShowMap),
  };
};
