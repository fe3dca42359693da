export const STATIONARY = 0;
/** Just stopped, started, reversed or changed speed. */
export const MANOEUVRING = 1;
export const CONSTANT_SPEED = 2;
export type MotionModel =
  typeof STATIONARY | typeof MANOEUVRING | typeof CONSTANT_SPEED;

/** The standard deviation of a fix about the route: GPS error and the GPX line's own error. */
export const NOISE_M = 12;

/** One hypothesis of a runner's position along the route. */
export type Candidate = {
  progressM: number;
  /** The standard deviation of `progressM`. */
  deviationM: number;
  /** Approximately the negative log-likelihood of the fixes so far. */
  cost: number;
  /** 1 is towards the finish. */
  direction: 1 | -1;
  model: MotionModel;
  /** Route distance not covered, because of a short cut or a late START. */
  skippedM: number;
  /** Distance travelled since this candidate last matched a fix. */
  unmatchedM: number;
};

export const createCandidate = (
  progressM: number,
  cost: number,
  skippedM: number,
): Candidate => ({
  progressM,
  deviationM: NOISE_M,
  cost,
  direction: 1,
  model: MANOEUVRING,
  skippedM: Math.max(0, Math.min(skippedM, progressM)),
  unmatchedM: 0,
});

export type StoredCandidate = [
  progressM: number,
  deviationM: number,
  costHundredths: number,
  direction: 1 | -1,
  model: MotionModel,
  skippedM: number,
  unmatchedM: number,
];

export const packCandidate = (
  candidate: Candidate,
  baseCost: number,
): StoredCandidate => [
  Math.round(candidate.progressM),
  Math.round(candidate.deviationM),
  Math.round((candidate.cost - baseCost) * 100),
  candidate.direction,
  candidate.model,
  Math.round(candidate.skippedM),
  Math.round(candidate.unmatchedM),
];

export const unpackCandidate = (stored: StoredCandidate): Candidate => ({
  progressM: stored[0],
  deviationM: stored[1],
  cost: stored[2] / 100,
  direction: stored[3],
  model: stored[4],
  skippedM: stored[5],
  unmatchedM: stored[6],
});
