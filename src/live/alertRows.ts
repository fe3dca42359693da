import type {Alert} from '../../core/api/alerts';
import type {RaceEvent} from '../../core/api/events';
import {countText, numberText, routeKmText} from '../../core/format';
import type {SilenceGroup} from '../../core/rules/silenceGroups';
import type {AlertBoard} from './alertBoard';
import {courseText, joinFacts} from './words';

/** What is unfolded: the quiet alerts, or the group that covers a stretch of a course. */
export type Unfolded =
  'quiet' | Pick<SilenceGroup, 'courseId' | 'fromM' | 'toM'> | null;

export type AlertRow =
  | {kind: 'alert'; key: string; alert: Alert; overdueSince?: number}
  | {
      kind: 'fold';
      key: string;
      title: string;
      detail: string;
      open: boolean;
      opens: Unfolded;
    }
  | {kind: 'clear'; key: string};

const rowOf = (alert: Alert): AlertRow => ({
  kind: 'alert',
  key: alert.id,
  alert,
});

/** Whoever is overdue shows even while their group is folded. */
const groupRows = (
  group: SilenceGroup,
  event: RaceEvent,
  unfolded: Unfolded,
): AlertRow[] => {
  const {courseId, fromM, toM, runners, overdueCount} = group;
  // A group's ends shift as runners come and go, so it is known by where it lies.
  const open =
    unfolded !== 'quiet' &&
    unfolded?.courseId === courseId &&
    unfolded.fromM <= toM &&
    unfolded.toM >= fromM;
  return [
    {
      kind: 'fold',
      key: `${courseId} ${fromM}`,
      title: `${numberText(runners.length)} silent in one stretch`,
      detail: joinFacts(
        courseText(event, courseId),
        [...new Set([fromM, toM].map(routeKmText))].join(' to '),
        overdueCount > 0
          ? `${numberText(overdueCount)} overdue`
          : 'nobody overdue',
      ),
      open,
      opens: {courseId, fromM, toM},
    },
    ...runners
      .filter(({overdue}) => open || overdue)
      .map(({alert, overdue, dueAt}) => ({
        ...rowOf(alert),
        overdueSince: overdue ? dueAt : undefined,
      })),
  ];
};

const quietRows = (quiet: Alert[], open: boolean): AlertRow[] =>
  quiet.length === 0
    ? []
    : [
        {
          kind: 'fold',
          key: 'quiet',
          title: countText(quiet.length, 'quiet alert'),
          detail: 'About people who have finished, withdrawn or not started',
          open,
          opens: 'quiet',
        },
        ...(open ? quiet.map(rowOf) : []),
      ];

export const alertRows = (
  board: AlertBoard,
  tab: 'urgent' | 'stale',
  event: RaceEvent,
  unfolded: Unfolded,
): AlertRow[] => {
  const groupsWhere = (overdue: boolean): AlertRow[] =>
    board.staleGroups
      .filter(group => group.overdueCount > 0 === overdue)
      .flatMap(group => groupRows(group, event, unfolded));
  const rows =
    tab === 'urgent'
      ? board.urgent.map(rowOf)
      : [
          ...groupsWhere(true),
          ...board.staleAlone.map(rowOf),
          ...groupsWhere(false),
        ];
  const quiet = board.quiet.filter(
    ({type}) => (type === 'stale') === (tab === 'stale'),
  );
  return [
    ...(rows.length > 0 ? rows : [{kind: 'clear', key: 'clear'} as const]),
    ...quietRows(quiet, unfolded === 'quiet'),
  ];
};
