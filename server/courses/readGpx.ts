import type {RoutePoint, Waypoint} from '../../core/api/routes';
import {metresBetween} from '../../core/geo';
import type {LatLon} from '../../core/geo';
import {measureRoute} from '../../core/route/buildRoute';
import {
  countText,
  lengthText,
  numberText,
  routeKmText,
} from '../../core/format';
import {invalid} from '../http/errors';
import {walkGpx} from './gpxElements';
import type {GpxElement} from './gpxElements';

const MAX_POINTS = 50_000;
const MAX_WAYPOINTS = 5000;
const MAX_NAME_CHARACTERS = 100;
const LONG_GAP_M = 200;
/** A recording has the odd point with no fix. More than this share is a broken file. */
const MAX_UNPLACED_SHARE = 0.05;

export type GpxCourse = {
  points: RoutePoint[];
  lengthM: number;
  pointCount: number;
  waypoints: Waypoint[];
  warnings: string[];
};

const numberIn = (text: string = ''): number =>
  text.trim() ? Number(text) : NaN;

/** Devices write 0, 0 while they have no fix. */
const placeOf = (element: GpxElement): LatLon | null => {
  const lat = numberIn(element.lat);
  const lon = numberIn(element.lon);
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isOnEarth && (lat !== 0 || lon !== 0) ? {lat, lon} : null;
};

const tooMany = (limit: number, things: string): Error =>
  invalid(
    `The GPX file has more than ${numberText(limit)} ${things}. Simplify it in your route planner and upload it again.`,
  );

const collect = async (
  bytes: Buffer,
): Promise<{line: GpxElement[]; marks: GpxElement[]}> => {
  const found: Record<GpxElement['kind'], GpxElement[]> = {
    trkpt: [],
    rtept: [],
    wpt: [],
  };
  await walkGpx(bytes, element => {
    // Too many route points matter only if no track follows.
    if (found[element.kind].length <= MAX_POINTS) {
      found[element.kind].push(element);
    }
    if (found.trkpt.length > MAX_POINTS) {
      throw tooMany(MAX_POINTS, 'points');
    }
    if (found.wpt.length > MAX_WAYPOINTS) {
      throw tooMany(MAX_WAYPOINTS, 'waypoints');
    }
  });
  const line = found.trkpt.length > 0 ? found.trkpt : found.rtept;
  if (line.length > MAX_POINTS) {
    throw tooMany(MAX_POINTS, 'points');
  }
  if (line.length === 0) {
    const only = found.wpt.length > 0 ? ', only waypoints' : '';
    throw invalid(
      `The GPX file has no track or route points${only}. Export the course as a track.`,
    );
  }
  return {line, marks: found.wpt};
};

const pointsOf = (line: GpxElement[]): RoutePoint[] => {
  const segments = new Map<number, (LatLon & {ele?: number})[]>();
  for (const element of line) {
    const place = placeOf(element);
    if (place) {
      const ele = numberIn(element.ele);
      const segment = segments.get(element.segment) ?? [];
      segment.push(Math.abs(ele) < 9000 ? {...place, ele} : place);
      segments.set(element.segment, segment);
    }
  }
  return measureRoute([...segments.values()].filter(({length}) => length > 1));
};

const gapWarnings = (points: RoutePoint[]): string[] => {
  const gaps = points
    .flatMap((point, index) =>
      point.gapBefore
        ? [
            {
              atM: point.distanceM,
              sizeM: metresBetween(points[index - 1], point),
            },
          ]
        : [],
    )
    .filter(({sizeM}) => sizeM > LONG_GAP_M)
    .sort((a, b) => b.sizeM - a.sizeM);
  if (gaps.length === 0) {
    return [];
  }
  const longest = `${lengthText(gaps[0].sizeM)} at ${routeKmText(gaps[0].atM)}`;
  const found =
    gaps.length === 1
      ? `a gap of ${longest}`
      : `${numberText(gaps.length)} gaps, the longest ${longest}`;
  return [
    `The track has ${found}. A gap adds no distance, and a participant in one is off route.`,
  ];
};

const waypointsOf = (marks: GpxElement[]): Waypoint[] =>
  marks.flatMap((mark, index) => {
    const place = placeOf(mark);
    // Cutting a name must not leave half of an emoji.
    const name = mark.name
      .replace(/\s+/g, ' ')
      .trim()
      .slice(0, MAX_NAME_CHARACTERS)
      .replace(/\p{Surrogate}/u, '');
    return place ? [{...place, name: name || `Waypoint ${index + 1}`}] : [];
  });

/** Reads track points, or else route points, in file order. */
export const readGpx = async (bytes: Buffer): Promise<GpxCourse> => {
  const {line, marks} = await collect(bytes);

  const unplaced = line.filter(element => !placeOf(element));
  const unplacedWords = `${countText(unplaced.length, 'point')} with no valid latitude and longitude, the first on line ${unplaced[0]?.line}`;
  if (unplaced.length > line.length * MAX_UNPLACED_SHARE) {
    throw invalid(`The GPX file has ${unplacedWords}.`);
  }

  const points = pointsOf(line);
  const lengthM = points.at(-1)?.distanceM;
  if (!lengthM) {
    throw invalid(
      'The GPX file has no line to follow: a track needs at least two distinct points.',
    );
  }
  return {
    points,
    lengthM,
    pointCount: line.length - unplaced.length,
    waypoints: waypointsOf(marks),
    warnings: [
      ...gapWarnings(points),
      ...(unplaced.length > 0 ? [`Left out ${unplacedWords}.`] : []),
    ],
  };
};
