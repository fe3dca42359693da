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

/** The seqs skipped at each launch: an upper bound on the points sent while writes failed. */
const LAUNCH_SEQ_GAP = 10_000;

/** A correction of the clock is only as exact as the request that brought it was quick. */
const CORRECTION_DOUBT_MS = 10 * SECOND_MS;

const NO_CURSOR: Cursor = {nextSeq: 0, savedAt: 0, dropped: 0};

type Counts = {queued: number; dropped: number};

type UnnumberedPoint = Omit<QueuedPoint, 'seq'>;

/** One participant's unsent points, oldest first. Changes are saved by the disk's next flush. */
export class PointQueue {
  private readonly disk: Disk;
  private readonly onCount: (counts: Counts) => void;
  private owner = '';
  private points: QueuedPoint[] = [];
  /** Recorded while no seq is known to be unused. They are newer than all of `points`. */
  private unnumberedPoints: UnnumberedPoint[] = [];
  /** The first seq of the launch gap. Null once `cursor.nextSeq` is known to be unused. */
  private gapStartSeq: number | null = null;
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
    this.firstOwnSeq = (this.newest()?.seq ?? -1) + 1;
    this.publishCounts();
  }

  clear(): void {
    this.disk.remove(cursorKey(this.owner));
    this.cursor = NO_CURSOR;
    this.gapStartSeq = null;
    this.unnumberedPoints = [];
    this.remove(this.points);
  }

  lastSavedAt(): number {
    return this.cursor.savedAt;
  }

  /**
   * Points are uploaded even when writes fail, so an earlier process may have used seqs
   * beyond the stored cursor, and the server would discard a reused seq as a duplicate.
   * Suspends numbering until `commitLaunchGap` or `advanceNextSeq` gives an unused seq.
   */
  skipLaunchGap(): void {
    this.gapStartSeq = Math.max(this.cursor.nextSeq, this.firstOwnSeq);
    this.moveCursor({nextSeq: this.gapStartSeq + LAUNCH_SEQ_GAP});
  }

  /** Resumes numbering after the launch gap, if the cursor can be written. */
  async commitLaunchGap(): Promise<void> {
    if (this.gapStartSeq !== null && (await this.disk.flush())) {
      this.gapStartSeq = null;
      this.assignSeqs();
    }
  }

  /** Numbers new points from `unusedSeq` or higher. The server has stored no seq that high. */
  advanceNextSeq(unusedSeq: number, now: number): void {
    const localSeq = this.gapStartSeq ?? this.cursor.nextSeq;
    const nextSeq = Math.max(unusedSeq, localSeq, this.firstOwnSeq);
    if (nextSeq !== this.cursor.nextSeq) {
      this.moveCursor({nextSeq, savedAt: now});
    }
    this.gapStartSeq = null;
    this.assignSeqs();
  }

  addPoint(point: UnnumberedPoint): void {
    if (this.getPointCount() >= MAX_QUEUED_POINTS) {
      this.dropOldestPoint();
    }
    this.unnumberedPoints.push(point);
    if (this.gapStartSeq === null) {
      this.assignSeqs();
    }
    this.publishCounts();
  }

  getPointCount(): number {
    return this.points.length + this.unnumberedPoints.length;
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
    this.publishCounts();
  }

  /** Applies a clock correction of `shiftMs` to the points recorded with the clock error. */
  correctTimestamps(shiftMs: number, now: number): void {
    if (Math.abs(shiftMs) <= CORRECTION_DOUBT_MS) {
      return;
    }
    // RaceClock compensates for a backward jump, so a slow clock dates from before this launch.
    const affectedPoints =
      shiftMs > 0
        ? this.points.filter(({seq}) => seq >= this.firstOwnSeq)
        : this.sinceLeap(-shiftMs, now - shiftMs);
    for (const point of [...affectedPoints, ...this.unnumberedPoints]) {
      point.at = Math.min(now, point.at + shiftMs);
    }
    affectedPoints.forEach(point => this.store(point));
    this.moveCursor({savedAt: now});
  }

  private assignSeqs(): void {
    for (const unnumberedPoint of this.unnumberedPoints.splice(0)) {
      const point = {...unnumberedPoint, seq: this.cursor.nextSeq};
      this.points.push(point);
      this.store(point);
      this.moveCursor({nextSeq: point.seq + 1, savedAt: point.at});
    }
  }

  private dropOldestPoint(): void {
    const oldestPoint = this.points.shift();
    if (oldestPoint) {
      this.erase(oldestPoint.seq);
    } else {
      this.unnumberedPoints.shift();
    }
    this.moveCursor({dropped: this.cursor.dropped + 1});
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

  private publishCounts(): void {
    this.onCount({queued: this.getPointCount(), dropped: this.cursor.dropped});
  }
}
