import type {LiveTopic} from '../../core/api/live';
import {SECOND_MS} from '../../core/clock';
import {nextAlarms, NO_ALARMS} from '../../core/rules/alarms';
import type {AppPorts} from '../platform/ports';
import {alertBoard, unansweredSos} from './alertBoard';
import {AlertBook} from './alertBook';
import {Field} from './field';
import {useFieldStore} from './fieldStore';
import type {FieldState} from './fieldStore';
import {LiveFeed, POLL_MS} from './liveFeed';
import type {FeedSource, FeedStatus, LiveEvent} from './liveFeed';
import type {Roster} from './roster';

const REDRAW_MS = SECOND_MS;
export const SOS_REPEAT_MS = 4 * SECOND_MS;
/** How soon a silent runner is noticed to be overdue. */
const REVIEW_ALERTS_MS = 5 * SECOND_MS;

type RaceNeeds = Pick<AppPorts, 'clock' | 'alarm'> & {
  source: FeedSource;
  /** With no topic, anything may have changed while the feed was down. */
  onChanged(topic?: LiveTopic): void;
  onRefused(): void;
};

export type FollowedRace = {
  applyRoster(roster: Roster): void;
  /** For a phone or a tab that comes back to the front. */
  wake(): void;
  stop(): void;
};

/** Keeps the field store up to date from the feed, and sounds the alarms. */
export const followRace = ({
  source,
  clock,
  alarm,
  onChanged,
  onRefused,
}: RaceNeeds): FollowedRace => {
  const field = new Field();
  const book = new AlertBook();
  let memory = NO_ALARMS;
  let serverAheadMs = 0;
  let heardAt: number | null = null;
  let reviewedAt = 0;
  let sosSoundedAt = 0;
  let stopped = false;

  const serverNow = (): number => clock.now() + serverAheadMs;
  /** Also true when a clock has been put back. */
  const hasPassed = (ms: number, since: number): boolean =>
    Math.abs(serverNow() - since) >= ms;

  const reviewAlerts = (now: number): Pick<FieldState, 'board' | 'alarms'> => {
    const {board, alarms} = useFieldStore.getState();
    const alerts = book.newestFirst();
    if (alerts === board?.all && !hasPassed(REVIEW_ALERTS_MS, reviewedAt)) {
      return {board, alarms};
    }
    const next = nextAlarms(memory, alerts, now);
    memory = next.memory;
    reviewedAt = now;
    return {
      board: alertBoard(alerts, now, memory.crossings),
      alarms: next.alarms.length > 0 ? next.alarms : alarms,
    };
  };

  const publishState = (): void => {
    if (heardAt === null || stopped) {
      return;
    }
    const previousState = useFieldStore.getState();
    const now = serverNow();
    const {board, alarms} = reviewAlerts(now);
    const newAlarms = alarms === previousState.alarms ? [] : alarms;
    if (
      newAlarms.some(({alert}) => alert.type === 'sos') ||
      (unansweredSos(board).length > 0 &&
        hasPassed(SOS_REPEAT_MS, sosSoundedAt))
    ) {
      sosSoundedAt = now;
      alarm.sound('sos');
    } else if (newAlarms.length > 0) {
      alarm.sound('alert');
    }
    const feedLost = previousState.status === 'lost';
    const runners = field.getRunners(now, book.newestFirst(), feedLost);
    const runnersById = field.byId;
    useFieldStore.setState({now, heardAt, runners, runnersById, board, alarms});
  };

  const take = ({name, data}: LiveEvent): void => {
    switch (name) {
      case 'snapshot':
        serverAheadMs = data.origin.now - clock.now();
        field.applySnapshot(data);
        book.takeSnapshot(data.alerts);
        return;
      case 'markers':
        return field.applyRows(data);
      case 'alert':
        return book.take(data);
      case 'changed':
        return onChanged(data.topic);
      case 'ping':
        serverAheadMs = data.now - clock.now();
    }
  };

  const requiresImmediatePublish = ({name, data}: LiveEvent): boolean =>
    name === 'snapshot' || (name === 'alert' && data.type === 'sos');

  const onEvents = (events: LiveEvent[]): void => {
    const {now, status} = useFieldStore.getState();
    const afterGap =
      status !== 'live' || events.some(({name}) => name === 'snapshot');
    if (afterGap && status !== 'connecting') {
      onChanged();
    }
    events.forEach(take);
    heardAt = serverNow();
    // Browsers throttle the timers of a hidden tab, so feed events also trigger `publishState`.
    if (
      events.some(requiresImmediatePublish) ||
      hasPassed(2 * REDRAW_MS, now)
    ) {
      publishState();
    }
  };

  const onStatus = (status: FeedStatus): void => {
    useFieldStore.setState({status});
    if (status === 'refused') {
      onRefused();
    }
  };

  const feed = new LiveFeed(source, {onEvents, onStatus});
  const redraw = setInterval(publishState, REDRAW_MS);
  useFieldStore.setState({
    takeAlert(alert) {
      book.take(alert);
      publishState();
    },
  });
  feed.start();

  return {
    applyRoster(roster) {
      const removed = field.applyRoster(roster);
      book.keepOnly(({participantId}) => !removed.has(participantId));
      publishState();
    },
    wake() {
      if (heardAt !== null && hasPassed(POLL_MS, heardAt)) {
        feed.reconnect();
      }
      publishState();
    },
    stop() {
      stopped = true;
      feed.stop();
      clearInterval(redraw);
      useFieldStore.setState(useFieldStore.getInitialState());
    },
  };
};
