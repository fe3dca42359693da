import {EVENT_DEFAULTS} from '../../core/api/events';
import type {TimedPosition} from '../../core/route/progress';
import type {RouteIndex} from '../../core/route/routeIndex';
import type {Outcome} from '../../core/rules/effects';
import {applyUpload} from '../../core/rules/pipeline';
import type {Fix} from '../../core/rules/pointCheck';
import {NEW_RUNNER} from '../../core/rules/runnerState';
import type {Race, RunnerState} from '../../core/rules/runnerState';
import {applyStart, applyTime} from '../../core/rules/transitions';

export type RecordedFix = TimedPosition & {accuracyM?: number};

/** A race with the default settings that starts at time 0. */
export const buildRace = (
  index: RouteIndex | null,
  overrides: Partial<Race> = {},
): Race => ({
  startsAt: 0,
  trackingEndsAt: Infinity,
  offRouteThresholdM: EVENT_DEFAULTS.offRouteThresholdM,
  notMovingMin: EVENT_DEFAULTS.notMovingMin,
  route: index && {id: '1', index},
  checkpoints: [],
  ...overrides,
});

export const toFix = (
  {lat, lon, at, accuracyM = 10}: RecordedFix,
  seq: number,
): Fix => ({
  seq,
  at,
  lat,
  lon,
  accuracyM,
  speedMs: null,
  battery: null,
});

/** Applies every rule to `fixes` as the server does, each fix received at its own timestamp. */
export const replayFixes = (
  race: Race,
  fixes: RecordedFix[],
  initialState: RunnerState = applyStart(NEW_RUNNER, race, fixes[0].at).state,
): Outcome => {
  const outcome: Outcome = {state: initialState, effects: []};
  for (const fix of fixes) {
    const afterTime = applyTime(outcome.state, race, fix.at);
    const upload = {fixes: [toFix(fix, afterTime.state.seq + 1)], latest: null};
    const afterUpload = applyUpload(afterTime.state, race, fix.at, upload);
    outcome.state = afterUpload.state;
    outcome.effects.push(...afterTime.effects, ...afterUpload.effects);
  }
  return outcome;
};
