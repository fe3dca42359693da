import type {Marker, RouteStatus} from '../../../core/api/participants';
import type {LatLon} from '../../../core/geo';
import type {MapPin, Viewport} from '../../platform/mapPort';
import {markerWords} from '../words';
import {placeLabels} from './placeLabels';
import {getMetresPerPoint, isInside, screenX, screenY} from './viewport';

type MapRunner = {
  id: string;
  bib: string;
  marker: Marker;
  routeStatus: RouteStatus;
  fix: LatLon | null;
};
type LocatedRunner = MapRunner & {fix: LatLon};

/** In square points. Limits a phone to the 300 or so markers that its native map moves smoothly. */
const AREA_PER_PIN = 750;
const AREA_PER_LABEL = 7000;
const MIN_CELL_SIZE = 12;
/** Below this scale, bibs are labelled at any density. */
const STREET_ZOOM_METRES_PER_POINT = 1.1;

/** Also the z-order. `MIN_REQUIRED_LAYER` lies just below the urgent markers. */
export const URGENCY: Record<Marker, number> = {
  idle: 0,
  active: 1,
  stale: 2,
  not_moving: 4,
  off_route: 5,
  sos: 6,
};
/** The lowest layer of a pin that thinning never removes. */
export const MIN_REQUIRED_LAYER = 3;
const NON_URGENT_MARKER_COUNT = 3;

export const isUrgent = (marker: Marker): boolean =>
  marker === 'sos' || marker === 'off_route' || marker === 'not_moving';

export const isStaleOffRoute = ({marker, routeStatus}: MapRunner): boolean =>
  marker === 'stale' && routeStatus === 'off';

/** No filter or thinning removes these runners. */
export const isAlwaysVisible = (runner: MapRunner): boolean =>
  isUrgent(runner.marker) || isStaleOffRoute(runner);

const formatLabel = (runner: MapRunner): string => {
  const {bib, marker} = runner;
  if (isStaleOffRoute(runner)) {
    return `${bib} Stale, off route`;
  }
  return marker === 'active' ? bib : `${bib} ${markerWords[marker]}`;
};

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
 * Returns the pins to draw in `viewport`, in ascending z-order. `selectedId` and runners
 * that pass `isAlwaysVisible` are always included. The rest are sampled down to the pin limit.
 */
export const buildPins = (
  runners: readonly MapRunner[],
  viewport: Viewport,
  selectedId?: string,
): MapPin[] => {
  const area = viewport.width * viewport.height;
  const required: LocatedRunner[] = [];
  let optional: LocatedRunner[] = [];
  for (const runner of runners) {
    if (runner.fix && isInside(viewport, runner.fix)) {
      const isRequired = isAlwaysVisible(runner) || runner.id === selectedId;
      (isRequired ? required : optional).push(runner as LocatedRunner);
    }
  }

  const labelsAll =
    optional.length <= area / AREA_PER_LABEL ||
    getMetresPerPoint(viewport) < STREET_ZOOM_METRES_PER_POINT;
  const pinLimit = Math.max(NON_URGENT_MARKER_COUNT, area / AREA_PER_PIN);
  for (let size = MIN_CELL_SIZE; optional.length > pinLimit; size *= 1.4) {
    optional = sampleByGrid(optional, viewport, size);
  }

  const pins = required
    .concat(optional)
    .map((runner): MapPin => {
      const {id, marker, fix} = runner;
      const selected = id === selectedId;
      const isRequired = selected || isAlwaysVisible(runner);
      return {
        participantId: id,
        lat: fix.lat,
        lon: fix.lon,
        marker,
        selected,
        layer: Math.max(URGENCY[marker], isRequired ? MIN_REQUIRED_LAYER : 0),
        label: labelsAll || isRequired ? formatLabel(runner) : undefined,
        labelSide: 'right',
      };
    })
    .sort((a, b) => b.layer - a.layer);
  return placeLabels(pins, viewport).reverse();
};
