import type {LatLon} from '../../../core/geo';
import type {Viewport} from '../../platform/mapPort';
import {screenX, screenY} from './viewport';

/** A rectangle in screen points. `x` and `y` are its centre. */
export type Box = {x: number; y: number; width: number; height: number};

export const LABEL_HEIGHT = 20;

/** Only the map that renders `text` can measure it exactly. */
export const estimateLabelWidth = (text: string): number =>
  text.length * 7 + 14;

export const getSquareBox = (
  viewport: Viewport,
  centre: LatLon,
  size: number,
): Box => ({
  x: screenX(viewport, centre),
  y: screenY(viewport, centre),
  width: size,
  height: size,
});

export const isBoxInside = (viewport: Viewport, box: Box): boolean =>
  Math.min(box.x, viewport.width - box.x) >= box.width / 2 &&
  Math.min(box.y, viewport.height - box.y) >= box.height / 2;

export const boxesOverlap = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) * 2 < a.width + b.width &&
  Math.abs(a.y - b.y) * 2 < a.height + b.height;

/** The whole-course button at the top right, and the scale bar at the bottom left. */
const getControlBoxes = ({width, height}: Viewport): Box[] => [
  {x: width - 30, y: 30, width: 60, height: 60},
  {x: 55, y: height - 15, width: 110, height: 30},
];

/** The boxes that a new label must not overlap, initially those of the map's controls. */
export class CollisionIndex {
  private readonly boxes: Box[];

  constructor(viewport: Viewport) {
    this.boxes = getControlBoxes(viewport);
  }

  insertBox(box: Box): void {
    this.boxes.push(box);
  }

  /** Inserts `box` unless it overlaps another. Returns whether it was inserted. */
  tryInsertBox(box: Box): boolean {
    const collides = this.boxes.some(other => boxesOverlap(box, other));
    if (!collides) {
      this.insertBox(box);
    }
    return !collides;
  }
}
