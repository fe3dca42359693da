import type {Pass} from './routeIndex';

/** One account of where along the route a runner is. */
export type Candidate = {
  progressM: number;
  /** How badly it fits the fixes so far: about minus the logarithm of its odds. */
  cost: number;
  heading: 1 | -1;
  /** How far it has fallen back from the furthest that it got on this heading. */
  behindM: number;
  /** Route that it has left out, by a short cut or a late START. */
  skippedM: number;
  /** How far the runner has gone since it last fitted a fix. */
  awayM: number;
};

/** What the runner did between two fixes. */
export type Move = {
  straightM: number;
  seconds: number;
  /** At their recent speed, or 0 when that is unknown. */
  expectedM: number;
  /** The most route that the move can count as covered. */
  creditM: number;
};

/** A GPX line is often this far from the path that people take. */
const FREE_OFFSET_M = 25;
const NOISE_M = 20;
const TURNED_AFTER_M = 80;
const TURN_COST = 6;
const HELD_UP_COST = 2;
/** Going backwards and sitting out cost alike, so neither outlasts the other. */
const ASTRAY_COST_PER_M = 1 / 150;
/** A turning cone or a cut corner can leave out this much between two fixes. */
const CORNER_M = 300;
const UNCOUNTED_SKIP_M = 80;
const BRISK_MS = 6;

export const candidateAt = (
  progressM: number,
  cost: number,
  skippedM: number,
): Candidate => ({
  progressM,
  cost,
  heading: 1,
  behindM: 0,
  skippedM: Math.max(0, Math.min(skippedM, progressM)),
  awayM: 0,
});

/** The cost with that of a turn which may be under way, or may be noise. */
export const doubtOf = ({cost, behindM}: Candidate): number =>
  cost +
  (TURN_COST * Math.max(0, behindM - NOISE_M / 2)) /
    (TURNED_AFTER_M - NOISE_M / 2);

/** Grows slowly, so that one wild fix cannot sink the right candidate. */
const misfit = (errorM: number, scaleM: number): number =>
  Math.log(1 + (errorM * errorM) / (scaleM * scaleM));

/** How badly `aheadM` along the candidate's heading agrees with the move. */
const moveCost = (aheadM: number, awayM: number, move: Move): number => {
  const {straightM, expectedM} = move;
  const lengthM = Math.abs(aheadM);
  const mostM = Math.max(straightM, expectedM) + awayM;
  const outsideM = Math.max(lengthM - mostM, straightM - awayM - lengthM, 0);
  const atAnySpeed =
    misfit(outsideM, NOISE_M + 0.15 * mostM) +
    (0.2 * lengthM) / (mostM + NOISE_M + lengthM);
  if (awayM > 0) {
    return atAnySpeed + HELD_UP_COST / 2;
  }
  return Math.min(
    atAnySpeed + HELD_UP_COST,
    misfit(aheadM - (expectedM || straightM), NOISE_M + 0.12 * mostM),
  );
};

/** The candidate moved on to a pass, or null when the runner cannot have got there. */
export const movedTo = (
  from: Candidate,
  pass: Pass,
  nearestM: number,
  move: Move,
): Candidate | null => {
  const alongM = pass.progressM - from.progressM;
  const aheadM = alongM * from.heading;
  const unseenM =
    aheadM > 0
      ? Math.max(2.5 * move.expectedM, BRISK_MS * move.seconds)
      : move.expectedM;
  const cornerM = aheadM > 0 ? CORNER_M : CORNER_M / 3;
  if (
    Math.abs(alongM) >
    cornerM + 1.5 * from.awayM + Math.max(1.5 * move.straightM, unseenM)
  ) {
    return null;
  }

  const behindM = Math.max(0, from.behindM - aheadM);
  const hasTurned = behindM > TURNED_AFTER_M;
  const heading = hasTurned === (from.heading === 1) ? -1 : 1;
  const skipM = alongM - from.awayM - move.creditM;
  return {
    progressM: pass.progressM,
    cost:
      from.cost +
      moveCost(aheadM, from.awayM, move) +
      misfit(Math.max(0, pass.offsetM - nearestM - FREE_OFFSET_M), NOISE_M) +
      (hasTurned ? TURN_COST : 0) +
      (heading < 0 ? Math.max(0, -alongM) * ASTRAY_COST_PER_M : 0),
    heading,
    behindM: hasTurned ? 0 : behindM,
    skippedM: Math.min(
      pass.progressM,
      from.skippedM + (skipM > UNCOUNTED_SKIP_M ? skipM : 0),
    ),
    awayM: 0,
  };
};

/** The candidate waits where it is while the runner is elsewhere. */
export const satOut = (
  from: Candidate,
  move: Move,
  cost: number,
): Candidate => ({
  ...from,
  cost: from.cost + cost,
  awayM:
    from.awayM +
    Math.max(1, Math.min(move.straightM, 2 * move.expectedM || Infinity)),
});

/** What sitting out costs beyond following the runner along some other stretch. */
export const sitOutCost = (move: Move): number =>
  move.straightM * ASTRAY_COST_PER_M;

export type StoredCandidate = [
  progressM: number,
  costHundredths: number,
  heading: 1 | -1,
  behindM: number,
  skippedM: number,
  awayM: number,
];

export const packCandidate = (
  candidate: Candidate,
  baseCost: number,
): StoredCandidate => [
  Math.round(candidate.progressM),
  Math.round((candidate.cost - baseCost) * 100),
  candidate.heading,
  Math.round(candidate.behindM),
  Math.round(candidate.skippedM),
  Math.round(candidate.awayM),
];

export const unpackCandidate = (stored: StoredCandidate): Candidate => ({
  progressM: stored[0],
  cost: stored[1] / 100,
  heading: stored[2],
  behindM: stored[3],
  skippedM: stored[4],
  awayM: stored[5],
});
