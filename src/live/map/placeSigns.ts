import type {MapPin, MapSign, Viewport} from '../../platform/mapPort';
import {listDistances} from './courseSigns';
import type {CourseRoute} from './courseSigns';
import {
  boxesOverlap,
  CollisionIndex,
  estimateLabelWidth,
  getSquareBox,
  isBoxInside,
  LABEL_HEIGHT,
} from './labelCollisions';
import type {Box} from './labelCollisions';
import {getLabelBox, getPinBox} from './placeLabels';
import {isUrgent} from './buildPins';
import {getMetresPerPoint, isInside} from './viewport';

type SignPlacement = {sign: MapSign; box: Box};

/** Above, below, right, left, then the diagonals. */
const DIRECTIONS = [
  [0, -1],
  [0, 1],
  [1, 0],
  [-1, 0],
  [0.9, -0.9],
  [-0.9, -0.9],
  [0.9, 0.9],
  [-0.9, 0.9],
];
/** In screen points, from a sign's position to the near edge of its text. */
const TEXT_MARGIN = 10;
const ARROW_SIZE = 16;
const ROUTE_BOX_SIZE = 10;
const MAX_BOXES_PER_ROUTE = 4000;

/** Approximates the visible parts of the route lines by small boxes. */
const sampleRouteBoxes = (courses: CourseRoute[], viewport: Viewport): Box[] =>
  courses.flatMap(({index}) => {
    const stepM = Math.max(
      ROUTE_BOX_SIZE * getMetresPerPoint(viewport),
      index.lengthM / MAX_BOXES_PER_ROUTE,
    );
    return listDistances(index.lengthM, 0, stepM)
      .map(distanceM => index.placeAt(distanceM))
      .filter(position => isInside(viewport, position))
      .map(position => getSquareBox(viewport, position, ROUTE_BOX_SIZE));
  });

const listPlacements = (sign: MapSign, viewport: Viewport): SignPlacement[] => {
  const anchor = getSquareBox(viewport, sign, ARROW_SIZE);
  if (sign.kind === 'arrow') {
    return [{sign, box: anchor}];
  }
  const width = estimateLabelWidth(sign.text);
  return DIRECTIONS.map(([directionX, directionY]) => {
    const offsetX = Math.round(directionX * (width / 2 + TEXT_MARGIN));
    const offsetY = Math.round(directionY * (LABEL_HEIGHT / 2 + TEXT_MARGIN));
    return {
      sign: {...sign, offsetX, offsetY},
      box: {
        x: anchor.x + offsetX,
        y: anchor.y + offsetY,
        width,
        height: LABEL_HEIGHT,
      },
    };
  });
};

/** Returns each sign's placements inside `viewport`, those that cover least of the routes first. */
export const rankSignPlacements = (
  signs: MapSign[],
  courses: CourseRoute[],
  viewport: Viewport,
): SignPlacement[][] => {
  const routeBoxes = sampleRouteBoxes(courses, viewport);
  const countRouteOverlaps = (box: Box): number =>
    routeBoxes.filter(routeBox => boxesOverlap(routeBox, box)).length;
  return signs.map(sign =>
    listPlacements(sign, viewport)
      .filter(({box}) => isBoxInside(viewport, box))
      .map(placement => ({
        ...placement,
        cost: countRouteOverlaps(placement.box),
      }))
      // Pins would make a place name on the route unreadable, so it is omitted.
      .filter(({cost}) => cost === 0 || sign.kind !== 'place')
      .sort((a, b) => a.cost - b.cost),
  );
};

/**
 * Gives each sign its best placement that overlaps no earlier sign and no urgent or
 * selected pin, and omits a sign that has none. Other pins are ignored, because signs
 * would jump as each runner passes.
 */
export const placeSigns = (
  rankedPlacements: SignPlacement[][],
  pins: MapPin[],
  viewport: Viewport,
): MapSign[] => {
  const collisions = new CollisionIndex(viewport);
  for (const pin of pins) {
    if (pin.label !== undefined && (pin.selected || isUrgent(pin.marker))) {
      collisions.insertBox(getPinBox(pin, viewport));
      collisions.insertBox(getLabelBox(pin, pin.labelSide, viewport));
    }
  }
  return rankedPlacements.flatMap(
    placements =>
      placements.find(({box}) => collisions.tryInsertBox(box))?.sign ?? [],
  );
};
