import {metresBetween} from '../geo';
import {advanceProgress} from '../route/progress';
import type {Progress} from '../route/progress';
import {FINISH_AREA_M} from './finish';
import type {Fix} from './pointCheck';
import {raceStatusOf} from './raceStatus';
import type {Position} from './runnerState';
import type {Turn} from './turn';

/** Where a fix falls on the runner's route, if there is one. Changes nothing. */
export const locate = ({state, race, now}: Turn, fix: Fix): Progress | null => {
  if (!race.route) {
    return null;
  }
  const {index} = race.route;
  const {track, standing} = state;
  const isHome =
    standing.finishedAt !== undefined && raceStatusOf(standing) === 'finished';
  // A finisher who strolls about is not on another lap.
  if (track && isHome && metresBetween(fix, index.finish) <= FINISH_AREA_M) {
    const progressM = Math.round(index.lengthM);
    return {
      track,
      offsetM: index.distanceTo(fix),
      progressM,
      optionsM: [progressM],
    };
  }
  return advanceProgress(index, track ?? null, fix, now < race.startsAt);
};

export const positionOf = (fix: Fix, progress: Progress | null): Position => ({
  seq: fix.seq,
  at: fix.at,
  lat: fix.lat,
  lon: fix.lon,
  accuracyM: fix.accuracyM,
  speedMs: fix.speedMs,
  battery: fix.battery,
  progressM: progress && progress.progressM,
  offsetM: progress && Math.round(progress.offsetM),
  othersM:
    progress && progress.optionsM.length > 1
      ? progress.optionsM.slice(1)
      : undefined,
});
