import type {RowProblem} from '../../core/api/common';
import {foldBib, foldText} from '../../core/foldText';
import {inTurns} from '../inTurns';
import {refuseRows} from './problems';
import type {Entry, StartList} from './readStartList';

export type Entered = {
  id: number;
  bib: string;
  name: string;
  courseId: number;
  code: string | null;
};

export type ImportPlan = {
  additions: Entry[];
  updates: {entry: Entry; entered: Entered}[];
};

/** A corrected accent, case or word order is still the same person. */
const nameKey = (name: string): string =>
  foldText(name)
    .split(/[\s,.-]+/)
    .filter(Boolean)
    .sort()
    .join(' ');

const clashWith = (entered: Entered, entry: Entry): string | undefined => {
  if (entered.bib.toLowerCase() !== entry.bib.toLowerCase()) {
    return `Bib ${entry.bib} differs from bib ${entered.bib} (${entered.name}) only by leading zeros. A spreadsheet may have dropped them: format the column as text.`;
  }
  if (
    entered.code &&
    entered.name !== entry.name &&
    nameKey(entered.name) !== nameKey(entry.name)
  ) {
    return `Bib ${entry.bib} already has a code, issued to ${entered.name}, not ${entry.name}. Edit or remove that participant first.`;
  }
};

/** Matches the list to those already entered, by bib. One problem refuses it all. */
export const planImport = async (
  list: StartList,
  field: Entered[],
): Promise<ImportPlan> => {
  const byBib = new Map(field.map(entered => [foldBib(entered.bib), entered]));
  const seen = new Map<string, Entry>();
  const plan: ImportPlan = {additions: [], updates: []};
  const problems: RowProblem[] = [...list.problems];

  for await (const slice of inTurns(list.entries, 5000)) {
    for (const entry of slice) {
      const bib = foldBib(entry.bib);
      const entered = byBib.get(bib);
      const twin = seen.get(bib);
      seen.set(bib, twin ?? entry);

      const message = twin
        ? `Bib ${entry.bib} is a duplicate: row ${twin.row} has bib ${twin.bib}.`
        : entered && clashWith(entered, entry);
      if (message) {
        problems.push({row: entry.row, message});
      } else if (entered) {
        plan.updates.push({entry, entered});
      } else {
        plan.additions.push(entry);
      }
    }
  }

  if (problems.length > 0) {
    throw refuseRows(problems);
  }
  return plan;
};
