import {isUtf8} from 'node:buffer';
import {pipeline} from 'node:stream/promises';
import {CsvError, parse} from 'csv-parse';
import type {Info, Options} from 'csv-parse';
import {parse as parseSync} from 'csv-parse/sync';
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
export type Header = Row & {
  byteOffset: number;
  separator: string;
  columns: Column[];
};
export type Table = {header: Header; rows: Row[]};

const getParserOptions = (delimiter: string): Options => ({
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

/** Parses the first `MAX_TITLE_ROWS` rows with `separator`, each as a possible header. */
const parseHeaderCandidates = (bytes: Buffer, separator: string): Header[] => {
  const rowOffsets = [0];
  const records = parseSync(bytes.subarray(0, SLICE_BYTES), {
    ...getParserOptions(separator),
    to: MAX_TITLE_ROWS,
    skip_records_with_error: true,
    on_record: (cells, info) => {
      rowOffsets.push(info.bytes);
      return cells;
    },
  });
  return records.map((cells, index) => ({
    row: index + 1,
    byteOffset: rowOffsets[index],
    cells,
    separator,
    columns: recogniseColumns(cells.map(unwrap)),
  }));
};

/** Selects the row and separator that yield the most recognised columns. */
const findHeader = (bytes: Buffer): Header => {
  const [header] = SEPARATORS.flatMap(separator =>
    parseHeaderCandidates(bytes, separator),
  ).sort((a, b) => b.columns.length - a.columns.length);
  if (!header?.columns.length) {
    throw refuseRow(
      1,
      'No header was found. Add a row that names the columns: Bib, Name and Emergency contact.',
    );
  }
  return header;
};

/**
 * csv-parse builds an Error for each record whose length differs from the first record's,
 * which is several times slower. So parsing starts at the header and skips empty lines.
 */
const readRows = async (bytes: Buffer, header: Header): Promise<Row[]> => {
  const headerText = header.cells.join();
  const rows: Row[] = [];
  const getRowNumber = (info: Info): number =>
    header.row - 1 + info.records + info.empty_lines;
  const collectRow = (cells: string[], info: Info): null => {
    const rowNumber = getRowNumber(info);
    // Also drops the header rows that a printed list repeats on each page.
    if (cells.some(unwrap) && cells.join() !== headerText) {
      rows.push({row: rowNumber, cells: cells.map(unwrap)});
    }
    if (rows.length > MAX_ROWS || rowNumber > MAX_ROWS_WITH_EMPTY) {
      throw refuseRow(
        rowNumber,
        `A file may hold at most ${numberText(MAX_ROWS)} rows.`,
      );
    }
    return null;
  };
  const parser = parse({
    ...getParserOptions(header.separator),
    skip_empty_lines: true,
    on_record: collectRow,
  });
  try {
    await pipeline(
      inTurns(bytes.subarray(header.byteOffset), SLICE_BYTES),
      parser.resume(),
    );
  } catch (error) {
    throw error instanceof CsvError
      ? refuseRow(
          getRowNumber(parser.info) + 1,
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
