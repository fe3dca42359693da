import {SECOND_MS} from '../../core/clock';
import type {Clock} from '../../core/clock';
import {readAlerts} from '../alerts/readAlerts';
import type {Db} from '../db/database';
import type {BackgroundService} from '../workers/backgroundService';
import {dispatchOf, frameOf} from './consoleStream';
import type {ConsoleStream, Frame} from './consoleStream';
import {changedBetween} from './moment';
import type {Moment} from './moment';
import {oneAtATime} from './oneAtATime';
import {readChangedTopics, readPresent} from './readLive';
import type {Present} from './readLive';

/** `background` reads markers on its own connections, so an SOS never waits for them. */
export type FeedSources = {db: Db; background: BackgroundService; clock: Clock};

const PING_MS = 5 * SECOND_MS;
/** A stream that cannot be kept up to date ends, so that its console says so. */
const MAX_UNSERVED_MS = 10 * SECOND_MS;

/** Streams that have been told up to the same moment share one reading. */
const byMoment = (
  streams: ConsoleStream[],
  kind: 'markers' | 'news',
): Map<Moment, ConsoleStream[]> => {
  const groups = new Map<Moment, ConsoleStream[]>();
  for (const stream of streams) {
    const moment = stream.bookmark?.[kind];
    if (moment) {
      groups.set(moment, [...(groups.get(moment) ?? []), stream]);
    }
  }
  return groups;
};

/**
 * One event's consoles on this process. It keeps no copy of the race: each console is
 * sent what the database has committed since its bookmark. So a running stream, a
 * resumed one and one that outlived a break are all served alike.
 */
export class Feed {
  readonly streams = new Set<ConsoleStream>();

  constructor(
    private readonly eventId: number,
    private readonly sources: FeedSources,
  ) {}

  readonly snapshot = oneAtATime(() =>
    this.sources.background.readSnapshot(this.eventId),
  );

  /** Markers, pings, and the snapshot for streams that have just opened. */
  readonly sendMarkers = oneAtATime(async () => {
    const {clock} = this.sources;
    const {era, moment, streams} = await this.admit([...this.streams]);
    for (const [since, group] of byMoment(streams, 'markers')) {
      const markers = dispatchOf(await this.markerFrames(since));
      group.forEach(stream => stream.send(markers, {markers: moment}));
    }

    const opening = streams.filter(stream => !stream.bookmark);
    if (opening.length > 0) {
      const snapshot = dispatchOf([frameOf('snapshot', await this.snapshot())]);
      for (const stream of opening) {
        stream.bookmark = {era, markers: moment, news: moment};
        stream.send(snapshot);
      }
    }

    const ping = dispatchOf([frameOf('ping', {now: clock.now()})]);
    for (const stream of streams) {
      stream.servedAt = performance.now();
      if (stream.servedAt - stream.pingedAt >= PING_MS) {
        stream.pingedAt = stream.servedAt;
        stream.send(ping);
      }
    }
  });

  /** Alerts, and what to read again. */
  readonly sendNews = oneAtATime(async () => {
    const opened = [...this.streams].filter(stream => stream.bookmark);
    const {moment, streams} = await this.admit(opened);
    for (const [since, group] of byMoment(streams, 'news')) {
      const news = dispatchOf(await this.newsFrames(since, moment));
      group.forEach(stream => stream.send(news, {news: moment}));
    }
  });

  dropDeadStreams(): void {
    for (const stream of this.streams) {
      if (
        !stream.isOpen ||
        performance.now() - stream.servedAt > MAX_UNSERVED_MS
      ) {
        stream.end();
        this.streams.delete(stream);
      }
    }
  }

  /** Comes before every sending, so staff who have lost access get nothing newer. */
  private async admit(
    asking: ConsoleStream[],
  ): Promise<Present & {streams: ConsoleStream[]}> {
    const present = await readPresent(
      this.sources.db,
      this.eventId,
      asking.map(stream => stream.session),
      this.sources.clock.now(),
    );
    for (const stream of asking) {
      if (!present.admitted.includes(stream.session)) {
        stream.end();
      }
      if (stream.bookmark?.era !== present.era) {
        stream.bookmark = null;
      }
    }
    return {...present, streams: asking.filter(stream => stream.isOpen)};
  }

  private async markerFrames(since: Moment): Promise<Frame[]> {
    const pages = await this.sources.background.readMarkerPages(
      this.eventId,
      since,
    );
    return pages.map(page => frameOf('markers', page));
  }

  private async newsFrames(since: Moment, upTo: Moment): Promise<Frame[]> {
    const {db} = this.sources;
    const [alerts, topics] = await Promise.all([
      readAlerts(db, eb =>
        eb('alerts.eventId', '=', this.eventId).and(
          changedBetween('alerts', since, upTo),
        ),
      ),
      readChangedTopics(db, this.eventId, since, upTo),
    ]);
    const sosFirst = alerts
      .reverse()
      .sort((a, b) => Number(b.type === 'sos') - Number(a.type === 'sos'));
    return [
      ...sosFirst.map(alert => frameOf('alert', alert)),
      ...topics.map(topic => frameOf('changed', topic)),
    ];
  }
}
