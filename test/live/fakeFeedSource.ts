import {packRunner} from '../../core/api/live';

export const buildLiveRows = (runners = [], now = Date.now()) => {
  const origin = {lat: 45, lon: 6, now};
  return {origin, rows: runners.map(runner => packRunner(runner, origin))};
};

/** A `FeedSource` that records its streams, and lets a test write to the newest. */
export class FakeFeedSource {
  streams = [];
  /** While set, each new stream ends at once with this HTTP status. */
  failureStatus = null;
  snapshot = jest.fn(async () => ({...buildLiveRows(), alerts: []}));

  get currentStream() {
    return this.streams.at(-1);
  }

  stream(request) {
    const stream = {...request, openedAt: Date.now(), isClosed: false};
    this.streams.push(stream);
    if (this.failureStatus !== null) {
      void Promise.resolve(this.failureStatus).then(stream.onEnd);
    }
    return () => {
      stream.isClosed = true;
    };
  }

  sendEvent(name, data, id = 'event-1') {
    this.currentStream.onText(
      `id: ${id}\nevent: ${name}\ndata: ${JSON.stringify(data)}\n\n`,
    );
  }

  sendPing(id) {
    this.sendEvent('ping', {now: Date.now()}, id);
  }

  /** Ends the current stream and every later one. */
  failStreams(status = 0) {
    this.failureStatus = status;
    this.currentStream.onEnd(status);
  }

  /** Fails streams and snapshot requests. */
  disconnect() {
    this.snapshot.mockRejectedValue(new Error('Network Error'));
    this.failStreams();
  }
}
