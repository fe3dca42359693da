import {UTCDate} from '@date-fns/utc';
import {format} from 'date-fns';
import type {RaceEvent} from './api/events';
import {MINUTE_MS, SECOND_MS} from './clock';
import type {LatLon} from './geo';

type Zoned = Pick<RaceEvent, 'utcOffsets'>;
type Moment = string | number;

/** Shifts `time` by the event's UTC offset, so that its UTC fields hold the event's local time. */
export const toEventLocalMs = ({utcOffsets}: Zoned, time: Moment): number => {
  const epochMs = new Date(time).getTime();
  const offset =
    utcOffsets.findLast(({from}) => Date.parse(from) <= epochMs) ??
    utcOffsets[0];
  return epochMs + offset.minutes * MINUTE_MS;
};

/** Formats `time` in the event's time zone, regardless of the device's. */
export const formatEventTime = (
  event: Zoned,
  time: Moment,
  pattern: string = 'HH:mm',
): string => format(new UTCDate(toEventLocalMs(event, time)), pattern);

export const eventDateText = (event: Zoned, moment: Moment): string =>
  formatEventTime(event, moment, 'EEE d MMM yyyy, HH:mm');

export const spanText = (ms: number): string => {
  const seconds = Math.max(0, Math.floor(ms / SECOND_MS));
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  if (minutes === 0) {
    return `${seconds} s`;
  }
  if (hours === 0) {
    return `${minutes} min`;
  }
  return hours < 48
    ? `${hours} h ${minutes % 60} min`
    : `${Math.floor(hours / 24)} days`;
};

export const agoText = (ms: number): string => `${spanText(ms)} ago`;

const kilometres = (metres: number): string => (metres / 1000).toFixed(1);

export const lengthText = (metres: number): string =>
  metres < 999.5 ? `${Math.round(metres)} m` : `${kilometres(metres)} km`;

/** A place along the route, as rescuers say it. */
export const routeKmText = (metres: number): string =>
  `km ${kilometres(metres)}`;

export const coordinatesText = ({lat, lon}: LatLon): string =>
  `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

export const numberText = (count: number): string => count.toLocaleString('en');

export const countText = (
  count: number,
  one: string,
  many: string = `${one}s`,
): string => `${numberText(count)} ${count === 1 ? one : many}`;
