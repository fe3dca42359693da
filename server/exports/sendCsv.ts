import {stringify} from 'csv-stringify/sync';
import type {FastifyReply} from 'fastify';
import {serializePages} from '../db/serializePages';
import type {PageReader} from '../db/serializePages';

export type Sheet<Row> = {
  columns: Record<string, (row: Row) => string | number | null | undefined>;
  readPage: PageReader<Row>;
};

export const asAttachment = (
  reply: FastifyReply,
  fileName: string,
  type: string,
): FastifyReply =>
  reply
    .type(`${type}; charset=utf-8`)
    .header('content-disposition', `attachment; filename="${fileName}"`);

/** The byte-order mark makes a spreadsheet decode UTF-8. `escape_formulas` keeps every cell as text. */
export const sendCsv = async <Row>(
  reply: FastifyReply,
  fileName: string,
  {columns, readPage}: Sheet<Row>,
): Promise<void> => {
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
  await asAttachment(reply, fileName, 'text/csv').send(
    Buffer.concat([Buffer.from(header), ...pages]),
  );
};
