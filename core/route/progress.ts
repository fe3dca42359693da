import {SECOND_MS} from '../clock';
import {metresBetween} from '../geo';
import type {LatLon} from '../geo';
import {
  candidateAt,
  doubtOf,
  movedTo,
  packCandidate,
  satOut,
  sitOutCost,
  unpackCandidate,
} from './candidate';
import type {Candidate, Move, StoredCandidate} from './candidate';
import {
  START_LINE_M,
  candidateAtStart,
  candidatesCarriedOver,
  candidatesMidCourse,
} from './firstCandidates';
import {NO_PACE, liftedM, nextPace, recentSpeedMs} from './pace';
import type {Pace} from './pace';
import type {Pass, RouteIndex, Surroundings} from './routeIndex';

export type TimedPlace = LatLon & {at: number};

/** What is kept of a runner between fixes: the last one, and the candidates, best first. */
export type Track = TimedPlace & {pace: Pace; candidates: StoredCandidate[]};

export type Progress = {
  track: Track;
  /** To the nearest segment. */
  offsetM: number;
  progressM: number;
  /** Every distance along the route that fits, `progressM` first. */
  optionsM: number[];
};

const MAX_CANDIDATES = 8;
/** Stretches this much further than the nearest are still considered. */
const SLACK_M = 60;
/** A fix further than this from the route says nothing about which stretch it left. */
const DETOUR_M = 100;
const JUMP_COST = 10;
const DROP_COST = 16;
/** A candidate this close to the best cannot be ruled out. */
const OPTION_COST = 2.5;
const SAME_OPTION_M = 150;
const SAME_PLACE_M = 30;
/** A candidate that sits out stops being shown once the runner is this far from it. */
const LEFT_BEHIND_M = 300;
const MAX_UNSEEN_S = 15 * 60;
const UNKNOWN_SPEED_MS = 4;

const moveBetween = (track: Track, fix: TimedPlace): Move => {
  const straightM = metresBetween(track, fix);
  const seconds = Math.max(0, fix.at - track.at) / SECOND_MS;
  const speedMs = recentSpeedMs(track.pace);
  const unseenM =
    (speedMs || UNKNOWN_SPEED_MS) * Math.min(seconds, MAX_UNSEEN_S);
  return {
    straightM,
    seconds,
    expectedM: speedMs * seconds,
    creditM:
      1.5 * (seconds > MAX_UNSEEN_S ? unseenM : Math.max(straightM, unseenM)),
  };
};

/** The finish as a pass, when the runner went through it between two fixes. */
const finishCrossed = (
  route: RouteIndex,
  track: Track,
  fix: LatLon,
  move: Move,
): Pass | null => {
  const reachM = Math.max(1.2 * move.straightM, move.expectedM) + SAME_PLACE_M;
  const leftM = route.lengthM - track.candidates[0][0];
  if (leftM === 0 || leftM > reachM) {
    return null;
  }
  const beyondM = metresBetween(route.finish, fix);
  return beyondM > SLACK_M &&
    leftM + beyondM <= 1.1 * reachM &&
    metresBetween(track, route.finish) + beyondM <= 1.1 * reachM
    ? {progressM: route.lengthM, offsetM: 0}
    : null;
};

type Step = {candidate: Candidate; alongM: number | null};

/** Each pass goes to the candidate that reaches it best. Those that reach none sit out. */
const stepCandidates = (
  before: Candidate[],
  passes: Pass[],
  nearestM: number,
  move: Move,
): Step[] => {
  const steps: Step[] = [];
  const unreached: Pass[] = [];
  const hasMoved = before.map(() => false);
  let leastRise = Infinity;
  for (const pass of passes) {
    let best: Step | null = null;
    for (let i = 0; i < before.length; i++) {
      const from = before[i];
      const candidate = movedTo(from, pass, nearestM, move);
      if (candidate) {
        hasMoved[i] = true;
        leastRise = Math.min(leastRise, candidate.cost - from.cost);
        if (!best || doubtOf(candidate) < doubtOf(best.candidate)) {
          const isUnbroken =
            from.awayM === 0 && candidate.skippedM <= from.skippedM;
          best = {
            candidate,
            alongM: isUnbroken ? pass.progressM - from.progressM : null,
          };
        }
      }
    }
    if (best) {
      steps.push(best);
    } else {
      unreached.push(pass);
    }
  }

  const isFollowed = steps.some(step => step.candidate.heading > 0);
  const waitCost =
    (steps.length > 0 ? leastRise : 0) + (isFollowed ? sitOutCost(move) : 0);
  before.forEach((from, i) => {
    if (!hasMoved[i]) {
      steps.push({candidate: satOut(from, move, waitCost), alongM: null});
    }
  });
  // Only a runner whose best account has broken down may turn up anywhere.
  if (!hasMoved[0]) {
    const [{progressM, cost, skippedM, awayM}] = before;
    for (const pass of unreached) {
      const gainM = pass.progressM - progressM;
      steps.push({
        candidate: candidateAt(
          pass.progressM,
          cost +
            waitCost +
            JUMP_COST +
            Math.abs(gainM) / (Math.abs(gainM) + 1000),
          skippedM + Math.max(0, gainM - awayM - move.creditM),
        ),
        alongM: null,
      });
    }
  }
  return steps;
};

/** The few best, in order, each at a place of its own. */
const shortlist = (candidates: Candidate[]): Candidate[] => {
  candidates.sort(
    (a, b) => doubtOf(a) - doubtOf(b) || a.progressM - b.progressM,
  );
  const worst = doubtOf(candidates[0]) + DROP_COST;
  const kept: Candidate[] = [];
  for (const candidate of candidates) {
    if (kept.length === MAX_CANDIDATES || doubtOf(candidate) > worst) {
      break;
    }
    if (
      !kept.some(
        other =>
          other.heading === candidate.heading &&
          Math.abs(other.progressM - candidate.progressM) < SAME_PLACE_M,
      )
    ) {
      kept.push(candidate);
    }
  }
  return kept;
};

