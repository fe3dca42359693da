import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../core/clock';
import type {RouteIndex} from '../../core/route/routeIndex';
import {seededRandom} from '../simulation/random';
import {simulateRun} from '../simulation/runner';
import {phoneScript} from '../simulation/stories';
import type {PhoneStep, Story} from '../simulation/stories';
import type {Part} from './cast';
import {SLOWEST} from './timetable';
import type {Timetable} from './timetable';

export type DemoStep = PhoneStep | {at: number; kind: 'sos'};

/** The middle of the field takes this many times as long as the winner. */
export const USUAL_SLOWNESS = 1.7;
const DEAD_ZONE_FROM = 0.83;
/** How long the middle of the field is without signal. */
const DEAD_ZONE_MS = 9 * MINUTE_MS;
const BATTERY_PER_HOUR = 6;

/** Everything that one runner's phone sends, from START on. */
export const scriptFor = (
  part: Part,
  seed: number,
  route: RouteIndex,
  {now, startsAt, endsAt, winningMs}: Timetable,
): DemoStep[] => {
  const {ending = 'finishes', endsAtMin = 0, straysAtMin, sosAtMin} = part;
  const traits = seededRandom(-seed);
  const drawn = 1 + (USUAL_SLOWNESS - 1) * Math.exp(traits.normal(0.6));
  const slowness =
    part.slowness ?? (drawn < SLOWEST ? drawn : traits.between(1.1, SLOWEST));
  const run = {
    speedMs: (route.lengthM * SECOND_MS) / (slowness * winningMs),
    startAt: startsAt + Math.round(traits.between(0, MINUTE_MS)),
    // Keeps the scripts of a two-day race small.
    intervalS: winningMs > 6 * HOUR_MS ? 60 : 15,
  };

  // The same seed gives the same run, so a rehearsal tells where they will be.
  const metresAt = (minutes: number): number =>
    simulateRun(route, run, seededRandom(seed)).findLast(
      fix => fix.at <= now + minutes * MINUTE_MS,
    )?.trueM ?? 0;

  const deadShare = DEAD_ZONE_MS / (USUAL_SLOWNESS * winningMs);
  const story: Story = {
    ...run,
    until: endsAt,
    battery:
      (part.batteryNow ?? traits.between(45, 84)) +
      (BATTERY_PER_HOUR * (now - startsAt)) / HOUR_MS,
    ending:
      ending === 'finishes' || ending === 'drives_home'
        ? {kind: ending}
        : {kind: ending, atM: metresAt(endsAtMin)},
    stray:
      straysAtMin === undefined
        ? undefined
        : {atM: metresAt(straysAtMin), byM: 350, forS: 900},
    deadZone: {
      fromM: route.lengthM * DEAD_ZONE_FROM,
      toM: route.lengthM * Math.min(0.97, DEAD_ZONE_FROM + deadShare),
    },
  };

  const steps: DemoStep[] = phoneScript(route, story, seededRandom(seed));
  if (sosAtMin !== undefined) {
    steps.push({at: now + sosAtMin * MINUTE_MS, kind: 'sos'});
  }
  return steps.sort((a, b) => a.at - b.at);
};
