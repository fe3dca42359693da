import type {Alert} from '../../core/api/alerts';
import {unpackRunner} from '../../core/api/live';
import type {LiveRows, LiveRunner} from '../../core/api/live';
import type {Marker} from '../../core/api/participants';
import {markerOf} from '../../core/rules/marker';
import {staleAt} from '../../core/rules/staleness';
import type {Roster, RosterEntry} from './roster';

type Fix = NonNullable<LiveRunner['fix']>;

/** Mutated by each update, and so is its `fix`: neither is usable as a memo dependency. */
export type Runner = RosterEntry &
  LiveRunner & {
    /** Counts from 0 in order of creation and never changes, for per-runner arrays. */
    index: number;
    marker: Marker;
    /** Server time of the last live row. */
    updatedAt: number;
  };

/** `fix` is null or `fixBuffer`. */
type StoredRunner = Runner & {fixBuffer: Fix};

/** Such a runner's marker is `idle`, so that a finisher who drives away is not drawn as off route. */
const isAccountedFor = ({raceStatus}: Runner): boolean =>
  raceStatus === 'finished' ||
  raceStatus === 'withdrawn' ||
  raceStatus === 'did_not_start';

const createRunner = (entry: RosterEntry, index: number): StoredRunner => ({
  id: entry.id,
  bib: entry.bib,
  name: entry.name,
  courseId: entry.courseId,
  bibKey: entry.bibKey,
  nameKey: entry.nameKey,
  index,
  state: 'registered',
  raceStatus: 'not_started',
  routeStatus: 'unknown',
  stale: false,
  notMoving: false,
  fix: null,
  fixBuffer: {lat: NaN, lon: NaN, at: NaN, progressM: null, battery: null},
  marker: 'idle',
  updatedAt: -Infinity,
});

const updateRunner = (
  runner: StoredRunner,
  live: LiveRunner,
  updatedAt: number,
): void => {
  runner.state = live.state;
  runner.raceStatus = live.raceStatus;
  runner.routeStatus = live.routeStatus;
  runner.stale = live.stale;
  runner.notMoving = live.notMoving;
  runner.fix = live.fix && Object.assign(runner.fixBuffer, live.fix);
  runner.updatedAt = updatedAt;
};

/**
 * Joins the roster to the live rows. Runners and their fixes are allocated once, in bib
 * order, and then mutated. Each redraw scans up to 60,000 of them several times, and
 * objects scattered over the heap make those scans miss the CPU cache.
 */
export class Field {
  /** Replaced by each roster. Numeric keys are faster to look up than strings. */
  byId = new Map<number, StoredRunner>();
  private inBibOrder: StoredRunner[] | null = null;
  private nextIndex = 0;
  /** A snapshot from before the first roster. It stays packed, and is older than `pendingRows`. */
  private pendingSnapshot: LiveRows | null = null;
  /** The newest row of each participant who is not in the roster yet. */
  private readonly pendingRows = new Map<
    number,
    {live: LiveRunner; updatedAt: number}
  >();

  /** Returns the ids that the previous roster had and `roster` lacks. */
  applyRoster(roster: Roster): Set<string> {
    const previousRunners = this.inBibOrder ?? [];
    this.inBibOrder = roster.map(entry => {
      const runner = this.byId.get(Number(entry.id));
      return runner
        ? Object.assign(runner, entry)
        : createRunner(entry, this.nextIndex++);
    });
    this.byId = new Map();
    this.inBibOrder.forEach(runner => this.byId.set(Number(runner.id), runner));

    const pendingRows = [...this.pendingRows];
    this.pendingRows.clear();
    if (this.pendingSnapshot) {
      this.applyRows(this.pendingSnapshot);
      this.pendingSnapshot = null;
    }
    pendingRows.forEach(([id, {live, updatedAt}]) =>
      this.applyRow(id, live, updatedAt),
    );

    return new Set(
      previousRunners
        .map(({id}) => id)
        .filter(id => !this.byId.has(Number(id))),
    );
  }

  applySnapshot(snapshot: LiveRows): void {
    if (this.inBibOrder) {
      this.applyRows(snapshot);
    } else {
      this.pendingSnapshot = snapshot;
      this.pendingRows.clear();
    }
  }

  applyRows({origin, rows}: LiveRows): void {
    for (const row of rows) {
      this.applyRow(row[0], unpackRunner(row, origin), origin.now);
    }
  }

  /** Returns all runners in bib order, with their markers as of `now`, or null before the first roster. */
  getRunners(
    now: number,
    alerts: readonly Alert[],
    feedLost: boolean,
  ): Runner[] | null {
    const sosRunnerIndexes = new Set(
      alerts
        .filter(alert => alert.type === 'sos')
        .map(alert => this.byId.get(Number(alert.participantId))?.index),
    );
    return (
      this.inBibOrder?.map(runner => {
        // While `feedLost`, staleness counts from the time of the last fix.
        const heardAt =
          feedLost && runner.fix ? runner.fix.at : runner.updatedAt;
        runner.stale ||= runner.state === 'tracking' && now >= staleAt(heardAt);
        const hasSos = sosRunnerIndexes.has(runner.index);
        runner.marker =
          isAccountedFor(runner) && !hasSos ? 'idle' : markerOf(runner, hasSos);
        return runner;
      }) ?? null
    );
  }

  private applyRow(id: number, live: LiveRunner, updatedAt: number): void {
    const runner = this.byId.get(id);
    if (runner) {
      updateRunner(runner, live, updatedAt);
    } else {
      this.pendingRows.set(id, {live, updatedAt});
    }
  }
}
