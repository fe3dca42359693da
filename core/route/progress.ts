import {metresBetween} from '../geo';
import type {LatLon} from '../geo';
import {advanceCandidates, pruneCandidates} from './advanceCandidates';
import type {CandidateUpdate} from './advanceCandidates';
import {NOISE_M, STATIONARY, packCandidate, unpackCandidate} from './candidate';
import type {Candidate, StoredCandidate} from './candidate';
import {
  START_AREA_M,
  START_LINE_M,
  findStartCandidate,
  createTransferredCandidates,
  createMidCourseCandidates,
} from './firstCandidates';
import {measureMovement} from './movement';
import type {Movement} from './movement';
import {
  INITIAL_PACE,
  MAX_FIX_INTERVAL_S,
  getVehicleDistanceM,
  updatePace,
} from './pace';
import type {Pace} from './pace';
import type {Projection, RouteIndex, RouteMatch} from './routeIndex';

export type TimedPosition = LatLon & {at: number};

/** The matcher's state between fixes: the last fix, and the candidates sorted by cost. */
export type Track = TimedPosition & {
  pace: Pace;
  candidates: StoredCandidate[];
  /** STOP was received after this fix. */
  isStopped?: true;
};

export type Progress = {
  track: Track;
  /** To the nearest segment. */
  offsetM: number;
  progressM: number;
  /** Every distance along the route that fits, `progressM` first. */
  optionsM: number[];
};

/** Parts of the route up to this much further than the nearest are still matched. */
const MATCH_TOLERANCE_M = 50;
/** A fix with a greater offset matches no part of the route. */
const MAX_MATCH_OFFSET_M = 100;
/** A candidate within this cost of the best is plausible. */
const PLAUSIBLE_COST = 4.5;
const MIN_OPTION_SEPARATION_M = 150;
/** An unmatched candidate is reported only while the fix is within this distance of it. */
const MAX_HOLD_DISTANCE_M = 300;

/** Whether the runner crossed the finish between two fixes, and `fix` lies beyond it. */
const hasOvershotFinish = (
  route: RouteIndex,
  best: Candidate,
  fix: LatLon,
  movement: Movement,
  updates: CandidateUpdate[],
): boolean => {
  const rangeM =
    1.25 * Math.max(movement.displacementM, movement.expectedM) +
    MATCH_TOLERANCE_M;
  const remainingM = route.lengthM - best.progressM;
  return (
    remainingM < movement.displacementM + NOISE_M &&
    best.direction > 0 &&
    best.unmatchedM === 0 &&
    movement.durationS <= MAX_FIX_INTERVAL_S &&
    remainingM + metresBetween(route.finish, fix) <= rangeM &&
    !updates.some(
      ({projection}) =>
        projection &&
        projection.progressM > best.progressM - 2 * MATCH_TOLERANCE_M,
    )
  );
};

/** During a detour, reports the projection of `fix` instead of the held candidate's position. */
const getReportedProgressM = (
  route: RouteIndex,
  fix: LatLon,
  projections: Projection[],
  {candidate, projection}: CandidateUpdate,
): number => {
  if (projection) {
    return projection.progressM;
  }
  const {progressM, unmatchedM} = candidate;
  const closestM = projections
    .map(each => each.progressM)
    .reduce((a, b) =>
      Math.abs(b - progressM) < Math.abs(a - progressM) ? b : a,
    );
  const isNearCandidate =
    Math.abs(closestM - progressM) > MAX_HOLD_DISTANCE_M &&
    metresBetween(fix, route.placeAt(progressM)) < MAX_HOLD_DISTANCE_M;
  return unmatchedM === 0 || isNearCandidate ? progressM : closestM;
};

const buildProgress = (
  route: RouteIndex,
  fix: TimedPosition,
  match: RouteMatch,
  updates: CandidateUpdate[],
  pace: Pace,
): Progress => {
  const minCost = updates[0].candidate.cost;
  const optionsM = [
    Math.round(getReportedProgressM(route, fix, match.projections, updates[0])),
  ];
  for (
    let i = 1;
    i < updates.length && updates[i].candidate.cost <= minCost + PLAUSIBLE_COST;
    i++
  ) {
    const {progressM} = updates[i].projection ?? updates[i].candidate;
    if (
      optionsM.every(
        otherM => Math.abs(otherM - progressM) > MIN_OPTION_SEPARATION_M,
      )
    ) {
      optionsM.push(Math.round(progressM));
    }
  }
  return {
    track: {
      lat: fix.lat,
      lon: fix.lon,
      at: fix.at,
      pace,
      candidates: updates.map(({candidate}) =>
        packCandidate(candidate, minCost),
      ),
    },
    offsetM: match.offsetM,
    progressM: optionsM[0],
    optionsM,
  };
};

