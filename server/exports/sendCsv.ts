import {stringify} from 'csv-stringify/sync';
import type {FastifyReply} from 'fastify';

const PAGE_ROWS = 1000;

export type Sheet<Row> = {
  columns: Record<string, (row: Row) => string | number | null | undefined>;
  /** The rows that follow `last`, which is absent for the first page. */
  readPage(last: Row | undefined, limit: number): Promise<Row[]>;
};

export const asAttachment = (
  reply: FastifyReply,
  fileName: string,
  type: string,
): FastifyReply =>
  reply
    .type(`${type}; charset=utf-8`)
    .header('content-disposition', `attachment; filename="${fileName}"`);

/** The byte-order mark makes a spreadsheet read accents rightly, and no cell becomes a formula. */
export const sendCsv = async <Row>(
  reply: FastifyReply,
  fileName: string,
  {columns, readPage}: Sheet<Row>,
): Promise<void> => {
  const cells = Object.values(columns);
  const options = {
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[;\t\r\n]/,
  };
  const parts = [stringify([Object.keys(columns)], {...options, bom: true})];
  let rows: Row[] = [];
  do {
    rows = await readPage(rows.at(-1), PAGE_ROWS);
    parts.push(
      stringify(
        rows.map(row => cells.map(cell => cell(row))),
        options,
      ),
    );
  } while (rows.length === PAGE_ROWS);
  await asAttachment(reply, fileName, 'text/csv').send(parts.join(''));
};
