import {isUint8Array} from 'node:util/types';
import type {FastifyReply} from 'fastify';
import type {LiveEvents} from '../../core/api/live';
import {isMoment} from './moment';
import type {Moment} from './moment';

/** How far a console has been told. It travels as the id of each event. */
export type Bookmark = {
  /** Moments from before the database was restarted or restored cannot be trusted. */
  era: string;
  markers: Moment;
  news: Moment;
};

/** A server-sent event without its id. One copy serves every console. */
export type Frame = Buffer;

export const frameOf = <Name extends keyof LiveEvents>(
  name: Name,
  data: LiveEvents[Name] | Uint8Array,
): Frame =>
  isUint8Array(data)
    ? Buffer.concat([
        Buffer.from(`event: ${name}\ndata: `),
        data,
        Buffer.from('\n\n'),
      ])
    : Buffer.from(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`);

/** Frames that are sent together. A console resumes after all of them, or before all. */
export type Dispatch = {leading: Buffer; last: Frame} | null;

export const dispatchOf = (frames: Frame[]): Dispatch =>
  frames.length === 0
    ? null
    : {leading: Buffer.concat(frames.slice(0, -1)), last: frames.at(-1)!};

const readBookmark = (lastEventId: string): Bookmark | null => {
  const [era, markers = '', news = ''] = lastEventId.split('/');
  return isMoment(markers) && isMoment(news) ? {era, markers, news} : null;
};

/**
 * About half a minute of the largest field. A console that is further behind shows
 * old positions, and catches up sooner by resuming.
 */
const MAX_BEHIND_BYTES = 4 * 2 ** 20;

/** One console's open `GET /events/:id/live`. */
export class ConsoleStream {
  /** Null until it has had its snapshot. */
  bookmark: Bookmark | null;
  pingedAt = -Infinity;
  /** When it was last brought up to date, in real time. */
  servedAt = performance.now();
  /** Of the one dispatch, such as a snapshot, that may itself be over the limit. */
  private largestUnsentBytes = 0;

  /** `session` is the hash of the token, in hex. */
  constructor(
    private readonly reply: FastifyReply,
    readonly session: string,
    lastEventId: string,
  ) {
    this.bookmark = readBookmark(lastEventId);
    reply.hijack();
    reply.raw.writeHead(200, {
      'content-type': 'text/event-stream; charset=utf-8',
      'cache-control': 'no-cache, no-store, no-transform',
      'x-content-type-options': 'nosniff',
      'x-accel-buffering': 'no',
      connection: 'close',
    });
    reply.raw.flushHeaders();
  }

  get isOpen(): boolean {
    const {raw} = this.reply;
    return !raw.destroyed && !raw.writableEnded;
  }

  send(dispatch: Dispatch, progress: Partial<Bookmark> = {}): void {
    this.bookmark &&= {...this.bookmark, ...progress};
    if (!dispatch || !this.bookmark || !this.isOpen) {
      return;
    }
    const {raw} = this.reply;
    const {leading, last} = dispatch;
    const unsentBytes = raw.writableLength;
    if (unsentBytes > MAX_BEHIND_BYTES + this.largestUnsentBytes) {
      raw.destroy();
      return;
    }
    this.largestUnsentBytes = Math.max(
      Math.min(this.largestUnsentBytes, unsentBytes),
      leading.length + last.length,
    );
    const {era, markers, news} = this.bookmark;
    raw.write(leading);
    raw.write(`id: ${era}/${markers}/${news}\n`);
    raw.write(last);
  }

  end(): void {
    const {raw} = this.reply;
    // Ending politely would wait for a console that has stopped reading.
    if (raw.writableNeedDrain) {
      raw.destroy();
    } else {
      raw.end();
    }
  }
}
