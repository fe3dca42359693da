import L from 'leaflet';
import type {ConsoleSettings} from '../../core/api/staff';
import type {MapLine, MapSign} from '../../src/platform/mapPort';
import {colors} from '../../src/theme';

/** Above the lines, bottom first. Nothing covers a runner who needs attention. */
export const PANES = {
  arrows: 'arrows',
  crowd: 'crowd',
  signs: 'signs',
  labels: 'labels',
  noted: 'noted',
} as const;

/** Leaflet reads a string as HTML, and names come from users. */
const textElement = (text: string): HTMLElement => {
  const element = document.createElement('span');
  element.textContent = text;
  return element;
};

export const textIcon = (
  className: string,
  text: string,
): {icon: L.DivIcon; words: HTMLElement} => {
  const words = textElement(text);
  return {icon: L.divIcon({className, html: words, iconSize: [0, 0]}), words};
};

/** With no tile server, a faint grid still shows the map move and zoom. */
export const groundLayer = (settings?: ConsoleSettings): L.Layer =>
  settings?.mapTileUrl
    ? L.tileLayer(settings.mapTileUrl, {
        attribution: textElement(settings.mapAttribution ?? '').innerHTML,
        maxNativeZoom: 18,
        maxZoom: 19,
      })
    : L.gridLayer({className: 'map-grid', tileSize: 96});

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

export const signsLayer = (signs: MapSign[]): L.Layer =>
  L.layerGroup(
    signs.map(({kind, text, heading, lat, lon}) => {
      const {icon, words} = textIcon(`map-sign map-${kind}`, text);
      words.style.rotate = heading === undefined ? '' : `${heading}deg`;
      return L.marker([lat, lon], {
        icon,
        pane: kind === 'arrow' ? PANES.arrows : PANES.signs,
        interactive: false,
        keyboard: false,
      });
    }),
  );
