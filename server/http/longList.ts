import type {FastifyReply} from 'fastify';
import {sendJson} from './jsonInTurns';

const PAGE_ROWS = 1500;

/** The first rows whose id is above `afterId`, in id order. */
export type ListPage = {afterId: number; limit: number};

type LongList<Row, Item> = {
  readPage(page: ListPage): Promise<Row[]>;
  toItem(row: Row): Item;
};

/** Answers `{items}` for a whole field, a page at a time, so that an SOS gets in between. */
export const sendLongList = async <Row extends {id: number}, Item>(
  reply: FastifyReply,
  {readPage, toItem}: LongList<Row, Item>,
): Promise<void> => {
  const parts = [Buffer.from('{"items":[')];
  let rows = await readPage({afterId: 0, limit: PAGE_ROWS});
  while (rows.length > 0) {
    const items = JSON.stringify(rows.map(toItem)).slice(1, -1);
    parts.push(Buffer.from(parts.length > 1 ? `,${items}` : items));
    rows =
      rows.length < PAGE_ROWS
        ? []
        : await readPage({afterId: rows[PAGE_ROWS - 1].id, limit: PAGE_ROWS});
  }
  parts.push(Buffer.from(']}'));
  await sendJson(reply, Buffer.concat(parts));
};
