import {SECOND_MS} from '../../core/clock';
import type {Foundation} from '../context';
import {isDatabaseAway} from '../db/failures';
import {listenForChanges} from './changeBus';
import type {ConsoleStream} from './consoleStream';
import {Feed} from './feed';
import {openFeedDatabase} from './readLive';

export type Feeds = {
  follow(eventId: number, stream: ConsoleStream): void;
  snapshot(eventId: number): Promise<Uint8Array>;
  /** Ends every stream, and any that opens later. */
  endStreams(): void;
  close(): Promise<void>;
};

const MARKERS_MS = SECOND_MS;

export const createFeeds = (foundation: Foundation): Feeds => {
  const {settings, clock, jobs, log, background} = foundation;
  const sources = {
    db: openFeedDatabase(settings.databaseUrl),
    clock,
    background,
  };
  const feeds = new Map<number, Feed>();
  let isEnding = false;

  const feedOf = (eventId: number): Feed => {
    const feed = feeds.get(eventId) ?? new Feed(eventId, sources);
    feeds.set(eventId, feed);
    return feed;
  };

  // Nothing is lost by a failure: the bookmarks stay, and the next round tries again.
  const noteFailure = (err: unknown): void => {
    if (!isEnding && !isDatabaseAway(err)) {
      log.error({err}, 'The live stream could not be read');
    }
  };

  const serve = (feed: Feed): void => {
    feed.sendMarkers().then(feed.sendNews).catch(noteFailure);
  };

  const bus = listenForChanges(foundation, eventId =>
    feeds.get(eventId)?.sendNews().catch(noteFailure),
  );

  jobs.every('live streams', MARKERS_MS, async () => {
    for (const [eventId, feed] of feeds) {
      feed.dropDeadStreams();
      if (feed.streams.size > 0) {
        serve(feed);
      } else {
        feeds.delete(eventId);
      }
    }
  });

  return {
    follow: (eventId, stream) => {
      if (isEnding) {
        stream.end();
        return;
      }
      const feed = feedOf(eventId);
      feed.streams.add(stream);
      serve(feed);
    },
    snapshot: eventId => feedOf(eventId).snapshot(),
    endStreams: () => {
      isEnding = true;
      feeds.forEach(feed => feed.streams.forEach(stream => stream.end()));
    },
    close: async () => {
      await Promise.all([bus.close(), sources.db.destroy()]);
    },
  };
};