const toInitialUpdates = (candidates: Candidate[]): CandidateUpdate[] =>
  pruneCandidates(
    candidates.map(candidate => ({candidate, parent: null, projection: null})),
  );

/**
 * Matches `fix` to the route, given the `track` of the previous call. While `isBeforeStart`,
 * a return to the start line resets the track, which discards a warm-up.
 */
export const advanceProgress = (
  route: RouteIndex,
  track: Track | null,
  fix: TimedPosition,
  isBeforeStart: boolean = false,
): Progress => {
  const match = route.findProjections(fix, MATCH_TOLERANCE_M);
  const isDetour = match.offsetM > MAX_MATCH_OFFSET_M;
  const parents = track ? track.candidates.map(unpackCandidate) : [];

  if (!track || parents.length === 0) {
    const startCandidate = findStartCandidate(route, fix, match.projections);
    const candidates = startCandidate
      ? [startCandidate]
      : createMidCourseCandidates(match.projections, match.offsetM);
    const progress = buildProgress(
      route,
      fix,
      match,
      toInitialUpdates(candidates),
      INITIAL_PACE,
    );
    // The track has no candidates until the runner first reaches the route.
    if (isDetour && !startCandidate) {
      progress.track.candidates = [];
    }
    return progress;
  }

  const movement = measureMovement(route, track, fix);
  const [best] = parents;
  const isAtStart =
    best.progressM <= START_LINE_M &&
    best.unmatchedM < 4 * START_AREA_M &&
    movement.displacementM < 2 * START_LINE_M;
  const startCandidate =
    (isBeforeStart || isAtStart) &&
    findStartCandidate(route, fix, match.projections);
  if (startCandidate) {
    return buildProgress(
      route,
      fix,
      match,
      toInitialUpdates([startCandidate]),
      INITIAL_PACE,
    );
  }

  const projections = isDetour ? [] : match.projections;
  let updates = advanceCandidates(
    parents,
    projections,
    match.offsetM,
    movement,
  );
  if (hasOvershotFinish(route, best, fix, movement, updates)) {
    const finish = {progressM: route.lengthM, offsetM: 0};
    const expectedM = Math.max(1, route.lengthM - best.progressM);
    updates = advanceCandidates(
      parents,
      [...projections, finish],
      match.offsetM,
      {...movement, expectedM},
    );
  }

  const [{candidate, parent, projection}] = updates;
  const isContinuous =
    parent &&
    projection &&
    parent.unmatchedM === 0 &&
    candidate.skippedM <= parent.skippedM;
  const pace = isContinuous
    ? updatePace(track.pace, route, {
        toM: candidate.progressM,
        deltaM: candidate.progressM - parent.progressM,
        durationS: movement.durationS,
        isStationary: candidate.model === STATIONARY,
      })
    : track.pace;
  return buildProgress(route, fix, match, updates, pace);
};

/** Transfers `track` to a replacement route, keeping the lap and the distance covered. */
export const transferProgress = (route: RouteIndex, track: Track): Progress => {
  const [best] = track.candidates.map(unpackCandidate);
  if (!best || best.progressM <= START_LINE_M) {
    return advanceProgress(route, null, track);
  }
  const match = route.findProjections(track, MATCH_TOLERANCE_M);
  const candidates = createTransferredCandidates(
    route,
    match.projections,
    best,
  );
  return buildProgress(
    route,
    track,
    match,
    toInitialUpdates(candidates),
    track.pace,
  );
};

/** A lower bound on the part of the route that a runner has covered. */
export type Coverage = {
  at: number;
  reachedM: number;
  skippedM: number;
  vehicleM: number;
};

/** Uses the least advanced plausible candidate. Returns null until the runner reaches the route. */
export const getCoverage = (track: Track): Coverage | null => {
  let earliest: Candidate | null = null;
  for (const stored of track.candidates) {
    const candidate = unpackCandidate(stored);
    if (
      candidate.cost <= PLAUSIBLE_COST &&
      (!earliest || candidate.progressM < earliest.progressM - 2 * NOISE_M)
    ) {
      earliest = candidate;
    }
  }
  return (
    earliest && {
      at: track.at,
      reachedM: earliest.progressM,
      skippedM: earliest.skippedM,
      vehicleM: getVehicleDistanceM(track.pace),
    }
  );
};
