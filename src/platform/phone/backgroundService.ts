import type {AppRegistry} from 'react-native';
import type {Spec as RaceKeeper} from '../specs/NativeRaceKeeper';
import type {BackgroundService} from '../trackerPorts';

/** RaceKeeperService.kt starts this task. */
const HEADLESS_TASK = 'RaceKeeper';

export const createBackgroundService = (
  keeper: RaceKeeper,
  registry: Pick<typeof AppRegistry, 'registerHeadlessTask'>,
): BackgroundService => {
  const taskEnds: (() => void)[] = [];
  // False at first: a restarted service opens its task before the tracker has resumed.
  let stopped = false;

  // Android pauses JavaScript's timers in the background unless a task is open.
  registry.registerHeadlessTask(HEADLESS_TASK, () => async () => {
    if (!stopped) {
      await new Promise<void>(end => taskEnds.push(end));
    }
  });

  return {
    start(stopAtMs) {
      stopped = false;
      return keeper.start(stopAtMs);
    },
    stop() {
      stopped = true;
      taskEnds.splice(0).forEach(end => end());
      return keeper.stop();
    },
    onTick(listener) {
      const ticks = keeper.onTick(listener);
      return () => ticks.remove();
    },
  };
};
