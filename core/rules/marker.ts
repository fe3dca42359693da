import type {LiveRunner} from '../api/live';
import type {Marker} from '../api/participants';

export const markerOf = (
  runner: Pick<LiveRunner, 'state' | 'stale' | 'routeStatus' | 'notMoving'>,
  hasSos: boolean,
): Marker => {
  if (hasSos) {
    return 'sos';
  }
  if (runner.state !== 'tracking') {
    return 'idle';
  }
  if (runner.stale) {
    return 'stale';
  }
  if (runner.routeStatus === 'off') {
    return 'off_route';
  }
  return runner.notMoving ? 'not_moving' : 'active';
};
