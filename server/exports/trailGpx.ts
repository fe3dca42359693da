import XMLBuilder from 'fast-xml-builder';
import {STALE_AFTER_MS} from '../../core/rules/staleness';
import type {LatLon} from '../../core/geo';

type TrailPoint = LatLon & {ts: Date};

const xml = new XMLBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '$',
  format: true,
});

/** A silence starts a new segment, since nobody knows the way taken during it. */
export const trailGpx = (name: string, points: TrailPoint[]): string => {
  const trkseg: {trkpt: object[]}[] = [];
  let previousAt = -Infinity;
  for (const {lat, lon, ts} of points) {
    if (ts.getTime() - previousAt > STALE_AFTER_MS) {
      trkseg.push({trkpt: []});
    }
    previousAt = ts.getTime();
    trkseg[trkseg.length - 1].trkpt.push({
      $lat: lat.toFixed(6),
      $lon: lon.toFixed(6),
      time: ts.toISOString(),
    });
  }
  return xml.build({
    '?xml': {$version: '1.0', $encoding: 'UTF-8'},
    gpx: {
      $version: '1.1',
      $creator: 'Sweepline',
      $xmlns: 'http://www.topografix.com/GPX/1/1',
      trk: {name, trkseg},
    },
  });
};
