import fc from 'fast-check';
import {readGpx} from '../../server/courses/readGpx';
import {ApiError} from '../../server/http/errors';
import {damaged} from './damaged';

/** A thousandth of a degree of latitude. */
const STEP_M = 111.195;

const points = (tag, ...steps) =>
  steps.map(step => `<${tag} lat="${45 + step / 1000}" lon="6"/>`).join('\n');
const segment = (...steps) => `<trkseg>${points('trkpt', ...steps)}</trkseg>`;
const track = (...segments) => `<trk>${segments.join('')}</trk>`;
const gpx = body => `<?xml version="1.0"?>\n<gpx version="1.1">${body}</gpx>`;
const read = file => readGpx(Buffer.from(file));
const counting = length => Array.from({length}, (_, step) => step / 100);

const clean = gpx(track(segment(0, 1, 2)));

test.each([
  ['a clean file', clean],
  ['a byte-order mark', `\uFEFF${clean}`],
  ['empty lines first', `\r\n\r\n${clean}`],
  ['GPX 1.0', clean.replace('1.1', '1.0')],
  ['prefixed names', clean.replace(/<(\/?)(?=[a-z])/g, '<$1g:')],
  ['route points alone', gpx(`<rte>${points('rtept', 0, 1, 2)}</rte>`)],
  [
    'a route beside the track',
    gpx(`<rte>${points('rtept', 0, 9)}</rte>${track(segment(0, 1, 2))}`),
  ],
  [
    'points inside extensions',
    gpx(track(segment(0, 1, 2), `<extensions>${segment(7, 8)}</extensions>`)),
  ],
  ['empty segments', gpx(track(segment(), segment(0, 1, 2), segment()))],
])('%s gives the same route', async (_, file) => {
  expect(await read(file)).toMatchObject({
    pointCount: 3,
    lengthM: expect.closeTo(2 * STEP_M, 1),
    warnings: [],
  });
});

test('a gap adds no distance, and only a long one gets a warning', async () => {
  const course = await read(
    gpx(track(segment(0, 10), segment(11, 20)) + track(segment(50, 60))),
  );
  expect(course.lengthM).toBeCloseTo(29 * STEP_M, 0);
  expect(course.warnings).toEqual([
    expect.stringContaining('a gap of 3.3 km at km 2.1'),
  ]);
});

test('the odd point with no fix is left out, with a warning', async () => {
  const file = gpx(track(segment(...counting(101)))).replace(
    `lat="${45 + 0.5 / 1000}" lon="6"`,
    'lat="0" lon="0"',
  );
  expect(await read(file)).toMatchObject({
    pointCount: 100,
    lengthM: expect.closeTo(STEP_M, 1),
    warnings: [expect.stringMatching(/Left out 1 point .* line 52/)],
  });
});

test('waypoints keep their names in the encoding that the file declares', async () => {
  const marks = `
    <wpt lat="45" lon="6"><name>Col d'Izoard &amp; Café</name><link><name>Map</name></link></wpt>
    <wpt lat="46" lon="6"><name><![CDATA[Aid <2>]]></name></wpt>
    <wpt lat="47" lon="6"/>`;
  const file = gpx(marks + track(segment(0, 1))).replace(
    '?>',
    ' encoding="ISO-8859-1"?>',
  );
  const {waypoints} = await readGpx(Buffer.from(file, 'latin1'));
  expect(waypoints.map(({name}) => name)).toEqual([
    "Col d'Izoard & Café",
    'Aid <2>',
    'Waypoint 3',
  ]);
});

test('50,000 points are taken, and one more is not', async () => {
  const fileOf = count => gpx(track(segment(...counting(count))));
  expect((await read(fileOf(50_000))).pointCount).toBe(50_000);
  await expect(read(fileOf(50_001))).rejects.toThrow('more than 50,000 points');
});

test.each([
  ['no track or route points.', gpx(track(segment()))],
  ['only waypoints', gpx(points('wpt', 0, 1))],
  ['two distinct points', gpx(track(segment(3, 3, 3)))],
  ['two distinct points', gpx(track(segment(1), segment(2)))],
  ['2 points with no valid latitude', clean.replaceAll('45.', '45,')],
  ['cut short at line 4', clean.slice(0, -12)],
  ['nests more than 32', gpx('<a>'.repeat(100_000))],
  ['a FIT file', '\x0E\x10\x43\x08\x78\x06\x09\x00.FIT\x00\x00'],
  ['a KML file', '<?xml version="1.0"?><kml><Document/></kml>'],
  ['a TCX file', '<TrainingCenterDatabase/>'],
  ['a web page', '<!doctype html><html><body>Sign in<br></body>'],
  ['a ZIP or KMZ archive', 'PK\x03\x04'],
  ['an empty file', ''],
  [
    'undefined entity',
    '<!DOCTYPE gpx [<!ENTITY a "aaaa">]><gpx><name>&a;</name></gpx>',
  ],
])('a refusal says "%s"', async (cause, file) => {
  await expect(read(file)).rejects.toThrow(cause);
});

test('a damaged file gives a usable route or a refusal', async () => {
  const file = gpx(
    `<wpt lat="45" lon="6"><name>Aid</name><ele>12</ele></wpt>${track(segment(0, 1), segment(5, 6, 7))}`,
  );
  await fc.assert(
    fc.asyncProperty(damaged(file), bytes =>
      readGpx(bytes).then(
        course =>
          course.lengthM > 0 &&
          course.points.every(({lat, lon, distanceM}) =>
            Number.isFinite(lat + lon + distanceM),
          ),
        error => error instanceof ApiError,
      ),
    ),
    {seed: 4, numRuns: 2000},
  );
});
