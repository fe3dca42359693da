import type {Marker} from '../../../core/api/participants';
import type {LatLon} from '../../../core/geo';
import type {MapPin, Viewport} from '../../platform/mapPort';
import {markerWords} from '../words';
import {createLabelSpace, LABEL_HEIGHT, labelWidth} from './labelSpace';
import {isInside, screenX, screenY} from './viewport';

type Mappable = {id: string; bib: string; marker: Marker; fix: LatLon | null};
type Placed = Mappable & {fix: LatLon};

/** Gives a phone about the 300 markers that its native map moves smoothly. */
const AREA_PER_PIN = 750;
const AREA_PER_LABEL = 7000;
const SMALLEST_CELL = 12;
/** About a metre a point, where even a dense field shows its bibs. */
const STREET_DEGREES_PER_POINT = 0.00001;

/** Also the order of drawing. The selected runner goes between the calm and the urgent. */
export const URGENCY: Record<Marker, number> = {
  idle: 0,
  active: 1,
  stale: 2,
  not_moving: 4,
  off_route: 5,
  sos: 6,
};
const SELECTED_LAYER = 3;
const CALM_STATES = 3;

export const isUrgent = (marker: Marker): boolean =>
  marker === 'sos' || marker === 'off_route' || marker === 'not_moving';

/** Keeps the first runner of each state in each cell, so that no state drops out of sight. */
const onePerCell = (
  crowd: Placed[],
  view: Viewport,
  cell: number,
): Placed[] => {
  const columns = Math.floor(view.width / cell) + 1;
  const rows = Math.floor(view.height / cell) + 1;
  const statesSeen = new Uint8Array(columns * rows);
  return crowd.filter(({fix, marker}) => {
    const index =
      Math.floor(screenY(view, fix) / cell) * columns +
      Math.floor(screenX(view, fix) / cell);
    const before = statesSeen[index];
    statesSeen[index] |= 1 << URGENCY[marker];
    return statesSeen[index] !== before;
  });
};

const labelOf = ({bib, marker}: Placed): string =>
  marker === 'active' ? bib : `${bib} ${markerWords[marker]}`;

/**
 * The pins to draw, bottom first. Runners who need attention and the selected
 * one are always among them; the crowd is thinned where it overlaps.
 */
export const thinCrowd = (
  runners: readonly Mappable[],
  view: Viewport,
  selectedId?: string,
): MapPin[] => {
  const area = view.width * view.height;
  const noted: Placed[] = [];
  let crowd: Placed[] = [];
  for (const runner of runners) {
    if (runner.fix && isInside(view, runner.fix)) {
      const stands = isUrgent(runner.marker) || runner.id === selectedId;
      (stands ? noted : crowd).push(runner as Placed);
    }
  }

  let labelsLeft = Math.ceil(area / AREA_PER_LABEL);
  const labelsCrowd =
    crowd.length <= labelsLeft ||
    (view.north - view.south) / view.height < STREET_DEGREES_PER_POINT;
  const mostPins = Math.max(CALM_STATES, area / AREA_PER_PIN);
  for (let cell = SMALLEST_CELL; crowd.length > mostPins; cell *= 1.4) {
    crowd = onePerCell(crowd, view, cell);
  }

  const layerOf = ({id, marker}: Placed): number =>
    Math.max(URGENCY[marker], id === selectedId ? SELECTED_LAYER : 0);
  const claim = createLabelSpace();
  const hasRoom = ({fix}: Placed, label: string): boolean => {
    const width = labelWidth(label) + LABEL_HEIGHT;
    const x = screenX(view, fix) + width / 2;
    const box = {x, y: screenY(view, fix), width, height: LABEL_HEIGHT};
    return labelsLeft > 0 && claim(box) && labelsLeft-- > 0;
  };

  // The most urgent take their labels first.
  return noted
    .concat(crowd)
    .sort((a, b) => layerOf(b) - layerOf(a))
    .map((runner): MapPin => {
      const {id, marker, fix} = runner;
      const selected = id === selectedId;
      const label = labelOf(runner);
      const wanted = labelsCrowd || selected || isUrgent(marker);
      const fits = wanted && hasRoom(runner, label);
      return {
        participantId: id,
        lat: fix.lat,
        lon: fix.lon,
        marker,
        selected,
        layer: layerOf(runner),
        label: fits || selected || marker === 'sos' ? label : undefined,
      };
    })
    .reverse();
};
