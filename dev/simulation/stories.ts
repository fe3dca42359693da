import {MAX_BATCH_POINTS} from '../../core/api/points';
import type {LocationPoint, UploadRequest} from '../../core/api/points';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../core/clock';
import {shifted} from '../../core/geo';
import type {LatLon} from '../../core/geo';
import type {RouteIndex} from '../../core/route/routeIndex';
import type {Random} from './random';
import {besideRoute, simulateRun, withNoise} from './runner';
import type {SimulatedFix, Spell} from './runner';

export type Ending =
  | {kind: 'finishes' | 'drives_home'}
  /** `stops` is STOP with no word on withdrawing. */
  | {kind: 'withdraws' | 'stops' | 'collapses' | 'phone_dies'; atM: number};

/** One participant's race day. */
export type Story = {
  speedMs: number;
  /** When they cross the start line. */
  startAt: number;
  /** When the simulation ends. */
  until: number;
  ending: Ending;
  intervalS?: number;
  noiseM?: number;
  /** How long before `startAt` they press START. */
  waitS?: number;
  /** At START. It then loses 6 an hour. */
  battery?: number;
  stops?: Spell[];
  /** A stretch with no signal, where the phone queues its points. */
  deadZone?: {fromM: number; toM: number};
  /** A detour that swings out to `byM` from the route and back. */
  stray?: {atM: number; byM: number; forS: number};
};

export type PhoneStep = {at: number} & (
  | {kind: 'start'}
  | {kind: 'stop'; withdrawing: boolean}
  | {kind: 'upload'; body: UploadRequest}
);

const DRIVE_MS = 13;
const DRIVE_MIN = 10;

const fixesOf = (
  route: RouteIndex,
  story: Story,
  random: Random,
): SimulatedFix[] => {
  const {startAt, until, ending, stray, waitS = 0, noiseM = 5} = story;
  const eachMinute = (
    fromAt: number,
    toAt: number,
    trueM: number,
    placeAfter: (seconds: number) => LatLon,
  ): SimulatedFix[] =>
    Array.from(
      {length: Math.ceil((toAt - fromAt) / MINUTE_MS)},
      (_, minute) => ({
        ...withNoise(placeAfter(minute * 60), noiseM, random),
        at: fromAt + minute * MINUTE_MS,
        accuracyM: 10,
        speedMs: 0,
        trueM,
      }),
    );

  const toM = 'atM' in ending ? ending.atM : route.lengthM;
  const run = simulateRun(route, {...story, noiseM, toM}, random);
  const strayAt =
    run.find(fix => stray && fix.trueM >= stray.atM)?.at ?? Infinity;
  const fixes = [
    ...eachMinute(startAt - waitS * SECOND_MS, startAt, 0, () => route.start),
    ...run.map(fix => {
      const share = stray ? (fix.at - strayAt) / (stray.forS * SECOND_MS) : 0;
      return stray && share > 0 && share < 1
        ? {
            ...fix,
            ...besideRoute(
              route,
              fix.trueM,
              stray.byM * Math.min(1, 2 * Math.sin(Math.PI * share)),
            ),
          }
        : fix;
    }),
  ];

  const afterAt = run[run.length - 1].at + MINUTE_MS;
  if (ending.kind === 'collapses') {
    return fixes.concat(
      eachMinute(afterAt, until, toM, () => route.placeAt(toM)),
    );
  }
  if (ending.kind === 'drives_home') {
    return fixes.concat(
      eachMinute(afterAt, afterAt + DRIVE_MIN * MINUTE_MS, toM, seconds =>
        shifted(route.finish, -DRIVE_MS * seconds, 0),
      ),
    );
  }
  return fixes;
};

/** What the participant's phone sends, and when. A finisher who drives home never presses STOP. */
export const phoneScript = (
  route: RouteIndex,
  story: Story,
  random: Random,
): PhoneStep[] => {
  const {deadZone, ending, battery = 95} = story;
  const fixes = fixesOf(route, story, random);
  const steps: PhoneStep[] = [{at: fixes[0].at, kind: 'start'}];
  const queue: LocationPoint[] = [];
  fixes.forEach(({at, trueM, ...fix}, i) => {
    const latest = {
      ...fix,
      seq: i + 1,
      ts: new Date(at).toISOString(),
      battery: Math.max(
        1,
        Math.round(battery - (6 * (at - fixes[0].at)) / HOUR_MS),
      ),
    };
    queue.push(latest);
    const hasSignal =
      !deadZone || trueM < deadZone.fromM || trueM > deadZone.toM;
    while (hasSignal && queue.length > 0) {
      const items = queue.splice(0, MAX_BATCH_POINTS);
      steps.push({
        at,
        kind: 'upload',
        body: queue.length > 0 ? {items, latest} : {items},
      });
    }
  });
  if (['finishes', 'withdraws', 'stops'].includes(ending.kind)) {
    steps.push({
      at: fixes[fixes.length - 1].at + 20 * SECOND_MS,
      kind: 'stop',
      withdrawing: ending.kind === 'withdraws',
    });
  }
  return steps.filter(step => step.at <= story.until);
};
