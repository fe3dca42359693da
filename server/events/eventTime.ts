import {tzOffset} from '@date-fns/tz';
import {LRUCache} from 'lru-cache';
import type {RaceEvent} from '../../core/api/events';
import {DAY_MS, MINUTE_MS} from '../../core/clock';
import {invalid} from '../http/errors';

const HAS_OFFSET = /(Z|[+-]\d\d:\d\d)$/;
const EARLIEST = Date.UTC(1980, 0);
const LATEST = Date.UTC(2200, 0);
/** Screens also show times from the weeks before and after a race. */
const OFFSET_MARGIN_MS = 30 * DAY_MS;

const offsetAt = (timeZone: string, at: number): number =>
  tzOffset(timeZone, new Date(at));

export const checkTimeZone = (timeZone: string): void => {
  try {
    Intl.DateTimeFormat('en', {timeZone});
  } catch {
    throw invalid('Choose a time zone by its name, such as Europe/Paris.');
  }
};

/**
 * Reads an `eventTime`. A local time that the clocks skip is refused, and one
 * that they pass twice is the first.
 */
export const readEventTime = (text: string, timeZone: string): Date => {
  const isLocal = !HAS_OFFSET.test(text);
  const written = Date.parse(isLocal ? `${text}Z` : text);
  if (!(written >= EARLIEST && written < LATEST)) {
    throw invalid('Choose a date from 1980 to 2199.');
  }
  if (!isLocal) {
    return new Date(written);
  }
  const offset = [written - DAY_MS, written + DAY_MS]
    .map(nearby => offsetAt(timeZone, nearby))
    .find(
      minutes => offsetAt(timeZone, written - minutes * MINUTE_MS) === minutes,
    );
  if (offset === undefined) {
    throw invalid(
      `Clocks in ${timeZone} skip ${text.slice(11, 16)} on that day. Choose another time.`,
    );
  }
  return new Date(written - offset * MINUTE_MS);
};

/** The first minute after `from` whose offset differs, given that `to`'s does. */
const changeBetween = (timeZone: string, from: number, to: number): number => {
  if (to - from <= MINUTE_MS) {
    return to;
  }
  const middle = from + Math.floor((to - from) / MINUTE_MS / 2) * MINUTE_MS;
  return offsetAt(timeZone, middle) === offsetAt(timeZone, from)
    ? changeBetween(timeZone, middle, to)
    : changeBetween(timeZone, from, middle);
};

/** The library's `tzScan` is right only to the hour, and Adelaide changes on the half. */
const scanOffsets = (
  timeZone: string,
  startsAt: Date,
  endsAt: Date,
): RaceEvent['utcOffsets'] => {
  const stepMs = 7 * DAY_MS;
  const first =
    Math.floor(startsAt.getTime() / DAY_MS) * DAY_MS - OFFSET_MARGIN_MS;
  const changes = [first];
  for (let at = first; at < endsAt.getTime() + OFFSET_MARGIN_MS; at += stepMs) {
    if (offsetAt(timeZone, at) !== offsetAt(timeZone, at + stepMs)) {
      changes.push(changeBetween(timeZone, at, at + stepMs));
    }
  }
  return changes.map(at => ({
    from: new Date(at).toISOString(),
    minutes: offsetAt(timeZone, at),
  }));
};

const scanned = new LRUCache<string, RaceEvent['utcOffsets']>({max: 1000});

/** Remembered, because every phone of the field asks after a change to its event. */
export const utcOffsetsAround: typeof scanOffsets = (...schedule) => {
  const key = JSON.stringify(schedule);
  const offsets = scanned.get(key) ?? scanOffsets(...schedule);
  scanned.set(key, offsets);
  return offsets;
};
