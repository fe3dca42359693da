import {createBackgroundService} from '../../../src/platform/phone/backgroundService';
import {createKeeper, settled} from './nativeSide';

const setUp = () => {
  const keeper = createKeeper();
  const tasks = {};
  const background = createBackgroundService(keeper, {
    registerHeadlessTask: (name, provider) => (tasks[name] = provider),
  });
  const openTask = () => {
    let ended = false;
    tasks
      .RaceKeeper()({})
      .then(() => (ended = true));
    return () => settled().then(() => ended);
  };
  return {keeper, background, openTask};
};

test("a restarted service's task stays open from before the tracker resumes until it stops", async () => {
  const {keeper, background, openTask} = setUp();
  const hasEnded = openTask();
  await background.start(5000);
  await background.start(9000);
  expect(await hasEnded()).toBe(false);
  expect(keeper.start.mock.calls).toEqual([[5000], [9000]]);

  await background.stop();
  expect(await hasEnded()).toBe(true);
  expect(keeper.stop).toHaveBeenCalledTimes(1);
});

test('a task that opens after the tracker found nothing to resume ends at once', async () => {
  const {background, openTask} = setUp();
  await background.stop();
  expect(await openTask()()).toBe(true);
});

test('a second race keeps its own task open', async () => {
  const {background, openTask} = setUp();
  await background.stop();
  await background.start(5000);
  expect(await openTask()()).toBe(false);
});

test('a refused start rejects, and ticks still reach their listener', async () => {
  const {keeper, background} = setUp();
  const listener = jest.fn();
  const unsubscribe = background.onTick(listener);
  keeper.start.mockRejectedValue(new Error('refused'));

  await expect(background.start(5000)).rejects.toThrow('refused');
  keeper.events.emit('tick');
  unsubscribe();
  keeper.events.emit('tick');
  expect(listener).toHaveBeenCalledTimes(1);
});
