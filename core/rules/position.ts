import {metresBetween} from '../geo';
import {FINISH_AREA_M} from '../route/movement';
import {advanceProgress} from '../route/progress';
import type {Progress, TimedPosition} from '../route/progress';
import {raceStatusOf} from './raceStatus';
import type {Position} from './runnerState';
import type {Turn} from './turn';

/** Matches `fix` to the runner's route without changing `state`. Returns null if there is no route. */
export const matchFix = (
  {state, race, now}: Turn,
  fix: TimedPosition,
): Progress | null => {
  if (!race.route) {
    return null;
  }
  const {index} = race.route;
  const {track, standing} = state;
  const isFinished =
    standing.finishedAt !== undefined && raceStatusOf(standing) === 'finished';
  // Movement inside the finish area must not match another lap.
  if (
    track &&
    isFinished &&
    metresBetween(fix, index.finish) <= FINISH_AREA_M
  ) {
    const progressM = Math.round(index.lengthM);
    return {
      track,
      offsetM: index.getDistanceM(fix),
      progressM,
      optionsM: [progressM],
    };
  }
  return advanceProgress(index, track ?? null, fix, now < race.startsAt);
};

type UnmatchedFix = Omit<Position, 'progressM' | 'offsetM'>;

export const toPosition = (
  fix: UnmatchedFix,
  progress: Progress | null,
): Position => ({
  seq: fix.seq,
  at: fix.at,
  lat: fix.lat,
  lon: fix.lon,
  accuracyM: fix.accuracyM,
  speedMs: fix.speedMs,
  battery: fix.battery,
  isSos: fix.isSos,
  progressM: progress && progress.progressM,
  offsetM: progress && Math.round(progress.offsetM),
  othersM:
    progress && progress.optionsM.length > 1
      ? progress.optionsM.slice(1)
      : undefined,
});

/** Moves the marker to a `fix` that is newer than every processed fix, without advancing any rule. */
export const previewPosition = (turn: Turn, fix: UnmatchedFix): void => {
  const progress = matchFix(turn, fix);
  const position = toPosition(fix, progress);
  if (progress && progress.offsetM > turn.race.offRouteThresholdM) {
    position.unjudged = true;
  }
  turn.state.position = position;
};
