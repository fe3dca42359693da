import type {RaceEvent} from '../../../core/api/events';
import {formatEventTime} from '../../../core/format';

/** A moment as forms hold it: no offset, so the server reads it in the event's zone. */
export const wallClock = (event: RaceEvent, moment: string): string =>
  formatEventTime(event, moment, "yyyy-MM-dd'T'HH:mm");

/** Reads "7", "730", "7.30" and "07:30" alike, since a number pad has no colon. */
export const clockTimeOf = (typed: string): string => {
  const [, hours, minutes = '00'] =
    /^(\d{1,2})(?:[:.h ]?(\d\d))?$/.exec(typed.trim()) ?? [];
  return hours ? `${hours.padStart(2, '0')}:${minutes}` : '';
};
