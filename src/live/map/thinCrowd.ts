import type {Marker} from '../../../core/api/participants';
import type {LatLon} from '../../../core/geo';
import type {MapPin, Viewport} from '../../platform/mapPort';
import {markerWords} from '../words';
import {placeLabels} from './placeLabels';
import {isInside, screenX, screenY} from './viewport';

type MapRunner = {id: string; bib: string; marker: Marker; fix: LatLon | null};
type LocatedRunner = MapRunner & {fix: LatLon};

/** In square points. Limits a phone to the 300 or so markers that its native map moves smoothly. */
const AREA_PER_PIN = 750;
const AREA_PER_LABEL = 7000;
const MIN_CELL_SIZE = 12;
/** About a metre a point. Closer than this, bibs are labelled at any density. */
const STREET_ZOOM_DEGREES_PER_POINT = 0.00001;

/** Also the z-order. `SELECTED_LAYER` lies just below the urgent markers. */
export const URGENCY: Record<Marker, number> = {
  idle: 0,
  active: 1,
  stale: 2,
  not_moving: 4,
  off_route: 5,
  sos: 6,
};
const SELECTED_LAYER = 3;
const NON_URGENT_MARKER_COUNT = 3;

export const isUrgent = (marker: Marker): boolean =>
  marker === 'sos' || marker === 'off_route' || marker === 'not_moving';

/** Keeps the first runner of each marker in each grid cell, so that every state stays visible. */
const sampleByGrid = (
  runners: LocatedRunner[],
  viewport: Viewport,
  cellSize: number,
): LocatedRunner[] => {
  const columnCount = Math.floor(viewport.width / cellSize) + 1;
  const rowCount = Math.floor(viewport.height / cellSize) + 1;
  const markerMasks = new Uint8Array(columnCount * rowCount);
  return runners.filter(({fix, marker}) => {
    const cellIndex =
      Math.floor(screenY(viewport, fix) / cellSize) * columnCount +
      Math.floor(screenX(viewport, fix) / cellSize);
    const markerBit = 1 << URGENCY[marker];
    const isFirst = (markerMasks[cellIndex] & markerBit) === 0;
    markerMasks[cellIndex] |= markerBit;
    return isFirst;
  });
};

/**
 * Returns the pins to draw in `viewport`, in ascending z-order. Urgent runners and
 * `selectedId` are always included. The rest are sampled down to the pin limit.
 */
export const thinCrowd = (
  runners: readonly MapRunner[],
  viewport: Viewport,
  selectedId?: string,
): MapPin[] => {
  const area = viewport.width * viewport.height;
  const required: LocatedRunner[] = [];
  let optional: LocatedRunner[] = [];
  for (const runner of runners) {
    if (runner.fix && isInside(viewport, runner.fix)) {
      const isRequired = isUrgent(runner.marker) || runner.id === selectedId;
      (isRequired ? required : optional).push(runner as LocatedRunner);
    }
  }

  const degreesPerPoint = (viewport.north - viewport.south) / viewport.height;
  const labelsAll =
    optional.length <= area / AREA_PER_LABEL ||
    degreesPerPoint < STREET_ZOOM_DEGREES_PER_POINT;
  const pinLimit = Math.max(NON_URGENT_MARKER_COUNT, area / AREA_PER_PIN);
  for (let size = MIN_CELL_SIZE; optional.length > pinLimit; size *= 1.4) {
    optional = sampleByGrid(optional, viewport, size);
  }

  const pins = required
    .concat(optional)
    .map(({id, bib, marker, fix}): MapPin => {
      const selected = id === selectedId;
      const label = marker === 'active' ? bib : `${bib} ${markerWords[marker]}`;
      return {
        participantId: id,
        lat: fix.lat,
        lon: fix.lon,
        marker,
        selected,
        layer: Math.max(URGENCY[marker], selected ? SELECTED_LAYER : 0),
        label: labelsAll || selected || isUrgent(marker) ? label : undefined,
        labelSide: 'right',
      };
    })
    .sort((a, b) => b.layer - a.layer);
  return placeLabels(pins, viewport).reverse();
};
