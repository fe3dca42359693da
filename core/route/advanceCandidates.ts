import {MANOEUVRING, NOISE_M, createCandidate} from './candidate';
import type {Candidate} from './candidate';
import {getResidualCost, isReachable, listTransitions} from './motion';
import type {Movement} from './movement';
import type {Projection} from './routeIndex';

const MAX_CANDIDATES = 16;
/** Candidates whose cost exceeds the best by more than this are pruned. */
const PRUNE_COST = 16;
/** The same, against the best candidate at the same position with another motion model. */
const PRUNE_MODEL_COST = 7;
const SAME_POSITION_M = 40;
/** The cost of restarting at a projection that the best candidate cannot reach. */
const JUMP_COST = 10;
/** Moving backwards and staying unmatched cost the same, so neither hypothesis displaces the other. */
const DETOUR_COST_PER_M = 1 / 150;
/** The difference in cost per fix that errors in the GPX line can explain. */
const ROUTE_ERROR_COST = 1.5;
/** Smaller skips are measurement error. */
const MIN_SKIP_M = 100;

/** A candidate after the newest fix. */
export type CandidateUpdate = {
  candidate: Candidate;
  /** Null for a new candidate. */
  parent: Candidate | null;
  /** Null if the candidate matched no projection of the fix. */
  projection: Projection | null;
};

const getCostIncrease = ({candidate, parent}: CandidateUpdate): number =>
  candidate.cost - (parent?.cost ?? 0);

const getSkippedM = (
  parent: Candidate,
  progressM: number,
  movement: Movement,
): number => {
  const skipM =
    progressM - parent.progressM - parent.unmatchedM - movement.maxCoveredM;
  return Math.min(
    progressM,
    parent.skippedM + (skipM > MIN_SKIP_M ? skipM : 0),
  );
};

/** The Viterbi step: the cheapest update to `projection` for each direction and motion model. */
const matchProjection = (
  parents: Candidate[],
  projection: Projection,
  minOffsetM: number,
  movement: Movement,
): CandidateUpdate[] => {
  const updates: CandidateUpdate[] = [];
  for (const parent of parents) {
    if (!isReachable(parent, projection.progressM, movement)) {
      continue;
    }
    const offsetCost = getResidualCost(
      Math.max(0, projection.offsetM - minOffsetM / 2),
      NOISE_M * NOISE_M,
    );
    const backwardCost =
      Math.max(0, parent.progressM - projection.progressM) * DETOUR_COST_PER_M;
    for (const transition of listTransitions(
      parent,
      projection.progressM,
      movement,
    )) {
      const {direction, model} = transition;
      const cost =
        parent.cost +
        transition.cost +
        offsetCost +
        (direction < 0 ? backwardCost : 0);
      const index = updates.findIndex(
        ({candidate}) =>
          candidate.direction === direction && candidate.model === model,
      );
      if (index >= 0 && updates[index].candidate.cost <= cost) {
        continue;
      }
      const candidate = {
        progressM: Math.max(0, transition.progressM),
        deviationM: transition.deviationM,
        cost,
        direction,
        model,
        skippedM: getSkippedM(parent, projection.progressM, movement),
        unmatchedM: 0,
      };
      updates[index >= 0 ? index : updates.length] = {
        candidate,
        parent,
        projection,
      };
    }
  }
  return updates;
};

/**
 * Cancels small cost differences between `best` and candidates on other laps. The laps of a GPX
 * file differ slightly, and the accumulated bias would otherwise select one without evidence.
 */
const cancelLapBias = (
  updates: CandidateUpdate[],
  best: CandidateUpdate,
): void => {
  const {progressM, model, direction} = best.candidate;
  for (const update of updates) {
    const {candidate, parent} = update;
    if (
      candidate.model === model &&
      parent?.model === best.parent?.model &&
      parent !== best.parent &&
      Math.abs(candidate.progressM - progressM) > 3 * SAME_POSITION_M
    ) {
      const bias = getCostIncrease(update) - getCostIncrease(best);
      const maxBias = candidate.direction === direction ? ROUTE_ERROR_COST : 0;
      candidate.cost -= Math.max(-ROUTE_ERROR_COST, Math.min(maxBias, bias));
    }
  }
};

/** The cost of matching no projection while `best` matches one. */
const getUnmatchedCost = (
  best: CandidateUpdate,
  previousBest: Candidate,
  movement: Movement,
): number => {
  if (best.candidate.direction < 0) {
    return getCostIncrease(best) / 2;
  }
  return (
    getCostIncrease(best) +
    movement.displacementM * DETOUR_COST_PER_M +
    Number(best.parent === previousBest)
  );
};

/** Keeps `parent` at its position while the runner is on a detour. */
const holdCandidate = (
  parent: Candidate,
  {displacementM, expectedM, maxCoveredM}: Movement,
  cost: number,
): CandidateUpdate => ({
  candidate: {
    ...parent,
    cost: parent.cost + cost,
    model: MANOEUVRING,
    unmatchedM:
      parent.unmatchedM +
      Math.max(
        1,
        Math.min(displacementM, 2 * expectedM || Infinity, maxCoveredM),
      ),
  },
  parent,
  projection: null,
});

/** Sorts `updates` in place by cost, and returns the best distinct ones. */
export const pruneCandidates = (
  updates: CandidateUpdate[],
): CandidateUpdate[] => {
  updates.sort((a, b) => a.candidate.cost - b.candidate.cost);
  const maxCost = updates[0].candidate.cost + PRUNE_COST;
  const retained: CandidateUpdate[] = [];
  for (const update of updates) {
    const {progressM, cost, direction, model} = update.candidate;
    if (retained.length === MAX_CANDIDATES || cost > maxCost) {
      break;
    }
    const isDominated = retained.some(
      ({candidate: other}) =>
        Math.abs(other.progressM - progressM) < SAME_POSITION_M &&
        other.direction === direction &&
        (other.model === model || cost > other.cost + PRUNE_MODEL_COST),
    );
    if (!isDominated) {
      retained.push(update);
    }
  }
  return retained;
};

/** Advances `parents`, which are sorted by cost, by one fix. The result is sorted by cost. */
export const advanceCandidates = (
  parents: Candidate[],
  projections: Projection[],
  minOffsetM: number,
  movement: Movement,
): CandidateUpdate[] => {
  const [previousBest] = parents;
  const updates: CandidateUpdate[] = [];
  for (const projection of projections) {
    updates.push(...matchProjection(parents, projection, minOffsetM, movement));
  }
  let unmatchedCost = 0;
  if (updates.length > 0) {
    const best = updates.reduce((a, b) =>
      b.candidate.cost < a.candidate.cost ? b : a,
    );
    cancelLapBias(updates, best);
    unmatchedCost = getUnmatchedCost(best, previousBest, movement);
  }

  const unmatched = parents.filter(
    parent =>
      !projections.some(({progressM}) =>
        isReachable(parent, progressM, movement),
      ),
  );
  for (const parent of unmatched) {
    updates.push(holdCandidate(parent, movement, unmatchedCost));
  }
  if (unmatched.includes(previousBest)) {
    for (const projection of projections) {
      const {progressM} = projection;
      const jumpM = Math.abs(progressM - previousBest.progressM);
      const cost =
        previousBest.cost + unmatchedCost + JUMP_COST + jumpM / (jumpM + 1000);
      const skippedM = getSkippedM(previousBest, progressM, movement);
      updates.push({
        candidate: createCandidate(progressM, cost, skippedM),
        parent: null,
        projection,
      });
    }
  }
  return pruneCandidates(updates);
};
