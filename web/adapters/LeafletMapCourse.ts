import L from 'leaflet';
import type {ConsoleSettings} from '../../core/api/staff';
import type {MapLine, MapSign} from '../../src/platform/mapPort';
import {colors} from '../../src/theme';
import {createMarkerSet} from './LeafletMarkerSet';

/** In ascending z-order, above the lines. No sign covers a pin, and nothing covers an urgent pin. */
export const PANES = {
  signs: 'signs',
  crowd: 'crowd',
  labels: 'labels',
  priority: 'priority',
} as const;

/** Leaflet reads a string as HTML, and names come from users. */
const createTextElement = (text: string): HTMLElement => {
  const element = document.createElement('span');
  element.textContent = text;
  return element;
};

export const createTextIcon = (
  className: string,
  text: string,
): {icon: L.DivIcon; textElement: HTMLElement} => {
  const textElement = createTextElement(text);
  return {
    icon: L.divIcon({className, html: textElement, iconSize: [0, 0]}),
    textElement,
  };
};

/** Several grid cells a tile: Leaflet's pruning time is quadratic in the tile count. */
const GRID_TILE_SIZE = 480;

/** With no tile server, a faint grid still shows the map move and zoom. */
export const createGroundLayer = (settings?: ConsoleSettings): L.Layer => {
  if (!settings) {
    return L.layerGroup();
  }
  return settings.mapTileUrl
    ? L.tileLayer(settings.mapTileUrl, {
        attribution: createTextElement(settings.mapAttribution ?? '').innerHTML,
        maxNativeZoom: 18,
        maxZoom: 19,
      })
    : L.gridLayer({className: 'map-grid', tileSize: GRID_TILE_SIZE});
};

/** Each kind of line is a few strokes laid over each other. */
const STROKES: [MapLine['kind'], L.PolylineOptions][] = [
  ['route', {color: colors.aqua, weight: 34, opacity: 0.4}],
  ['route', {color: colors.white, weight: 9}],
  ['route', {color: colors.navy, weight: 4}],
  ['trail', {color: colors.hero, weight: 8}],
  ['trail', {color: colors.aqua, weight: 4, dashArray: '0 7'}],
];

export const linesLayer = (lines: MapLine[]): L.Layer =>
  L.layerGroup(
    STROKES.map(([kind, stroke]) =>
      L.polyline(
        lines
          .filter(line => line.kind === kind)
          .map(line => line.points.map(({lat, lon}) => L.latLng(lat, lon))),
        {...stroke, interactive: false},
      ),
    ),
  );

const createSignMarker = (sign: MapSign): L.Marker => {
  const {icon, textElement} = createTextIcon(
    `map-sign map-${sign.kind}`,
    sign.text,
  );
  textElement.style.left = `${sign.offsetX}px`;
  textElement.style.top = `${sign.offsetY}px`;
  textElement.style.rotate = `${sign.heading ?? 0}deg`;
  return L.marker([sign.lat, sign.lon], {
    icon,
    pane: PANES.signs,
    interactive: false,
    keyboard: false,
  });
};

/** Returns the function that updates the signs on `map`. */
export const addSigns = (map: L.Map): ((signs: MapSign[]) => void) =>
  createMarkerSet(
    map,
    ({key, offsetX, offsetY, heading}) =>
      [key, offsetX, offsetY, heading].join(),
    createSignMarker,
  );
