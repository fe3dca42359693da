import type {Alert} from '../api/alerts';
import {MINUTE_MS, SECOND_MS} from '../clock';

/** Runners last heard this close together fell silent in one stretch. */
export const STRETCH_M = 300;
const MIN_GROUP = 3;
/** How long to wait while nobody has come out to show how long the stretch is. */
const UNKNOWN_CROSSING_MS = 30 * MINUTE_MS;
const SLOWER_BY = 1.5;
const GRACE_MS = 3 * MINUTE_MS;

/** Someone fell silent at `fromM`, and by their pace was heard again `lengthM` on. */
export type Crossing = {courseId: string; fromM: number; lengthM: number};

export type SilentRunner = {
  alert: Alert;
  /** When they should have been heard again, with time to spare. */
  dueAt: number;
  overdue: boolean;
};

export type SilenceGroup = {
  courseId: string;
  fromM: number;
  toM: number;
  /** Whoever was due out first is on top. */
  runners: SilentRunner[];
  overdueCount: number;
};

export type PlacedAlert = Alert & {progressM: number};

export const silentSince = (alert: Alert): number =>
  Date.parse(alert.positionAt ?? alert.raisedAt);

/** The stale alerts that a dead zone could explain: nothing else is wrong with the runner. */
export const plainSilences = (alerts: Alert[]): PlacedAlert[] => {
  const live = alerts.filter(
    alert => !alert.silent && alert.state !== 'resolved',
  );
  const inTrouble = new Set(
    live
      .filter(alert => alert.type !== 'stale')
      .map(alert => alert.participantId),
  );
  return live.filter(
    (alert): alert is PlacedAlert =>
      alert.progressM !== null && !inTrouble.has(alert.participantId),
  );
};

const toStretch = (
  alerts: PlacedAlert[],
  now: number,
  crossings: Crossing[],
): SilenceGroup => {
  const {courseId, progressM: fromM} = alerts[0];
  const toM = alerts[alerts.length - 1].progressM;
  const lengthsM = crossings
    .filter(
      crossing =>
        crossing.courseId === courseId &&
        crossing.fromM >= fromM - STRETCH_M &&
        crossing.fromM <= toM + STRETCH_M,
    )
    .map(crossing => crossing.lengthM)
    .sort((a, b) => a - b);
  // From the long end, since an alert that staff resolved early looks like a short crossing.
  const lengthM: number | undefined =
    lengthsM[Math.floor(lengthsM.length * 0.75)];
  const runners = alerts
    .map(alert => {
      const dueAt =
        silentSince(alert) +
        (lengthM && alert.paceMs
          ? ((SLOWER_BY * lengthM) / alert.paceMs) * SECOND_MS + GRACE_MS
          : UNKNOWN_CROSSING_MS);
      return {alert, dueAt: Math.round(dueAt), overdue: now > dueAt};
    })
    .sort((a, b) => a.dueAt - b.dueAt);
  return {
    courseId,
    fromM,
    toM,
    runners,
    overdueCount: runners.filter(runner => runner.overdue).length,
  };
};

/** Every stretch with anyone silent in it, in course order. */
export const silentStretches = (
  silences: PlacedAlert[],
  now: number,
  crossings: Crossing[],
): SilenceGroup[] => {
  const stretches: PlacedAlert[][] = [];
  [...silences]
    .sort(
      (a, b) =>
        Number(a.courseId) - Number(b.courseId) || a.progressM - b.progressM,
    )
    .forEach((alert, i, inOrder) => {
      if (
        i === 0 ||
        inOrder[i - 1].courseId !== alert.courseId ||
        alert.progressM - inOrder[i - 1].progressM > STRETCH_M
      ) {
        stretches.push([]);
      }
      stretches[stretches.length - 1].push(alert);
    });
  return stretches.map(stretch => toStretch(stretch, now, crossings));
};

/**
 * Sorts the stale alerts that are not silent into groups and the rest. Groups with
 * someone overdue come first. `crossings` is that of the alarms' memory.
 */
export const silenceGroups = (
  alerts: Alert[],
  now: number,
  crossings: Crossing[],
): {groups: SilenceGroup[]; alone: Alert[]} => {
  const groups = silentStretches(plainSilences(alerts), now, crossings)
    .filter(stretch => stretch.runners.length >= MIN_GROUP)
    .sort((a, b) => Math.sign(b.overdueCount) - Math.sign(a.overdueCount));
  const grouped = new Set(
    groups.flatMap(group => group.runners.map(runner => runner.alert)),
  );
  return {
    groups,
    alone: alerts.filter(
      alert => alert.type === 'stale' && !alert.silent && !grouped.has(alert),
    ),
  };
};
