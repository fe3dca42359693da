import {stringify} from 'csv-stringify/sync';
import type {Assignment} from '../access/rules';
import type {Db} from '../db/database';
import {serializePages} from '../db/serializePages';
import {readEvent} from '../events/readEvents';
import {createCodeSheet, createLogSheet, createRollCallSheet} from './sheets';
import type {Sheet} from './sheets';

export type ExportName = 'codes' | 'roll-call' | 'incident-log';

/** The byte-order mark makes a spreadsheet decode UTF-8. `escape_formulas` keeps every cell as text. */
const serializeSheet = async <Row>({
  columns,
  readPage,
}: Sheet<Row>): Promise<Buffer> => {
  const cellGetters = Object.values(columns);
  const options = {
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[;\t\r\n]/,
  };
  const header = stringify([Object.keys(columns)], {...options, bom: true});
  const pages = await serializePages(readPage, rows => {
    const records = rows.map(row => cellGetters.map(getCell => getCell(row)));
    return Buffer.from(stringify(records, options));
  });
  return Buffer.concat([Buffer.from(header), ...pages]);
};

export const readCsvExport = async (
  db: Db,
  name: ExportName,
  viewer: Assignment,
): Promise<Buffer> => {
  const event = await readEvent(db, viewer.eventId);
  switch (name) {
    case 'codes':
      return serializeSheet(createCodeSheet(db, viewer, event));
    case 'roll-call':
      return serializeSheet(createRollCallSheet(db, viewer, event));
    case 'incident-log':
      return serializeSheet(createLogSheet(db, viewer, event));
  }
};
