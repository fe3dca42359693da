import fc from 'fast-check';
import {marker as markerSchema} from '../../core/api/participants';
import {boxesOverlap, isBoxInside} from '../../src/live/map/labelCollisions';
import {getLabelBox} from '../../src/live/map/placeLabels';
import {buildPins} from '../../src/live/map/buildPins';
import {buildRunner, PROPERTY_OPTIONS} from './builders';

const BOUNDS = {south: 45, north: 46, west: 6, east: 7};
const PHONE_VIEWPORT = {...BOUNDS, width: 390, height: 560};
const CENTRE = {lat: 45.5, lon: 6.5};

// Small viewports have a low pin limit, so that short arrays are thinned too.
const viewportArbitrary = fc
  .record({
    width: fc.integer({min: 20, max: 400}),
    height: fc.integer({min: 20, max: 400}),
  })
  .map(size => ({...BOUNDS, ...size}));
const createCoordinateArbitrary = min =>
  fc.nat(1000).map(step => min + step / 1000);
const runnersArbitrary = fc
  .array(
    fc.record({
      marker: fc.constantFrom(...markerSchema.options),
      routeStatus: fc.constantFrom('on', 'off'),
      fix: fc.record({
        lat: createCoordinateArbitrary(BOUNDS.south),
        lon: createCoordinateArbitrary(BOUNDS.west),
      }),
    }),
    {minLength: 1, maxLength: 400, size: 'max'},
  )
  .map(records =>
    records.map((record, index) => buildRunner({id: String(index), ...record})),
  );

const assertForAllMaps = assertion =>
  fc.assert(
    fc.property(runnersArbitrary, viewportArbitrary, assertion),
    PROPERTY_OPTIONS,
  );

/** Spreads active runners over `BOUNDS` on a square grid. */
const buildGrid = rowCount =>
  Array.from({length: rowCount ** 2}, (_, index) =>
    buildRunner({
      id: String(index),
      fix: {
        lat: 45 + (index % rowCount) / rowCount,
        lon: 6 + index / rowCount ** 2,
      },
    }),
  );

const getPinIds = pins => new Set(pins.map(pin => pin.participantId));

test.each([
  ['SOS', {marker: 'sos'}],
  ['off-route', {marker: 'off_route'}],
  ['not-moving', {marker: 'not_moving'}],
  ['stale and off-route', {marker: 'stale', routeStatus: 'off'}],
])('every %s runner in the viewport has a pin', (_title, state) => {
  const hasState = runner =>
    Object.entries(state).every(([key, value]) => runner[key] === value);
  assertForAllMaps((runners, viewport) => {
    const pinIds = getPinIds(buildPins(runners, viewport));
    expect(runners.filter(hasState).filter(({id}) => !pinIds.has(id))).toEqual(
      [],
    );
  });
});

test('the selected runner always has a labelled pin', () => {
  assertForAllMaps((runners, viewport) => {
    const {id, bib} = runners.at(-1);
    expect(
      buildPins(runners, viewport, id).filter(pin => pin.selected),
    ).toMatchObject([{participantId: id, label: expect.stringContaining(bib)}]);
  });
});

test('every SOS pin has a label', () => {
  assertForAllMaps((runners, viewport) => {
    const pins = buildPins(runners, viewport);
    expect(pins.filter(pin => pin.marker === 'sos' && !pin.label)).toEqual([]);
  });
});

test('SOS pins are drawn last', () => {
  assertForAllMaps((runners, viewport) => {
    const sosFlags = buildPins(runners, viewport, '0').map(pin =>
      Number(pin.marker === 'sos'),
    );
    expect(sosFlags).toEqual(sosFlags.toSorted());
  });
});

test('every marker state among the runners has at least one pin', () => {
  const getMarkers = items => new Set(items.map(item => item.marker));
  assertForAllMaps((runners, viewport) => {
    expect(getMarkers(buildPins(runners, viewport))).toEqual(
      getMarkers(runners),
    );
  });
});

test('labels other than SOS overlap neither each other nor the viewport edge', () => {
  assertForAllMaps((runners, viewport) => {
    const boxes = buildPins(runners, viewport)
      .filter(pin => pin.label && pin.marker !== 'sos')
      .map(pin => getLabelBox(pin, pin.labelSide, viewport));
    const invalidBoxes = boxes.filter(
      box =>
        !isBoxInside(viewport, box) ||
        boxes.some(other => other !== box && boxesOverlap(box, other)),
    );
    expect(invalidBoxes).toEqual([]);
  });
});

test('10,000 runners are thinned to between 100 and 300 pins on a phone', () => {
  const pinCount = buildPins(buildGrid(100), PHONE_VIEWPORT).length;
  expect(pinCount).toBeGreaterThan(100);
  expect(pinCount).toBeLessThanOrEqual(300);
});

test('225 runners are not thinned on a phone', () => {
  expect(buildPins(buildGrid(15), PHONE_VIEWPORT)).toHaveLength(225);
});

test('bibs are labelled only after zooming in', () => {
  const runners = buildGrid(15);
  const zoomedViewport = {...PHONE_VIEWPORT, north: 45.2, east: 6.2};
  expect(buildPins(runners, PHONE_VIEWPORT).some(pin => pin.label)).toBe(false);
  expect(buildPins(runners, zoomedViewport).some(pin => pin.label)).toBe(true);
});

test.each([
  ['active', 'on', '020'],
  ['sos', 'on', '020 SOS'],
  ['stale', 'on', '020 Stale'],
  ['stale', 'off', '020 Stale, off route'],
])(
  'marker %s with route status %s is labelled "%s"',
  (marker, routeStatus, expectedLabel) => {
    const runner = buildRunner({bib: '020', marker, routeStatus, fix: CENTRE});
    expect(buildPins([runner], PHONE_VIEWPORT)[0].label).toBe(expectedLabel);
  },
);

test('a label at the right edge moves to the left of its pin', () => {
  const runner = buildRunner({marker: 'sos', fix: {...CENTRE, lon: 6.99}});
  expect(buildPins([runner], PHONE_VIEWPORT)[0].labelSide).toBe('left');
});

test('a runner without a fix has no pin', () => {
  expect(buildPins([buildRunner({fix: null})], PHONE_VIEWPORT)).toEqual([]);
});
