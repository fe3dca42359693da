import fc from 'fast-check';
import {MINUTE_MS} from '../../core/clock';
import {NO_ALARMS, nextAlarms} from '../../core/rules/alarms';
import {silenceGroups} from '../../core/rules/silenceGroups';

const formatMinute = minute => new Date(minute * MINUTE_MS).toISOString();

const buildAlert = (id, {lastFixMinute = 0, ...overrides} = {}) => ({
  id,
  participantId: id,
  courseId: '1',
  type: 'stale',
  state: 'open',
  silent: false,
  progressM: 5000,
  paceMs: 3,
  positionAt: formatMinute(lastFixMinute),
  raisedAt: formatMinute(lastFixMinute + 3),
  ...overrides,
});

describe('nextAlarms', () => {
  let memory;
  beforeEach(() => {
    memory = NO_ALARMS;
  });

  const listAlarmsAt = (minute, alerts) => {
    const result = nextAlarms(memory, alerts, minute * MINUTE_MS);
    memory = result.memory;
    return result.alarms.map(({alert, reason}) => `${alert.id} ${reason}`);
  };

  test.each(['sos', 'off_route', 'not_moving', 'stale'])(
    'sounds once for a %s alert',
    type => {
      const alerts = [buildAlert('a', {type})];
      expect(listAlarmsAt(3, alerts)).toEqual(['a raised']);
      expect(listAlarmsAt(4, alerts)).toEqual([]);
    },
  );

  test.each([{silent: true}, {state: 'acknowledged'}])(
    'does not sound for an alert with %j',
    overrides => {
      expect(listAlarmsAt(3, [buildAlert('a', overrides)])).toEqual([]);
    },
  );

  test('sounds again when raisedAt changes', () => {
    const sos = buildAlert('a', {type: 'sos'});
    listAlarmsAt(3, [sos]);
    expect(listAlarmsAt(5, [{...sos, raisedAt: formatMinute(5)}])).toEqual([
      'a raised',
    ]);
  });

  test('sounds only for the first runner in a dead zone', () => {
    const alerts = [buildAlert('a'), buildAlert('b', {progressM: 5100})];
    expect(listAlarmsAt(3, alerts)).toEqual(['a raised']);
  });

  test.each([
    {progressM: 7000},
    {courseId: '2'},
    {progressM: null},
    {type: 'sos'},
  ])('a dead zone does not suppress an alert with %j', overrides => {
    listAlarmsAt(3, [buildAlert('a')]);
    expect(
      listAlarmsAt(4, [buildAlert('a'), buildAlert('b', overrides)]),
    ).toEqual(['b raised']);
  });

  test('a dead zone does not suppress the stale alert of an off-route runner', () => {
    const alerts = [buildAlert('a'), buildAlert('b', {type: 'off_route'})];
    listAlarmsAt(3, alerts);
    expect(
      listAlarmsAt(4, [...alerts, buildAlert('c', {participantId: 'b'})]),
    ).toEqual(['c raised']);
  });

  test.each([
    {paceMs: 3, dueMinute: 22},
    {paceMs: 1.5, dueMinute: 31},
  ])(
    'after a 6-minute crossing at 3 m/s, an entry at minute 10 and $paceMs m/s sounds once after minute $dueMinute',
    ({paceMs, dueMinute}) => {
      listAlarmsAt(3, [buildAlert('a')]);
      listAlarmsAt(6, []);
      const alerts = [buildAlert('b', {lastFixMinute: 10, paceMs})];
      expect(listAlarmsAt(13, alerts)).toEqual([]);
      expect(listAlarmsAt(dueMinute, alerts)).toEqual([]);
      expect(listAlarmsAt(dueMinute + 1, alerts)).toEqual(['b overdue']);
      expect(listAlarmsAt(dueMinute + 2, alerts)).toEqual([]);
    },
  );

  test('without a known crossing, a runner is overdue after 30 minutes', () => {
    const alerts = [buildAlert('a'), buildAlert('b')];
    listAlarmsAt(3, alerts);
    expect(listAlarmsAt(30, alerts)).toEqual([]);
    expect(listAlarmsAt(31, alerts)).toEqual(['a overdue', 'b overdue']);
  });

  test('a dead zone sounds again after 30 minutes without activity', () => {
    listAlarmsAt(3, [buildAlert('a')]);
    listAlarmsAt(6, []);
    expect(listAlarmsAt(37, [buildAlert('b', {lastFixMinute: 34})])).toEqual([
      'b raised',
    ]);
  });
});

describe('silenceGroups', () => {
  test('does not group two runners', () => {
    const alerts = [buildAlert('a'), buildAlert('b')];
    expect(silenceGroups(alerts, 0, [])).toEqual({groups: [], alone: alerts});
  });

  test('lists an overdue runner before a slower one who entered earlier', () => {
    const alerts = [
      buildAlert('slow', {paceMs: 1}),
      buildAlert('recent', {lastFixMinute: 12}),
      buildAlert('overdue', {lastFixMinute: 2}),
    ];
    const crossings = [{courseId: '1', fromM: 5000, lengthM: 1000}];
    const {groups} = silenceGroups(alerts, 15 * MINUTE_MS, crossings);
    expect(groups[0].runners).toMatchObject([
      {alert: {id: 'overdue'}, overdue: true},
      {alert: {id: 'recent'}, overdue: false},
      {alert: {id: 'slow'}, overdue: false},
    ]);
  });

  test('returns each stale alert exactly once', () => {
    const location = fc.record({
      courseId: fc.constantFrom('1', '2'),
      progressM: fc.option(fc.nat(3000)),
    });
    fc.assert(
      fc.property(fc.array(location, {size: 'medium'}), locations => {
        const alerts = locations.map((each, i) => buildAlert(String(i), each));
        const {groups, alone} = silenceGroups(alerts, 0, []);
        const grouped = groups.flatMap(({runners}) =>
          runners.map(({alert}) => alert),
        );
        expect([...grouped, ...alone].sort((a, b) => a.id - b.id)).toEqual(
          alerts,
        );
      }),
      {seed: 1, numRuns: 30},
    );
  });
});