const plausible = (candidates: Candidate[]): Candidate[] =>
  candidates.filter(
    candidate => doubtOf(candidate) <= doubtOf(candidates[0]) + OPTION_COST,
  );

const optionsAmong = (candidates: Candidate[]): number[] => {
  const optionsM: number[] = [];
  for (const {progressM} of plausible(candidates)) {
    if (
      optionsM.every(otherM => Math.abs(otherM - progressM) > SAME_OPTION_M)
    ) {
      optionsM.push(Math.round(progressM));
    }
  }
  return optionsM;
};

/** Rescuers need where the runner is, which during a detour is not where the best candidate waits. */
const optionsToShow = (
  route: RouteIndex,
  fix: LatLon,
  passes: Pass[],
  candidates: Candidate[],
): number[] => {
  const [{progressM, awayM}] = candidates;
  if (awayM === 0) {
    return optionsAmong(candidates);
  }
  const gapTo = (pass: Pass): number => Math.abs(pass.progressM - progressM);
  const closest = passes.reduce((a, b) => (gapTo(b) < gapTo(a) ? b : a));
  const isStillNear =
    gapTo(closest) > LEFT_BEHIND_M &&
    metresBetween(fix, route.placeAt(progressM)) < LEFT_BEHIND_M;
  const [, ...othersM] = optionsAmong(candidates);
  const shownM = Math.round(isStillNear ? progressM : closest.progressM);
  return [
    shownM,
    ...othersM.filter(otherM => Math.abs(otherM - shownM) > SAME_OPTION_M),
  ];
};

const conclude = (
  route: RouteIndex,
  fix: TimedPlace,
  {offsetM, approaches}: Surroundings,
  candidates: Candidate[],
  pace: Pace,
): Progress => {
  const optionsM = optionsToShow(route, fix, approaches, candidates);
  const baseCost = candidates.reduce(
    (least, {cost}) => Math.min(least, cost),
    Infinity,
  );
  return {
    track: {
      lat: fix.lat,
      lon: fix.lon,
      at: fix.at,
      pace,
      candidates: candidates.map(candidate =>
        packCandidate(candidate, baseCost),
      ),
    },
    offsetM,
    progressM: optionsM[0],
    optionsM,
  };
};

/**
 * Places a fix along the route, given the track that the last call returned.
 * `beforeGun` makes a return to the start wipe out any warm-up.
 */
export const advanceProgress = (
  route: RouteIndex,
  track: Track | null,
  fix: TimedPlace,
  beforeGun: boolean = false,
): Progress => {
  const near = route.around(fix, SLACK_M);
  const isDetour = near.offsetM > DETOUR_M;
  const before = track ? track.candidates.map(unpackCandidate) : [];

  if (!track || before.length === 0) {
    const atStart = candidateAtStart(route, fix, near.approaches);
    const first = atStart
      ? [atStart]
      : shortlist(candidatesMidCourse(near.approaches, near.offsetM));
    const progress = conclude(route, fix, near, first, NO_PACE);
    // Someone on their way to the course has no history on it yet.
    return isDetour && !atStart
      ? {...progress, track: {...progress.track, candidates: []}}
      : progress;
  }

  const move = moveBetween(track, fix);
  if (beforeGun || before[0].progressM <= START_LINE_M) {
    const atStart = candidateAtStart(route, fix, near.approaches);
    if (atStart) {
      return conclude(route, fix, near, [atStart], NO_PACE);
    }
  }

  const finish = finishCrossed(route, track, fix, move);
  const passes = isDetour ? [] : near.approaches;
  let steps = stepCandidates(before, passes, near.offsetM, move);
  if (
    finish &&
    !steps.some(
      ({alongM, candidate}) =>
        alongM !== null && candidate.progressM > before[0].progressM - SLACK_M,
    )
  ) {
    steps = stepCandidates(before, [...passes, finish], 0, move);
  }
  const candidates = shortlist(steps.map(step => step.candidate));
  const alongM =
    steps.find(step => step.candidate === candidates[0])?.alongM ?? null;
  const pace =
    alongM === null
      ? track.pace
      : nextPace(
          track.pace,
          route,
          candidates[0].progressM,
          alongM,
          move.seconds,
        );
  return conclude(route, fix, near, candidates, pace);
};

/** Moves a track on to another route, keeping the lap and the distance covered. */
export const carryProgressOver = (
  route: RouteIndex,
  track: Track,
): Progress => {
  const [old] = track.candidates.map(unpackCandidate);
  if (!old || old.progressM <= START_LINE_M) {
    return advanceProgress(route, null, track);
  }
  const near = route.around(track, SLACK_M);
  const candidates = shortlist(
    candidatesCarriedOver(route, near.approaches, old),
  );
  return conclude(route, track, near, candidates, track.pace);
};

/** What holds whichever candidate is right. */
export type Coverage = {reachedM: number; skippedM: number; liftM: number};

/** The least advanced account that cannot be ruled out, or null before the runner meets the route. */
export const coverageOf = (track: Track): Coverage | null => {
  if (track.candidates.length === 0) {
    return null;
  }
  const candidates = plausible(track.candidates.map(unpackCandidate));
  const {progressM, skippedM} = candidates.reduce((a, b) =>
    b.progressM < a.progressM - SAME_OPTION_M ? b : a,
  );
  return {reachedM: progressM, skippedM, liftM: liftedM(track.pace)};
};
