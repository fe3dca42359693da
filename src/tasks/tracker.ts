import type {StoreApi} from 'zustand/vanilla';
import type {ParticipantApi} from '../api/participantApi';
import type {SettingsPage, TrackerPorts} from '../platform/trackerPorts';
import {createEngine} from './engine';
import type {Duty} from './engine';
import {createKeepAlive} from './keepAlive';
import {createMembership} from './membership';
import {createAutoStop, createNews} from './news';
import {createDeadAppNotice, createWarner} from './notices';
import {
  askForAccess,
  checkReadiness,
  createReadinessReporter,
} from './readiness';
import {createRecorder} from './recorder';
import {restore, saveClockOffset} from './restore';
import {createRouteCheck} from './routeCheck';
import {createSosSender, dismissResolvedSos, raiseSos} from './sos';
import {createSosPositionUpdater} from './sosPositionUpdate';
import {beginStint, endStint} from './stint';
import type {TrackerState} from './trackerState';
import {createTurns} from './turns';
import {createUploader} from './uploader';

/**
 * An action resolves once it is stored, and the server hears of it when it can.
 * Only `join` and `disownEntry` need the network.
 */
export type Tracker = {
  store: StoreApi<TrackerState>;
  /** The time by the server's clock, as far as the phone knows it. */
  now(): number;
  /** Takes up what was stored. It never rejects, and may be called again. */
  resume(): Promise<void>;
  /** A screen that is in view calls this every few seconds, since only the service ticks. */
  attend(): Promise<void>;
  /** The same on coming into view: whatever is waiting is tried at once. */
  refresh(): Promise<void>;
  join(code: string): Promise<void>;
  /** "This is me". */
  confirmEntry(): Promise<void>;
  /** "Not me". */
  disownEntry(): Promise<void>;
  /** Records consent, and only then shows the system's prompts. */
  acceptDisclosure(): Promise<void>;
  declineDisclosure(): Promise<void>;
  openSettings(page: SettingsPage): Promise<void>;
  start(): Promise<void>;
  stop(answer?: {withdrawing: boolean}): Promise<void>;
  raiseSos(): Promise<void>;
  dismissResolvedSos(): Promise<void>;
  leave(): Promise<void>;
  /** Resolves when no write or request is under way. */
  settled(): Promise<void>;
};

/** It needs no screen and no JS timer: ticks, fixes and answers drive it. See docs/tracker.md. */
export const createTracker = (
  ports: TrackerPorts,
  api: ParticipantApi,
): Tracker => {
  const stepDuties = (): void => {
    if (store.getState().loading !== 'done') {
      return;
    }
    for (const duty of duties) {
      try {
        duty.step();
      } catch {
        // One failing duty must not hold up the rest. The next step tries it again.
      }
    }
  };

  const engine = createEngine(ports, api, stepDuties);
  const {store, perform, update} = engine;
  const news = createNews(engine);
  const uploader = createUploader(engine, news);
  const routeCheck = createRouteCheck(engine);
  const keepAlive = createKeepAlive(engine);
  const membership = createMembership(engine);
  const duties: Duty[] = [
    createSosSender(engine),
    createSosPositionUpdater(engine),
    createAutoStop(engine),
    createRecorder(engine, routeCheck.check),
    uploader,
    news,
    routeCheck,
    createReadinessReporter(engine),
    membership,
    createWarner(engine),
    createDeadAppNotice(engine),
    keepAlive,
  ];

  const inTurn = createTurns();

  const handleTick = async (): Promise<void> => {
    // Runs first, so that a native call that never settles cannot block uploads.
    stepDuties();
    await Promise.allSettled([
      perform(() => checkReadiness(engine)),
      perform(async () => {
        await inTurn(() => restore(engine));
        saveClockOffset(engine);
        await engine.queue.commitLaunchGap();
      }),
    ]);
  };

  const hurry = (): void => duties.forEach(duty => duty.hurry?.());

  const act = (work: () => unknown): Promise<void> =>
    perform(async () => {
      try {
        await work();
      } finally {
        hurry();
      }
    });

  const attend = (): Promise<void> => {
    uploader.wantNews();
    return handleTick();
  };

  ports.background.onTick(handleTick);

  return {
    store,
    now: () => engine.clock.now(),
    resume: handleTick,
    attend,
    refresh: () => {
      hurry();
      return attend();
    },
    join: code => act(() => membership.join(code)),
    confirmEntry: () => act(() => update({confirmed: true})),
    disownEntry: () => act(membership.disown),
    acceptDisclosure: () =>
      act(async () => {
        // Saved first, since a change of permission can kill the app.
        await perform(() => update({disclosure: 'accepted'}));
        await askForAccess(engine);
        await checkReadiness(engine);
      }),
    declineDisclosure: () =>
      act(() => {
        if (engine.session().disclosure === 'unseen') {
          update({disclosure: 'declined'});
        }
      }),
    openSettings: page => ports.permissions.openSettings(page),
    start: () =>
      act(async () => {
        await checkReadiness(engine);
        await beginStint(engine, keepAlive.startForRace);
      }),
    stop: answer => act(() => endStint(engine, answer?.withdrawing ?? false)),
    raiseSos: () => act(() => raiseSos(engine)),
    dismissResolvedSos: () => act(() => dismissResolvedSos(engine)),
    leave: () => act(membership.leave),
    settled: engine.settled,
  };
};
