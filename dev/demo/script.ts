import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../core/clock';
import type {RouteIndex} from '../../core/route/routeIndex';
import {seededRandom} from '../simulation/random';
import {simulateRun} from '../simulation/runner';
import {phoneScript} from '../simulation/stories';
import type {Ending, PhoneStep, Story} from '../simulation/stories';
import type {Part} from './cast';
import {SLOWEST} from './timetable';
import type {Timetable} from './timetable';

export type DemoStep = PhoneStep | {at: number; kind: 'sos'};

/** The middle of the field takes this many times as long as the winner. */
export const USUAL_SLOWNESS = 1.7;
const DEAD_ZONE_START_FRACTION = 0.8;
const BATTERY_PER_HOUR = 6;

const isUltra = ({winningMs}: Timetable): boolean => winningMs > 6 * HOUR_MS;

const getDeadZone = (
  route: RouteIndex,
  timetable: Timetable,
): {fromM: number; toM: number} => {
  // An ultra's field is sparse, so only a longer dead zone contains a group.
  const crossingMs = (isUltra(timetable) ? 25 : 9) * MINUTE_MS;
  const fraction = crossingMs / (USUAL_SLOWNESS * timetable.winningMs);
  return {
    fromM: route.lengthM * DEAD_ZONE_START_FRACTION,
    toM: route.lengthM * Math.min(0.97, DEAD_ZONE_START_FRACTION + fraction),
  };
};

/** Returns every request of one runner's phone, from START on. */
export const buildDemoScript = (
  part: Part,
  seed: number,
  route: RouteIndex,
  timetable: Timetable,
): DemoStep[] => {
  const {now, startsAt, endsAt, winningMs} = timetable;
  const {ending = 'finishes', endsAtMin, straysAtMin, sosAtMin} = part;
  const random = seededRandom(-seed);
  const sampledRatio = 1 + (USUAL_SLOWNESS - 1) * Math.exp(random.normal(0.6));
  const timeRatio =
    part.slowness ??
    (sampledRatio < SLOWEST ? sampledRatio : random.between(1.1, SLOWEST));
  const plan = {
    speedMs: (route.lengthM * SECOND_MS) / (timeRatio * winningMs),
    startAt: startsAt + Math.round(random.between(0, MINUTE_MS)),
    // Bounds the point count of a two-day race.
    intervalS: isUltra(timetable) ? 60 : 15,
  };
  const deadZone = getDeadZone(route, timetable);

  // `phoneScript` simulates the same run from the same seed.
  const getProgressM = (minutesFromNow: number): number =>
    simulateRun(route, plan, seededRandom(seed)).findLast(
      fix => fix.at <= now + minutesFromNow * MINUTE_MS,
    )?.trueM ?? 0;

  const getEnding = (): Ending => {
    if (ending === 'finishes' || ending === 'drives_home') {
      return {kind: ending};
    }
    const atM =
      endsAtMin === undefined
        ? (deadZone.fromM + deadZone.toM) / 2
        : getProgressM(endsAtMin);
    return {kind: ending, atM};
  };

  const story: Story = {
    ...plan,
    until: endsAt,
    battery:
      (part.batteryNow ?? random.between(45, 84)) +
      (BATTERY_PER_HOUR * (now - startsAt)) / HOUR_MS,
    ending: getEnding(),
    stray:
      straysAtMin === undefined
        ? undefined
        : {atM: getProgressM(straysAtMin), byM: 350, forS: 900},
    deadZone,
  };

  const steps: DemoStep[] = phoneScript(route, story, seededRandom(seed));
  if (sosAtMin !== undefined) {
    steps.push({at: now + sosAtMin * MINUTE_MS, kind: 'sos'});
  }
  return steps.sort((a, b) => a.at - b.at);
};
