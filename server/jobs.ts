import type {FastifyBaseLogger} from 'fastify';

/** Resolving to true says that work is left, and runs the task again at once. */
type Task = () => Promise<boolean | void>;

export type Job = {
  /** Runs the task now, or straight after the run that is under way. */
  wake(): void;
};

export type Jobs = {
  /** Runs never overlap. The pause is real time: a task asks the clock what is due. */
  every(name: string, pauseMs: number, task: Task): Job;
  /** Resolves when the runs under way have ended. */
  stop(): Promise<void>;
};

export const createJobs = (log: FastifyBaseLogger): Jobs => {
  const started: {job: Job; ended: Promise<void>}[] = [];
  let stopped = false;

  const every = (name: string, pauseMs: number, task: Task): Job => {
    let woken = false;
    let endPause = (): void => {};

    const pause = (): Promise<void> =>
      new Promise(resolve => {
        const timer = setTimeout(resolve, woken ? 0 : pauseMs);
        endPause = (): void => {
          clearTimeout(timer);
          resolve();
        };
      });

    const repeat = async (): Promise<void> => {
      let failing = false;
      while (!stopped) {
        await pause();
        if (stopped) {
          return;
        }
        woken = false;
        try {
          woken = (await task()) === true || woken;
          failing = false;
        } catch (err) {
          if (!failing) {
            log.error({err, job: name}, 'A job failed and will keep trying');
          }
          failing = true;
        }
      }
    };

    const job: Job = {
      wake: () => {
        woken = true;
        endPause();
      },
    };
    started.push({job, ended: repeat()});
    return job;
  };

  return {
    every,
    stop: async () => {
      stopped = true;
      started.forEach(({job}) => job.wake());
      await Promise.all(started.map(({ended}) => ended));
    },
  };
};
