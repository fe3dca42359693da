import {hasUnsentSos} from '../../src/tasks/trackerState';
import {EVENT_PROBABILITIES, FaultyRace, toTickIndex} from './faultyRace';

// The fake timers are never advanced, as on an Android phone in the background.
jest.useFakeTimers();

const RACE_COUNT = 1000;
const TIMEOUT_MS = 240_000;

const sortAscending = numbers => [...numbers].sort((a, b) => a - b);

const countEvents = (eventLog, name) =>
  eventLog.filter(event => event === name).length;

const expectExactlyOnceDelivery = (seed, race) => {
  const {serverPoints, serverRecord, state} = race.harness;
  const seqs = serverPoints.map(({seq}) => seq);
  // `seed` is on both sides so that a failure's diff includes it.
  expect({
    seed,
    tickIndexes: serverPoints.map(({lat}) => toTickIndex(lat)).join(),
    seqs: seqs.join(),
    sosIds: serverRecord.sosClientIds.join(),
    hasExtraSos:
      serverRecord.sosClientIds.length > countEvents(race.eventLog, 'sos'),
    hasUnsentSos: hasUnsentSos(state.session),
    queued: state.queued,
    isTrackingOnServer: serverRecord.participant.state === 'tracking',
  }).toEqual({
    seed,
    tickIndexes: sortAscending(race.recordedTickIndexes).join(),
    seqs: sortAscending(seqs).join(),
    sosIds: [...race.recordedSosIds].join(),
    hasExtraSos: false,
    hasUnsentSos: false,
    queued: 0,
    isTrackingOnServer: false,
  });
};

test(
  '1,000 races with random faults deliver each recorded point once and in order, and each SOS once',
  async () => {
    const eventLog = [];
    let pointCount = 0;
    for (let seed = 1; seed <= RACE_COUNT; seed++) {
      const race = new FaultyRace(seed);
      await race.runToCompletion();
      expectExactlyOnceDelivery(seed, race);
      eventLog.push(...race.eventLog);
      pointCount += race.recordedTickIndexes.size;
    }

    // Guards against a simulation that passes because it exercises nothing.
    const rareEvents = Object.keys(EVENT_PROBABILITIES).filter(
      name => countEvents(eventLog, name) < 100,
    );
    expect(rareEvents).toEqual([]);
    expect(pointCount).toBeGreaterThan(25 * RACE_COUNT);
    expect(jest.getTimerCount()).toBe(0);
  },
  TIMEOUT_MS,
);
