import type {Alert} from '../api/alerts';
import {MINUTE_MS, SECOND_MS} from '../clock';
import {
  STRETCH_M,
  plainSilences,
  silentSince,
  silentStretches,
} from './silenceGroups';
import type {Crossing, PlacedAlert} from './silenceGroups';

/** A dead zone that nobody has entered or left for this long is news again. */
const STRETCH_MEMORY_MS = 30 * MINUTE_MS;
const CROSSINGS_PER_CELL = 12;

/** What one console has heard so far. */
export type AlarmMemory = {
  /** By alert id, the `raisedAt` that has been dealt with. */
  heard: ReadonlyMap<string, string>;
  overdueIds: ReadonlySet<string>;
  silences: PlacedAlert[];
  /** By cell of a course, when someone last fell silent there or came back. */
  busyAt: ReadonlyMap<string, number>;
  /** Newest first. */
  crossings: Crossing[];
};

export const NO_ALARMS: AlarmMemory = {
  heard: new Map(),
  overdueIds: new Set(),
  silences: [],
  busyAt: new Map(),
  crossings: [],
};

export type Alarm = {alert: Alert; reason: 'raised' | 'overdue'};

const cellOf = (courseId: string, progressM: number): string =>
  `${courseId}:${Math.floor(progressM / STRETCH_M)}`;

const withCrossingsOf = (
  returned: PlacedAlert[],
  now: number,
  known: Crossing[],
): Crossing[] => {
  if (returned.length === 0) {
    return known;
  }
  const counts = new Map<string, number>();
  return returned
    .map(alert => ({
      courseId: alert.courseId,
      fromM: alert.progressM,
      lengthM: ((alert.paceMs ?? 0) * (now - silentSince(alert))) / SECOND_MS,
    }))
    .filter(crossing => crossing.lengthM > 0)
    .concat(known)
    .filter(({courseId, fromM}) => {
      const cell = cellOf(courseId, fromM);
      const count = (counts.get(cell) ?? 0) + 1;
      counts.set(cell, count);
      return count <= CROSSINGS_PER_CELL;
    });
};

/**
 * Which of the unresolved alerts start a sound now. Call it when they change and as time
 * passes. The first runner to fall silent in a stretch sounds for all who follow, and each
 * of them sounds once more on becoming overdue.
 */
export const nextAlarms = (
  memory: AlarmMemory,
  alerts: Alert[],
  now: number,
): {memory: AlarmMemory; alarms: Alarm[]} => {
  const silences = plainSilences(alerts);
  const silenceById = new Map(silences.map(alert => [alert.id, alert]));
  const audible = alerts.filter(
    alert => !alert.silent && alert.state !== 'resolved',
  );
  const heard = new Map(audible.map(alert => [alert.id, alert.raisedAt]));
  const busyAt = new Map(
    [...memory.busyAt].filter(([, at]) => now - at < STRETCH_MEMORY_MS),
  );

  const returned = memory.silences.filter(alert => !heard.has(alert.id));
  for (const {courseId, progressM} of returned) {
    busyAt.set(cellOf(courseId, progressM), now);
  }
  const crossings = withCrossingsOf(returned, now, memory.crossings);

  const alarms: Alarm[] = [];
  for (const alert of audible) {
    if (memory.heard.get(alert.id) === alert.raisedAt) {
      continue;
    }
    const silence = silenceById.get(alert.id);
    const isKnownStretch =
      silence &&
      [-STRETCH_M, 0, STRETCH_M].some(byM =>
        busyAt.has(cellOf(silence.courseId, silence.progressM + byM)),
      );
    if (silence) {
      busyAt.set(cellOf(silence.courseId, silence.progressM), now);
    }
    if (alert.state === 'open' && !isKnownStretch) {
      alarms.push({alert, reason: 'raised'});
    }
  }

  const justRaised = new Set(alarms.map(alarm => alarm.alert));
  const overdueIds = new Set<string>();
  for (const {runners} of silentStretches(silences, now, crossings)) {
    for (const {alert, overdue} of runners) {
      const hasSounded = memory.overdueIds.has(alert.id);
      if (overdue || hasSounded) {
        overdueIds.add(alert.id);
      }
      if (overdue && !hasSounded && !justRaised.has(alert)) {
        alarms.push({alert, reason: 'overdue'});
      }
    }
  }
  return {memory: {heard, overdueIds, silences, busyAt, crossings}, alarms};
};
