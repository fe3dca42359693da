import {decodeBuffer} from 'encoding-sniffer';
import {SaxesParser} from 'saxes';
import {invalid} from '../http/errors';
import {inTurns} from '../inTurns';

export type GpxPointKind = 'trkpt' | 'rtept' | 'wpt';

/** A point as the file writes it. Nothing is checked yet. */
export type GpxElement = {
  kind: GpxPointKind;
  /** Shared by the points of one track segment or one route. */
  segment: number;
  line: number;
  lat?: string;
  lon?: string;
  ele: string;
  name: string;
};

const MAX_DEPTH = 32;
const SLICE_CHARACTERS = 128 * 1024;

const PARENTS = new Map([
  ['trkpt', ['trkseg', 'trk']],
  ['rtept', ['rte']],
  ['wpt', ['gpx']],
]);

const OTHER_FORMATS: [RegExp, string][] = [
  [/^.{8}\.FIT/s, 'a FIT file'],
  [/^PK/, 'a ZIP or KMZ archive'],
  [/^%PDF/, 'a PDF'],
  [/<(\w+:)?kml\b/, 'a KML file'],
  [/<TrainingCenterDatabase\b/, 'a TCX file'],
  [/<(!doctype\s+)?html\b/i, 'a web page'],
  [/^\s*[[{]/, 'a JSON file'],
  [/^\s*$/, 'an empty file'],
];

const notGpx = (bytes: Buffer): Error => {
  const opening = bytes.toString('latin1', 0, 2048);
  const format = OTHER_FORMATS.find(([mark]) => mark.test(opening))?.[1];
  return invalid(
    `This is ${format ? `${format}, ` : ''}not a GPX file. Export the course as GPX and upload that.`,
  );
};

/** Calls back with each point in file order, and refuses what is not well-formed GPX. */
export const walkGpx = async (
  bytes: Buffer,
  onPoint: (point: GpxElement) => void,
): Promise<void> => {
  const parser = new SaxesParser();
  const path: string[] = [];
  let isGpx = false;
  let segment = 0;
  let open: {point: GpxElement; depth: number} | null = null;

  parser.on('error', ({message}) => {
    const cause = message.replace(/^[\d:]+ |\.$/g, '').slice(0, 100);
    throw isGpx
      ? invalid(
          `The GPX file is damaged or cut short at line ${parser.line} (${cause}). Export it again.`,
        )
      : notGpx(bytes);
  });

  parser.on('opentag', ({name, attributes: {lat, lon}}) => {
    const tag = name.slice(name.indexOf(':') + 1);
    const parent = path[path.length - 1];
    if (!isGpx && tag !== 'gpx') {
      throw notGpx(bytes);
    }
    isGpx = true;
    if (path.push(tag) > MAX_DEPTH) {
      throw invalid(`The GPX file nests more than ${MAX_DEPTH} levels deep.`);
    }
    if (open || path.includes('extensions')) {
      return;
    }
    if (tag === 'trk' || tag === 'trkseg' || tag === 'rte') {
      segment++;
    } else if (PARENTS.get(tag)?.includes(parent)) {
      const kind = tag as GpxPointKind;
      open = {
        point: {kind, segment, line: parser.line, lat, lon, ele: '', name: ''},
        depth: path.length,
      };
    }
  });

  const readText = (text: string): void => {
    const tag = path[path.length - 1];
    if (open?.depth === path.length - 1 && (tag === 'ele' || tag === 'name')) {
      open.point[tag] += text;
    }
  };
  parser.on('text', readText);
  parser.on('cdata', readText);

  parser.on('closetag', () => {
    if (open?.depth === path.length) {
      onPoint(open.point);
      open = null;
    }
    path.pop();
  });

  const xml = decodeBuffer(bytes, {defaultEncoding: 'utf-8'}).trimStart();
  for await (const slice of inTurns(xml, SLICE_CHARACTERS)) {
    parser.write(slice);
  }
  parser.close();
};
