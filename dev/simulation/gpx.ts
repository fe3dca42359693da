import type {Waypoint} from '../../core/api/routes';
import type {LatLon} from '../../core/geo';
import type {CoursePoint} from '../../core/route/buildRoute';

const escaped = (text: string): string =>
  text.replace(/[<>&]/g, sign => `&#${sign.charCodeAt(0)};`);

const attributes = ({lat, lon}: LatLon): string =>
  `lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"`;

const trackPoint = (point: CoursePoint): string =>
  `<trkpt ${attributes(point)}>${point.ele === undefined ? '' : `<ele>${point.ele}</ele>`}</trkpt>`;

export const toGpx = (
  segments: CoursePoint[][],
  waypoints: Waypoint[] = [],
): string =>
  [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Sweepline" xmlns="http://www.topografix.com/GPX/1/1">',
    ...waypoints.map(
      waypoint =>
        `<wpt ${attributes(waypoint)}><name>${escaped(waypoint.name)}</name></wpt>`,
    ),
    '<trk>',
    ...segments.map(
      segment => `<trkseg>\n${segment.map(trackPoint).join('\n')}\n</trkseg>`,
    ),
    '</trk>',
    '</gpx>',
  ].join('\n');
