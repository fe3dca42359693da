import {createStandInPhone} from '../../../../dev/standIns/standInPhone';
import type {StandInPhone} from '../../../../dev/standIns/standInPhone';
import {createParticipantApi} from '../../../../src/api/participantApi';
import {createTracker} from '../../../../src/tasks/tracker';
import type {Tracker} from '../../../../src/tasks/tracker';
import {createBrowserStores} from '../../../../web/adapters/browserStores';
import {createBrowserPorts} from '../../../../web/browserPorts';
import {mountApp} from '../../../../web/mountApp';
import {followServerClock} from './testClock';

declare global {
  interface Window {
    standIn: {
      phone: StandInPhone;
      tracker: Tracker;
      openedLinks: string[];
      lock(): void;
    };
  }
}

const query = new URLSearchParams(location.search);
history.replaceState(null, '', `/${query.get('link')}`);

const stores = createBrowserStores('phone');
const phone = createStandInPhone({
  ...JSON.parse(query.get('phone')!),
  clock: await followServerClock(),
  stores,
});
const {ports, api} = phone.launch(createParticipantApi(location.origin));
const tracker = createTracker(ports, api);
const openedLinks: string[] = [];

void tracker.resume();
const reactRoot = mountApp({
  tracker,
  ports: {
    ...createBrowserPorts(location.origin),
    ...stores,
    clock: ports.clock,
    openLink: async url => {
      openedLinks.push(url);
    },
  },
});
window.standIn = {phone, tracker, openedLinks, lock: () => reactRoot.unmount()};
