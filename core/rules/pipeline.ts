import {MINUTE_MS} from '../clock';
import {START_LINE_M} from '../route/firstCandidates';
import {advanceProgress, getCoverage} from '../route/progress';
import type {Progress} from '../route/progress';
import {findPassages} from './checkpoints';
import type {Outcome} from './effects';
import {hasFinished, timeAtTheLine} from './finish';
import {updateDwell} from './notMoving';
import {isAccurate, nextOffRoute} from './offRoute';
import {checkPoint} from './pointCheck';
import type {Fix, Rejection} from './pointCheck';
import {matchFix, toPosition, previewPosition} from './position';
import {clearFinish, recordFinish} from './raceStatus';
import {detectReentryByPosition, detectReentryByProgress} from './reentry';
import {settleAlerts} from './runnerAlerts';
import {highestSeqSeen} from './runnerState';
import type {Position, Race, RunnerState} from './runnerState';
import {updateStartArea} from './startArea';
import {takeTurn} from './turn';
import type {Turn} from './turn';

/** `fixes` are in seq order, each seq once. */
export type Upload = {fixes: Fix[]; latest: Fix | null; rejected: Rejection[]};

/** Needs no state, so the server can do it before it takes any lock. */
export const checkUpload = (
  body: {items: unknown[]; latest?: unknown},
  now: number,
): Upload => {
  const fixes: Fix[] = [];
  const rejected: Rejection[] = [];
  for (const item of body.items) {
    const checked = checkPoint(item, now);
    if ('reason' in checked) {
      rejected.push(checked);
    } else if (!fixes.some(fix => fix.seq === checked.seq)) {
      fixes.push(checked);
    }
  }
  fixes.sort((a, b) => a.seq - b.seq);
  const latest = body.latest ? checkPoint(body.latest, now) : null;
  return {
    fixes,
    rejected,
    latest: latest && 'reason' in latest ? null : latest,
  };
};

const noteContact = ({state, race, now}: Turn, fix: Fix): void => {
  const {position} = state;
  const isRepeat =
    position?.at === fix.at &&
    position.lat === fix.lat &&
    position.lon === fix.lon &&
    position.seq !== fix.seq;
  if (!isRepeat || state.phone === 'joined') {
    state.heardAt = now;
    state.stale = undefined;
  }
  if (state.phone === 'joined') {
    state.phone = 'tracking';
  }
  // START and STOP may both have reached the server ahead of the points between them.
  if (fix.at >= race.startsAt && !state.standing.started) {
    state.standing = {...state.standing, started: true};
  }
};

const moveMarker = ({state}: Turn, position: Position): void => {
  if (position.seq >= highestSeqSeen(state)) {
    state.position = position;
  }
};

const testOffRoute = (
  {state, race}: Turn,
  fix: Fix,
  {offsetM}: Progress,
): void => {
  state.offRoute = nextOffRoute(
    state.offRoute,
    offsetM,
    fix.accuracyM,
    race.offRouteThresholdM,
  );
  if (state.reroutedAt !== undefined && state.offRoute.status === 'on') {
    state.reroutedAt = undefined;
  }
};

/** Records checkpoint passages, a return to the course and the finish. */
const applyProgress = (
  {state, effects, race, now}: Turn,
  {track, progressM}: Progress,
): void => {
  const before = state.track;
  state.track = track;
  const from = before && getCoverage(before);
  const to = getCoverage(track);
  if (!race.route || !from || !to || now < race.startsAt) {
    return;
  }
  for (const passage of findPassages(race.checkpoints, from, to)) {
    effects.push({kind: 'passage', ...passage});
  }
  state.standing = detectReentryByProgress(
    state.standing,
    from,
    to,
    track.pace,
  );
  const {index} = race.route;
  if (
    state.standing.finishedAt === undefined &&
    hasFinished(to, progressM, index.lengthM)
  ) {
    state.standing = recordFinish(
      state.standing,
      timeAtTheLine(index, before, track),
      index.lengthM,
    );
  }
};

const trackDwell = ({state, race, now}: Turn, fix: Fix): void => {
  state.dwell = now < race.startsAt ? undefined : updateDwell(state.dwell, fix);
};

/**
 * Resets the progress of a runner who was standing at the start line at `startsAt`. A warm-up
 * that was recorded offline arrives after `startsAt`, and would otherwise count as a lap.
 */
const discardWarmUp = ({state, race}: Turn, fix: Fix): void => {
  const {track, dwell} = state;
  const isFirstRaceFix =
    track && track.at < race.startsAt && race.startsAt <= fix.at;
  const wasStanding = dwell && dwell.durationMs >= MINUTE_MS;
  if (!race.route || !isFirstRaceFix || !wasStanding) {
    return;
  }
  const progress = advanceProgress(race.route.index, null, track);
  if (progress.progressM <= START_LINE_M) {
    state.track = progress.track;
    state.standing = clearFinish(state.standing);
  }
};

/** The steps that each new point goes through. */
const processFix = (turn: Turn, fix: Fix): Position => {
  discardWarmUp(turn, fix);
  const progress = matchFix(turn, fix);
  const position = toPosition(fix, progress);
  noteContact(turn, fix);
  moveMarker(turn, position);
  if (progress && isAccurate(fix.accuracyM)) {
    testOffRoute(turn, fix, progress);
    updateStartArea(turn, position);
    detectReentryByPosition(turn, progress);
    applyProgress(turn, progress);
  }
  trackDwell(turn, fix);
  turn.state.seq = fix.seq;
  return position;
};

/** An SOS overtakes queued points, which must not replace its newer position. */
const restoreSosPosition = (
  turn: Turn,
  previous: Position | undefined,
): void => {
  const {position} = turn.state;
  if (previous?.isSos && position && position.at < previous.at) {
    previewPosition(turn, {...previous, seq: position.seq});
  }
};

/** Duplicates and late points change nothing here. Storing them is the server's job. */
export const applyUpload = (
  before: RunnerState,
  race: Race,
  now: number,
  {fixes, latest}: Pick<Upload, 'fixes' | 'latest'>,
): Outcome =>
  takeTurn(before, race, now, 'tracking', turn => {
    const newestSeq = Math.max(
      highestSeqSeen(before),
      latest?.seq ?? -1,
      fixes[fixes.length - 1]?.seq ?? -1,
    );
    for (const fix of fixes) {
      if (fix.seq > turn.state.seq) {
        const position = processFix(turn, fix);
        if (fix.seq < newestSeq) {
          settleAlerts(turn, position, true);
        }
      }
    }
    if (latest && latest.seq > highestSeqSeen(turn.state)) {
      noteContact(turn, latest);
      previewPosition(turn, latest);
    }
    restoreSosPosition(turn, before.position);
  });
