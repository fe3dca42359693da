import type {RouteIndex} from './routeIndex';

/** In a shorter sample, GPS noise dominates the speed. */
const MIN_SAMPLE_S = 60;
const MIN_SAMPLE_M = 150;
/** A stop of this duration discards the sample. */
const MAX_STATIONARY_S = 75;
/** The longest interval between the fixes of a working phone. A longer one may contain a stop. */
export const MAX_FIX_INTERVAL_S = 135;
/** Within this observation time, a low mean speed may be a cyclist's in a congested start. */
const MIN_BASELINE_S = 300;

const MAX_RUNNING_SPEED_MS = 8;
const FAST_CYCLING_SPEED_MS = 13;
const MAX_CYCLING_SPEED_MS = 28;
/** A speed above this multiple of the runner's mean speed indicates a vehicle. */
const VEHICLE_SPEED_RATIO = 2.5;
/** A sample above this multiple of the recent speed may include the beginning of a lift. */
const ACCELERATION_RATIO = 1.5;
const DESCENT_GRADE = -0.03;

/** The state of the speed estimator. It is a tuple because it is serialised with every upload. */
export type Pace = [
  /** The smoothed moving speed along the route, or 0 until the first sample is complete. */
  speedMs: number,
  sampleM: number,
  sampleS: number,
  stationaryS: number,
  /** The totals of the samples at a plausible speed. */
  baselineM: number,
  baselineS: number,
  /** The total of the samples at a vehicle's speed. */
  vehicleM: number,
];

export const INITIAL_PACE: Pace = [0, 0, 0, 0, 0, 0, 0];

const roundToHundredths = (value: number): number =>
  Math.round(value * 100) / 100;

/** Returns 0 while the speed is unknown. */
export const getRecentSpeedMs = ([speedMs, sampleM, sampleS]: Pace): number =>
  speedMs ||
  (sampleM > MIN_SAMPLE_M / 2 && sampleS > 0
    ? roundToHundredths(sampleM / sampleS)
    : 0);

export const getVehicleDistanceM = (pace: Pace): number => pace[6];

/** The speed on level ground above which this runner is in a vehicle. */
export const getVehicleThresholdMs = (pace: Pace): number => {
  const [, , , , baselineM, baselineS] = pace;
  if (baselineS === 0) {
    return MAX_CYCLING_SPEED_MS;
  }
  return Math.max(
    baselineS < MIN_BASELINE_S ? FAST_CYCLING_SPEED_MS : MAX_RUNNING_SPEED_MS,
    (VEHICLE_SPEED_RATIO * baselineM) / baselineS,
  );
};

const isDescent = (route: RouteIndex, fromM: number, toM: number): boolean => {
  const fromElevationM = route.placeAt(fromM).ele;
  const toElevationM = route.placeAt(toM).ele;
  return (
    fromElevationM !== undefined &&
    toElevationM !== undefined &&
    (toElevationM - fromElevationM) / (toM - fromM) < DESCENT_GRADE
  );
};

/** An exponential moving average. A decrease is limited, because the sample may contain a stop. */
const smoothSpeedMs = (
  previousMs: number,
  sampleMs: number,
  isContinuous: boolean,
): number => {
  if (previousMs === 0) {
    return roundToHundredths(sampleMs);
  }
  const changeMs = Math.max(
    sampleMs - previousMs,
    -(isContinuous ? 0.4 : 0.1) * previousMs,
  );
  const weight = changeMs > previousMs / 3 ? 0.7 : 0.3;
  return roundToHundredths(previousMs + weight * changeMs);
};

export const updatePace = (
  pace: Pace,
  route: RouteIndex,
  step: {toM: number; deltaM: number; durationS: number; isStationary: boolean},
): Pace => {
  const [
    speedMs,
    previousSampleM,
    previousSampleS,
    previousStationaryS,
    baselineM,
    baselineS,
    vehicleM,
  ] = pace;
  const sampleM = Math.round(previousSampleM + step.deltaM);
  const sampleS = Math.round(previousSampleS + step.durationS);
  const stationaryS = step.isStationary
    ? Math.round(previousStationaryS + step.durationS)
    : 0;
  if (stationaryS >= MAX_STATIONARY_S) {
    return [speedMs, 0, 0, MAX_STATIONARY_S, baselineM, baselineS, vehicleM];
  }
  if (sampleS < MIN_SAMPLE_S || Math.abs(sampleM) < MIN_SAMPLE_M) {
    return [
      speedMs,
      sampleM,
      sampleS,
      stationaryS,
      baselineM,
      baselineS,
      vehicleM,
    ];
  }

  const sampleSpeedMs = Math.abs(sampleM) / sampleS;
  const isContinuous = step.durationS <= MAX_FIX_INTERVAL_S;
  const nextSpeedMs = smoothSpeedMs(speedMs, sampleSpeedMs, isContinuous);
  const isVehicle =
    sampleM > 0 &&
    (sampleSpeedMs > MAX_CYCLING_SPEED_MS ||
      (sampleSpeedMs > getVehicleThresholdMs(pace) &&
        !isDescent(route, step.toM - sampleM, step.toM)));
  if (isVehicle) {
    return [nextSpeedMs, 0, 0, 0, baselineM, baselineS, vehicleM + sampleM];
  }
  const mayInflateBaseline =
    baselineS > 0 &&
    baselineS < MIN_BASELINE_S &&
    sampleSpeedMs > ACCELERATION_RATIO * speedMs;
  if (!isContinuous || mayInflateBaseline) {
    return [nextSpeedMs, 0, 0, 0, baselineM, baselineS, vehicleM];
  }
  return [
    nextSpeedMs,
    0,
    0,
    0,
    baselineM + Math.abs(sampleM),
    baselineS + sampleS,
    vehicleM,
  ];
};
