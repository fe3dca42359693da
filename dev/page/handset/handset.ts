import {createStore} from 'zustand/vanilla';
import type {StoreApi} from 'zustand/vanilla';
import {SECOND_MS, systemClock} from '../../../core/clock';
import type {ParticipantApi} from '../../../src/api/participantApi';
import type {AppPorts} from '../../../src/platform/ports';
import {createBrowserStores} from '../../../web/adapters/browserStores';
import type {DemoSummary} from '../../demo/summary';
import {newPhoneState} from '../../standIns/phoneState';
import {createStandInPhone} from '../../standIns/standInPhone';
import type {StandInPhone} from '../../standIns/standInPhone';
import {STORED} from '../visit';
import {startGps} from './gps';
import {newHandsetState} from './handsetState';
import type {HandsetState, SystemScreen} from './handsetState';
import {promptingPermissions} from './promptingPermissions';

type Launch = ReturnType<StandInPhone['launch']> &
  Pick<AppPorts, 'openLink'> & {link: string};

/** The stand-in phone with a screen, a GPS and a runner. It outlives a reload of the page. */
export type Handset = {
  phone: StandInPhone['state'];
  state: StoreApi<HandsetState>;
  /** The app's frame calls this as it loads. */
  launch(api: ParticipantApi): Launch;
  openApp(): void;
  killApp(): void;
  toggle(screen: SystemScreen): void;
  /** Installs the app afresh, and opens it by the link in a code's mail. */
  openJoinLink(code: string): Promise<void>;
};

const TICK_MS = 5 * SECOND_MS;

export const createHandset = async (
  serial: number,
  demo: DemoSummary,
): Promise<Handset> => {
  const name = `${STORED}.phone-${serial}`;
  const stores = createBrowserStores(name);
  const saved = JSON.parse(localStorage.getItem(name) ?? 'null');
  const deviceId: string = saved?.deviceId ?? crypto.randomUUID();
  const phone = createStandInPhone({
    clock: systemClock,
    deviceId,
    stores,
    initial: saved?.phone,
  });
  const state = createStore<HandsetState>(() => ({
    ...newHandsetState,
    ...saved?.runner,
  }));

  const openApp = (code?: string): void =>
    state.setState({
      process: {id: Date.now(), link: code ? `join?code=${code}` : ''},
      overlay: null,
    });

  const killApp = (): void => {
    phone.kill();
    state.setState({process: null, prompt: null});
  };

  const openJoinLink = async (code: string): Promise<void> => {
    killApp();
    await stores.storage.removeMany(await stores.storage.getAllKeys());
    await stores.tokens.remove('participant');
    await stores.tokens.remove('staff');
    phone.state.setState(newPhoneState);
    state.setState(newHandsetState);
    openApp(code);
  };

  const save = (): void => {
    const {motion, routePosition, entry} = state.getState();
    const runner = {motion, routePosition, entry};
    localStorage.setItem(
      name,
      JSON.stringify({deviceId, runner, phone: phone.state.getState()}),
    );
  };
  state.subscribe(save);
  phone.state.subscribe(save);
  setInterval(phone.tick, TICK_MS);
  startGps(phone, state, stores.tokens, demo);

  const hasJoined = (await stores.tokens.get('participant')) !== null;
  openApp(hasJoined ? undefined : demo.unusedCodes[0]?.code);

  return {
    phone: phone.state,
    state,
    openApp,
    killApp,
    openJoinLink,
    toggle: kind =>
      state.setState(({overlay}) => ({
        overlay: overlay?.kind === kind ? null : {kind},
      })),
    launch: participantApi => {
      const {ports, api} = phone.launch(participantApi);
      const permissions = promptingPermissions(
        ports.permissions,
        phone.state,
        state,
      );
      return {
        api,
        ports: {...ports, permissions},
        link: state.getState().process?.link ?? '',
        openLink: async url => state.setState({overlay: {kind: 'link', url}}),
      };
    },
  };
};
