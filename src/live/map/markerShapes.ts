import type {Marker} from '../../../core/api/participants';

const circle = (radius: number): string =>
  `M${-radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;

/** SVG paths around 0,0, in points. The shape tells the state where colour cannot. */
export const markerShapes: Record<Marker, string> = {
  sos: 'M0 -14L14 0L0 14L-14 0Z',
  off_route: 'M0 -11L10.5 8L-10.5 8Z',
  not_moving: 'M0 -10L8.7 -5L8.7 5L0 10L-8.7 5L-8.7 -5Z',
  stale: 'M-5.5 -5.5H5.5V5.5H-5.5Z',
  active: circle(5.5),
  idle: circle(4.5),
};
