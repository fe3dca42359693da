import {MAX_BATCH_POINTS} from '../../core/api/points';
import {SECOND_MS} from '../../core/clock';
import type {Disk} from './disk';
import {
  cursorKey,
  pointKey,
  queuePrefix,
  QUEUES_PREFIX,
  readCursor,
  readPoint,
  writePoint,
} from './storedFormat';
import type {Cursor, QueuedPoint} from './storedFormat';

export const MAX_QUEUED_POINTS = 5000;

/** Less than the shortest interval that an event can have. */
const FASTEST_POINT_MS = 4 * SECOND_MS;

/** A correction of the clock is only as exact as the request that brought it was quick. */
const CORRECTION_DOUBT_MS = 10 * SECOND_MS;

const NO_CURSOR: Cursor = {nextSeq: 0, savedAt: 0, dropped: 0};

type Counts = {queued: number; dropped: number};

/** One participant's unsent points, oldest first. Changes are saved by the disk's next flush. */
export class PointQueue {
  private readonly disk: Disk;
  private readonly onCount: (counts: Counts) => void;
  private owner = '';
  private points: QueuedPoint[] = [];
  private cursor = NO_CURSOR;
  private firstOwnSeq = 0;

  constructor(disk: Disk, onCount: (counts: Counts) => void) {
    this.disk = disk;
    this.onCount = onCount;
  }

  /** Loads what is stored for this participant, and deletes anyone else's. */
  async open(participantId: string): Promise<void> {
    const keys = await this.disk.keysUnder(QUEUES_PREFIX);
    const isOwn = (key: string): boolean =>
      key.startsWith(queuePrefix(participantId));
    const {[cursorKey(participantId)]: cursor, ...points} =
      await this.disk.read(keys.filter(isOwn));
    keys.filter(key => !isOwn(key)).forEach(this.disk.remove);
    this.owner = participantId;
    this.cursor = readCursor(cursor) ?? NO_CURSOR;
    this.points = Object.values(points)
      .flatMap(text => readPoint(text) ?? [])
      .sort((a, b) => a.seq - b.seq);
    this.count();
  }

  clear(): void {
    this.disk.remove(cursorKey(this.owner));
    this.cursor = NO_CURSOR;
    this.remove(this.points);
  }

  lastSavedAt(): number {
    return this.cursor.savedAt;
  }

  /** Numbers new points from `seq`, unless that would repeat a number. */
  numberFrom(seq: number, now: number): void {
    const afterQueued = (this.newest()?.seq ?? -1) + 1;
    this.firstOwnSeq = Math.max(seq, this.cursor.nextSeq, afterQueued);
    this.moveCursor({nextSeq: this.firstOwnSeq, savedAt: now});
  }

  /**
   * Points are sent even when they cannot be saved, so an earlier process may have used
   * numbers past the cursor. This skips as many as it could have used by `now`.
   */
  skipUnsavedNumbers(now: number): void {
    const {nextSeq, savedAt} = this.cursor;
    const skipped = Math.ceil((now - savedAt) / FASTEST_POINT_MS);
    this.numberFrom(nextSeq + skipped, now);
  }

  add(sample: Omit<QueuedPoint, 'seq'>): void {
    const point = {...sample, seq: this.cursor.nextSeq};
    this.points.push(point);
    this.store(point);
    const excess = Math.max(0, this.points.length - MAX_QUEUED_POINTS);
    this.points.splice(0, excess).forEach(({seq}) => this.erase(seq));
    this.moveCursor({
      nextSeq: point.seq + 1,
      savedAt: point.at,
      dropped: this.cursor.dropped + excess,
    });
    this.count();
  }

  nextBatch(): QueuedPoint[] {
    return this.points.slice(0, MAX_BATCH_POINTS);
  }

  newest(): QueuedPoint | undefined {
    return this.points.at(-1);
  }

  remove(points: QueuedPoint[]): void {
    const seqs = new Set(points.map(({seq}) => seq));
    seqs.forEach(seq => this.erase(seq));
    this.points = this.points.filter(({seq}) => !seqs.has(seq));
    this.count();
  }

  /** The clock has been corrected by `shiftMs`: so are the points that it stamped wrongly. */
  restamp(shiftMs: number, now: number): void {
    if (Math.abs(shiftMs) <= CORRECTION_DOUBT_MS) {
      return;
    }
    // A clock falls behind only while the app is dead, since RaceClock sees it go back.
    const wrong =
      shiftMs > 0
        ? this.points.filter(({seq}) => seq >= this.firstOwnSeq)
        : this.sinceLeap(-shiftMs, now - shiftMs);
    for (const point of wrong) {
      point.at = Math.min(now, point.at + shiftMs);
      this.store(point);
    }
    this.moveCursor({savedAt: now});
  }

  /** A clock that leapt ahead left a gap as long between two stamps, unless it leapt before them all. */
  private sinceLeap(leapMs: number, wrongNow: number): QueuedPoint[] {
    const lastRight = this.points.findLastIndex(
      ({at}, index) =>
        (this.points[index + 1]?.at ?? wrongNow) - at >=
        leapMs - CORRECTION_DOUBT_MS,
    );
    return this.points.slice(lastRight + 1);
  }

  private store(point: QueuedPoint): void {
    this.disk.set(pointKey(this.owner, point.seq), writePoint(point));
  }

  private erase(seq: number): void {
    this.disk.remove(pointKey(this.owner, seq));
  }

  private moveCursor(change: Partial<Cursor>): void {
    this.cursor = {...this.cursor, ...change};
    this.disk.set(cursorKey(this.owner), JSON.stringify(this.cursor));
  }

  private count(): void {
    this.onCount({queued: this.points.length, dropped: this.cursor.dropped});
  }
}
