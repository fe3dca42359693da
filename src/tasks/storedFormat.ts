import {z} from 'zod';
import type {Route, RoutePoint} from '../../core/api/routes';
import {session} from './session';
import type {Position, Session} from './session';

/** Every key carries the format's version, so that a later release can tell what it reads. */
const PREFIX = 'tracker.v1.';

export const SESSION_KEY = `${PREFIX}session`;
export const ROUTE_KEY = `${PREFIX}route`;
export const QUEUES_PREFIX = `${PREFIX}queue.`;

/** A queue's keys name their owner, so that one entry's points never load under another. */
export const queuePrefix = (participantId: string): string =>
  `${QUEUES_PREFIX}${participantId}.`;

export const cursorKey = (participantId: string): string =>
  `${queuePrefix(participantId)}cursor`;

export const pointKey = (participantId: string, seq: number): string =>
  `${queuePrefix(participantId)}${seq}`;

/** Null for a value that is missing or damaged. */
const read = <Value>(
  schema: z.ZodType<Value>,
  text: string | null | undefined,
): Value | null => {
  try {
    return text ? schema.parse(JSON.parse(text)) : null;
  } catch {
    return null;
  }
};

export const readSession = (text: string | null): Session | null =>
  read(session, text);

const cursor = z.object({
  nextSeq: z.number(),
  savedAt: z.number(),
  dropped: z.number(),
});
export type Cursor = z.infer<typeof cursor>;

export const readCursor = (text: string | null | undefined): Cursor | null =>
  read(cursor, text);

export type QueuedPoint = Position & {
  seq: number;
  speedMs: number | null;
  battery: number | null;
};

const number = z.number();
const maybe = number.nullable();
const pointRow = z.tuple([
  number,
  number,
  number,
  number,
  number,
  maybe,
  maybe,
]);

export const writePoint = (point: QueuedPoint): string => {
  const {seq, at, lat, lon, accuracyM, speedMs, battery} = point;
  return JSON.stringify([seq, at, lat, lon, accuracyM, speedMs, battery]);
};

export const readPoint = (text: string | null): QueuedPoint | null => {
  const row = read(pointRow, text);
  if (!row) {
    return null;
  }
  const [seq, at, lat, lon, accuracyM, speedMs, battery] = row;
  return {seq, at, lat, lon, accuracyM, speedMs, battery};
};

/** Six decimals of a degree are about 10 cm. */
export const trimDegrees = (degrees: number): number =>
  Number(degrees.toFixed(6));

export type StoredRoute = Pick<Route, 'id' | 'points'>;

const routeRows = z.object({
  id: z.string(),
  rows: z.array(z.tuple([number, number, number, number])),
});

/** Rows keep 50,000 points under the 2 MB that Android reads as one value. */
export const writeRoute = ({id, points}: StoredRoute): string =>
  JSON.stringify({
    id,
    rows: points.map(({lat, lon, distanceM, gapBefore}) => [
      trimDegrees(lat),
      trimDegrees(lon),
      Math.round(distanceM),
      gapBefore ? 1 : 0,
    ]),
  });

export const readRoute = (text: string | null): StoredRoute | null => {
  const stored = read(routeRows, text);
  return (
    stored && {
      id: stored.id,
      points: stored.rows.map(([lat, lon, distanceM, gap]): RoutePoint =>
        gap ? {lat, lon, distanceM, gapBefore: true} : {lat, lon, distanceM},
      ),
    }
  );
};
