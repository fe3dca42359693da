import fc from 'fast-check';
import {shifted} from '../../core/geo';
import {measureRoute} from '../../core/route/buildRoute';
import {
  VIEW_BOX_SIZE,
  projectRoute,
} from '../../src/components/organiser/courses/projectRoute';

test('a square route projects to a north-up square inside the view box at any position', () => {
  const createDoubleArbitrary = (min: number, max: number) =>
    fc.double({min, max, noNaN: true});
  fc.assert(
    fc.property(
      createDoubleArbitrary(-80, 80),
      createDoubleArbitrary(-180, 180),
      (lat, lon) => {
        const corners = [
          [0, 0],
          [0, 3000],
          [3000, 3000],
        ].map(([north, east]) => shifted({lat, lon}, north, east));
        const {start, finish} = projectRoute(measureRoute([corners]));

        expect((finish.x - start.x) / (start.y - finish.y)).toBeCloseTo(1, 2);
        expect(
          start.x > 0 && start.x < finish.x && finish.x < VIEW_BOX_SIZE.width,
        ).toBe(true);
        expect(finish.y > 0 && start.y < VIEW_BOX_SIZE.height).toBe(true);
      },
    ),
    {seed: 1, examples: [[-16.8, 179.99]]},
  );
});

test('no line is drawn across a gap', () => {
  const createPosition = (lon: number) => ({lat: 45, lon});
  const {path} = projectRoute(
    measureRoute([
      [createPosition(6), createPosition(6.1)],
      [createPosition(6.5), createPosition(6.6)],
    ]),
  );
  expect(path.replace(/[\d. ]/g, '')).toBe('MLML');
});

test.each([
  {direction: 'east', northM: 0, eastM: 5000, expectedAngleDeg: 0},
  {direction: 'south', northM: -5000, eastM: 0, expectedAngleDeg: 90},
  {direction: 'north', northM: 5000, eastM: 0, expectedAngleDeg: -90},
])(
  'arrows on a route heading $direction have angle $expectedAngleDeg',
  ({northM, eastM, expectedAngleDeg}) => {
    const start = {lat: 45, lon: 6};

    const {arrows} = projectRoute(
      measureRoute([[start, shifted(start, northM, eastM)]]),
    );

    expect(arrows.map(({angleDeg}) => angleDeg)).toEqual(
      Array(4).fill(expect.closeTo(expectedAngleDeg, 0)),
    );
  },
);
