import type {Alert} from '../../core/api/alerts';
import {silenceGroups} from '../../core/rules/silenceGroups';
import type {Crossing, SilenceGroup} from '../../core/rules/silenceGroups';

/** Each of `all` is in exactly one of the other lists. */
export type AlertBoard = {
  all: Alert[];
  /** Every SOS, then off route and not moving, each newest first. */
  urgent: Alert[];
  staleAlone: Alert[];
  staleGroups: SilenceGroup[];
  /** About people who are not out on the course. */
  quiet: Alert[];
};

export const alertBoard = (
  all: Alert[],
  now: number,
  crossings: Crossing[],
): AlertBoard => {
  const {groups, alone} = silenceGroups(all, now, crossings);
  const others = all.filter(alert => alert.type !== 'sos');
  return {
    all,
    urgent: [
      ...all.filter(alert => alert.type === 'sos'),
      ...others.filter(alert => !alert.silent && alert.type !== 'stale'),
    ],
    staleAlone: alone,
    staleGroups: groups,
    quiet: others.filter(alert => alert.silent),
  };
};

export const unansweredSos = (board: AlertBoard | null): Alert[] =>
  board?.urgent.filter(({type, state}) => type === 'sos' && state === 'open') ??
  [];

/** The silent runners whom no dead zone explains, and whom nobody has taken on. */
export const unansweredSilences = (board: AlertBoard): Alert[] =>
  board.staleGroups
    .flatMap(group => group.runners.slice(0, group.overdueCount))
    .map(runner => runner.alert)
    .concat(board.staleAlone)
    .filter(alert => alert.state === 'open');

export const unansweredCount = (board: AlertBoard): number =>
  board.urgent.filter(alert => alert.state === 'open').length +
  unansweredSilences(board).length;
