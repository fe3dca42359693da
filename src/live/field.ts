import type {Alert} from '../../core/api/alerts';
import {unpackRunner} from '../../core/api/live';
import type {LiveRows, LiveRunner} from '../../core/api/live';
import type {Marker} from '../../core/api/participants';
import {markerOf} from '../../core/rules/marker';
import {staleAt} from '../../core/rules/staleness';
import type {Roster, RosterEntry} from './roster';

export type Runner = RosterEntry &
  LiveRunner & {
    marker: Marker;
    /** When the server last spoke of them, by its clock. */
    updatedAt: number;
  };

/** Such a runner's marker is `idle`, so that a finisher who drives away is not drawn as off route. */
const isAccountedFor = ({raceStatus}: Runner): boolean =>
  raceStatus === 'finished' ||
  raceStatus === 'withdrawn' ||
  raceStatus === 'did_not_start';

const blankRunner = (id: string): Runner => ({
  id,
  bib: '',
  name: '',
  courseId: '',
  bibKey: '',
  nameKey: '',
  state: 'registered',
  raceStatus: 'not_started',
  routeStatus: 'unknown',
  stale: false,
  notMoving: false,
  fix: null,
  marker: 'idle',
  updatedAt: 0,
});

/**
 * Joins the roster to the live rows. Runners are changed in place: copying
 * 60,000 of them every second would stall the screen.
 */
export class Field {
  readonly byId = new Map<string, Runner>();
  private inBibOrder: Runner[] | null = null;

  /** Returns the ids of those who have been removed since the last one. */
  takeRoster(roster: Roster): Set<string> {
    const removed = new Set(this.inBibOrder?.map(({id}) => id));
    this.inBibOrder = roster.map(entry => {
      removed.delete(entry.id);
      return Object.assign(this.runner(entry.id), entry);
    });
    removed.forEach(id => this.byId.delete(id));
    return removed;
  }

  takeRows({origin, rows}: LiveRows): void {
    for (const row of rows) {
      const live = unpackRunner(row, origin);
      Object.assign(this.runner(live.id), live).updatedAt = origin.now;
    }
  }

  /** Returns all runners in bib order, with their markers as of `now`, or null before the first roster. */
  getRunners(
    now: number,
    alerts: readonly Alert[],
    feedLost: boolean,
  ): Runner[] | null {
    const sosParticipantIds = new Set(
      alerts
        .filter(alert => alert.type === 'sos')
        .map(alert => alert.participantId),
    );
    return (
      this.inBibOrder?.map(runner => {
        // While `feedLost`, staleness counts from the time of the last fix.
        const heardAt =
          feedLost && runner.fix ? runner.fix.at : runner.updatedAt;
        runner.stale ||= runner.state === 'tracking' && now >= staleAt(heardAt);
        const hasSos = sosParticipantIds.has(runner.id);
        runner.marker =
          isAccountedFor(runner) && !hasSos ? 'idle' : markerOf(runner, hasSos);
        return runner;
      }) ?? null
    );
  }

  private runner(id: string): Runner {
    let runner = this.byId.get(id);
    if (!runner) {
      runner = blankRunner(id);
      this.byId.set(id, runner);
    }
    return runner;
  }
}
