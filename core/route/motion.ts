import {CONSTANT_SPEED, MANOEUVRING, NOISE_M, STATIONARY} from './candidate';
import type {Candidate, MotionModel} from './candidate';
import type {Movement} from './movement';

/** A candidate's next state under one motion model. `cost` is that of this transition alone. */
export type Transition = Omit<Candidate, 'skippedM' | 'unmatchedM'>;

/** The route distance that a turnaround or a cut corner can add between two fixes. */
const CORNER_TOLERANCE_M = 300;
const FAST_RUNNING_SPEED_MS = 6;
/** The speed limit that applies while the runner's speed is unknown. */
const DEFAULT_MAX_SPEED_MS = 14;
const MEAN_STOP_S = 300;
/** The mean time in each motion model before the next manoeuvre. */
const MEAN_MODEL_DURATION_S: Record<MotionModel, number> = {
  [STATIONARY]: MEAN_STOP_S,
  [MANOEUVRING]: 120,
  [CONSTANT_SPEED]: 1200,
};
const REVERSAL_COST = 5;

/** The negative log of Student's t with 4 degrees of freedom, whose heavy tails tolerate outliers. */
export const getResidualCost = (residualM: number, variance: number): number =>
  2.5 * Math.log(1 + (residualM * residualM) / (4 * variance));

export const isReachable = (
  from: Candidate,
  progressM: number,
  movement: Movement,
): boolean => {
  const {displacementM, expectedM, durationS} = movement;
  const forwardM = (progressM - from.progressM) * from.direction;
  const maxSpeedMs = expectedM ? FAST_RUNNING_SPEED_MS : DEFAULT_MAX_SPEED_MS;
  const maxTravelM =
    forwardM > 0
      ? Math.max(2.5 * expectedM, maxSpeedMs * durationS)
      : expectedM;
  const toleranceM = forwardM > 0 ? CORNER_TOLERANCE_M : CORNER_TOLERANCE_M / 3;
  return (
    Math.abs(forwardM) <=
    toleranceM +
      1.5 * from.unmatchedM +
      Math.max(1.5 * displacementM, maxTravelM)
  );
};

/** A one-dimensional Kalman filter step, from a predicted move of `predictedM` and a measurement of `measuredM`. */
const applyKalmanUpdate = (
  from: Candidate,
  measuredM: number,
  model: MotionModel,
  predictedM: number,
  processNoiseM: number,
): Transition => {
  const residualM = measuredM - from.progressM - predictedM * from.direction;
  const measurementVariance = NOISE_M * NOISE_M;
  const variance =
    from.deviationM * from.deviationM +
    processNoiseM * processNoiseM +
    measurementVariance;
  // A residual of over three standard deviations reduces the prediction's weight.
  const predictionWeight =
    measurementVariance / Math.max(variance, (residualM * residualM) / 9);
  return {
    progressM: measuredM - predictionWeight * residualM,
    deviationM: NOISE_M * Math.sqrt(1 - predictionWeight),
    cost:
      getResidualCost(residualM, variance) +
      Math.log(variance / measurementVariance) / 2,
    direction: from.direction,
    model,
  };
};

/** The prior cost of having covered `fraction` of the distance that `movement` allows. */
const getDistancePriorCost = (
  fraction: number,
  {durationS}: Movement,
  hasPrediction: boolean,
): number => {
  if (!hasPrediction) {
    return Math.log(1 + 4 * fraction);
  }
  // Stop durations are exponentially distributed, so most of a blackout was probably spent moving.
  const rate = Math.min(2, Math.max(1, durationS) / MEAN_STOP_S);
  return rate * (1 - fraction) + Math.log((1 - Math.exp(-rate)) / rate);
};

/** Allows any distance up to that at the runner's recent speed. */
const applyManoeuvre = (
  from: Candidate,
  progressM: number,
  direction: 1 | -1,
  movement: Movement,
): Transition => {
  const {displacementM, expectedM, durationS} = movement;
  const forwardM = (progressM - from.progressM) * direction;
  const rangeM =
    Math.max(displacementM, expectedM || DEFAULT_MAX_SPEED_MS * durationS) +
    from.unmatchedM;
  const deviationM =
    1.4 * NOISE_M + (forwardM > 0 ? 0.1 * rangeM : 0.5 * from.unmatchedM);
  const hasPrediction = expectedM > 0 && from.unmatchedM === 0;
  const inversePrior = hasPrediction
    ? 1 + MEAN_MODEL_DURATION_S[from.model] / Math.max(5, durationS)
    : 1;
  const fraction = Math.min(1, Math.abs(forwardM) / (rangeM + NOISE_M));
  return {
    progressM,
    deviationM: NOISE_M,
    cost:
      Math.log(inversePrior * (1.4 + rangeM / (2.5 * NOISE_M))) +
      getResidualCost(
        Math.max(0, forwardM - rangeM, -forwardM),
        deviationM * deviationM,
      ) +
      getDistancePriorCost(fraction, movement, hasPrediction) +
      (direction === from.direction ? 0 : REVERSAL_COST),
    direction,
    model: MANOEUVRING,
  };
};

/** One transition for each motion model that can take `from` to `progressM`. */
export const listTransitions = (
  from: Candidate,
  progressM: number,
  movement: Movement,
): Transition[] => {
  const {expectedM, durationS} = movement;
  const deltaM = progressM - from.progressM;
  const transitions = [
    applyManoeuvre(from, progressM, from.direction, movement),
  ];
  if (deltaM * from.direction < -NOISE_M) {
    transitions.push(
      applyManoeuvre(from, progressM, deltaM > 0 ? 1 : -1, movement),
    );
  }
  if (from.model !== CONSTANT_SPEED && Math.abs(deltaM) < 5 * NOISE_M) {
    transitions.push(applyKalmanUpdate(from, progressM, STATIONARY, 0, 2));
  }
  if (from.model !== STATIONARY && expectedM > 0) {
    // The relative variation in speed is greater over short intervals.
    const processNoiseM = expectedM * (0.1 + 2 / Math.max(10, durationS));
    transitions.push(
      applyKalmanUpdate(
        from,
        progressM,
        CONSTANT_SPEED,
        expectedM,
        processNoiseM,
      ),
    );
  }
  return transitions;
};
