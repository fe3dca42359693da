import fc from 'fast-check';
import {shifted} from '../../core/geo';
import {measureRoute} from '../../core/route/buildRoute';
import {
  SKETCH_SIZE,
  sketchRoute,
} from '../../src/components/organiser/courses/sketchRoute';

test('a square course is drawn square, north up and inside the picture, anywhere', () => {
  const between = (min: number, max: number) =>
    fc.double({min, max, noNaN: true});
  fc.assert(
    fc.property(between(-80, 80), between(-180, 180), (lat, lon) => {
      const corners = [
        [0, 0],
        [0, 3000],
        [3000, 3000],
      ].map(([north, east]) => shifted({lat, lon}, north, east));
      const {start, finish} = sketchRoute(measureRoute([corners]));

      expect((finish.x - start.x) / (start.y - finish.y)).toBeCloseTo(1, 2);
      expect(
        start.x > 0 && start.x < finish.x && finish.x < SKETCH_SIZE.width,
      ).toBe(true);
      expect(finish.y > 0 && start.y < SKETCH_SIZE.height).toBe(true);
    }),
    {seed: 1, examples: [[-16.8, 179.99]]},
  );
});

test('no line is drawn across a gap', () => {
  const at = (lon: number) => ({lat: 45, lon});
  const {path} = sketchRoute(
    measureRoute([
      [at(6), at(6.1)],
      [at(6.5), at(6.6)],
    ]),
  );
  expect(path.replace(/[\d. ]/g, '')).toBe('MLML');
});
