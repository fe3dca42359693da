import type {PhoneState} from '../../core/api/participants';
import type {LocationPoint, UploadRequest} from '../../core/api/points';
import {MINUTE_MS} from '../../core/clock';
import {refusalOf, statusOf} from '../api/client';
import type {Duty, Engine} from './engine';
import {createErrand, TICK_SLACK_MS} from './errand';
import type {Job} from './errand';
import type {News} from './news';
import {askWithTime, linkedSession} from './serverLink';
import type {Session, Stint} from './session';
import {changeStint, interruptStint} from './stint';
import type {QueuedPoint} from './storedFormat';
import {
  hasGps,
  hasUnresolvedSos,
  hasUnsentStop,
  isTracking,
} from './trackerState';

type Uploader = Duty & {
  /** Someone is reading the screen, so news is worth a request a minute. */
  wantNews(): void;
};

const toLocationPoint = ({at, ...point}: QueuedPoint): LocationPoint => ({
  ...point,
  ts: new Date(at).toISOString(),
});

/** Sends START, the points and STOP, one request at a time and in that order. */
export const createUploader = (engine: Engine, news: News): Uploader => {
  const {api, clock, queue, store} = engine;
  let answeredAt = -Infinity;
  let newsWanted = false;

  const sendStart = async (): Promise<void> => {
    try {
      await askWithTime(engine, token =>
        api.changeState(token, {state: 'tracking'}),
      );
      changeStint(engine, {startSent: true});
    } catch (error) {
      const refusal = refusalOf(error);
      if (!refusal || statusOf(error) !== 409) {
        throw error;
      }
      interruptStint(engine, refusal.message);
      changeStint(engine, {startSent: true, stopSent: true});
      news.doubtEntry();
    }
  };

  const sendStop = async (stint: Stint): Promise<void> => {
    const {withdrawing} = stint;
    await askWithTime(engine, token =>
      api.changeState(token, {state: 'stopped', withdrawing}),
    );
    if (engine.session().stint === stint) {
      changeStint(engine, {stopSent: true});
    }
  };

  /** A request that timed out can still reach the server, after the one that replaced it. */
  const repeatIfOvertaken = (stint: Stint, onServer: PhoneState): void => {
    if (stint.stoppedAt === null && onServer !== 'tracking') {
      changeStint(engine, {startSent: false});
    } else if (stint.stopSent && onServer === 'tracking') {
      changeStint(engine, {stopSent: false});
    }
  };

  const sendBatch = async (): Promise<void> => {
    const sessionAtRequest = engine.session();
    const batch = queue.nextBatch();
    const newest = queue.newest();
    const request: UploadRequest = {
      items: batch.map(toLocationPoint),
      latest:
        newest && !batch.includes(newest) ? toLocationPoint(newest) : undefined,
      confirmedMessageIds: news.messagesToConfirm(),
    };
    const response = await askWithTime(engine, token =>
      api.upload(token, request),
    );
    queue.remove(batch);
    queue.advanceNextSeq(response.highestSeq + 1, clock.now());
    answeredAt = clock.steady();
    newsWanted = false;
    news.hear(response, sessionAtRequest);
    if (
      sessionAtRequest.stint &&
      sessionAtRequest.stint === engine.session().stint
    ) {
      repeatIfOvertaken(sessionAtRequest.stint, response.state);
    }
  };

  /** News rides on answers, so a phone with no points to send has to ask for it. */
  const isNewsDue = (session: Session): boolean => {
    const tracking = isTracking(session);
    if (!tracking && news.hasFreshMessages()) {
      return true;
    }
    return (
      clock.steady() - answeredAt >= MINUTE_MS - TICK_SLACK_MS &&
      (hasUnresolvedSos(session) ||
        (tracking ? !hasGps(store.getState(), clock.now()) : newsWanted))
    );
  };

  const selectNextRequest = (session: Session): Job | null => {
    const {stint} = session;
    if (stint && !stint.startSent) {
      return sendStart;
    }
    if (queue.getPointCount() > 0) {
      return sendBatch;
    }
    if (stint && hasUnsentStop(session)) {
      return () => sendStop(stint);
    }
    return isNewsDue(session) ? sendBatch : null;
  };

  const send = async (request: Job): Promise<void> => {
    try {
      await request();
      store.setState({uploadFailing: false});
    } catch (error) {
      store.setState({uploadFailing: linkedSession(engine) !== null});
      throw error;
    }
  };

  const errand = createErrand(engine, () => {
    const session = linkedSession(engine);
    const request = session && selectNextRequest(session);
    return request && (() => send(request));
  });

  return {
    step: errand.step,
    hurry: () => {
      answeredAt = -Infinity;
      errand.hurry();
    },
    wantNews: () => {
      newsWanted = true;
    },
  };
};
