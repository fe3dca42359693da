import {AxiosError} from 'axios';
import {MINUTE_MS, SECOND_MS} from '../../core/clock';
import {LiveFeed} from '../../src/live/liveFeed';
import {NOW} from './builders';
import {FakeFeedSource} from './fakeFeedSource';

const MEGABYTE_OF_TEXT = 'x'.repeat(2 ** 20);

let source;
let feed;
let events;
let statuses;

beforeEach(() => {
  jest.useFakeTimers({now: NOW});
  source = new FakeFeedSource();
  events = [];
  statuses = [];
  feed = new LiveFeed(source, {
    onEvents: batch => events.push(...batch),
    onStatus: status => statuses.push(status),
  });
  feed.start();
});

afterEach(() => {
  feed.stop();
  jest.useRealTimers();
});

const advanceToNextStream = async () => {
  const streamCount = source.streams.length;
  while (source.streams.length === streamCount) {
    await jest.advanceTimersToNextTimerAsync();
  }
};

describe('stream', () => {
  test('an event split across chunks is delivered once, complete', () => {
    source.currentStream.onText('event: ping\ndata: {"no');
    source.currentStream.onText('w":5}\n\n');
    expect(events).toEqual([{name: 'ping', data: {now: 5}}]);
  });

  test('a healthy stream is neither polled nor reopened', async () => {
    for (let pingCount = 0; pingCount < 24; pingCount++) {
      source.sendPing();
      await jest.advanceTimersByTimeAsync(5 * SECOND_MS);
    }
    expect(source.snapshot).not.toHaveBeenCalled();
    expect(source.streams).toHaveLength(1);
  });

  test('after 4 MB it reopens from the last event id and stays live', () => {
    for (const id of ['a', 'b', 'c', 'd']) {
      source.sendEvent('markers', MEGABYTE_OF_TEXT, id);
    }
    expect(source.streams).toMatchObject([
      {lastEventId: undefined, isClosed: true},
      {lastEventId: 'd', isClosed: false},
    ]);
    expect(statuses).toEqual(['live']);
  });

  test('a first snapshot larger than 4 MB is not interrupted', () => {
    source.currentStream.onText(
      `id: a\nevent: snapshot\ndata: "${MEGABYTE_OF_TEXT.repeat(5)}`,
    );
    source.currentStream.onText('"\n\n');
    expect(events.map(({name}) => name)).toEqual(['snapshot']);
  });

  test('25 s without data reports the feed as lost', async () => {
    source.sendPing();
    await jest.advanceTimersByTimeAsync(25 * SECOND_MS - 1);
    expect(statuses).toEqual(['live']);
    await jest.advanceTimersByTimeAsync(1);
    expect(statuses).toEqual(['live', 'lost']);
  });

  test('invalid JSON reopens the stream without a last event id', async () => {
    source.sendPing('a');
    source.currentStream.onText('event: alert\ndata: {\n\n');
    await advanceToNextStream();
    expect(source.currentStream.lastEventId).toBeUndefined();
  });

  test('stop closes the stream and clears every timer', () => {
    feed.stop();
    expect(source.currentStream.isClosed).toBe(true);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('reconnection', () => {
  test('it resumes from the last event id', async () => {
    source.sendPing('a');
    source.currentStream.onEnd(0);
    await advanceToNextStream();
    expect(source.currentStream.lastEventId).toBe('a');
  });

  test('the delay doubles from 1 s to 15 s, less up to 25% jitter', async () => {
    source.disconnect();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    [1000, 2000, 4000, 8000, 15_000, 15_000].forEach((expectedMs, index) => {
      const delayMs =
        source.streams[index + 1].openedAt - source.streams[index].openedAt;
      expect(delayMs).toBeGreaterThanOrEqual(expectedMs * 0.75);
      expect(delayMs).toBeLessThanOrEqual(expectedMs);
    });
  });

  test('a delivered event resets the delay', async () => {
    source.disconnect();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    source.failureStatus = null;
    await advanceToNextStream();
    source.sendPing();
    const failedAt = Date.now();
    source.currentStream.onEnd(0);
    await advanceToNextStream();
    expect(Date.now() - failedAt).toBeLessThanOrEqual(SECOND_MS);
  });
});

describe('polling fallback', () => {
  beforeEach(() => source.sendPing());

  test('it polls 3 s after the stream fails, then every 15 s', async () => {
    source.failStreams(502);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    const pollOffsetsMs = events
      .filter(({name}) => name === 'snapshot')
      .map(({data}) => data.origin.now - NOW);
    expect(pollOffsetsMs).toEqual([3000, 18_000, 33_000, 48_000]);
    expect(statuses).toEqual(['live', 'lost', 'polling']);
  });

  test('it polls while a proxy buffers the open stream', async () => {
    await jest.advanceTimersByTimeAsync(30 * SECOND_MS);
    expect(statuses.at(-1)).toBe('polling');
  });

  test('it stops polling when the stream recovers', async () => {
    source.failStreams();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    source.failureStatus = null;
    await advanceToNextStream();
    source.sendPing();
    source.snapshot.mockClear();
    await jest.advanceTimersByTimeAsync(20 * SECOND_MS);
    expect(source.snapshot).not.toHaveBeenCalled();
    expect(statuses.at(-1)).toBe('live');
  });

  test('a failed poll changes the status from polling to lost', async () => {
    source.failStreams();
    await jest.advanceTimersByTimeAsync(3 * SECOND_MS);
    source.snapshot.mockRejectedValue(new Error('Network Error'));
    await jest.advanceTimersByTimeAsync(15 * SECOND_MS);
    expect(statuses.slice(-2)).toEqual(['polling', 'lost']);
  });

  test('a poll that resolves after the stream has recovered is discarded', async () => {
    let resolveSnapshot;
    source.snapshot.mockReturnValue(
      new Promise(resolve => (resolveSnapshot = resolve)),
    );
    source.currentStream.onEnd(0);
    await jest.advanceTimersByTimeAsync(3 * SECOND_MS);
    source.sendPing();
    resolveSnapshot({});
    await jest.advanceTimersByTimeAsync(0);
    expect(events.map(({name}) => name)).toEqual(['ping', 'ping']);
  });

  test.each([401, 403, 404])('status %i stops the feed', async status => {
    source.snapshot.mockRejectedValue(
      Object.assign(new AxiosError(), {response: {status}}),
    );
    source.failStreams(status);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(statuses.at(-1)).toBe('refused');
    expect(source.streams).toHaveLength(1);
  });
});
