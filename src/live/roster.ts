import type {RosterRow} from '../../core/api/participants';
import {byBib, searchable} from './search';
import type {Searchable} from './search';

export type RosterEntry = Searchable & {
  id: string;
  name: string;
  courseId: string;
};

/** An event's participants, in bib order. */
export type Roster = readonly RosterEntry[];

export const rosterOf = (rows: RosterRow[]): Roster =>
  rows
    .map(([id, bib, name, courseId]) => {
      const {bibKey, nameKey} = searchable(bib, name);
      return {id, bib, name, courseId, bibKey, nameKey};
    })
    .sort(byBib);
