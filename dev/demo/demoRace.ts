import {setTimeout as pause} from 'node:timers/promises';
import {SECOND_MS} from '../../core/clock';
import type {Clock} from '../../core/clock';
import {RACE_DIRECTOR} from '../logins';
import type {Mailbox} from '../mailbox';
import {signInByMail} from '../signInByMail';
import {cast} from './cast';
import {demoClient} from './client';
import type {DemoCourse} from './course';
import {
  organiseDemoEvent,
  readEntrants,
  recordCommitteeWork,
  retireDemoEvents,
} from './organise';
import type {DemoEvent} from './organise';
import {buildDemoScript, USUAL_SLOWNESS} from './script';
import {SimulatedPhone} from './simulatedPhone';
import type {DemoSummary} from './summary';

export type DemoRace = {summary(): Promise<DemoSummary>; stop(): Promise<void>};

/** Silence counts on the server's clock, so a runner can only be stale at once if that starts behind. */
export type LaggingClock = Clock & {lagMs: number};

/** Short enough that nobody who is sending goes stale across one. */
const CATCH_UP_STEP_MS = 100 * SECOND_MS;

export const createLaggingClock = (): LaggingClock => {
  const clock = {
    lagMs: 2 * CATCH_UP_STEP_MS,
    now: () => Date.now() - clock.lagMs,
  };
  return clock;
};

const joinPhones = (
  serverUrl: string,
  {entrants, route, timetable}: DemoEvent,
): Promise<SimulatedPhone[]> =>
  Promise.all(
    cast.flatMap((part, i) => {
      if (part.staysHome === 'not_joined') {
        return [];
      }
      const steps = part.staysHome
        ? []
        : buildDemoScript(part, i, route, timetable);
      return SimulatedPhone.join(serverUrl, entrants[i], part, steps);
    }),
  );

/** Resolves once the race so far has been replayed and `clock` shows the true time. */
export const startDemoRace = async (
  serverUrl: string,
  course: DemoCourse,
  clock: LaggingClock,
  mailbox: Mailbox,
): Promise<DemoRace> => {
  const token = await signInByMail(
    demoClient(serverUrl),
    RACE_DIRECTOR,
    mailbox.read,
  );
  const director = demoClient(serverUrl, token);
  await retireDemoEvents(director);
  const event = await organiseDemoEvent(director, course, Date.now());
  const phones = await joinPhones(serverUrl, event);
  const play = (): Promise<void>[] =>
    phones.map(phone => phone.sendDueSteps(clock.now()));

  await Promise.all(play());
  while (clock.lagMs > 0) {
    clock.lagMs -= CATCH_UP_STEP_MS;
    await Promise.all(play());
  }
  await recordCommitteeWork(director, event);

  let isRunning = true;
  const run = async (): Promise<void> => {
    while (isRunning) {
      // A refusal is no fault here: whoever tries the demo may reset a phone or close the event.
      await Promise.allSettled(play());
      await pause(SECOND_MS / 2);
    }
  };
  const running = run();

  return {
    summary: async () => ({
      runId: String(event.timetable.now),
      eventId: event.id,
      midFieldM: event.route.lengthM / USUAL_SLOWNESS,
      unusedCodes: (await readEntrants(director, event.id)).flatMap(
        ({bib, name, code, deviceId, raceStatus}) =>
          code && !deviceId && raceStatus === 'not_started'
            ? [{bib, name, code}]
            : [],
      ),
    }),
    stop: () => {
      isRunning = false;
      return running;
    },
  };
};
