import {SECOND_MS} from '../../core/clock';
import {isDatabaseAway} from '../db/failures';
import {unavailable} from '../http/errors';
import {inTurns} from '../inTurns';

/** Each lane has its own queue and connections, so neither waits for the other. */
export type LaneName = 'live' | 'backlog';

/** `token` identifies the phone. Neither it nor `bodyJson` has been validated. */
export type Queued = {token: string; lane: LaneName; bodyJson: string};

/** Stores a group in one transaction. An error in place of an answer refuses that upload alone. */
export type Commit<Upload, Answer> = (
  group: Upload[],
) => Promise<(Answer | Error)[]>;

type QueueEntry<Upload, Answer> = {
  upload: Upload;
  queuedAt: number;
  resolve(answer: Answer): void;
  reject(error: Error): void;
};

export const CONNECTIONS_PER_LANE = 3;
/** A group stays in flight until it is answered, so live uploads need more to use every connection. */
const GROUPS_PER_LANE = {
  live: 2 * CONNECTIONS_PER_LANE,
  backlog: CONNECTIONS_PER_LANE,
};
/** For each group. An SOS takes a dozen event loop iterations to reach a console, so each must be short. */
const RESPONSES_PER_ITERATION = {live: 8, backlog: 6};
/** About 1,000 points. */
const MAX_GROUP_BODY_LENGTH = 128 * 1024;
const MAX_GROUP_UPLOADS = 200;
/** While a group is in flight, a smaller one is not worth a transaction of its own. */
const MIN_CONCURRENT_GROUP_UPLOADS = 110;
export const MAX_IN_FLIGHT_UPLOADS = GROUPS_PER_LANE.live * MAX_GROUP_UPLOADS;
export const MAX_WAITING_UPLOADS = 6000;
/** By then the phone is about to give up and send it again. */
const MAX_WAIT_MS = 10 * SECOND_MS;

/** Bisects a group whose transaction fails, until only the upload that causes it fails. */
const commitOrBisect = async <Upload, Answer>(
  commit: Commit<Upload, Answer>,
  group: Upload[],
): Promise<(Answer | Error)[]> => {
  try {
    return await commit(group);
  } catch (error) {
    if (group.length === 1 || isDatabaseAway(error)) {
      return group.map(() => error as Error);
    }
    const middleIndex = Math.ceil(group.length / 2);
    return [
      ...(await commitOrBisect(commit, group.slice(0, middleIndex))),
      ...(await commitOrBisect(commit, group.slice(middleIndex))),
    ];
  }
};

/**
 * Uploads that arrive while a transaction is in flight share the next one, so groups
 * grow with the load and a single upload never waits. One phone's uploads keep their order.
 */
export const createGroupCommit = <Upload extends Queued, Answer>(
  commitByLane: Record<LaneName, Commit<Upload, Answer>>,
): ((upload: Upload) => Promise<Answer>) => {
  type Entry = QueueEntry<Upload, Answer>;
  type Lane = {
    name: LaneName;
    queue: Entry[];
    inFlightCount: number;
  };
  type PendingPhone = {
    lane: Lane;
    pendingCount: number;
    inFlightGroup: Entry[] | null;
  };

  const lanes: Record<LaneName, Lane> = {
    live: {name: 'live', queue: [], inFlightCount: 0},
    backlog: {name: 'backlog', queue: [], inFlightCount: 0},
  };
  const pendingPhones = new Map<string, PendingPhone>();
  let isDispatchScheduled = false;

  const settleEntry = (entry: Entry, result: Answer | Error): void => {
    const phone = pendingPhones.get(entry.upload.token)!;
    if (--phone.pendingCount === 0) {
      pendingPhones.delete(entry.upload.token);
    }
    if (result instanceof Error) {
      entry.reject(result);
    } else {
      entry.resolve(result);
    }
  };

  const dequeueGroup = (lane: Lane): Entry[] => {
    const expiredBefore = performance.now() - MAX_WAIT_MS;
    const group: Entry[] = [];
    const remainingEntries: Entry[] = [];
    let bodyLength = 0;
    for (const entry of lane.queue) {
      if (
        bodyLength >= MAX_GROUP_BODY_LENGTH ||
        group.length >= MAX_GROUP_UPLOADS
      ) {
        remainingEntries.push(entry);
        continue;
      }
      const phone = pendingPhones.get(entry.upload.token)!;
      if (phone.inFlightGroup && phone.inFlightGroup !== group) {
        remainingEntries.push(entry);
      } else if (entry.queuedAt < expiredBefore) {
        settleEntry(entry, unavailable());
      } else {
        phone.inFlightGroup = group;
        group.push(entry);
        bodyLength += entry.upload.bodyJson.length;
      }
    }
    lane.queue = remainingEntries;
    return group;
  };

  const commitGroup = async (lane: Lane, group: Entry[]): Promise<void> => {
    lane.inFlightCount++;
    const uploads = group.map(entry => entry.upload);
    const results = await commitOrBisect(commitByLane[lane.name], uploads);
    for (const {token} of uploads) {
      pendingPhones.get(token)!.inFlightGroup = null;
    }
    for await (const slice of inTurns(
      [...group.entries()],
      RESPONSES_PER_ITERATION[lane.name],
    )) {
      slice.forEach(([index, entry]) => settleEntry(entry, results[index]));
    }
    lane.inFlightCount--;
    dispatchGroups();
  };

  /** Backlogs leave the CPU to live uploads while those have more than a group queued. */
  const getGroupLimit = (lane: Lane): number =>
    lane === lanes.backlog && lanes.live.queue.length > MAX_GROUP_UPLOADS
      ? 1
      : GROUPS_PER_LANE[lane.name];

  const canStartGroup = (lane: Lane): boolean =>
    lane.inFlightCount === 0 ||
    (lane.inFlightCount < getGroupLimit(lane) &&
      lane.queue.length >= MIN_CONCURRENT_GROUP_UPLOADS);

  const dispatchGroups = (): void => {
    isDispatchScheduled = false;
    for (const lane of [lanes.live, lanes.backlog]) {
      while (canStartGroup(lane)) {
        const group = dequeueGroup(lane);
        if (group.length === 0) {
          break;
        }
        void commitGroup(lane, group);
      }
    }
  };

  return upload =>
    new Promise((resolve, reject) => {
      const phone = pendingPhones.get(upload.token) ?? {
        lane: lanes[upload.lane],
        pendingCount: 0,
        inFlightGroup: null,
      };
      const {queue} = phone.lane;
      if (queue.length >= MAX_WAITING_UPLOADS) {
        throw unavailable();
      }
      phone.pendingCount++;
      pendingPhones.set(upload.token, phone);
      queue.push({upload, queuedAt: performance.now(), resolve, reject});
      if (queue.length === MIN_CONCURRENT_GROUP_UPLOADS) {
        // The store can work on this group while the remaining sockets are read.
        dispatchGroups();
      } else if (!isDispatchScheduled) {
        isDispatchScheduled = true;
        setImmediate(dispatchGroups);
      }
    });
};
