import {HOUR_MS, MINUTE_MS} from '../../core/clock';
import {alertBoard, unansweredCount} from '../../src/live/alertBoard';
import {AlertBook} from '../../src/live/alertBook';
import {alertRows} from '../../src/live/alertRows';
import {
  alertPlaceLines,
  describeMovement,
  summariseStaleAlerts,
} from '../../src/live/alertWords';
import {buildAlert, buildEvent, buildFix, formatIsoAgo, NOW} from './builders';

const buildStaleAlert = (id, progressM, ageMs = 4 * MINUTE_MS) =>
  buildAlert({id, type: 'stale', progressM, positionAt: formatIsoAgo(ageMs)});

const GROUPED_ALERTS = [
  buildStaleAlert('1', 8000),
  buildStaleAlert('2', 8100),
  buildStaleAlert('3', 8200),
];
const OVERDUE_ALERT = buildStaleAlert('4', 8100, HOUR_MS);
const ISOLATED_ALERT = buildStaleAlert('5', 20_000);

const buildBoard = alerts => {
  const book = new AlertBook();
  book.takeSnapshot(alerts);
  return alertBoard(book.newestFirst(), NOW, []);
};

const getRows = (alerts, tab, expanded = null) =>
  alertRows(buildBoard(alerts), tab, buildEvent(), expanded);

/** Reduces each row to its alert id, group title or kind. */
const summariseRows = (...parameters) =>
  getRows(...parameters).map(row => row.alert?.id ?? row.title ?? row.kind);

describe('urgent tab', () => {
  test('SOS alerts precede the others, and each part is newest first', () => {
    const alerts = ['off_route', 'sos', 'not_moving', 'sos'].map(
      (type, index) =>
        buildAlert({
          id: String(index),
          type,
          raisedAt: formatIsoAgo(index * MINUTE_MS),
        }),
    );
    expect(summariseRows(alerts, 'urgent')).toEqual(['1', '3', '0', '2']);
  });

  test('stale alerts are excluded', () => {
    expect(summariseRows([ISOLATED_ALERT], 'urgent')).toEqual(['clear']);
  });

  test('silent alerts are listed only when their row is expanded', () => {
    const alerts = [buildAlert({type: 'off_route', silent: true})];
    expect(summariseRows(alerts, 'urgent')).toEqual(['clear', '1 quiet alert']);
    expect(summariseRows(alerts, 'urgent', 'quiet')).toEqual([
      'clear',
      '1 quiet alert',
      '1',
    ]);
  });
});

describe('stale tab', () => {
  test('three nearby stale alerts collapse into one row', () => {
    expect(getRows(GROUPED_ALERTS, 'stale')).toMatchObject([
      {
        title: '3 silent in one stretch',
        detail: 'km 8.0 to km 8.2 · nobody overdue',
      },
    ]);
  });

  test('an isolated alert precedes a group with nobody overdue', () => {
    expect(summariseRows([...GROUPED_ALERTS, ISOLATED_ALERT], 'stale')).toEqual(
      ['5', '3 silent in one stretch'],
    );
  });

  test('a collapsed group comes first and lists its overdue member', () => {
    expect(
      summariseRows(
        [...GROUPED_ALERTS, OVERDUE_ALERT, ISOLATED_ALERT],
        'stale',
      ),
    ).toEqual(['4 silent in one stretch', '4', '5']);
  });

  test('a group stays expanded when its range shifts', () => {
    const previousRange = {courseId: '1', fromM: 7900, toM: 8100};
    expect(
      getRows(GROUPED_ALERTS, 'stale', previousRange).map(({kind}) => kind),
    ).toEqual(['fold', 'alert', 'alert', 'alert']);
  });

  test('a runner who is also off route is not grouped', () => {
    const alerts = [
      ...GROUPED_ALERTS,
      buildStaleAlert('6', 8100),
      buildAlert({id: '7', participantId: '6', type: 'off_route'}),
    ];
    expect(summariseRows(alerts, 'stale')).toEqual([
      '6',
      '3 silent in one stretch',
    ]);
  });
});

test('the badge counts open urgent, isolated and overdue alerts only', () => {
  const board = buildBoard([
    ...GROUPED_ALERTS,
    OVERDUE_ALERT,
    ISOLATED_ALERT,
    buildAlert({id: '6'}),
    buildAlert({id: '7', state: 'acknowledged'}),
    buildAlert({id: '8', type: 'off_route', silent: true}),
  ]);
  expect(unansweredCount(board)).toBe(3);
});

test.each([
  ['no alerts', null, []],
  ['a group', '3 silent in 1 stretch', GROUPED_ALERTS],
  [
    'a group with an overdue member',
    '1 silent runner to check',
    [...GROUPED_ALERTS, OVERDUE_ALERT],
  ],
])('the stale summary of %s is %j', (_title, expectedText, alerts) => {
  expect(summariseStaleAlerts(buildBoard(alerts))).toBe(expectedText);
});

describe('alert position', () => {
  test('it gives the kilometre, fix age, coordinates and accuracy', () => {
    expect(
      alertPlaceLines(buildAlert(), buildEvent(), NOW + MINUTE_MS),
    ).toEqual(['km 4.0 · fix 1 min ago', '45.90000, 6.90000 · ±8 m']);
  });

  test('an alert without coordinates reads "Position unknown"', () => {
    expect(
      alertPlaceLines(buildAlert({lat: null, lon: null}), buildEvent(), NOW),
    ).toEqual(['Position unknown']);
  });

  test.each([
    [
      'a newer fix 445 m away',
      {lat: 45.904, at: NOW + MINUTE_MS},
      'Has since moved 445 m',
    ],
    ['a newer fix 11 m away', {lat: 45.9001, at: NOW + MINUTE_MS}, null],
    ['an older fix 445 m away', {lat: 45.904, at: NOW - MINUTE_MS}, null],
  ])('movement text for %s', (_title, fix, expectedText) => {
    expect(describeMovement(buildAlert(), buildFix(fix))).toBe(expectedText);
  });
});
