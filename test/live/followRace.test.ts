import {HOUR_MS, MINUTE_MS, SECOND_MS, systemClock} from '../../core/clock';
import {useFieldStore} from '../../src/live/fieldStore';
import {followRace} from '../../src/live/followRace';
import {rosterOf} from '../../src/live/roster';
import {buildAlert, buildFix, buildRunner, formatIsoAgo, NOW} from './builders';
import {buildLiveRows, FakeFeedSource} from './fakeFeedSource';

let source;
let race;
let sounds;
let onChanged;

beforeEach(() => {
  jest.useFakeTimers({now: NOW});
  source = new FakeFeedSource();
  sounds = [];
  onChanged = jest.fn();
  race = followRace({
    source,
    clock: systemClock,
    alarm: {sound: kind => sounds.push(kind)},
    onChanged,
    onRefused: jest.fn(),
  });
  race.applyRoster(rosterOf([['1', '020', 'Zoë Müller', '1']]));
});

afterEach(() => {
  race.stop();
  jest.useRealTimers();
});

const sendSnapshot = ({runner = buildRunner(), alerts = [], now} = {}) =>
  source.sendEvent('snapshot', {...buildLiveRows([runner], now), alerts});

const advanceWithPings = async durationMs => {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SECOND_MS) {
    source.sendPing();
    await jest.advanceTimersByTimeAsync(SECOND_MS);
  }
};

const getRunner = () => useFieldStore.getState().runners[0];
const getAlerts = () => useFieldStore.getState().board.all;

describe('markers', () => {
  test('a position update reaches the store within 1 s', async () => {
    sendSnapshot();
    const runner = buildRunner({fix: buildFix({progressM: 4500})});
    source.sendEvent('markers', buildLiveRows([runner]));
    await advanceWithPings(SECOND_MS);
    expect(getRunner()).toMatchObject({bib: '020', fix: {progressM: 4500}});
  });

  test('a row that arrives before its roster entry is applied with the roster', () => {
    sendSnapshot({runner: buildRunner({id: '2'})});
    race.applyRoster(rosterOf([['2', '201', 'Tom Okafor', '1']]));
    expect(getRunner()).toMatchObject({
      bib: '201',
      marker: 'active',
      fix: {progressM: 4000},
    });
  });

  test('a marker turns stale after 3 minutes without an update', async () => {
    sendSnapshot();
    await advanceWithPings(3 * MINUTE_MS - SECOND_MS);
    expect(getRunner().marker).toBe('active');
    await advanceWithPings(SECOND_MS);
    expect(getRunner().marker).toBe('stale');
  });

  test('with the feed lost, a marker turns stale 3 minutes after its fix', async () => {
    sendSnapshot({runner: buildRunner({fix: buildFix({at: NOW - MINUTE_MS})})});
    source.disconnect();
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS - SECOND_MS);
    expect(getRunner().marker).toBe('active');
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    expect(getRunner().marker).toBe('stale');
  });

  test('an update turns a stale marker active', async () => {
    sendSnapshot();
    await advanceWithPings(3 * MINUTE_MS);
    source.sendEvent('markers', buildLiveRows([buildRunner()]));
    await advanceWithPings(SECOND_MS);
    expect(getRunner().marker).toBe('active');
  });

  test('a device clock one hour ahead does not make a marker stale', () => {
    const serverNow = NOW - HOUR_MS;
    sendSnapshot({
      runner: buildRunner({fix: buildFix({at: serverNow})}),
      now: serverNow,
    });
    expect(useFieldStore.getState().now).toBe(serverNow);
    expect(getRunner().marker).toBe('active');
  });

  test.each([
    ['on_course', 'off_route'],
    ['withdrawing', 'off_route'],
    ['finished', 'idle'],
    ['withdrawn', 'idle'],
    ['did_not_start', 'idle'],
  ])(
    'off the route with race status %s, the marker is %s',
    (raceStatus, expectedMarker) => {
      sendSnapshot({runner: buildRunner({raceStatus, routeStatus: 'off'})});
      expect(getRunner().marker).toBe(expectedMarker);
    },
  );

  test('a finisher with an SOS has the SOS marker', () => {
    sendSnapshot({
      runner: buildRunner({raceStatus: 'finished'}),
      alerts: [buildAlert()],
    });
    expect(getRunner().marker).toBe('sos');
  });
});

describe('alerts', () => {
  test('an older version does not reopen a resolved alert', () => {
    sendSnapshot({alerts: [buildAlert()]});
    useFieldStore
      .getState()
      .takeAlert(buildAlert({state: 'resolved', version: 3}));
    source.sendEvent('alert', buildAlert({state: 'acknowledged', version: 2}));
    expect(getAlerts()).toEqual([]);
  });

  test('a snapshot removes the alerts that it omits', () => {
    sendSnapshot({alerts: [buildAlert()]});
    sendSnapshot();
    expect(getAlerts()).toEqual([]);
  });

  test('removing a participant from the roster removes their alerts', () => {
    sendSnapshot({alerts: [buildAlert({type: 'stale'})]});
    race.applyRoster([]);
    expect(getAlerts()).toEqual([]);
  });

  test('an SOS from a participant not yet in the roster is kept', () => {
    sendSnapshot({alerts: [buildAlert({id: '2'})]});
    race.applyRoster([]);
    expect(getAlerts()).toMatchObject([{participantId: '2'}]);
  });
});

describe('alarms', () => {
  beforeEach(() => sendSnapshot());

  test('an SOS sounds without waiting for a timer', () => {
    source.sendEvent('alert', buildAlert());
    expect(sounds).toEqual(['sos']);
  });

  test('an open SOS repeats every 4 s', async () => {
    source.sendEvent('alert', buildAlert());
    await advanceWithPings(8 * SECOND_MS);
    expect(sounds).toEqual(['sos', 'sos', 'sos']);
  });

  test('an open SOS keeps repeating while the feed is lost', async () => {
    source.sendEvent('alert', buildAlert());
    source.disconnect();
    await jest.advanceTimersByTimeAsync(8 * SECOND_MS);
    expect(sounds).toEqual(['sos', 'sos', 'sos']);
  });

  test('an acknowledged SOS stops repeating', async () => {
    source.sendEvent('alert', buildAlert());
    source.sendEvent('alert', buildAlert({state: 'acknowledged', version: 2}));
    await advanceWithPings(20 * SECOND_MS);
    expect(sounds).toEqual(['sos']);
  });

  test('an acknowledged SOS sounds when it is raised again', () => {
    source.sendEvent(
      'alert',
      buildAlert({state: 'acknowledged', raisedAt: formatIsoAgo(MINUTE_MS)}),
    );
    source.sendEvent('alert', buildAlert({version: 2}));
    expect(sounds).toEqual(['sos']);
  });

  test('an off-route alert sounds once', async () => {
    source.sendEvent('alert', buildAlert({type: 'off_route'}));
    await advanceWithPings(20 * SECOND_MS);
    expect(sounds).toEqual(['alert']);
  });

  test('a silent alert does not sound', async () => {
    source.sendEvent('alert', buildAlert({type: 'off_route', silent: true}));
    await advanceWithPings(20 * SECOND_MS);
    expect(sounds).toEqual([]);
  });
});

test('recovery of a lost feed invalidates all queries', async () => {
  sendSnapshot();
  source.currentStream.onEnd(0);
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  source.sendPing();
  expect(onChanged.mock.calls).toEqual([[]]);
});
