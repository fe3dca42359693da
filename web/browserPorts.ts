import {systemClock} from '../core/clock';
import type {AppPorts} from '../src/platform/ports';
import {createBrowserAlarm} from './adapters/browserAlarm';
import {browserFiles} from './adapters/browserFiles';
import {createBrowserStores} from './adapters/browserStores';
import CssGradient from './adapters/CssGradient';
import LeafletMap from './adapters/LeafletMap';

export const createBrowserPorts = (serverUrl: string): AppPorts => ({
  serverUrl,
  clock: systemClock,
  ...createBrowserStores('sweepline'),
  files: browserFiles,
  clipboard: {copy: text => navigator.clipboard.writeText(text)},
  alarm: createBrowserAlarm(),
  openLink: async url => {
    window.open(url, '_blank', 'noopener');
  },
  Gradient: CssGradient,
  MapSurface: LeafletMap,
});
