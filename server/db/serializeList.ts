import {serializePages} from './serializePages';

/** The first rows whose id is above `afterId`, in id order. */
export type ListPage = {afterId: number; limit: number};

type PagedList<Row, Item> = {
  readPage(page: ListPage): Promise<Row[]>;
  toItem(row: Row): Item;
};

/** Returns `{items}` as JSON, built from every page of `readPage`. */
export const serializeList = async <Row extends {id: number}, Item>({
  readPage,
  toItem,
}: PagedList<Row, Item>): Promise<Buffer> => {
  const pages = await serializePages<Row>(
    (lastRow, limit) => readPage({afterId: lastRow?.id ?? 0, limit}),
    rows => Buffer.from(JSON.stringify(rows.map(toItem)).slice(1, -1)),
  );
  const separatedPages = pages
    .flatMap(page => [Buffer.from(','), page])
    .slice(1);
  return Buffer.concat([
    Buffer.from('{"items":['),
    ...separatedPages,
    Buffer.from(']}'),
  ]);
};
