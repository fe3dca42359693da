import {createParser} from 'eventsource-parser';
import type {LiveEvents} from '../../core/api/live';
import {SECOND_MS} from '../../core/clock';
import {statusOf} from '../api/client';

export type LiveEvent = {
  [Name in keyof LiveEvents]: {name: Name; data: LiveEvents[Name]};
}[keyof LiveEvents];

export type FeedStatus = 'connecting' | 'live' | 'polling' | 'lost' | 'refused';

type StreamRequest = {
  lastEventId: string | undefined;
  onText(text: string): void;
  /** With the HTTP status, or 0 when there was no answer. */
  onEnd(status: number): void;
};

export interface FeedSource {
  /** Returns a function that closes the stream, after which it calls nothing. */
  stream(request: StreamRequest): () => void;
  snapshot(): Promise<LiveEvents['snapshot']>;
}

interface FeedListener {
  onEvents(events: LiveEvent[]): void;
  onStatus(status: FeedStatus): void;
}

export const POLL_MS = 15 * SECOND_MS;
const FIRST_POLL_MS = 3 * SECOND_MS;
const FIRST_RETRY_MS = SECOND_MS;
const LONGEST_RETRY_MS = 15 * SECOND_MS;
/** Several times the server's ping interval. */
const DEAD_AFTER_MS = 25 * SECOND_MS;
/** An XMLHttpRequest keeps its whole answer in memory. */
const REOPEN_AFTER_CHARS = 4_000_000;

const isRefusal = (status?: number): boolean =>
  status === 401 || status === 403 || status === 404;

type Timer = ReturnType<typeof setTimeout>;

/** Follows an event's stream, and polls for as long as the stream is down. */
export class LiveFeed {
  private status: FeedStatus = 'connecting';
  private stopped = false;
  private receiving = false;
  private failures = 0;
  private lastEventId?: string;
  private closeStream?: () => void;
  /** The watchdog while a stream is open, and the next try while none is. */
  private streamTimer?: Timer;
  private pollTimer?: Timer;

  constructor(
    private readonly source: FeedSource,
    private readonly listener: FeedListener,
  ) {}

  start(): void {
    this.open();
    this.pollIn(FIRST_POLL_MS);
  }

  /** For a phone that wakes, whose stream may have died without a word. */
  reconnect(): void {
    if (!this.stopped) {
      this.fail();
      this.open();
    }
  }

  stop(): void {
    this.stopped = true;
    this.close();
    this.stopPolling();
  }

  private open(): void {
    this.close();
    const events: LiveEvent[] = [];
    const parser = createParser({
      onEvent: ({id, event, data}) => {
        events.push({name: event, data: JSON.parse(data)} as LiveEvent);
        this.lastEventId = id ?? this.lastEventId;
      },
    });
    const {lastEventId} = this;
    let chars = 0;

    const onText = (text: string): void => {
      this.receiving = true;
      this.restartWatchdog();
      chars += text.length;
      try {
        parser.feed(text);
      } catch {
        // Whatever was garbled is in the snapshot that a new stream begins with.
        this.lastEventId = undefined;
        this.fail();
        return;
      }
      if (events.length > 0) {
        this.deliver(events.splice(0));
      }
      if (chars > REOPEN_AFTER_CHARS && this.lastEventId !== lastEventId) {
        this.open();
      }
    };

    this.restartWatchdog();
    this.closeStream = this.source.stream({
      lastEventId,
      onText,
      onEnd: status => this.fail(status),
    });
  }

  private close(): void {
    clearTimeout(this.streamTimer);
    this.closeStream?.();
    this.closeStream = undefined;
    this.receiving = false;
  }

  private restartWatchdog(): void {
    clearTimeout(this.streamTimer);
    this.streamTimer = setTimeout(() => this.fail(), DEAD_AFTER_MS);
  }

  private deliver(events: LiveEvent[]): void {
    this.failures = 0;
    this.stopPolling();
    this.listener.onEvents(events);
    this.report('live');
  }

  private fail(status?: number): void {
    this.close();
    const waitMs = Math.min(
      FIRST_RETRY_MS * 2 ** this.failures++,
      LONGEST_RETRY_MS,
    );
    // Spread out, so that a restarted server does not meet every console at once.
    this.streamTimer = setTimeout(
      () => this.open(),
      waitMs * (1 - Math.random() / 4),
    );
    if (this.status === 'polling') {
      return;
    }
    this.report('lost');
    if (isRefusal(status)) {
      // A poll goes through the API client, which signs out on a 401.
      this.pollIn(0);
    } else if (this.pollTimer === undefined) {
      this.pollIn(FIRST_POLL_MS);
    }
  }

  private pollIn(ms: number): void {
    clearTimeout(this.pollTimer);
    this.pollTimer = setTimeout(() => this.poll(), ms);
  }

  private stopPolling(): void {
    clearTimeout(this.pollTimer);
    this.pollTimer = undefined;
  }

  private async poll(): Promise<void> {
    if (this.receiving) {
      // A snapshot is on its way down a slow line, which a second would halve.
      this.pollIn(POLL_MS);
      return;
    }
    const turn = this.pollTimer;
    const [answer] = await Promise.allSettled([this.source.snapshot()]);
    if (turn !== this.pollTimer) {
      return;
    }
    this.pollIn(POLL_MS);
    if (answer.status === 'fulfilled') {
      this.lastEventId = undefined;
      this.listener.onEvents([{name: 'snapshot', data: answer.value}]);
      this.report('polling');
    } else if (isRefusal(statusOf(answer.reason))) {
      this.stop();
      this.report('refused');
    } else {
      this.report('lost');
    }
  }

  private report(status: FeedStatus): void {
    if (status !== this.status) {
      this.status = status;
      this.listener.onStatus(status);
    }
  }
}
