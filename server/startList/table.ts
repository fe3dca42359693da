import {isUtf8} from 'node:buffer';
import {pipeline} from 'node:stream/promises';
import {CsvError, parse} from 'csv-parse';
import type {Options} from 'csv-parse';
import {parse as parseAtOnce} from 'csv-parse/sync';
import {numberText} from '../../core/format';
import {inTurns} from '../inTurns';
import {recogniseColumns} from './columns';
import type {Column} from './columns';
import {refuseRow} from './problems';

const MAX_ROWS = 100_000;
/** A spreadsheet may save every one of its 1,048,576 rows. */
const MAX_ROWS_WITH_EMPTY = 1_100_000;
const MAX_ROW_BYTES = 64 * 1024;
const MAX_TITLE_ROWS = 50;
const SEPARATORS = [',', ';', '\t', '|'];
const SLICE_BYTES = 16 * 1024;

/** `row` counts as a spreadsheet does: from 1, and with the empty rows. */
export type Row = {row: number; cells: string[]};
export type Header = Row & {separator: string; columns: Column[]};
export type Table = {header: Header; rows: Row[]};

const lenient = (delimiter: string): Options => ({
  delimiter,
  bom: true,
  record_delimiter: ['\r\r\n', '\r\n', '\n', '\r'],
  trim: true,
  relax_quotes: true,
  relax_column_count: true,
  max_record_size: MAX_ROW_BYTES,
});

/** Some exports write `="007"` to make a spreadsheet keep the zeros. */
const unwrap = (cell: string): string => cell.trim().replace(/^="(.*)"$/, '$1');

/** The header is the row, and the separator the one, that gives the most known columns. */
const findHeader = (bytes: Buffer): Header => {
  const opening = bytes.subarray(0, SLICE_BYTES);
  const [header] = SEPARATORS.flatMap(separator =>
    parseAtOnce(opening, {
      ...lenient(separator),
      to: MAX_TITLE_ROWS,
      skip_records_with_error: true,
    }).map((cells, index) => ({
      row: index + 1,
      cells,
      separator,
      columns: recogniseColumns(cells.map(unwrap)),
    })),
  ).sort((a, b) => b.columns.length - a.columns.length);
  if (!header?.columns.length) {
    throw refuseRow(
      1,
      'No header was found. Add a row that names the columns: Bib, Name and Emergency contact.',
    );
  }
  return header;
};

const readRows = async (bytes: Buffer, header: Header): Promise<Row[]> => {
  const headerText = header.cells.join();
  const rows: Row[] = [];
  let row = 0;
  const keep = (cells: string[]): null => {
    // Printed lists repeat the header on each page.
    if (
      ++row > header.row &&
      cells.some(unwrap) &&
      cells.join() !== headerText
    ) {
      rows.push({row, cells: cells.map(unwrap)});
    }
    if (rows.length > MAX_ROWS || row > MAX_ROWS_WITH_EMPTY) {
      throw refuseRow(
        row,
        `A file may hold at most ${numberText(MAX_ROWS)} rows.`,
      );
    }
    return null;
  };
  try {
    await pipeline(
      inTurns(bytes, SLICE_BYTES),
      parse({...lenient(header.separator), on_record: keep}).resume(),
    );
  } catch (error) {
    throw error instanceof CsvError
      ? refuseRow(
          row + 1,
          'This row cannot be read: it is too long, or a quotation mark in it is never closed.',
        )
      : error;
  }
  return rows;
};

export const readTable = async (bytes: Buffer): Promise<Table> => {
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw refuseRow(
      1,
      'The file is not UTF-8 text. Open it in your spreadsheet and save it as CSV UTF-8.',
    );
  }
  const header = findHeader(bytes);
  return {header, rows: await readRows(bytes, header)};
};
