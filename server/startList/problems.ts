import type {RowProblem} from '../../core/api/common';
import {countText} from '../../core/format';
import {invalid} from '../http/errors';

const MAX_LISTED = 1000;

/** The refusal of a whole start list. Its message names the first bad row. */
export const refuseRows = (problems: RowProblem[]): Error => {
  const listed = problems
    .toSorted((a, b) => a.row - b.row)
    .slice(0, MAX_LISTED);
  const more =
    problems.length > 1
      ? ` The file has ${countText(problems.length - 1, 'more problem')}.`
      : '';
  return invalid(
    `Nothing was imported. Row ${listed[0].row}: ${listed[0].message}${more}`,
    listed,
  );
};

export const refuseRow = (row: number, message: string): Error =>
  refuseRows([{row, message}]);
