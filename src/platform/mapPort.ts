import type {Marker} from '../../core/api/participants';
import type {LatLon} from '../../core/geo';

export type Bounds = {south: number; west: number; north: number; east: number};

/** What the map shows, and its size on screen in points. */
export type Viewport = Bounds & {width: number; height: number};

export type MapLine = {key: string; kind: 'route' | 'trail'; points: LatLon[]};

export type MapSign = LatLon & {
  key: string;
  kind: 'start' | 'finish' | 'kilometre' | 'waypoint' | 'place' | 'arrow';
  text: string;
  /** In screen points, from the sign's position to the centre of its text. */
  offsetX: number;
  offsetY: number;
  /** For an arrow: degrees clockwise from north. */
  heading?: number;
};

export type MapPin = LatLon & {
  participantId: string;
  marker: Marker;
  /** The bib, with the state's word when something is wrong. Absent in a crowd. */
  label?: string;
  labelSide: 'left' | 'right';
  selected: boolean;
  /** Higher is on top. */
  layer: number;
};

/** A map only draws. What to draw is decided once, for the phone and the browser. */
export type MapSurfaceProps = {
  lines: MapLine[];
  signs: MapSign[];
  /** In drawing order: the last is on top. */
  pins: MapPin[];
  /** The map moves to show these bounds each time the object changes. */
  focus: Bounds | null;
  onViewportChange(viewport: Viewport): void;
  onPinPress(participantId: string): void;
};
