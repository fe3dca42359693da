import {setImmediate} from 'node:timers/promises';

/** Returns up to `limit` rows after `lastRow`, which is undefined for the first page. */
export type PageReader<Row> = (
  lastRow: Row | undefined,
  limit: number,
) => Promise<Row[]>;

/** Small enough that serialising one page does not delay the live markers. */
const PAGE_SIZE = 1500;

/** Serialises each non-empty page while PostgreSQL reads the next. */
export const serializePages = async <Row>(
  readPage: PageReader<Row>,
  serializePage: (rows: Row[]) => Buffer,
): Promise<Buffer[]> => {
  const serializedPages: Buffer[] = [];
  let rows = await readPage(undefined, PAGE_SIZE);
  while (rows.length > 0) {
    const isLastPage = rows.length < PAGE_SIZE;
    const [nextRows, serializedPage] = await Promise.all([
      isLastPage ? [] : readPage(rows.at(-1), PAGE_SIZE),
      // Deferred, so that the query above is sent first.
      setImmediate(rows).then(serializePage),
    ]);
    serializedPages.push(serializedPage);
    rows = nextRows;
  }
  return serializedPages;
};
