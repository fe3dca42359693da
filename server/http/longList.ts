import type {FastifyReply} from 'fastify';
import {serializePages} from '../db/serializePages';
import {sendJson} from './jsonInTurns';

/** The first rows whose id is above `afterId`, in id order. */
export type ListPage = {afterId: number; limit: number};

type LongList<Row, Item> = {
  readPage(page: ListPage): Promise<Row[]>;
  toItem(row: Row): Item;
};

/** Responds with `{items}`, built from every page of `readPage`. */
export const sendLongList = async <Row extends {id: number}, Item>(
  reply: FastifyReply,
  {readPage, toItem}: LongList<Row, Item>,
): Promise<void> => {
  const pages = await serializePages<Row>(
    (lastRow, limit) => readPage({afterId: lastRow?.id ?? 0, limit}),
    rows => Buffer.from(JSON.stringify(rows.map(toItem)).slice(1, -1)),
  );
  const separatedPages = pages
    .flatMap(page => [Buffer.from(','), page])
    .slice(1);
  await sendJson(
    reply,
    Buffer.concat([
      Buffer.from('{"items":['),
      ...separatedPages,
      Buffer.from(']}'),
    ]),
  );
};
