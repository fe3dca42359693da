import {SECOND_MS} from '../../core/clock';
import {isDatabaseAway} from '../db/failures';
import {unavailable} from '../http/errors';

/** Each lane has its own queue and connections, so neither waits for the other. */
export type LaneName = 'live' | 'backlog';

export type Queued = {phone: string; lane: LaneName; points: number};

/** Stores a group in one transaction. An error in place of an answer refuses that upload alone. */
export type Commit<Upload, Answer> = (
  group: Upload[],
) => Promise<(Answer | Error)[]>;

type Waiting<Upload, Answer> = {
  upload: Upload;
  queuedAt: number;
  resolve(answer: Answer): void;
  reject(error: Error): void;
};

type Lane<Entry> = {waiting: Entry[]; committing: number};

const GROUPS_PER_LANE = 2;
export const GROUPS_AT_ONCE = 2 * GROUPS_PER_LANE;
/** Keeps the work on one group short enough for an SOS to slip in between. */
const GROUP_POINTS = 600;
/** Fewer uploads than this do better to wait for the group under way. */
const SECOND_GROUP_UPLOADS = 64;
export const MAX_WAITING_UPLOADS = 6000;
/** By then the phone is about to give up and send it again. */
const MAX_WAIT_MS = 10 * SECOND_MS;

/**
 * Uploads that arrive while a transaction is under way share the next one, so groups
 * grow with the load and a lone upload never waits. One phone's uploads keep their order.
 */
export const createGroupCommit = <Upload extends Queued, Answer>(
  commit: Commit<Upload, Answer>,
): ((upload: Upload) => Promise<Answer>) => {
  type Entry = Waiting<Upload, Answer>;
  const lanes: Record<LaneName, Lane<Entry>> = {
    live: {waiting: [], committing: 0},
    backlog: {waiting: [], committing: 0},
  };
  const phones = new Map<
    string,
    {lane: Lane<Entry>; unanswered: number; group: Entry[] | null}
  >();
  let dispatchPlanned = false;

  const answer = (entry: Entry, result: Answer | Error): void => {
    const phone = phones.get(entry.upload.phone)!;
    phone.group = null;
    if (--phone.unanswered === 0) {
      phones.delete(entry.upload.phone);
    }
    if (result instanceof Error) {
      entry.reject(result);
    } else {
      entry.resolve(result);
    }
  };

  /** Halves a group that the database refuses, until only the upload at fault fails. */
  const commitOrSplit: Commit<Upload, Answer> = async group => {
    try {
      return await commit(group);
    } catch (error) {
      if (group.length === 1 || isDatabaseAway(error)) {
        return group.map(() => error as Error);
      }
      const half = Math.ceil(group.length / 2);
      return [
        ...(await commitOrSplit(group.slice(0, half))),
        ...(await commitOrSplit(group.slice(half))),
      ];
    }
  };

  const takeGroup = (lane: Lane<Entry>): Entry[] => {
    const tooOld = performance.now() - MAX_WAIT_MS;
    const group: Entry[] = [];
    let points = 0;
    lane.waiting = lane.waiting.filter(entry => {
      if (points >= GROUP_POINTS) {
        return true;
      }
      const phone = phones.get(entry.upload.phone)!;
      if (phone.group && phone.group !== group) {
        return true;
      }
      if (entry.queuedAt < tooOld) {
        answer(entry, unavailable());
      } else {
        phone.group = group;
        group.push(entry);
        points += Math.max(1, entry.upload.points);
      }
      return false;
    });
    return group;
  };

  const commitGroup = async (
    lane: Lane<Entry>,
    group: Entry[],
  ): Promise<void> => {
    lane.committing++;
    const results = await commitOrSplit(group.map(({upload}) => upload));
    group.forEach((entry, at) => answer(entry, results[at]));
    lane.committing--;
    dispatch();
  };

  const hasRoom = ({waiting, committing}: Lane<Entry>): boolean =>
    committing === 0 ||
    (committing < GROUPS_PER_LANE && waiting.length >= SECOND_GROUP_UPLOADS);

  const dispatch = (): void => {
    dispatchPlanned = false;
    for (const lane of [lanes.live, lanes.backlog]) {
      while (hasRoom(lane)) {
        const group = takeGroup(lane);
        if (group.length === 0) {
          break;
        }
        void commitGroup(lane, group);
      }
    }
  };

  return upload =>
    new Promise((resolve, reject) => {
      const phone = phones.get(upload.phone) ?? {
        lane: lanes[upload.lane],
        unanswered: 0,
        group: null,
      };
      const {waiting} = phone.lane;
      if (waiting.length >= MAX_WAITING_UPLOADS) {
        throw unavailable();
      }
      phone.unanswered++;
      phones.set(upload.phone, phone);
      waiting.push({upload, queuedAt: performance.now(), resolve, reject});
      if (!dispatchPlanned) {
        dispatchPlanned = true;
        setImmediate(dispatch);
      }
    });
};
